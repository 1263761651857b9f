import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/coordinates';
import { useServices } from '../../hooks/useStores';
import type { MapViewProps } from '../../services/map';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { UserDot } from './markerViews';

export interface BaseMapProps extends Omit<
  MapViewProps,
  'isDark' | 'bottomInset'
> {
  userPosition?: Coordinates | null;
}

/** The map's `bottomInset`, from the layout around it. */
export const MapInsetContext = createContext(0);

/** False in a build without a map provider, where a screen should lead with its list. */
export function useHasMap(): boolean {
  return useServices().MapView !== null;
}

/** The injected map in the current theme, with the user's position. It fills its parent by default. */
export function BaseMap({
  markers,
  userPosition,
  style = styles.fill,
  ...props
}: BaseMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { colors, isDark } = useTheme();
  const bottomInset = useContext(MapInsetContext);

  if (!MapView) {
    return (
      <View
        style={[style, styles.unavailable, { backgroundColor: colors.inset }]}
      >
        <Icon name="map-outline" size={32} color={colors.secondaryText} />
        <AppText variant="detail" isMuted align="center">
          {t('map.unavailable')}
        </AppText>
      </View>
    );
  }

  const userMarkers = userPosition
    ? [
        {
          id: 'user',
          lat: userPosition.lat,
          lon: userPosition.lon,
          view: <UserDot />,
          anchor: 'center' as const,
          accessibilityLabel: t('map.userPosition'),
        },
      ]
    : [];
  // The phone draws a marker once per id, so a change of theme needs new ids.
  const themedMarkers = [...userMarkers, ...markers].map((marker) => ({
    ...marker,
    id: `${marker.id}/${colors.accent}`,
  }));
  return (
    <MapView
      {...props}
      markers={themedMarkers}
      isDark={isDark}
      bottomInset={bottomInset}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
});
