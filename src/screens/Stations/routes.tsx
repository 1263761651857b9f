import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { StationDetailScreen } from './StationDetailScreen';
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
      <Stack.Screen name="StationDetail" component={StationDetailScreen} />
      <Stack.Screen
        name="Panorama"
        // Defers evaluating the bundled page until the screen opens.
        getComponent={() => require('./PanoramaScreen').PanoramaScreen}
        // A swipe turns the view, so only one from the edge may go back.
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack.Group>
  );
}
