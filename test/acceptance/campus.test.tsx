import { screen, within } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/taiwanTime';
import { createFakeServices } from '../support/fakeServices';
import {
  loadOnboardedStores,
  loadStores,
  renderApp,
} from '../support/renderApp';
import { LONGAN_SCHOOL } from '../support/schools';
import { createSnapshot } from '../support/snapshots';

it('acceptance check 6: UV colour', async () => {
  const services = createFakeServices();
  services.api.respond('/weather', createSnapshot({ uv: 9 }));
  const stores = await loadOnboardedStores(services);
  await stores.campus.addSchool(LONGAN_SCHOOL);

  await renderApp(stores, 'Campus');

  const uvMetric = screen.getByLabelText('UV 9, Very high, red');
  expect(within(uvMetric).getByTestId('light-red')).toHaveStyle({
    backgroundColor: '#D7322B',
  });
});

it('acceptance check 7: Offline cache', async () => {
  const services = createFakeServices();
  services.api.respond('/weather', createSnapshot({ tempC: 21 }));
  const earlierStores = await loadOnboardedStores(services);
  await earlierStores.campus.addSchool(LONGAN_SCHOOL);
  await earlierStores.weather.refresh('25.02,121.54');
  services.device.time += 30 * MINUTE_MS;
  services.api.isOffline = true;

  await renderApp(await loadStores(services), 'SchoolDetail', {
    schoolId: LONGAN_SCHOOL.id,
  });

  expect(screen.getByText('21°')).toBeOnTheScreen();
  expect(
    screen.getByText("Da'an, Taipei · Offline · Updated 09:35"),
  ).toBeOnTheScreen();
});
