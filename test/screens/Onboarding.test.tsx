import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { pressControl } from '../support/interactions';
import { loadStores, renderApp } from '../support/renderApp';

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.location.permission = 'requestable';
  services.notifications.permission = 'requestable';
  await renderApp(await loadStores(services));
});

it('opens Home at the place of the phone', async () => {
  await pressControl('Use my location');
  await pressControl('Allow notifications');

  expect(screen.getByText("Da'an, Taipei")).toBeOnTheScreen();
});

it('reaches Home with both permissions skipped', async () => {
  await pressControl('Choose a district instead');
  fireEvent.changeText(screen.getByRole('searchbox'), '台東市');
  await pressControl(/^Taitung/);
  await pressControl('Not now');

  expect(
    screen.getByRole('button', { name: /^Taitung.*Change place$/ }),
  ).toBeOnTheScreen();
  expect([
    services.location.permission,
    services.notifications.permission,
  ]).toEqual(['requestable', 'requestable']);
});

it('offers districts when location is denied', async () => {
  services.location.promptResult = 'requestable';

  await pressControl('Use my location');

  expect(
    screen.getByText("Location isn't allowed. Choose a district instead."),
  ).toBeOnTheScreen();
});

it('offers districts outside Taiwan', async () => {
  services.location.position = { lat: 35.68, lon: 139.77 };

  await pressControl('Use my location');

  expect(screen.getByText(/You seem to be outside Taiwan/)).toBeOnTheScreen();
});

it('reaches Home when notifications are refused', async () => {
  services.notifications.promptResult = 'blocked';

  await pressControl('Use my location');
  await pressControl('Allow notifications');

  expect(screen.getByRole('heading', { name: '28°' })).toBeOnTheScreen();
});

it('switches language before anything else is chosen', async () => {
  await pressControl('繁體中文');

  expect(
    screen.getByRole('button', { name: '使用目前位置' }),
  ).toBeOnTheScreen();
});
