import { createFakeServices } from '../../support/fakeServices';
import { loadOnboardedStores, renderApp } from '../../support/renderApp';
import { LONGAN_SCHOOL, saveSchools } from '../../support/schools';
import { createSnapshot } from '../../support/snapshots';

/** Opens `route`, or Home when it is null, for a user who has saved `schools`. */
export async function renderCampus(
  route,
  {
    services = createFakeServices(),
    schools = [LONGAN_SCHOOL],
    schoolId = LONGAN_SCHOOL.id,
    snapshot = {},
    warnings = [],
    settings = {},
  } = {},
) {
  services.api.respond('/weather', createSnapshot(snapshot));
  services.api.respond('/warnings', warnings);
  const stores = await loadOnboardedStores(services);
  await stores.settings.update(settings);
  await saveSchools(stores, schools);
  await renderApp(stores, route, { schoolId });
  return stores;
}
