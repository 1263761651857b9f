import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function FisheriesScreen(): ReactElement {
  return <Screen title="Fisheries">{null}</Screen>;
}
