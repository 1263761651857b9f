import type { ReactElement } from 'react';
import { PlaceChoice } from '../../components/PlaceChoice';
import type { ScreenProps } from '../../navigation/routes';

export function OnboardingPlaceScreen({
  navigation,
}: ScreenProps<'OnboardingPlace'>): ReactElement {
  return (
    <PlaceChoice
      onChosen={() => navigation.navigate('OnboardingNotifications')}
    />
  );
}
