import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { FisheriesScreen } from './FisheriesScreen';

export type FisheriesRoutes = {
  Fisheries: undefined;
  SpotEditor: { spotId?: string };
  SpotDetail: { spotId: string };
};

export function renderFisheriesScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('fisheries')}>
      <Stack.Screen name="Fisheries" component={FisheriesScreen} />
    </Stack.Group>
  );
}
