import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import {
  editResponses,
  holdResponses,
  launchOnboardedApp,
  navigate,
  refreshScreen,
  setScenario,
} from '../support/preview';
import type { Scene } from '../support/scene';

const RESULTS_TITLE = /\d within 5\skm/;

async function openMap(
  page: Page,
  expectedText: RegExp,
  scenarios: Scenario[] = [],
): Promise<void> {
  await launchOnboardedApp(page, scenarios);
  await navigate(page, 'MedicalMap');
  await page.getByText(expectedText).filter({ visible: true }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'medical-filled', prepare: (page) => openMap(page, RESULTS_TITLE) },
  {
    name: 'medical-sheet',
    async prepare(page) {
      await openMap(page, RESULTS_TITLE);
      await page.getByRole('button', { name: 'Show all' }).click();
    },
  },
  {
    name: 'medical-selected',
    async prepare(page) {
      await openMap(page, RESULTS_TITLE);
      await page
        .getByRole('button', { name: /Clinic ·/ })
        .first()
        .click();
    },
  },
  {
    name: 'medical-empty',
    async prepare(page) {
      await editResponses(page, '/medical', () => []);
      await openMap(page, /None within/);
    },
  },
  {
    name: 'medical-loading',
    async prepare(page) {
      await holdResponses(page, '/medical');
      await openMap(page, /Near you/);
    },
  },
  {
    name: 'medical-offline',
    async prepare(page) {
      await openMap(page, RESULTS_TITLE);
      await setScenario(page, 'offline');
      await refreshScreen(page);
    },
  },
  {
    name: 'medical-error',
    prepare: (page) => openMap(page, /No connection/, ['offline']),
  },
  {
    name: 'medical-location-denied',
    prepare: (page) => openMap(page, /^Choose a district$/, ['locationDenied']),
  },
  {
    name: 'medical-no-map',
    prepare: (page) => openMap(page, RESULTS_TITLE, ['noMap']),
  },
];
