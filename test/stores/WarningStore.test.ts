import { DAY_MS, MINUTE_MS } from '../../src/domain/taiwanTime';
import { createFakeServices } from '../support/fakeServices';
import { loadStores } from '../support/renderApp';
import { NOW } from '../support/snapshots';
import {
  createWarning,
  flushPromises,
  getTimeAfterHours,
} from '../support/warnings';

const RAIN = createWarning();
const TYPHOON = createWarning({ kind: 'typhoon', severity: 'warning' });

let services;

async function refreshWith(body, headers) {
  services.api.respond('/warnings', body, headers);
  const { warnings } = await loadStores(services);
  await warnings.refresh();
  return warnings;
}

beforeEach(() => {
  services = createFakeServices();
});

it('requests the nationwide list without coordinates', async () => {
  await refreshWith([]);

  expect(services.api.requests).toEqual([{ route: '/warnings' }]);
});

it('lists the most severe warning first', async () => {
  const downpour = createWarning({ level: 3 });

  const warnings = await refreshWith([RAIN, downpour, TYPHOON]);

  expect(warnings.active).toEqual([TYPHOON, downpour, RAIN]);
});

it('hides an expired warning', async () => {
  const warnings = await refreshWith([
    createWarning({ expiresAt: getTimeAfterHours(0) }),
  ]);

  expect(warnings.active).toEqual([]);
});

it('finds warnings by kind', async () => {
  const warnings = await refreshWith([RAIN, TYPHOON]);

  expect(warnings.findActive({ kinds: ['heavy_rain'] })).toEqual([RAIN]);
});

it('skips a warning of an unknown kind and keeps the rest', async () => {
  const warnings = await refreshWith([createWarning({ kind: 'fog' }), RAIN]);

  expect(warnings.active).toEqual([RAIN]);
});

it('drops a warning that the server no longer lists', async () => {
  await refreshWith([RAIN]);

  expect((await refreshWith([])).active).toEqual([]);
});

it('keeps its warnings and check time through an offline restart', async () => {
  await refreshWith([RAIN]);
  services.api.isOffline = true;
  services.device.time += 60_000;

  const warnings = await refreshWith([]);

  expect([warnings.active, warnings.checkedAt]).toEqual([[RAIN], NOW]);
});

it('reports a failed check when the reply is not a list', async () => {
  const warnings = await refreshWith({ message: 'maintenance' });

  expect(warnings.getCheck()).toEqual({ status: 'failed' });
});

it.each([
  [undefined, { status: 'incomplete', overdueKinds: ['heat', 'marine'] }],
  [['cold'], { status: 'checked' }],
  [['heat'], { status: 'failed' }],
])('reports overdue feeds for the kinds %j', async (kinds, expectedCheck) => {
  const warnings = await refreshWith([], {
    'x-overdue-warning-kinds': 'heat,marine',
  });

  expect(warnings.getCheck(kinds)).toEqual(expectedCheck);
});

it('keeps updates that were pushed while an older list was in flight', async () => {
  let resolveList;
  services.api.respond(
    '/warnings',
    () => new Promise((resolve) => (resolveList = resolve)),
  );
  const { warnings } = await loadStores(services);
  const refresh = warnings.refresh();
  await flushPromises();

  await warnings.receiveUpdate({
    warnings: [TYPHOON],
    cancelledIds: [RAIN.id],
  });
  resolveList([RAIN]);
  await refresh;

  expect(warnings.active).toEqual([TYPHOON]);
});

it.each([
  ['keeps a current warning on a phone a day fast', DAY_MS, 6, 1],
  ['hides an expired warning on a phone a day slow', -DAY_MS, -0.5, 0],
])('%s', async (_name, skewMs, expiryHours, expectedCount) => {
  services.device.time = NOW + skewMs;

  const warnings = await refreshWith(
    [createWarning({ expiresAt: getTimeAfterHours(expiryHours) })],
    { date: new Date(NOW).toUTCString() },
  );

  expect(warnings.active).toHaveLength(expectedCount);
});

it('is checking again once the last check is over five minutes old', async () => {
  const stores = await loadStores(services);
  await stores.warnings.refresh();

  services.device.time += 5 * MINUTE_MS + 1;
  stores.clock.tick();

  expect(stores.warnings.getCheck()).toEqual({ status: 'checking' });
});

it('reports the kind of an unreadable warning as not checked', async () => {
  const warnings = await refreshWith([createWarning({ expiresAt: 'soon' })]);

  expect(warnings.getCheck()).toEqual({
    status: 'incomplete',
    overdueKinds: ['heavy_rain'],
  });
});

it('does not set the clock from a reply that waited while the app was suspended', async () => {
  const stores = await loadStores(services);
  services.api.respond(
    '/warnings',
    () => {
      services.device.time += DAY_MS;
      return [RAIN];
    },
    { date: new Date(NOW).toUTCString() },
  );

  await stores.warnings.refresh();

  expect(stores.clock.getTime()).toBe(NOW + DAY_MS);
});
