import { Platform } from 'react-native';
import Config from 'react-native-config';

export interface BuildConfig {
  apiUrl: string;
  hasMapProvider: boolean;
}

export function readBuildConfig(): BuildConfig {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is missing from the build configuration; see docs/phone.md.',
    );
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    // Apple Maps needs no key. Google Maps crashes when it mounts without one.
    hasMapProvider:
      Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY),
  };
}
