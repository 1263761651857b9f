import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function HealthScreen(): ReactElement {
  return <Screen title="Health">{null}</Screen>;
}
