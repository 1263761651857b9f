import {
  check,
  checkNotifications,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {
  createNotificationPermission,
  locationPermission,
} from '../../src/native/permissions';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

describe('location', () => {
  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ] as const)(
    'reports the system status %s as %s',
    async (status, expected) => {
      jest.mocked(check).mockResolvedValue(status);

      expect(await locationPermission.getPermission()).toBe(expected);
    },
  );

  it.each([
    ['android', COARSE],
    ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ] as const)('on %s checks %s', async (os, permission) => {
    setPlatform(os);

    await locationPermission.getPermission();

    expect(check).toHaveBeenLastCalledWith(permission);
  });

  it('accepts an approximate location on Android', async () => {
    setPlatform('android');
    jest
      .mocked(requestMultiple)
      .mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'granted' });

    expect(await locationPermission.requestPermission()).toBe('granted');
  });

  it('stays requestable when the Android prompt is dismissed', async () => {
    setPlatform('android');
    jest
      .mocked(requestMultiple)
      .mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });

    expect(await locationPermission.requestPermission()).toBe('requestable');
  });

  it('is blocked after a refusal on iOS', async () => {
    setPlatform('ios');
    jest.mocked(request).mockResolvedValue('blocked');

    expect(await locationPermission.requestPermission()).toBe('blocked');
  });
});

describe('notifications', () => {
  let notificationPermission;

  beforeEach(() => {
    notificationPermission = createNotificationPermission();
  });

  it.each([
    ['denied', 'blocked'],
    ['granted', 'granted'],
  ] as const)(
    "after a blocked request, reports Android's check of %s as %s",
    async (status, expected) => {
      jest
        .mocked(requestNotifications)
        .mockResolvedValue({ status: 'blocked', settings: {} });
      jest
        .mocked(checkNotifications)
        .mockResolvedValue({ status, settings: {} });

      await notificationPermission.requestPermission();

      expect(await notificationPermission.getPermission()).toBe(expected);
    },
  );

  it('is requestable before the first prompt', async () => {
    jest
      .mocked(checkNotifications)
      .mockResolvedValue({ status: 'denied', settings: {} });

    expect(await notificationPermission.getPermission()).toBe('requestable');
  });

  it.each(['granted', 'blocked'] as const)(
    'reports a %s request',
    async (status) => {
      jest
        .mocked(requestNotifications)
        .mockResolvedValue({ status, settings: {} });

      expect(await notificationPermission.requestPermission()).toBe(status);
    },
  );
});
