import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { createDeviceService } from '../../src/native/device';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-US' }],
}));

function getLastCall(mock: unknown) {
  return (mock as jest.Mock).mock.lastCall;
}

it('lists the language tags in order of preference', () => {
  expect(createDeviceService().getLanguageTags()).toEqual([
    'zh-Hant-TW',
    'en-US',
  ]);
});

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('reports the app state %s as %i resumes', (state, expectedCount) => {
  const handler = jest.fn();
  createDeviceService().onResume(handler);

  getLastCall(AppState.addEventListener)[1](state);

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [[true], 0],
  [[null, true], 0],
  [[true, false], 0],
  [[false, true, true], 1],
  [[false, null, true], 1],
  [[false, true, false, true], 2],
])(
  'reports the connection states %j as %i reconnects',
  (states, expectedCount) => {
    const handler = jest.fn();
    createDeviceService().onReconnect(handler);
    const [listener] = getLastCall(NetInfo.addEventListener);

    states.forEach((isConnected) => listener({ isConnected }));

    expect(handler).toHaveBeenCalledTimes(expectedCount);
  },
);

it('turns off the reachability requests to a third party', () => {
  createDeviceService();

  expect(getLastCall(NetInfo.configure)[0].reachabilityShouldRun()).toBe(false);
});

it('rejects a URL that no app handles', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));

  await expect(createDeviceService().openUrl('tel:119')).rejects.toThrow(
    'No activity',
  );
});
