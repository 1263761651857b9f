import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/coordinates';
import type { MapMarker } from '../../services/map';
import { SPACE } from '../../theme/metrics';
import type { IconName } from '../Icon';
import { Pill } from '../Note';
import { BaseMap, useHasMap, type BaseMapProps } from './BaseMap';
import { Pin } from './markerViews';

interface PickerMapProps extends Omit<BaseMapProps, 'markers' | 'onPress'> {
  position: Coordinates | null;
  onPick: (position: Coordinates) => void;
  icon?: IconName;
}

/** A map on which a tap places or moves one pin. */
export function PickerMap({
  position,
  onPick,
  icon = 'circle-medium',
  style = styles.fill,
  ...mapProps
}: PickerMapProps): ReactElement {
  const { t } = useTranslation();
  const hasMap = useHasMap();
  const markers: MapMarker[] = position
    ? [
        {
          id: `picked/${icon}`,
          lat: position.lat,
          lon: position.lon,
          view: <Pin icon={icon} />,
          anchor: 'bottom',
          accessibilityLabel: t('map.pickedPosition'),
        },
      ]
    : [];
  return (
    <View style={[styles.container, style]}>
      <BaseMap {...mapProps} markers={markers} onPress={onPick} />
      {hasMap && !position && (
        <View style={styles.hint}>
          <Pill text={t('map.pickHint')} tone="neutral" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { overflow: 'hidden' },
  hint: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.xl + SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
