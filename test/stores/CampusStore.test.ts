import { createFakeServices } from '../support/fakeServices';
import { loadStores } from '../support/renderApp';
import { LONGAN_SCHOOL, createSchools, saveSchools } from '../support/schools';
import { NOW } from '../support/snapshots';

describe('CampusStore', () => {
  it('keeps a saved school, with alerts on, across a restart', async () => {
    const services = createFakeServices();
    await saveSchools(await loadStores(services), [LONGAN_SCHOOL]);

    const { campus } = await loadStores(services);

    expect(campus.savedSchools).toMatchObject([
      {
        schoolId: 'elementary-333601',
        name: '龍安國小',
        townshipCode: '63000030',
        alertsOn: true,
        addedAt: NOW,
      },
    ]);
  });

  it('stops at 20 schools, also when they are added at once', async () => {
    const stores = await loadStores();

    await saveSchools(stores, createSchools(22));

    expect(stores.campus.savedSchools).toHaveLength(20);
  });

  it('keeps the alert choice when a school is added again', async () => {
    const { campus } = await loadStores();
    await campus.addSchool(LONGAN_SCHOOL);
    await campus.setAlertsOn(LONGAN_SCHOOL.id, false);

    await campus.addSchool(LONGAN_SCHOOL);

    expect(campus.savedSchools).toMatchObject([{ alertsOn: false }]);
  });

  it('watches only the schools with alerts on', async () => {
    const stores = await loadStores();
    await saveSchools(stores, createSchools(2));

    await stores.campus.setAlertsOn('elementary-0', false);

    expect(stores.campus.watchedPlaces).toEqual([
      { source: 'school', name: 'School 1', townshipCode: '63000030' },
    ]);
  });

  it('does not restore a removed school through its alert switch', async () => {
    const { campus } = await loadStores();
    await campus.addSchool(LONGAN_SCHOOL);

    await Promise.all([
      campus.removeSchool(LONGAN_SCHOOL.id),
      campus.setAlertsOn(LONGAN_SCHOOL.id, false),
    ]);

    expect(campus.savedSchools).toEqual([]);
  });

  it('shows no school that could not be stored', async () => {
    const { campus, services } = await loadStores();
    services.storage.isFull = true;

    await campus.addSchool(LONGAN_SCHOOL);

    expect(campus.savedSchools).toEqual([]);
  });
});
