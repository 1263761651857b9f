import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import type { School } from '../../src/domain/school';
import { getSchool, listSchools } from '../../src/domain/schoolDirectory';
import type { WeatherSnapshot } from '../../src/domain/weather';
import { goOffline } from '../support/content';
import {
  editResponses,
  holdResponses,
  launchOnboardedApp,
  navigate,
} from '../support/preview';
import type { Scene } from '../support/scene';
import { swipeLeft } from '../support/swipe';

const LONGAN_ID = 'elementary-333601';
/** In Yilan, where the provider stand-in keeps a rain advisory in force. */
const LUODONG_ID = 'junior_high-024504';
const ALISHAN_ID = 'elementary-104734';
const APPROXIMATE_ID = 'university-3002';
const SCHOOLS = [LONGAN_ID, LUODONG_ID, ALISHAN_ID].flatMap(
  (id) => getSchool(id) ?? [],
);

async function openCampus(
  page: Page,
  schools: readonly School[],
  ...scenarios: Scenario[]
): Promise<void> {
  await launchOnboardedApp(page, scenarios);
  await page.evaluate(async (schoolsToSave) => {
    for (const school of schoolsToSave) {
      await window.sunisle.stores.campus.addSchool(school);
    }
    await window.sunisle.stores.notifier.requestPermission();
  }, schools);
  await navigate(page, 'Campus');
}

async function openDetail(
  page: Page,
  schoolId: string,
  ...scenarios: Scenario[]
): Promise<void> {
  await openCampus(page, SCHOOLS, ...scenarios);
  await navigate(page, 'SchoolDetail', { schoolId });
}

async function openSearch(
  page: Page,
  query: string,
  ...scenarios: Scenario[]
): Promise<void> {
  await openCampus(page, SCHOOLS, ...scenarios);
  await navigate(page, 'SchoolSearch');
  await page.getByRole('searchbox').fill(query);
}

function removeSomeValues(snapshot: WeatherSnapshot): WeatherSnapshot {
  return {
    ...snapshot,
    aqi: null,
    uv: null,
    hourly: snapshot.hourly.map((step, index) =>
      index >= 9 && index <= 12
        ? { ...step, tempC: null, rainChance: null }
        : step,
    ),
  };
}

const campusScenes: Scene[] = [
  { name: 'campus-empty', prepare: (page) => openCampus(page, []) },
  { name: 'campus-filled', prepare: (page) => openCampus(page, SCHOOLS) },
  {
    name: 'campus-stale',
    prepare: (page) => openCampus(page, SCHOOLS, 'oldData'),
  },
  {
    name: 'campus-error',
    prepare: (page) => openCampus(page, SCHOOLS, 'offline'),
  },
  {
    name: 'campus-notifications-denied',
    prepare: (page) => openCampus(page, SCHOOLS, 'notificationsDenied'),
  },
  {
    name: 'campus-loading',
    async prepare(page) {
      await holdResponses(page, '/weather');
      await openCampus(page, SCHOOLS);
    },
  },
  {
    name: 'campus-offline',
    async prepare(page) {
      await openCampus(page, SCHOOLS);
      await goOffline(page);
    },
  },
  {
    name: 'campus-editing',
    async prepare(page) {
      await openCampus(page, SCHOOLS);
      await page.getByRole('button', { name: 'Edit schools' }).click();
    },
  },
  {
    name: 'campus-swiped',
    async prepare(page) {
      await openCampus(page, SCHOOLS);
      await swipeLeft(page, page.getByRole('button', { name: /^Longan/ }));
    },
  },
];

const searchScenes: Scene[] = [
  {
    name: 'campus-search-selected',
    async prepare(page) {
      await openSearch(page, '');
      await page.getByRole('radio', { name: 'Elementary' }).click();
      await page
        .getByRole('button', { name: '國立臺北教大實小', exact: true })
        .click();
    },
  },
  {
    name: 'campus-search-nearby',
    async prepare(page) {
      await openSearch(page, '');
      await page.getByRole('button', { name: 'Use my location' }).click();
    },
  },
  {
    name: 'campus-search-results',
    prepare: (page) => openSearch(page, '台北 大安'),
  },
  {
    name: 'campus-search-no-match',
    prepare: (page) => openSearch(page, 'Hogwarts'),
  },
  {
    name: 'campus-search-no-map',
    prepare: (page) => openSearch(page, '', 'noMap'),
  },
  {
    name: 'campus-search-location-denied',
    async prepare(page) {
      await openSearch(page, '', 'locationDenied');
      await page.getByRole('button', { name: 'Use my location' }).click();
    },
  },
  {
    name: 'campus-search-limit',
    async prepare(page) {
      await openCampus(page, listSchools('special').slice(0, 20));
      await navigate(page, 'SchoolSearch');
      await page.getByRole('button', { name: /^Add / }).first().click();
    },
  },
];

const detailScenes: Scene[] = [
  {
    name: 'campus-detail-filled',
    prepare: (page) => openDetail(page, LONGAN_ID),
  },
  {
    name: 'campus-detail-warning',
    height: 1500,
    prepare: (page) => openDetail(page, LUODONG_ID),
  },
  {
    name: 'campus-detail-unsaved',
    prepare: (page) => openDetail(page, APPROXIMATE_ID),
  },
  {
    name: 'campus-detail-stale',
    prepare: (page) => openDetail(page, LONGAN_ID, 'oldData'),
  },
  {
    name: 'campus-detail-error',
    prepare: (page) => openDetail(page, LONGAN_ID, 'offline'),
  },
  {
    name: 'campus-detail-loading',
    async prepare(page) {
      await holdResponses(page, '/weather');
      await openDetail(page, LONGAN_ID);
    },
  },
  {
    name: 'campus-detail-offline',
    async prepare(page) {
      await openDetail(page, LONGAN_ID);
      await goOffline(page);
    },
  },
  {
    name: 'campus-detail-missing-values',
    async prepare(page) {
      await editResponses(page, '/weather', removeSomeValues);
      await openDetail(page, LONGAN_ID);
    },
  },
];

export const scenes: Scene[] = [
  ...campusScenes,
  ...searchScenes,
  ...detailScenes,
];
