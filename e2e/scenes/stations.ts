import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import type { Station, StationActivity } from '../../src/domain/station';
import { addDays, getTaiwanDate } from '../../src/domain/taiwanTime';
import { cacheBothLanguages, goOffline, waitForText } from '../support/content';
import {
  YUSHAN_ID,
  failPanoramaImages,
  getMarker,
  waitForPanorama,
} from '../support/panorama';
import {
  editResponses,
  holdResponses,
  launchOnboardedApp,
  navigate,
} from '../support/preview';
import type { Scene } from '../support/scene';

const STATION_IDS_BY_SETTING = {
  city: '466920',
  coast: '466950',
  forest: '467530',
  mountain: YUSHAN_ID,
  plain: '467480',
};

const IMPORTED_EVENT: StationActivity = {
  kind: 'event',
  title: '東埔溫泉賞花季',
  text: '沿著溫泉區的步道賞花，週末有部落市集與導覽。',
  date: getTaiwanDate(Date.now()),
  endDate: addDays(getTaiwanDate(Date.now()), 20),
  distanceKm: 8.6,
  url: 'https://example.com/event',
  language: 'zh-TW',
};

async function openStations(
  page: Page,
  scenarios: Scenario[] = [],
): Promise<void> {
  await launchOnboardedApp(page, scenarios);
  await navigate(page, 'Stations');
  await cacheBothLanguages(page);
}

async function openStation(
  page: Page,
  stationId = YUSHAN_ID,
  scenarios: Scenario[] = [],
): Promise<void> {
  await launchOnboardedApp(page, scenarios);
  await navigate(page, 'StationDetail', { stationId });
  await cacheBothLanguages(page);
}

async function openViewer(page: Page, stationId = YUSHAN_ID): Promise<void> {
  await openStation(page, stationId);
  await page.getByRole('button', { name: 'Open panorama' }).click();
}

export const scenes: Scene[] = [
  { name: 'stations-map', prepare: (page) => openStations(page) },
  {
    name: 'stations-selected',
    async prepare(page) {
      await openStations(page);
      await page
        .getByRole('button', { name: 'Kinmen Weather Station', exact: true })
        .click();
    },
  },
  { name: 'stations-no-map', prepare: (page) => openStations(page, ['noMap']) },
  {
    name: 'stations-no-match',
    async prepare(page) {
      await openStations(page);
      await page.getByRole('searchbox').fill('Tokyo');
    },
  },
  {
    name: 'stations-loading',
    async prepare(page) {
      await holdResponses(page, '/stations');
      await launchOnboardedApp(page);
      await navigate(page, 'Stations');
    },
  },
  {
    name: 'stations-offline',
    async prepare(page) {
      await openStations(page);
      await goOffline(page);
    },
  },
  {
    name: 'stations-error',
    prepare: (page) => openStations(page, ['offline']),
  },
  {
    name: 'station-filled',
    height: 2300,
    async prepare(page) {
      await editResponses<Station>(page, `/stations/${YUSHAN_ID}`, (body) => ({
        ...body,
        activities: [IMPORTED_EVENT, ...body.activities],
      }));
      await openStation(page);
    },
  },
  {
    name: 'station-stale',
    height: 1000,
    async prepare(page) {
      await openStation(page, YUSHAN_ID, ['oldData']);
      await goOffline(page);
    },
  },
  {
    name: 'station-error',
    prepare: (page) => openStation(page, YUSHAN_ID, ['offline']),
  },
  ...Object.entries(STATION_IDS_BY_SETTING).map(
    ([setting, stationId]): Scene => ({
      name: `panorama-${setting}`,
      async prepare(page) {
        await openViewer(page, stationId);
        await waitForPanorama(page);
      },
    }),
  ),
  {
    name: 'panorama-hotspot',
    async prepare(page) {
      await openViewer(page);
      await getMarker(page, 1).click();
    },
  },
  {
    name: 'panorama-loading',
    async prepare(page) {
      await page.route('**/panoramas/*', () => {});
      await openViewer(page);
    },
  },
  {
    name: 'panorama-failed',
    async prepare(page) {
      await failPanoramaImages(page);
      await openViewer(page);
      await waitForText(page, /The panorama couldn't load/);
    },
  },
];
