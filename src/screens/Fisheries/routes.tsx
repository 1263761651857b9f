import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { FisheriesScreen } from './FisheriesScreen';
import { SpotDetailScreen } from './SpotDetailScreen';
import { SpotEditorScreen } from './SpotEditorScreen';

export type FisheriesRoutes = {
  Fisheries: undefined;
  SpotEditor: { spotId?: string };
  SpotDetail: { spotId: string };
};

export function renderFisheriesScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('fisheries')}>
      <Stack.Screen name="Fisheries" component={FisheriesScreen} />
      <Stack.Screen name="SpotEditor" component={SpotEditorScreen} />
      <Stack.Screen
        name="SpotDetail"
        component={SpotDetailScreen}
        // The whole-screen back swipe of iOS 26 would take drags from the chart.
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack.Group>
  );
}
