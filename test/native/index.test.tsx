import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BootSplash from 'react-native-bootsplash';
import { createFakeServices } from '../support/fakeServices';
import { flushUpdates, loadOnboardedStores } from '../support/renderApp';
import { createSnapshot, NOW } from '../support/snapshots';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({
  API_URL: 'https://api.example.com',
}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-sensors', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({}));

const RESPONSE_BODIES = {
  '/weather': createSnapshot({ tempC: 31 }),
  '/warnings': [],
};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
let requestedUrls: string[];

async function launchApp() {
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  await flushUpdates();
}

beforeAll(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  axios.defaults.adapter = async (config) => {
    requestedUrls.push(config.baseURL + config.url);
    return {
      status: 200,
      headers: {},
      config,
      data: RESPONSE_BODIES[config.url],
    };
  };
  global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  await loadOnboardedStores({
    ...createFakeServices(),
    storage: createAsyncStorage('sunisle'),
  });
  require('../../index');
});

beforeEach(() => {
  requestedUrls = [];
  jest.mocked(BootSplash.hide).mockClear();
});

it('registers the name that the native projects launch', () => {
  expect(registerComponent.mock.lastCall[0]).toBe('Sunisle');
});

it('checks the configured server for warnings in the headless task', async () => {
  const [runTask] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .lastCall;

  await runTask({ taskId: 'task-1', timeout: false });

  expect(requestedUrls).toEqual(['https://api.example.com/warnings']);
});

it('shows the weather of the stored place', async () => {
  await launchApp();

  expect(await screen.findByRole('heading', { name: '31°' })).toBeOnTheScreen();
});

it('hides the splash screen', async () => {
  await launchApp();

  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

it('schedules the background sync', async () => {
  jest.mocked(BackgroundFetch.configure).mockClear();

  await launchApp();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});
