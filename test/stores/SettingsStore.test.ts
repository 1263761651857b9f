import { createFakeServices } from '../support/fakeServices';
import { loadStores } from '../support/renderApp';

it('keeps a change across a restart', async () => {
  const services = createFakeServices();
  await (await loadStores(services)).settings.update({ windUnit: 'knots' });

  expect((await loadStores(services)).settings.current.windUnit).toBe('knots');
});

it('keeps both of two simultaneous changes', async () => {
  const { settings } = await loadStores();

  await Promise.all([
    settings.setNotifyType('heat', false),
    settings.setNotifyType('cold', false),
  ]);

  expect(settings.current.notifyTypes).toEqual([
    'heavy_rain',
    'typhoon',
    'earthquake',
    'marine',
    'strong_wind',
  ]);
});

it('keeps the stored value when a write fails', async () => {
  const { settings, services } = await loadStores();
  services.storage.isFull = true;

  await settings.update({ windUnit: 'knots' });

  expect(settings.current.windUnit).toBe('kph');
});
