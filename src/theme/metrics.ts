import type { TextStyle } from 'react-native';
import type { TextSize } from '../domain/settings';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { inset: 12, card: 18, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const MAX_TEXT_SCALE = 2;
export const TEXT_SIZE_SCALES: Record<TextSize, number> = {
  standard: 1,
  large: 1.25,
  larger: 1.5,
  largest: MAX_TEXT_SCALE,
};

export const HEADING_FONT = 'Bitter-SemiBold';

export interface TextVariantStyle extends Pick<
  TextStyle,
  'fontFamily' | 'fontWeight'
> {
  fontSize: number;
  lineHeight: number;
  /** Large type grows less than body text. */
  maxScale?: number;
}

export const TEXT_VARIANTS = {
  hero: {
    fontFamily: 'Bitter-Light',
    fontSize: 92,
    lineHeight: 100,
    maxScale: 1,
  },
  display: {
    fontFamily: 'Bitter-Regular',
    fontSize: 48,
    lineHeight: 58,
    maxScale: 1.2,
  },
  numeral: {
    fontFamily: 'Bitter-Regular',
    fontSize: 30,
    lineHeight: 38,
    maxScale: 1.4,
  },
  smallNumeral: {
    fontFamily: 'Bitter-Regular',
    fontSize: 18,
    lineHeight: 24,
    maxScale: 1.7,
  },
  title: {
    fontFamily: HEADING_FONT,
    fontSize: 29,
    lineHeight: 38,
    maxScale: 1.3,
  },
  heading: {
    fontFamily: HEADING_FONT,
    fontSize: 20,
    lineHeight: 28,
    maxScale: 1.6,
  },
  cardTitle: { fontFamily: HEADING_FONT, fontSize: 16, lineHeight: 22 },
  strong: { fontWeight: '700', fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontWeight: '600', fontSize: 14, lineHeight: 20 },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
