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
  const [isLocating, setIsLocating] = useState(true);
  const township = getTownship(route.params?.townshipCode ?? '');
  const location = place.deviceLocation;

  useEffect(() => {
    void place
      .locateDevice({ shouldPrompt: false })
      .then(() => setIsLocating(false));
  }, [place]);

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
  if (isLocating) {
    return (
      <MapLayout header={renderHeader(t('common.place.locating'))} map={null}>
        <PanelSkeleton />
      </MapLayout>
    );
  }
  if (location?.status === 'located') {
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
      onSelect={({ code }) => navigation.setParams({ townshipCode: code })}
    />
  );
});

const DistrictPrompt = observer(function DistrictPrompt({
  onSelect,
}: {
  onSelect: (township: Township) => void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { place } = useStores();
  const homeTownship = getTownship(place.current?.townshipCode ?? '');

  async function locateDevice(): Promise<void> {
    await place.locateDevice({ shouldPrompt: true });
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
