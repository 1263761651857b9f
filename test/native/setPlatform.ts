import { Platform } from 'react-native';

export function setPlatform(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
}
