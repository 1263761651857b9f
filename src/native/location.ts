import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';
import type { LocationService } from '../services/location';
import { locationPermission } from './permissions';

const POSITION_OPTIONS: GeoOptions = {
  // Android's lower accuracies never use GPS, which is all that mountains and the sea have.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  timeout: 10_000,
  maximumAge: 5 * 60_000,
  // Use the providers that are on, without Android's prompt to turn on more.
  showLocationDialog: false,
  forceRequestLocation: true,
};

export const locationService: LocationService = {
  ...locationPermission,
  async getPosition() {
    if ((await locationPermission.getPermission()) !== 'granted') {
      return null;
    }
    return new Promise((resolve) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    });
  },
};
