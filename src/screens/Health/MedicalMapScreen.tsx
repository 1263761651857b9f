import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import {
  LocationFailureNote,
  UseLocationButton,
} from '../../components/LocationControls';
import { MapLayout } from '../../components/map/MapLayout';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TownshipPicker } from '../../components/TownshipPicker';
import {
  formatTownship,
  getTownship,
  type Township,
} from '../../domain/townships';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import type { DeviceLocation } from '../../stores/PlaceStore';
import { EmergencyButton } from './EmergencyButton';
import { MedicalMapHeader } from './MedicalMapHeader';
import { PanelSkeleton } from './MedicalPanel';
import { MedicalSearch } from './MedicalSearch';

/** Searches around the chosen district, else around the phone, else asks for a district. */
export const MedicalMapScreen = observer(function MedicalMapScreen({
  navigation,
  route,
}: ScreenProps<'MedicalMap'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { place } = useStores();
  // A copy, so that a failed background fix after a phone call does not replace the results.
  const [location, setLocation] = useState<DeviceLocation | null>(null);
  const township = getTownship(route.params?.townshipCode ?? '');

  useEffect(() => {
    if (!township) {
      void place.locateDevice({ shouldPrompt: false }).then(setLocation);
    }
  }, [place, township]);

  const renderHeader = (placeName: string) => (
    <MedicalMapHeader
      placeName={placeName}
      onChangePlace={() =>
        navigation.navigate('DistrictPicker', {
          returnRoute: 'MedicalMap',
          selectedCode: township?.code,
        })
      }
    />
  );

  if (township) {
    return (
      <MedicalSearch
        key={township.code}
        origin={township}
        isUserPosition={false}
        header={renderHeader(formatTownship(township, language))}
      />
    );
  }
  if (!location) {
    return (
      <MapLayout header={renderHeader(t('common.place.locating'))} map={null}>
        <PanelSkeleton />
      </MapLayout>
    );
  }
  if (location.status === 'located') {
    return (
      <MedicalSearch
        origin={location.position}
        isUserPosition
        header={renderHeader(t('medical.nearYou'))}
      />
    );
  }
  return (
    <DistrictPrompt
      onLocate={setLocation}
      onSelect={({ code }) => navigation.setParams({ townshipCode: code })}
    />
  );
});

const DistrictPrompt = observer(function DistrictPrompt({
  onLocate,
  onSelect,
}: {
  onLocate: (location: DeviceLocation) => void;
  onSelect: (township: Township) => void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { place } = useStores();
  const homeTownship = getTownship(place.current?.townshipCode ?? '');

  async function locateDevice(): Promise<void> {
    onLocate(await place.locateDevice({ shouldPrompt: true }));
  }

  return (
    <ScreenFrame
      barTitle={t('medical.chooseDistrict')}
      actions={<EmergencyButton />}
    >
      <TownshipPicker
        onSelect={onSelect}
        header={
          <>
            <LocationFailureNote />
            <UseLocationButton onPress={locateDevice} />
            {homeTownship && (
              <Card>
                <ListRow
                  icon="home-outline"
                  title={formatTownship(homeTownship, language)}
                  subtitle={t('medical.homeDistrict')}
                  onPress={() => onSelect(homeTownship)}
                />
              </Card>
            )}
          </>
        }
      />
    </ScreenFrame>
  );
});
