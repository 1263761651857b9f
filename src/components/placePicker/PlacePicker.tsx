import { observer } from 'mobx-react-lite';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import type { Coordinates } from '../../domain/coordinates';
import {
  FORECAST_POINT_CATEGORIES,
  type ForecastPointCategory,
} from '../../domain/forecastPoint';
import type { Place } from '../../domain/placeIndex';
import {
  createPin,
  listPlacesOfKind,
  searchPlaces,
} from '../../domain/placeSearch';
import { useLanguage } from '../../hooks/useLanguage';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useRefresh } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { MapViewHandle } from '../../services/map';
import { SPACE } from '../../theme/metrics';
import { Button, IconButton } from '../Button';
import { Chip, ChipScroller } from '../Chip';
import { MapLayout } from '../map/MapLayout';
import { PickerMap } from '../map/PickerMap';
import { TAIWAN_REGION, createRegion } from '../map/region';
import { Note } from '../Note';
import { Skeleton } from '../Skeleton';
import { SearchField } from '../TextField';
import { PinPanel } from './PinPanel';
import { PlaceList } from './PlaceList';
import { PLACE_ICONS } from './PlaceRow';
import { usePlaceIndex } from './usePlaceIndex';

const MAP_RADIUS_KM = 8;
// Leaves room above the north coast for the search field and the chips.
const OVERVIEW_REGION = { ...TAIWAN_REGION, lat: 24.3, latDelta: 6 };
const NO_CATEGORIES: readonly ForecastPointCategory[] = [];

interface PlacePickerProps {
  /** These lead the category chips and win ties in a search. Pass a constant. */
  preferredCategories?: readonly ForecastPointCategory[];
  /** Where the map opens and distances are measured from. By default the map shows all of Taiwan. */
  center?: Coordinates | null;
  onPick: (place: Place) => void;
  onClose: () => void;
}

/** Covers the screen while mounted: search, browse by category, or drop a pin. */
export const PlacePicker = observer(function PlacePicker({
  preferredCategories = NO_CATEGORIES,
  center,
  onPick,
  onClose,
}: PlacePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMotionReduced = useReducedMotion();
  const { place } = useStores();
  const { index, pointStatus } = usePlaceIndex();
  const refresh = useRefresh();
  const mapRef = useRef<MapViewHandle>(null);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(
    preferredCategories[0] ?? FORECAST_POINT_CATEGORIES[0],
  );
  const [pinPosition, setPinPosition] = useState<Coordinates | null>(null);
  const [hasLocationFailed, setHasLocationFailed] = useState(false);
  const origin = center ?? place.current ?? TAIWAN_REGION;
  const isSearching = query.trim() !== '';
  const categories = new Set([
    ...preferredCategories,
    ...FORECAST_POINT_CATEGORIES,
  ]);
  const places = useMemo(
    () =>
      isSearching
        ? searchPlaces({
            index,
            query,
            language,
            origin,
            preferredKinds: preferredCategories,
          })
        : listPlacesOfKind(index, category, origin),
    [
      isSearching,
      index,
      query,
      language,
      origin,
      preferredCategories,
      category,
    ],
  );

  function dropPin(position: Coordinates): void {
    Keyboard.dismiss();
    setQuery('');
    setPinPosition(position);
  }

  async function dropPinAtDevice(): Promise<void> {
    const location = await place.locateDevice({ shouldPrompt: true });
    setHasLocationFailed(location.status !== 'located');
    if (location.status === 'located') {
      dropPin(location.position);
      mapRef.current?.animateToRegion(
        createRegion(location.position, MAP_RADIUS_KM),
      );
    }
  }

  function renderPanel(): ReactElement {
    if (pinPosition && !isSearching) {
      return (
        <PinPanel
          place={createPin(index, pinPosition, language)}
          onPick={onPick}
          onClear={() => setPinPosition(null)}
        />
      );
    }
    const hasPoints = pointStatus === 'ready' || pointStatus === 'offline';
    const emptyCategoryText = hasPoints ? t('trips.picker.noPoints') : null;
    return (
      <PlaceList
        places={places}
        onPick={onPick}
        emptyText={
          isSearching
            ? t('trips.picker.noMatch', { query: query.trim() })
            : emptyCategoryText
        }
        header={
          <>
            {!isSearching && (
              <Button
                label={t('common.place.useLocation')}
                icon="crosshairs-gps"
                variant="plain"
                onPress={dropPinAtDevice}
                style={styles.locate}
              />
            )}
            {!isSearching && hasLocationFailed && (
              <Note tone="moderate" text={t('trips.picker.locationFailed')} />
            )}
            {!isSearching && pointStatus === 'loading' && (
              <View accessible aria-label={t('common.loading')}>
                <Skeleton height={120} />
              </View>
            )}
            {pointStatus === 'failed' && (
              <View style={styles.failure}>
                <Note
                  icon="cloud-off-outline"
                  text={t('trips.picker.pointsFailed')}
                />
                <Button
                  label={t('common.retry')}
                  icon="refresh"
                  variant="secondary"
                  onPress={refresh}
                />
              </View>
            )}
          </>
        }
      />
    );
  }

  return (
    <Modal
      animationType={isMotionReduced ? 'fade' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <MapLayout
          isPanelExpanded={isSearching}
          header={
            <>
              <SearchField
                label={t('trips.picker.search')}
                query={query}
                onChangeQuery={setQuery}
                leading={
                  <IconButton
                    icon="chevron-left"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                }
              />
              {!isSearching && (
                <ChipScroller>
                  {[...categories].map((option) => (
                    <Chip
                      key={option}
                      icon={PLACE_ICONS[option]}
                      label={t(`trips.picker.kinds.${option}`)}
                      isSelected={option === category && !pinPosition}
                      onPress={() => {
                        setCategory(option);
                        setPinPosition(null);
                      }}
                    />
                  ))}
                </ChipScroller>
              )}
            </>
          }
          map={
            <PickerMap
              ref={mapRef}
              accessibilityLabel={t('trips.picker.map')}
              initialRegion={
                center ? createRegion(center, MAP_RADIUS_KM) : OVERVIEW_REGION
              }
              position={pinPosition}
              onPick={dropPin}
            />
          }
        >
          {renderPanel()}
        </MapLayout>
      </KeyboardAvoidingView>
    </Modal>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locate: { justifyContent: 'flex-start', paddingHorizontal: SPACE.sm },
  failure: { gap: SPACE.sm, paddingVertical: SPACE.sm },
});
