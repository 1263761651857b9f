import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/ThemeContext';

const MIN_TWO_COLUMN_WIDTH = 300;

/** True when the text is too large for two columns on this screen. */
export function useIsCompact(): boolean {
  return (
    useWindowDimensions().width / useTheme().textScale < MIN_TWO_COLUMN_WIDTH
  );
}
