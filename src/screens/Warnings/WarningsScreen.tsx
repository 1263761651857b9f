import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function WarningsScreen(): ReactElement {
  return <Screen title="Warnings">{null}</Screen>;
}
