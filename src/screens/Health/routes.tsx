import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { HealthScreen } from './HealthScreen';

export type HealthRoutes = {
  Health: undefined;
  MedicalMap: undefined;
};

export function renderHealthScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('health')}>
      <Stack.Screen name="Health" component={HealthScreen} />
    </Stack.Group>
  );
}
