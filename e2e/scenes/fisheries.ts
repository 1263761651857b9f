import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import { MAX_SPOT_COUNT, type SpotDraft } from '../../src/domain/spot';
import type { WeatherSnapshot } from '../../src/domain/weather';
import { goOffline } from '../support/content';
import {
  editResponses,
  holdResponses,
  launchOnboardedApp,
  navigate,
} from '../support/preview';
import type { Scene } from '../support/scene';
import { pressButton } from '../support/trips';

/** In Keelung, where the provider stand-in keeps a rain advisory in force. */
const ROCKS: SpotDraft = {
  name: '八斗子防波堤',
  type: 'coastal',
  lat: 25.1425,
  lon: 121.7905,
  townshipCode: '10017010',
  speciesIds: ['black_seabream', 'marbled_rockfish', 'greyfish'],
};
const PORT: SpotDraft = {
  name: '東港漁港',
  type: 'port',
  lat: 22.468,
  lon: 120.442,
  townshipCode: '10013030',
  speciesIds: [],
};
const INLAND_FARM: SpotDraft = {
  name: '學甲魚塭',
  type: 'land',
  lat: 23.245,
  lon: 120.2,
  townshipCode: '67000130',
  speciesIds: ['milkfish', 'white_shrimp', 'tilapia'],
};
const COASTAL_FARM: SpotDraft = {
  name: '永安石斑池',
  type: 'land',
  lat: 22.82,
  lon: 120.21,
  townshipCode: '64000270',
  speciesIds: ['giant_grouper', 'orange_spotted_grouper'],
};
const SPOTS = [ROCKS, PORT, INLAND_FARM];

/** Resolves to the id of the first spot. */
async function openList(
  page: Page,
  drafts: readonly SpotDraft[],
  ...scenarios: Scenario[]
): Promise<string> {
  await launchOnboardedApp(page, scenarios);
  const spotId = await page.evaluate(async (draftsToSave) => {
    const { notifier, spots } = window.sunisle.stores;
    for (const draft of draftsToSave) {
      await spots.saveSpot(draft);
    }
    await notifier.requestPermission();
    return spots.all[0]?.id ?? '';
  }, drafts);
  await navigate(page, 'Fisheries');
  return spotId;
}

async function openDetail(
  page: Page,
  draft: SpotDraft,
  ...scenarios: Scenario[]
): Promise<void> {
  const spotId = await openList(page, [draft], ...scenarios);
  await navigate(page, 'SpotDetail', { spotId });
}

async function openEditor(
  page: Page,
  draft: SpotDraft | null,
  ...scenarios: Scenario[]
): Promise<void> {
  const spotId = await openList(page, draft ? [draft] : [], ...scenarios);
  await navigate(page, 'SpotEditor', draft ? { spotId } : {});
}

/** Runs `steps` in order. */
function createScene(
  name: string,
  ...steps: ((page: Page) => Promise<unknown>)[]
): Scene {
  return {
    name: `fisheries-${name}`,
    async prepare(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

function removeSomeValues(snapshot: WeatherSnapshot): WeatherSnapshot {
  return {
    ...snapshot,
    seaTempC: null,
    tides: [],
    marineHourly: snapshot.marineHourly.map((step, index) =>
      index >= 12 && index <= 14
        ? { ...step, waveM: null, windKph: null }
        : step,
    ),
    dataSources: { ...snapshot.dataSources, seaTemp: null, tide: null },
  };
}

const listScenes = [
  createScene('list-empty', (page) => openList(page, [])),
  createScene('list-filled', (page) => openList(page, SPOTS)),
  createScene('list-stale', (page) => openList(page, SPOTS, 'oldData')),
  createScene('list-error', (page) => openList(page, SPOTS, 'offline')),
  createScene('list-offline', (page) => openList(page, SPOTS), goOffline),
  createScene('list-notifications-denied', (page) =>
    openList(page, [PORT], 'notificationsDenied'),
  ),
  createScene(
    'list-loading',
    (page) => holdResponses(page, '/weather'),
    (page) => openList(page, SPOTS),
  ),
  createScene(
    'list-limit',
    (page) => openList(page, Array(MAX_SPOT_COUNT).fill(PORT)),
    (page) => pressButton(page, 'Add a spot'),
  ),
];

const editorScenes = [
  createScene('editor-new', (page) => openEditor(page, null)),
  createScene('editor-filled', (page) => openEditor(page, ROCKS)),
  createScene('editor-no-map', (page) =>
    openEditor(page, INLAND_FARM, 'noMap'),
  ),
  createScene(
    'editor-invalid',
    (page) => openEditor(page, null),
    (page) => pressButton(page, 'Save spot'),
  ),
  createScene(
    'editor-delete',
    (page) => openEditor(page, ROCKS),
    (page) => pressButton(page, 'Delete spot'),
  ),
  createScene(
    'editor-discard',
    (page) => openEditor(page, ROCKS),
    (page) => page.getByRole('radio', { name: 'Port' }).click(),
    (page) => pressButton(page, 'Back'),
  ),
];

const tallDetailScenes = [
  createScene('detail-port', (page) => openDetail(page, PORT)),
  createScene('detail-rocks', (page) => openDetail(page, ROCKS)),
  createScene('detail-inland-farm', (page) => openDetail(page, INLAND_FARM)),
  createScene('detail-coastal-farm', (page) => openDetail(page, COASTAL_FARM)),
  createScene('detail-stale', (page) => openDetail(page, ROCKS, 'oldData')),
  createScene(
    'detail-missing-values',
    (page) => editResponses(page, '/weather', removeSomeValues),
    (page) => openDetail(page, ROCKS),
  ),
].map((scene) => ({ ...scene, height: 2100 }));

const detailScenes = [
  createScene('detail-far-from-sea', (page) =>
    openDetail(page, { ...INLAND_FARM, type: 'coastal' }),
  ),
  createScene('detail-error', (page) => openDetail(page, ROCKS, 'offline')),
  createScene('detail-offline', (page) => openDetail(page, ROCKS), goOffline),
  createScene(
    'detail-loading',
    (page) => holdResponses(page, '/weather'),
    (page) => openDetail(page, ROCKS),
  ),
];

export const scenes: Scene[] = [
  ...listScenes,
  ...editorScenes,
  ...tallDetailScenes,
  ...detailScenes,
];
