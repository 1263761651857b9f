import { createFakeServices } from '../support/fakeServices';
import { DAAN_CODE, loadStores } from '../support/renderApp';
import { createSpotDraft } from '../support/spots';
import { createDraft, createStop } from '../support/trips';
import {
  createUpdateMessage,
  createWarning,
  flushPromises,
  getTimeAfterHours,
} from '../support/warnings';

const DAAN_SPOT = createSpotDraft({ townshipCode: DAAN_CODE });

let stores;
let stopNotifier;

function saveDayTrip(date) {
  return stores.trips.saveTrip(
    createDraft({
      startDate: date,
      endDate: date,
      stops: [createStop({ date })],
    }),
  );
}

/** Resolves to the place names of each notification that `warning` causes. */
async function pushWarning(warning = createWarning()) {
  const { notifications, push } = stores.services;
  push.emitMessage(createUpdateMessage([warning]));
  await flushPromises();
  return notifications.display.mock.calls.map(
    ([{ body }]) => body.split(' · ')[0],
  );
}

beforeEach(async () => {
  stores = await loadStores(createFakeServices());
  stopNotifier = stores.notifier.start();
  await flushPromises();
});

afterEach(() => stopNotifier());

describe('a saved spot', () => {
  it.each(['heavy_rain', 'marine'])('is notified of %s', async (kind) => {
    await stores.spots.saveSpot(DAAN_SPOT);

    expect(await pushWarning(createWarning({ kind }))).toEqual(['Badouzi']);
  });

  it('is not notified of a warning elsewhere', async () => {
    await stores.spots.saveSpot(createSpotDraft());

    expect(await pushWarning()).toEqual([]);
  });

  it('is not notified after its deletion', async () => {
    await stores.spots.deleteSpot(await stores.spots.saveSpot(DAAN_SPOT));

    expect(await pushWarning()).toEqual([]);
  });
});

describe('a trip stop', () => {
  it('is notified on its date', async () => {
    await saveDayTrip('2027-07-14');

    expect(await pushWarning()).toEqual(['Forest Park']);
  });

  it('is notified of a warning that lasts into its date', async () => {
    await saveDayTrip('2027-07-15');

    expect(
      await pushWarning(createWarning({ expiresAt: getTimeAfterHours(15) })),
    ).toEqual(['Forest Park']);
  });

  it('is not notified of a warning that ends before its date', async () => {
    await saveDayTrip('2027-07-15');

    expect(await pushWarning()).toEqual([]);
  });

  it('is not notified once past, though the warning began on its date', async () => {
    await saveDayTrip('2027-07-13');

    expect(
      await pushWarning(createWarning({ onsetAt: getTimeAfterHours(-20) })),
    ).toEqual([]);
  });
});
