import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import { findTownshipAt } from '../../src/domain/townshipLocator';
import type { Activity, TripDraft, TripStop } from '../../src/domain/trip';
import {
  holdResponses,
  launchOnboardedApp,
  navigate,
  refreshScreen,
  setScenario,
} from '../support/preview';
import type { Scene } from '../support/scene';
import {
  getRelativeDate,
  pressButton,
  saveTrip,
  shareTrip,
} from '../support/trips';

const PLACES = {
  合歡山主峰: [24.1426, 121.2712],
  鳶峰: [24.118, 121.2372],
  日月潭: [23.859, 120.916],
  外澳: [24.879, 121.843],
  郡大山: [23.577, 120.962],
  九份: [25.1097, 121.845],
} as const;

type PlaceName = keyof typeof PLACES;

function createStop(
  name: PlaceName,
  activity: Activity,
  daysAhead: number,
  time: string | null = null,
): TripStop {
  const [lat, lon] = PLACES[name];
  return {
    id: `${name}/${daysAhead}/${time}`,
    name,
    lat,
    lon,
    townshipCode: findTownshipAt({ lat, lon })?.code ?? '',
    date: getRelativeDate(daysAhead),
    time,
    activity,
  };
}

function createDraft(title: string, stops: TripStop[]): TripDraft {
  return {
    title,
    startDate: stops[0]?.date ?? getRelativeDate(1),
    endDate: stops.at(-1)?.date ?? getRelativeDate(1),
    activity: stops[0]?.activity ?? 'other',
    stops,
  };
}

const WEEKEND = createDraft('合歡山週末行', [
  createStop('合歡山主峰', 'mountain', 1, '10:00'),
  createStop('鳶峰', 'stargazing', 1, '21:30'),
  createStop('日月潭', 'water', 2, '14:00'),
]);
const EVERY_STATE = createDraft('Around the island', [
  createStop('九份', 'festival', -1, '18:00'),
  createStop('外澳', 'water', 0),
  createStop('郡大山', 'mountain', 2),
  createStop('合歡山主峰', 'mountain', 5, '07:00'),
  createStop('鳶峰', 'stargazing', 12, '22:00'),
]);
const DAY_TRIP = createDraft('外澳衝浪', [
  createStop('外澳', 'water', 1, '09:00'),
]);
const PAST_TRIP = createDraft('九份老街', [createStop('九份', 'other', -20)]);
const LONGEST_TRIP = createDraft(
  'Thirty stops from the summits to the sea',
  Array.from({ length: 30 }, (_, index) => {
    const { name, activity } = [...WEEKEND.stops, ...EVERY_STATE.stops][
      index % 6
    ] as TripStop;
    const time = `${10 + (index % 5) * 2}:00`;
    return createStop(
      name as PlaceName,
      activity,
      1 + Math.floor(index / 5),
      time,
    );
  }),
);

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
