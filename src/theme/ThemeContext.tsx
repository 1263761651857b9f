import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  LIGHT_PALETTE,
  createGreyColors,
  type Colors,
  type ServiceName,
} from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** Inside `Greyed`: pictures should lose their colour too. */
  isGreyed: boolean;
  /** The system's font scale times the app's text size, 2 at most. */
  textScale: number;
  /** A `boxShadow` value that follows the sun. */
  cardShadow: string;
}

/** Also the theme of shared images, which look the same for every sender. */
export const BASE_THEME: Theme = {
  colors: LIGHT_PALETTE,
  isDark: false,
  isGreyed: false,
  textScale: 1,
  cardShadow: '0px 2px 10px rgba(84, 62, 24, 0.08)',
};

export const ThemeContext = createContext(BASE_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes the hue of `service` the accent colour. */
export function ServiceTheme({
  service,
  children,
}: {
  service: ServiceName;
  children: ReactNode;
}): ReactElement {
  const theme = useTheme();
  const value = useMemo(
    () => ({
      ...theme,
      colors: { ...theme.colors, accent: theme.colors.services[service] },
    }),
    [theme, service],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

/** Greys outdated data through the palette, because iOS has no grayscale filter. */
export function Greyed({
  isGreyed,
  children,
}: {
  isGreyed: boolean;
  children: ReactNode;
}): ReactElement {
  const theme = useTheme();
  const value = useMemo(
    () =>
      isGreyed
        ? { ...theme, isGreyed, colors: createGreyColors(theme.colors) }
        : theme,
    [theme, isGreyed],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}
