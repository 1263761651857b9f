import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { VerticalGradient } from '../VerticalGradient';
import { MapInsetContext, useHasMap } from './BaseMap';

export const PANEL_RADIUS = 24;

interface MapLayoutProps {
  /** Floats over the top of the map: a back button, a search field, chips. */
  header: ReactNode;
  map: ReactNode;
  /** Unmounts the map and gives the panel its space, such as for search results. */
  isPanelExpanded?: boolean;
  /** The panel below the map. Without a map it takes all the space under `header`. */
  children: ReactNode;
}

/** A full-screen map whose centre stays clear of the panel. */
export function MapLayout({
  header,
  map,
  isPanelExpanded = false,
  children,
}: MapLayoutProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const isMapShown = useHasMap() && !isPanelExpanded;
  // Separates the status bar and the header's chips from markers of the same colour.
  const scrimStops = [
    { offset: 0.7, color: colors.background, opacity: 0.7 },
    { offset: 1, color: colors.background, opacity: 0 },
  ];
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={isMapShown && styles.fill}>
        {isMapShown && (
          <View style={styles.map}>
            <MapInsetContext value={PANEL_RADIUS}>{map}</MapInsetContext>
          </View>
        )}
        <View style={[styles.header, { paddingTop: insets.top + SPACE.sm }]}>
          {isMapShown && (
            <VerticalGradient stops={scrimStops} style={styles.scrim} />
          )}
          {header}
        </View>
      </View>
      <View
        style={[
          styles.panel,
          isMapShown ? styles.panelUnderMap : styles.fill,
          {
            backgroundColor: colors.card,
            boxShadow: cardShadow,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -PANEL_RADIUS,
  },
  header: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    pointerEvents: 'box-none',
  },
  scrim: { bottom: -SPACE.xl },
  panel: {
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
  panelUnderMap: { maxHeight: '52%' },
});
