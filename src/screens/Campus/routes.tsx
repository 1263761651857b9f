import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { CampusScreen } from './CampusScreen';

export type CampusRoutes = {
  Campus: undefined;
  SchoolSearch: undefined;
  SchoolDetail: { schoolId: string };
};

export function renderCampusScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('campus')}>
      <Stack.Screen name="Campus" component={CampusScreen} />
    </Stack.Group>
  );
}
