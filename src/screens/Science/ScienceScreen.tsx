import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ScienceScreen(): ReactElement {
  return <Screen title="Science">{null}</Screen>;
}
