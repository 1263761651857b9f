import Config from 'react-native-config';
import { readBuildConfig } from '../../src/native/buildConfig';
import { setPlatform } from './setPlatform';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Config.API_URL = 'https://api.example.com';
  Config.GOOGLE_MAPS_API_KEY = undefined;
});

it('removes a trailing slash from the API address', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readBuildConfig().apiUrl).toBe('https://api.example.com');
});

it('rejects a build without an API address', () => {
  Config.API_URL = undefined;

  expect(readBuildConfig).toThrow('API_URL is missing');
});

it.each([
  ['android', undefined, false],
  ['android', '', false],
  ['android', 'maps-key', true],
  ['ios', undefined, true],
] as const)(
  'on %s with Maps key %p, hasMapProvider is %p',
  (os, key, expected) => {
    setPlatform(os);
    Config.GOOGLE_MAPS_API_KEY = key;

    expect(readBuildConfig().hasMapProvider).toBe(expected);
  },
);
