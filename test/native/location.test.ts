import Geolocation from 'react-native-geolocation-service';
import { check } from 'react-native-permissions';
import { locationService } from '../../src/native/location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

beforeEach(() => {
  jest.mocked(check).mockResolvedValue('granted');
  getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 25.0375, longitude: 121.5637 } }),
  );
});

it('returns the exact position', async () => {
  expect(await locationService.getPosition()).toEqual({
    lat: 25.0375,
    lon: 121.5637,
  });
});

it('returns null without permission', async () => {
  jest.mocked(check).mockResolvedValue('denied');

  expect(await locationService.getPosition()).toBeNull();
});

it('returns null when the request times out', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out.' }),
  );

  expect(await locationService.getPosition()).toBeNull();
});

it("does not open Android's location settings dialog", async () => {
  await locationService.getPosition();

  expect(getCurrentPosition.mock.lastCall[2].showLocationDialog).toBe(false);
});
