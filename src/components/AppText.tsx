import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useLanguage } from '../hooks/useLanguage';
import {
  HEADING_FONT,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantStyle,
} from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Uses the secondary text colour. */
  isMuted?: boolean;
  color?: string;
  align?: TextStyle['textAlign'];
}

const CHINESE_CHARACTER = /[\u3400-\u9FFF]/;

export function useTextStyle(
  variant: TextVariant,
  content?: ReactNode,
): TextStyle {
  const { textScale } = useTheme();
  const language = useLanguage();
  const {
    fontSize,
    lineHeight,
    maxScale = textScale,
    ...font
  }: TextVariantStyle = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, maxScale);
  // Bitter has no Chinese glyphs, and their fallback would not be bold.
  const isChineseHeading =
    font.fontFamily === HEADING_FONT &&
    (language === 'zh-TW' ||
      (typeof content === 'string' && CHINESE_CHARACTER.test(content)));
  return {
    ...(isChineseHeading ? { fontWeight: '700' } : font),
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
}

export function AppText({
  variant = 'body',
  isMuted = false,
  color,
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const appearance = {
    color: color ?? (isMuted ? colors.secondaryText : colors.text),
    textAlign: align,
  };
  // The theme's textScale already includes the system's font scale.
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={[useTextStyle(variant, props.children), appearance, style]}
    />
  );
}
