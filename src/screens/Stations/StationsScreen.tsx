import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StationsScreen(): ReactElement {
  return <Screen title="Stations">{null}</Screen>;
}
