import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PlacePickerScreen(): ReactElement {
  return <Screen title="PlacePicker">{null}</Screen>;
}
