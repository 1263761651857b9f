import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ServiceName } from '../theme/colors';
import { ServiceTheme } from '../theme/ThemeContext';
import type { Routes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();

export const navigationRef = createNavigationContainerRef<Routes>();

/** A `screenLayout` that gives a group of screens the hue of `service`. */
export function createServiceLayout(
  service: ServiceName,
): (props: { children: ReactElement }) => ReactElement {
  return ({ children }) => (
    <ServiceTheme service={service}>{children}</ServiceTheme>
  );
}
