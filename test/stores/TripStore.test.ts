import { createFakeServices } from '../support/fakeServices';
import { loadStores } from '../support/renderApp';
import { createDraft, createStop } from '../support/trips';

describe('TripStore', () => {
  it('keeps a trip and its stops across a restart', async () => {
    const services = createFakeServices();
    const draft = createDraft({ stops: [createStop()] });
    await (await loadStores(services)).trips.saveTrip(draft);

    const { trips } = await loadStores(services);

    expect(trips.all).toMatchObject([draft]);
  });

  it('saves only 20 of 21 simultaneous trips', async () => {
    const { trips } = await loadStores();

    await Promise.all(
      Array.from({ length: 21 }, () => trips.saveTrip(createDraft())),
    );

    expect(trips.all).toHaveLength(20);
  });

  it('edits a trip at the limit', async () => {
    const { trips } = await loadStores();
    const [tripId] = await Promise.all(
      Array.from({ length: 20 }, () => trips.saveTrip(createDraft())),
    );

    await trips.saveTrip(createDraft({ title: 'Renamed' }), tripId);

    expect(trips.getTrip(tripId).title).toBe('Renamed');
  });

  it('keeps the saved trip when storage is full', async () => {
    const services = createFakeServices();
    const { trips } = await loadStores(services);
    const tripId = await trips.saveTrip(createDraft());
    services.storage.isFull = true;

    await trips.saveTrip(createDraft({ title: 'Renamed' }), tripId);

    expect(trips.getTrip(tripId).title).toBe('Summer trip');
  });

  it('refuses a trip that breaks a date rule', async () => {
    const { trips } = await loadStores();

    expect(
      await trips.saveTrip(createDraft({ endDate: '2027-07-01' })),
    ).toBeNull();
  });

  it("loads a stored trip that breaks an editor's rule", async () => {
    const services = createFakeServices();
    const value = { ...createDraft({ title: '' }), id: 'old', createdAt: 0 };
    services.storage.items.set(
      'sunisle/records/trips/old',
      JSON.stringify({ version: 1, value }),
    );

    const { trips } = await loadStores(services);

    expect(trips.all).toEqual([value]);
  });

  it('loads the other trips when one record is corrupt', async () => {
    const services = createFakeServices();
    await (await loadStores(services)).trips.saveTrip(createDraft());
    services.storage.items.set(
      'sunisle/records/trips/corrupt',
      '{"version":1,"val',
    );

    const { trips } = await loadStores(services);

    expect(trips.all.map(({ title }) => title)).toEqual(['Summer trip']);
  });

  it('watches the stops of today and later for warnings', async () => {
    const { trips } = await loadStores();
    const stops = [
      createStop({ name: 'Yesterday', date: '2027-07-13' }),
      createStop({ name: 'Today', date: '2027-07-14' }),
    ];

    await trips.saveTrip(createDraft({ startDate: '2027-07-13', stops }));

    expect(trips.watchedPlaces).toEqual([
      {
        source: 'stop',
        name: 'Today',
        townshipCode: '63000030',
        date: '2027-07-14',
      },
    ]);
  });
});
