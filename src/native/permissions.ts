import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { Permission, PermissionStatus } from '../services/common';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

// Android reports `blocked` only from a request; a check reports `denied`.
const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

async function requestLocation(): Promise<SystemStatus> {
  if (Platform.OS === 'ios') {
    return request(LOCATION_WHEN_IN_USE);
  }
  // Android offers "precise" only when both are requested. "Approximate" is enough.
  const statuses = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return statuses[ACCESS_COARSE_LOCATION];
}

export const locationPermission: Permission = {
  async getPermission() {
    const status = await check(
      Platform.OS === 'ios' ? LOCATION_WHEN_IN_USE : ACCESS_COARSE_LOCATION,
    );
    return STATUS_BY_SYSTEM_STATUS[status];
  },
  async requestPermission() {
    return STATUS_BY_SYSTEM_STATUS[await requestLocation()];
  },
};

export function createNotificationPermission(): Permission {
  // Android's request pauses the app, and the check on resume would hide that it was blocked.
  let wasRequestBlocked = false;
  return {
    async getPermission() {
      const { status } = await checkNotifications();
      return status === 'denied' && wasRequestBlocked
        ? 'blocked'
        : STATUS_BY_SYSTEM_STATUS[status];
    },
    async requestPermission() {
      const { status } = await requestNotifications(['alert', 'sound']);
      wasRequestBlocked = status === 'blocked';
      return STATUS_BY_SYSTEM_STATUS[status];
    },
  };
}
