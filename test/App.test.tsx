import { screen } from '@testing-library/react-native';
import { AppStores } from '../src/stores/AppStores';
import { createFakeServices } from './support/fakeServices';
import { pressControl } from './support/interactions';
import { loadOnboardedStores, renderApp } from './support/renderApp';

let services;

beforeEach(async () => {
  services = createFakeServices();
  await loadOnboardedStores(services);
});

it('hides the splash screen once the records are read', async () => {
  await renderApp(new AppStores(services));

  expect(services.device.hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('opens the stored data on Retry after storage could not be read', async () => {
  jest
    .spyOn(services.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('locked'));
  await renderApp(new AppStores(services));

  await pressControl('Retry');

  expect(screen.getByText("Da'an, Taipei")).toBeOnTheScreen();
});

it('tells the user about a record that was set aside', async () => {
  services.storage.items.set('sunisle/records/homePlace/current', '{');

  await renderApp(new AppStores(services));

  expect(screen.getByText(/A saved item couldn't be read/)).toBeOnTheScreen();
});
