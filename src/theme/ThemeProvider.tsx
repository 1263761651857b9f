import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { getSunPosition } from '../domain/astronomy';
import type { Coordinates } from '../domain/coordinates';
import { useStores } from '../hooks/useStores';
import { DARK_PALETTE, LIGHT_PALETTE } from './colors';
import { MAX_TEXT_SCALE, TEXT_SIZE_SCALES } from './metrics';
import { ThemeContext } from './ThemeContext';

const MAX_SHADOW_OFFSET = 3;

/** Whole points, so that the theme changes only a few times a day. */
function getShadowOffsetX(place: Coordinates | null, now: number): number {
  const sun = place && getSunPosition(place, now);
  if (!sun || sun.altitude < 0) {
    return 0;
  }
  return Math.round(
    -Math.sin((sun.azimuth * Math.PI) / 180) * MAX_SHADOW_OFFSET,
  );
}

export const ThemeProvider = observer(function ThemeProvider({
  children,
}: {
  children: ReactNode;
}) {
  const { settings, place, clock } = useStores();
  const { appearance, textSize } = settings.current;
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();

  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const textScale = Math.min(
    fontScale * TEXT_SIZE_SCALES[textSize],
    MAX_TEXT_SCALE,
  );
  const shadowColor = isDark ? 'rgba(0, 0, 0, 0.25)' : 'rgba(84, 62, 24, 0.08)';
  const cardShadow = `${getShadowOffsetX(place.current, clock.now)}px 2px 10px ${shadowColor}`;

  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
      isDark,
      isGreyed: false,
      textScale,
      cardShadow,
    }),
    [isDark, textScale, cardShadow],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
});
