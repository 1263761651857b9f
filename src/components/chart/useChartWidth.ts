import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACE } from '../../theme/metrics';

/** The screen's margins and the card's padding. */
const HORIZONTAL_INSET = 4 * SPACE.lg;

/** The width inside a card. The estimate before `onLayout` is exact on a phone, so the first frame has its final size. */
export function useChartWidth(): {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const estimatedWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || estimatedWidth,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
