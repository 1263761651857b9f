import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type CSSProperties,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { MapMarker, MapViewProps } from '../../src/services/map';
import {
  fitCamera,
  getVisibleRegion,
  moveCamera,
  toCoordinates,
  toScreenPoint,
  type Point,
  type Size,
} from './map/camera';
import { TownshipLayer } from './map/TownshipLayer';
import { useMapGestures } from './map/useMapGestures';

/** A gesture has ended when the camera has not moved for this long. */
const REGION_CHANGE_DELAY_MS = 120;

/** Draws the bundled township polygons in place of a map provider's tiles. */
export function StandInMapView({
  style,
  accessibilityLabel,
  ...props
}: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.container, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one in the stack has no size.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}

function MapCanvas({
  ref,
  initialRegion,
  markers,
  isDark,
  onRegionChange,
  onPress,
  size,
}: Omit<MapViewProps, 'style' | 'accessibilityLabel'> & { size: Size }) {
  const [camera, setCamera] = useState(() => fitCamera(initialRegion, size));
  const gestureHandlers = useMapGestures({
    onMove: (movement) =>
      setCamera((previous) => moveCamera(previous, size, movement)),
    onTap: (point) => onPress?.(toCoordinates(point, camera, size)),
  });
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => setCamera(fitCamera(region, size)),
  }));

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.(getVisibleRegion(camera, size)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  return (
    <div style={CANVAS_STYLE} {...gestureHandlers}>
      <TownshipLayer camera={camera} size={size} isDark={isDark} />
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          marker={marker}
          point={toScreenPoint(marker, camera, size)}
        />
      ))}
    </div>
  );
}

function Marker({ marker, point }: { marker: MapMarker; point: Point }) {
  return (
    <Pressable
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
      style={[
        styles.marker,
        styles[marker.anchor],
        !marker.onPress && styles.inert,
        { left: point.x, top: point.y },
      ]}
    >
      {marker.view}
    </Pressable>
  );
}

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  marker: { position: 'absolute' },
  center: { transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  bottom: { transform: [{ translateX: '-50%' }, { translateY: '-100%' }] },
  inert: { pointerEvents: 'none' },
});
