import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function OnboardingNotificationsScreen(): ReactElement {
  return <Screen title="OnboardingNotifications">{null}</Screen>;
}
