import type { ReactElement } from 'react';
import { PlaceChoice } from '../../components/PlaceChoice';
import type { ScreenProps } from '../../navigation/routes';

export function PlacePickerScreen({
  navigation,
}: ScreenProps<'PlacePicker'>): ReactElement {
  return <PlaceChoice onChosen={() => navigation.popTo('Home')} />;
}
