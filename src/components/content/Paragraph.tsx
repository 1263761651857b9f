import type { ReactElement } from 'react';
import { TEXT_VARIANTS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText, type AppTextProps } from '../AppText';

const LINE_HEIGHT_RATIO = 1.65;

/** Body text with the leading that long passages need, Chinese above all. */
export function Paragraph({ style, ...props }: AppTextProps): ReactElement {
  const fontSize = TEXT_VARIANTS.body.fontSize * useTheme().textScale;
  return (
    <AppText
      {...props}
      style={[{ lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
    />
  );
}
