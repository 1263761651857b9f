import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { StationsScreen } from './StationsScreen';

export type StationsRoutes = {
  Stations: undefined;
  StationDetail: { stationId: string };
  Panorama: { stationId: string };
};

export function renderStationsScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('stations')}>
      <Stack.Screen name="Stations" component={StationsScreen} />
    </Stack.Group>
  );
}
