import { act } from '@testing-library/react-native';
import { FakePushService } from '../../dev/standIns/FakePushService';
import { createFakeServices } from '../support/fakeServices';
import {
  flushUpdates,
  loadOnboardedStores,
  renderApp,
} from '../support/renderApp';
import { LONGAN_SCHOOL } from '../support/schools';
import { createUpdateMessage, createWarning } from '../support/warnings';

it('acceptance check 10: Warning push', async () => {
  const services = { ...createFakeServices(), push: new FakePushService() };
  const stores = await loadOnboardedStores(services);
  await stores.campus.addSchool(LONGAN_SCHOOL);
  await renderApp(stores);
  const message = createUpdateMessage([createWarning({ kind: 'heavy_rain' })]);

  act(() => {
    services.push.emit(message);
    services.push.emit(message);
  });
  await flushUpdates();

  expect(services.notifications.display.mock.calls).toEqual([
    [expect.objectContaining({ title: 'Heavy rain advisory' })],
  ]);
});
