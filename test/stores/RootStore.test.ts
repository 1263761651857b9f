import { when } from 'mobx';
import { createFakeServices } from '../support/fakeServices';
import { loadOnboardedStores, loadStores } from '../support/renderApp';
import { LONGAN_SCHOOL } from '../support/schools';
import { createSnapshot } from '../support/snapshots';
import { createWarning, flushPromises } from '../support/warnings';

let services;
let stores;

beforeEach(async () => {
  services = createFakeServices();
  stores = await loadOnboardedStores(services);
});

describe('clearing local data', () => {
  it('does not store the reply to an earlier request', async () => {
    let resolveReply;
    services.api.respond(
      '/weather',
      () => new Promise((resolve) => (resolveReply = resolve)),
    );
    const refresh = stores.weather.refresh('25.03,121.54');
    await flushPromises();

    await stores.clearLocalData();
    resolveReply(createSnapshot());
    await refresh;

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('does not restore the settings through a write made while reloading', async () => {
    await stores.settings.update({ windUnit: 'knots' });
    jest
      .spyOn(services.storage, 'getMany')
      .mockImplementationOnce(() => flushPromises().then(() => ({})));

    const clearing = stores.clearLocalData();
    await when(() => stores.status === 'loading');
    await stores.settings.update({ pushToken: 'late' });
    await clearing;

    expect((await loadStores(services)).settings.current.windUnit).toBe('kph');
  });

  it('removes the notifications, which name saved places', async () => {
    await stores.campus.addSchool(LONGAN_SCHOOL);
    services.api.respond('/warnings', [createWarning()]);
    await stores.warnings.refresh();

    await stores.clearLocalData();

    expect(services.notifications.cancel.mock.calls).toEqual([
      ['heavy_rain-63000-1'],
    ]);
  });

  it("forgets the phone's position", async () => {
    await stores.place.followDevice();

    await stores.clearLocalData();

    expect(stores.place.deviceLocation).toBeNull();
  });

  it('keeps the data when storage refuses', async () => {
    jest
      .spyOn(services.storage, 'removeMany')
      .mockRejectedValue(new Error('locked'));

    await stores.clearLocalData();

    expect(stores.place.current.townshipCode).toBe('63000030');
  });
});
