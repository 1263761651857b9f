import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { pressControl } from '../support/interactions';
import { loadOnboardedStores, renderApp } from '../support/renderApp';

async function openSettings(services = createFakeServices()) {
  const stores = await loadOnboardedStores(services);
  await renderApp(stores, 'Settings');
  return stores;
}

it('changes the language at once', async () => {
  await openSettings();

  await pressControl('繁體中文', 'radio');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('converts Home to Fahrenheit', async () => {
  await openSettings();

  await pressControl('°F', 'radio');
  await pressControl('Back');

  expect(screen.getByRole('heading', { name: '82°' })).toBeOnTheScreen();
});

it('turns off one kind of notification', async () => {
  const { settings } = await openSettings();

  await pressControl('Marine', 'switch');

  expect(settings.current.notifyTypes).not.toContain('marine');
});

it('leads to the system settings when notifications are blocked', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'blocked';
  await openSettings(services);

  await pressControl('Open system settings');

  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('shows a failed write', async () => {
  const { services } = await openSettings();
  services.storage.isFull = true;

  await pressControl('Dark', 'radio');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
});

it('keeps the data when clearing is cancelled', async () => {
  const { place } = await openSettings();

  await pressControl('Clear local data');
  await pressControl('Cancel');

  expect(place.current).not.toBeNull();
});

it('returns to onboarding after clearing is confirmed', async () => {
  await openSettings();

  await pressControl('Clear local data');
  await pressControl('Clear everything');

  expect(
    await screen.findByRole('button', { name: 'Use my location' }),
  ).toBeOnTheScreen();
});
