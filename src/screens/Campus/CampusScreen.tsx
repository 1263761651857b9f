import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CampusScreen(): ReactElement {
  return <Screen title="Campus">{null}</Screen>;
}
