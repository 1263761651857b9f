import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import { launchOnboardedApp, navigate } from '../support/preview';
import type { Scene } from '../support/scene';

async function openSettings(
  page: Page,
  scenarios: Scenario[] = [],
): Promise<void> {
  await launchOnboardedApp(page, scenarios);
  await navigate(page, 'Settings');
}

export const scenes: Scene[] = [
  {
    name: 'settings-filled',
    height: 1500,
    prepare: (page) => openSettings(page),
  },
  {
    name: 'settings-notifications-denied',
    height: 1500,
    prepare: (page) => openSettings(page, ['notificationsDenied']),
  },
  {
    name: 'settings-clear',
    async prepare(page) {
      await openSettings(page);
      await page.getByRole('button', { name: 'Clear local data' }).click();
    },
  },
  {
    name: 'settings-credits',
    height: 1400,
    async prepare(page) {
      await openSettings(page);
      await navigate(page, 'Credits');
    },
  },
];
