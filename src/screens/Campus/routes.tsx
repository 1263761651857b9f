import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { CampusScreen } from './CampusScreen';
import { SchoolDetailScreen } from './SchoolDetailScreen';
import { SchoolSearchScreen } from './SchoolSearchScreen';

export type CampusRoutes = {
  Campus: undefined;
  SchoolSearch: undefined;
  SchoolDetail: { schoolId: string };
};

// The whole-screen back swipe of iOS 26 would take drags from the map and the chart.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function renderCampusScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('campus')}>
      <Stack.Screen name="Campus" component={CampusScreen} />
      <Stack.Screen
        name="SchoolSearch"
        component={SchoolSearchScreen}
        options={EDGE_SWIPE_ONLY}
      />
      <Stack.Screen
        name="SchoolDetail"
        component={SchoolDetailScreen}
        options={EDGE_SWIPE_ONLY}
      />
    </Stack.Group>
  );
}
