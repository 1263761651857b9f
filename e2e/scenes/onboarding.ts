import type { Scenario } from '../../dev/scenarios';
import { launchApp } from '../support/preview';
import type { Scene } from '../support/scene';

function createLocatingScene(name: string, scenarios: Scenario[]): Scene {
  return {
    name,
    async prepare(page) {
      await launchApp(page, scenarios);
      await page.getByRole('button', { name: 'Use my location' }).click();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'onboarding-welcome', prepare: (page) => launchApp(page) },
  createLocatingScene('onboarding-notifications', []),
  createLocatingScene('onboarding-location-denied', ['locationDenied']),
  createLocatingScene('onboarding-outside-taiwan', ['outsideTaiwan']),
];
