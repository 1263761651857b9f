import type { Page } from 'playwright-core';
import { SAMPLE_WARNINGS, createSampleWarning } from '../../dev/sampleWarnings';
import { OVERDUE_KINDS_HEADER } from '../../src/api/warningSchemas';
import { HOUR_MS } from '../../src/domain/taiwanTime';
import type { Warning } from '../../src/domain/warning';
import {
  holdResponses,
  launchOnboardedApp,
  navigate,
  refreshScreen,
  setScenario,
} from '../support/preview';
import type { Scene } from '../support/scene';

const NOW = Date.now();
const ISSUE_TIME = Math.floor(NOW / HOUR_MS) * HOUR_MS;

const RAIN: Warning = {
  ...createSampleWarning(SAMPLE_WARNINGS.rain, ['臺北市'], ISSUE_TIME),
  townshipCodes: ['63000020', '63000030', '63000050', '63000080', '63000090'],
};
const UPCOMING_RAIN: Warning = {
  ...createSampleWarning(SAMPLE_WARNINGS.rain, ['高雄市'], ISSUE_TIME),
  onsetAt: new Date(ISSUE_TIME + 3 * HOUR_MS).toISOString(),
};
const TYPHOON = createSampleWarning(
  SAMPLE_WARNINGS.typhoon,
  ['臺北市'],
  ISSUE_TIME,
);
const EARTHQUAKE = createSampleWarning(
  SAMPLE_WARNINGS.earthquake,
  ['花蓮縣', '宜蘭縣', '南投縣', '臺東縣'],
  ISSUE_TIME,
);
const ALL_WARNINGS = [
  RAIN,
  TYPHOON,
  EARTHQUAKE,
  UPCOMING_RAIN,
  createSampleWarning(SAMPLE_WARNINGS.rainUpgrade, ['新北市'], ISSUE_TIME),
];

async function openHome(
  page: Page,
  warnings: Warning[],
  overdueKinds = '',
): Promise<void> {
  await page.route(
    (url) => url.pathname === '/warnings',
    async (route) => {
      const response = await route.fetch();
      const headers = {
        ...response.headers(),
        [OVERDUE_KINDS_HEADER]: overdueKinds,
      };
      await route.fulfill({ response, headers, json: warnings });
    },
  );
  await launchOnboardedApp(page, ['fakePush']);
  await page.evaluate(() =>
    window.sunisle.stores.campus.addSchool({
      id: 'scene-school',
      level: 'elementary',
      name: '板橋國小',
      englishName: 'Banqiao Elementary School',
      townshipCode: '65000010',
      lat: 25.013,
      lon: 121.457,
      isLocationApproximate: false,
    }),
  );
  await refreshScreen(page);
}

function createListScene(
  name: string,
  warnings: Warning[],
  overdueKinds?: string,
): Scene {
  return {
    name: `warnings-${name}`,
    async prepare(page) {
      await openHome(page, warnings, overdueKinds);
      await navigate(page, 'Warnings');
    },
  };
}

function createDetailScene(name: string, warningId: string): Scene {
  return {
    name: `warning-detail-${name}`,
    height: 1000,
    async prepare(page) {
      await openHome(page, ALL_WARNINGS);
      await navigate(page, 'WarningDetail', { warningId });
    },
  };
}

export const scenes: Scene[] = [
  { name: 'warning-banner', prepare: (page) => openHome(page, ALL_WARNINGS) },
  {
    name: 'warning-banner-incomplete',
    prepare: (page) => openHome(page, [], 'heavy_rain,earthquake'),
  },
  createListScene('filled', ALL_WARNINGS),
  createListScene('elsewhere', [EARTHQUAKE, UPCOMING_RAIN]),
  createListScene('incomplete', [RAIN], 'earthquake'),
  createListScene('empty', []),
  {
    name: 'warnings-error',
    async prepare(page) {
      await createListScene('error', []).prepare(page);
      await setScenario(page, 'offline');
      await refreshScreen(page);
    },
  },
  {
    name: 'warnings-loading',
    async prepare(page) {
      await holdResponses(page, '/warnings');
      await launchOnboardedApp(page, ['fakePush']);
      await navigate(page, 'Warnings');
    },
  },
  createDetailScene('advisory', RAIN.id),
  createDetailScene('warning', 'heavy_rain-新北市-2'),
  createDetailScene('upcoming', UPCOMING_RAIN.id),
  createDetailScene('earthquake', EARTHQUAKE.id),
  createDetailScene('ended', 'ended-1'),
];
