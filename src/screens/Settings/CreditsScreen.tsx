import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CreditsScreen(): ReactElement {
  return <Screen title="Credits">{null}</Screen>;
}
