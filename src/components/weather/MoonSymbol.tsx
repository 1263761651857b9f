import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Moon } from '../../domain/astronomy';

const RADIUS = 10;

/** The lit limb and an elliptical terminator, which enclose exactly `litFraction` of the disc. */
export function createLitAreaPath({
  litFraction,
  isWaxing,
}: Omit<Moon, 'phase'>): string {
  const terminatorRadius = (RADIUS * Math.abs(1 - 2 * litFraction)).toFixed(2);
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = litFraction > 0.5 ? limbSweep : 1 - limbSweep;
  return (
    `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS}` +
    `A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}Z`
  );
}

export function MoonSymbol({
  moon,
  size,
}: {
  moon: Moon;
  size: number;
}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-11 -11 22 22">
      <Circle r={RADIUS + 0.8} fill="#3A4569" />
      <Path d={createLitAreaPath(moon)} fill="#F6E7B4" />
    </Svg>
  );
}
