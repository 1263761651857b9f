import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function OnboardingPlaceScreen(): ReactElement {
  return <Screen title="OnboardingPlace">{null}</Screen>;
}
