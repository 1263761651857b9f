import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { BaseMap, useHasMap } from '../../components/map/BaseMap';
import { Pin } from '../../components/map/markerViews';
import { createRegion } from '../../components/map/region';
import { PlacePicker } from '../../components/placePicker/PlacePicker';
import { SpringPressable } from '../../components/SpringPressable';
import { FormField } from '../../components/TextField';
import { COASTAL_CATEGORIES } from '../../domain/forecastPoint';
import type { Place } from '../../domain/placeIndex';
import type { SpotPosition } from '../../domain/spot';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useSpotFormatter } from './useSpotFormatter';

const PREVIEW_RADIUS_KM = 3;

interface PositionFieldProps {
  position: SpotPosition | undefined;
  icon: IconName;
  error?: string;
  onPick: (place: Place) => void;
}

export const PositionField = observer(function PositionField({
  position,
  icon,
  error,
  onPick,
}: PositionFieldProps) {
  const { t } = useTranslation();
  const { formatArea } = useSpotFormatter();
  const hasMap = useHasMap();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);

  return (
    <FormField label={t('fisheries.editor.position')} error={error}>
      {position && hasMap && (
        <SpringPressable
          aria-label={t('fisheries.editor.changePosition')}
          onPress={openPicker}
        >
          <View aria-hidden style={styles.preview}>
            <BaseMap
              // The region is only initial, so a new position needs a new map.
              key={`${position.lat},${position.lon}`}
              initialRegion={createRegion(position, PREVIEW_RADIUS_KM)}
              accessibilityLabel={t('fisheries.editor.map')}
              markers={[
                {
                  id: icon,
                  lat: position.lat,
                  lon: position.lon,
                  view: <Pin icon={icon} />,
                  anchor: 'bottom',
                  accessibilityLabel: t('map.pickedPosition'),
                },
              ]}
            />
          </View>
        </SpringPressable>
      )}
      {position ? (
        <ListRow
          icon="map-marker-outline"
          title={formatArea(position) ?? t('fisheries.editor.changePosition')}
          subtitle={`${position.lat.toFixed(4)}°N ${position.lon.toFixed(4)}°E`}
          onPress={openPicker}
        />
      ) : (
        <Button
          variant="secondary"
          icon="map-search-outline"
          label={t('fisheries.editor.choosePosition')}
          onPress={openPicker}
        />
      )}
      {isPicking && (
        <PlacePicker
          preferredCategories={COASTAL_CATEGORIES}
          center={position}
          onPick={(place) => {
            setIsPicking(false);
            onPick(place);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormField>
  );
});

const styles = StyleSheet.create({
  // The preview takes no gestures, so a drag over it scrolls the form.
  preview: {
    height: 132,
    marginBottom: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.inset,
    pointerEvents: 'none',
  },
});
