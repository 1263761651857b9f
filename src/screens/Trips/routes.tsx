import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { TripDetailScreen } from './detail/TripDetailScreen';
import { TripEditorScreen } from './editor/TripEditorScreen';
import { TripsScreen } from './TripsScreen';

export type TripsRoutes = {
  Trips: undefined;
  TripEditor: { tripId?: string };
  TripDetail: { tripId: string };
};

export function renderTripsScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('travel')}>
      <Stack.Screen name="Trips" component={TripsScreen} />
      <Stack.Screen name="TripEditor" component={TripEditorScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    </Stack.Group>
  );
}
