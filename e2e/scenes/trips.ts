import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import type { TripDraft } from '../../src/domain/trip';
import {
  holdResponses,
  launchOnboardedApp,
  navigate,
  refreshScreen,
  setScenario,
} from '../support/preview';
import {
  DAY_TRIP,
  EVERY_STATE,
  LONGEST_TRIP,
  PAST_TRIP,
  WEEKEND,
  createDraft,
} from '../support/sampleTrips';
import type { Scene } from '../support/scene';
import { pressButton, saveTrip, shareTrip } from '../support/trips';

async function openTrips(
  page: Page,
  drafts: TripDraft[],
  scenarios: Scenario[] = [],
): Promise<string[]> {
  await launchOnboardedApp(page, scenarios);
  const tripIds = [];
  for (const draft of drafts) {
    tripIds.push(await saveTrip(page, draft));
  }
  await navigate(page, 'Trips');
  return tripIds;
}

async function openDetail(
  page: Page,
  draft: TripDraft,
  scenarios: Scenario[] = [],
): Promise<void> {
  const [tripId = ''] = await openTrips(page, [draft], scenarios);
  await navigate(page, 'TripDetail', { tripId });
}

async function openEditor(page: Page, draft: TripDraft): Promise<void> {
  const [tripId] = await openTrips(page, [draft]);
  await navigate(page, 'TripEditor', { tripId });
}

async function openPicker(
  page: Page,
  scenarios: Scenario[] = [],
): Promise<void> {
  await openTrips(page, [], scenarios);
  await pressButton(page, 'Add a trip');
  await pressButton(page, 'Add a stop');
}

/** Presses the calendar's `index`th day of the open month; -1 is the last. */
function pressDay(page: Page, index: number): Promise<void> {
  return page
    .getByRole('button', { name: /^\w{3} \d+ \w+$/ })
    .nth(index)
    .click();
}

function createShareScene(name: string, draft: TripDraft): Scene {
  return {
    name: `trips-share-${name}`,
    async prepare(page) {
      await openDetail(page, draft);
      const share = await shareTrip(page);
      // Covers the app with the image as its recipient would see it.
      await page.addStyleTag({
        content: `body::after { content: ''; position: fixed; inset: 0; background: #333 url(${share?.imageUri}) center / contain no-repeat; }`,
      });
    },
  };
}

const listScenes: Scene[] = [
  {
    name: 'trips-list-empty',
    async prepare(page) {
      await openTrips(page, []);
    },
  },
  {
    name: 'trips-list-filled',
    async prepare(page) {
      await openTrips(page, [PAST_TRIP, WEEKEND, EVERY_STATE]);
    },
  },
  {
    name: 'trips-list-limit',
    async prepare(page) {
      await openTrips(page, Array(20).fill(DAY_TRIP));
      await pressButton(page, 'Add a trip');
    },
  },
];

const detailScenes: Scene[] = [
  { name: 'trips-detail-filled', prepare: (page) => openDetail(page, WEEKEND) },
  {
    name: 'trips-detail-every-state',
    height: 1750,
    prepare: (page) => openDetail(page, EVERY_STATE),
  },
  {
    name: 'trips-detail-no-stops',
    prepare: (page) => openDetail(page, createDraft('墾丁', [])),
  },
  {
    name: 'trips-detail-loading',
    async prepare(page) {
      await holdResponses(page, '/weather');
      await openDetail(page, WEEKEND);
    },
  },
  {
    name: 'trips-detail-error',
    prepare: (page) => openDetail(page, WEEKEND, ['offline']),
  },
  {
    name: 'trips-detail-stale',
    prepare: (page) => openDetail(page, WEEKEND, ['oldData']),
  },
  {
    name: 'trips-detail-offline',
    async prepare(page) {
      await openDetail(page, DAY_TRIP);
      await page.getByText(/^Forecast for/).waitFor();
      await setScenario(page, 'offline');
      await refreshScreen(page);
    },
  },
  createShareScene('1-stop', DAY_TRIP),
  createShareScene('3-stops', WEEKEND),
  createShareScene('30-stops', LONGEST_TRIP),
];

const editorScenes: Scene[] = [
  {
    name: 'trips-editor-new',
    async prepare(page) {
      await openTrips(page, []);
      await pressButton(page, 'Add a trip');
    },
  },
  {
    name: 'trips-editor-calendar',
    height: 1100,
    async prepare(page) {
      await openEditor(page, EVERY_STATE);
      await pressButton(page, /^Start,/);
    },
  },
  {
    name: 'trips-editor-stop',
    height: 1400,
    async prepare(page) {
      await openEditor(page, WEEKEND);
      await pressButton(page, /^鳶峰,/);
    },
  },
  {
    name: 'trips-editor-invalid',
    async prepare(page) {
      await openTrips(page, []);
      await pressButton(page, 'Add a trip');
      await pressButton(page, /^End,/);
      await pressButton(page, 'Previous month');
      await pressDay(page, 0);
      await pressButton(page, 'Save trip');
    },
  },
  {
    name: 'trips-editor-stops-outside',
    height: 1100,
    async prepare(page) {
      await openEditor(page, WEEKEND);
      await pressButton(page, /^Start,/);
      await pressButton(page, 'Next month');
      await pressDay(page, -1);
      await pressButton(page, /^End,/);
    },
  },
  {
    name: 'trips-editor-unsaved',
    async prepare(page) {
      await openEditor(page, WEEKEND);
      await page.getByRole('radio', { name: 'Event' }).click();
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'trips-editor-stop-limit',
    async prepare(page) {
      await openEditor(page, LONGEST_TRIP);
      await pressButton(page, 'Add a stop');
    },
  },
  {
    name: 'trips-editor-delete',
    async prepare(page) {
      await openEditor(page, WEEKEND);
      await pressButton(page, 'Delete trip');
    },
  },
];

const pickerScenes: Scene[] = [
  { name: 'trips-picker-browse', prepare: (page) => openPicker(page) },
  {
    name: 'trips-picker-search',
    async prepare(page) {
      await openPicker(page);
      await page.getByRole('searchbox').fill('七星');
    },
  },
  {
    name: 'trips-picker-no-match',
    async prepare(page) {
      await openPicker(page);
      await page.getByRole('searchbox').fill('Tokyo');
    },
  },
  {
    name: 'trips-picker-pin',
    async prepare(page) {
      await openPicker(page);
      await pressButton(page, 'Use my location');
      await page.getByRole('button', { name: 'Use this place' }).waitFor();
    },
  },
  {
    name: 'trips-picker-outside',
    async prepare(page) {
      await openPicker(page);
      await page
        .getByRole('group', { name: 'Map for choosing a place' })
        .click({ position: { x: 380, y: 330 } });
      await page.getByText(/^There is no forecast here/).waitFor();
    },
  },
  {
    name: 'trips-picker-offline-no-map-location-denied',
    async prepare(page) {
      await openPicker(page, ['offline', 'noMap', 'locationDenied']);
      await pressButton(page, 'Use my location');
    },
  },
];

export const scenes: Scene[] = [
  ...listScenes,
  ...detailScenes,
  ...editorScenes,
  ...pickerScenes,
];
