import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import MapView, {
  Marker,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import type { MapMarker, MapRegion, MapViewProps } from '../services/map';

const ANIMATION_DURATION_MS = 350;
const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

function toNativeRegion(region: MapRegion): Region {
  return {
    latitude: region.lat,
    longitude: region.lon,
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lonDelta,
  };
}

function fromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lon: region.longitude,
    latDelta: region.latitudeDelta,
    lonDelta: region.longitudeDelta,
  };
}

function NativeMarker({ marker }: { marker: MapMarker }) {
  const [height, setHeight] = useState(0);
  const anchor = ANCHOR_POINTS[marker.anchor];
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      anchor={anchor}
      // Apple Maps ignores `anchor` and takes an offset from the centre in points.
      centerOffset={{ x: 0, y: (0.5 - anchor.y) * height }}
      // Both providers order markers by latitude, which can hide the selected pin.
      zIndex={marker.anchor === 'bottom' ? 1 : 0}
      accessible
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android draws the marker's first native child, so it must not be flattened. */}
      <View
        collapsable={false}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        {marker.view}
      </View>
    </Marker>
  );
}

export function NativeMapView({
  ref,
  initialRegion,
  markers,
  isDark,
  accessibilityLabel,
  bottomInset = 0,
  onRegionChange,
  onPress,
  style,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: (region) =>
        mapRef.current?.animateToRegion(
          toNativeRegion(region),
          ANIMATION_DURATION_MS,
        ),
    }),
    [],
  );

  function handlePress({ nativeEvent }: MapPressEvent): void {
    const { action, coordinate } = nativeEvent;
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={style}
      accessibilityLabel={accessibilityLabel}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      // A region has no heading or tilt, and clustering works from the region.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Google's labels would otherwise consume taps that are meant to pick a point.
      poiClickEnabled={false}
      onPress={handlePress}
      onRegionChangeComplete={(region) =>
        onRegionChange?.(fromNativeRegion(region))
      }
    >
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
