import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinates } from '../domain/coordinates';

/** A centre and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export interface MapMarker extends Coordinates {
  /** Must change whenever `view` looks different: the phone draws each marker once. */
  id: string;
  view: ReactElement;
  /** The point of `view` that sits on the coordinates. */
  anchor: 'center' | 'bottom';
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  isDark: boolean;
  /** Points at the lower edge that a panel covers; the provider's logo stays above them. */
  bottomInset?: number;
  accessibilityLabel: string;
  /** Called when a gesture or an animation has ended. */
  onRegionChange?: (region: MapRegion) => void;
  /** A tap on the map itself, not on a marker. */
  onPress?: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}
