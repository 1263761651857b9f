import { observer } from 'mobx-react-lite';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip, ChipScroller } from '../../components/Chip';
import { ClusteredMap } from '../../components/map/ClusteredMap';
import { MapLayout } from '../../components/map/MapLayout';
import { TAIWAN_REGION, createRegion } from '../../components/map/region';
import { BackButton } from '../../components/ScreenFrame';
import { SearchField } from '../../components/TextField';
import {
  SCHOOL_LEVELS,
  getSchoolName,
  type School,
  type SchoolLevel,
} from '../../domain/school';
import { listSchools } from '../../domain/schoolDirectory';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import type { MapViewHandle } from '../../services/map';
import { NearbySchools } from './NearbySchools';
import { LEVEL_ICONS } from './schoolLabels';
import { SchoolList } from './SchoolList';
import { SchoolSearchResults } from './SchoolSearchResults';

const MAP_RADIUS_KM = 1.5;
const NO_SCHOOLS: readonly School[] = [];

export const SchoolSearchScreen = observer(function SchoolSearchScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { place, toasts } = useStores();
  const mapRef = useRef<MapViewHandle>(null);
  const [query, setQuery] = useState('');
  const [level, setLevel] = useState<SchoolLevel | null>(null);
  const [selectedSchools, setSelectedSchools] = useState(NO_SCHOOLS);
  const [region, setRegion] = useState(() =>
    place.current ? createRegion(place.current, MAP_RADIUS_KM) : TAIWAN_REGION,
  );
  // Clustering a new array takes several frames, so the list is drawn first.
  const mapSchools = useDeferredValue(listSchools(level), NO_SCHOOLS);
  const isSearching = query.trim() !== '';
  const userPosition =
    place.deviceLocation?.status === 'located'
      ? place.deviceLocation.position
      : null;

  function selectLevel(selectedLevel: SchoolLevel | null): void {
    setLevel(selectedLevel);
    setSelectedSchools(NO_SCHOOLS);
  }

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelectedSchools(NO_SCHOOLS);
  }

  async function centerOnDevice(): Promise<void> {
    const location = await place.locateDevice({ shouldPrompt: true });
    if (location.status === 'located') {
      const deviceRegion = createRegion(location.position, MAP_RADIUS_KM);
      setRegion(deviceRegion);
      mapRef.current?.animateToRegion(deviceRegion);
    } else {
      toasts.showError(t('campus.search.locationFailed'));
    }
  }

  function renderPanel(): ReactElement {
    if (isSearching) {
      return (
        <SchoolSearchResults
          query={query}
          level={level}
          origin={region}
          userPosition={userPosition}
          onClearLevel={() => selectLevel(null)}
        />
      );
    }
    if (selectedSchools.length > 0) {
      return (
        <SchoolList
          title={t('campus.search.selected')}
          action={
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={clearSelection}
            />
          }
          schools={selectedSchools}
          userPosition={userPosition}
        />
      );
    }
    return (
      <NearbySchools
        center={region}
        level={level}
        userPosition={userPosition}
        onLocate={centerOnDevice}
      />
    );
  }

  return (
    <MapLayout
      isPanelExpanded={isSearching}
      header={
        <>
          <SearchField
            label={t('campus.search.label')}
            query={query}
            onChangeQuery={setQuery}
            leading={<BackButton />}
          />
          <ChipScroller>
            {[null, ...SCHOOL_LEVELS].map((option) => (
              <Chip
                key={option ?? 'all'}
                label={t(`campus.levels.${option ?? 'all'}`)}
                isSelected={option === level}
                onPress={() => selectLevel(option)}
              />
            ))}
          </ChipScroller>
        </>
      }
      map={
        <ClusteredMap
          ref={mapRef}
          accessibilityLabel={t('campus.search.map')}
          initialRegion={region}
          onRegionChange={setRegion}
          points={mapSchools}
          getLabel={(school) => getSchoolName(school, language)}
          getIcon={(school) => LEVEL_ICONS[school.level]}
          selectedPoint={selectedSchools[0]}
          onSelect={setSelectedSchools}
          onPress={clearSelection}
          userPosition={userPosition}
        />
      }
    >
      {renderPanel()}
    </MapLayout>
  );
});
