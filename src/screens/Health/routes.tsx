import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { DistrictPickerScreen } from './DistrictPickerScreen';
import { HealthProfileScreen } from './HealthProfileScreen';
import { HealthScreen } from './HealthScreen';
import { HealthShareScreen } from './HealthShareScreen';
import { MedicalMapScreen } from './MedicalMapScreen';

/** Set by `DistrictPicker`. */
type DistrictParams = { townshipCode?: string } | undefined;

export type HealthRoutes = {
  Health: undefined;
  HealthProfile: undefined;
  HealthShare: DistrictParams;
  MedicalMap: DistrictParams;
  DistrictPicker: {
    returnRoute: 'HealthShare' | 'MedicalMap';
    selectedCode?: string;
  };
};

export function renderHealthScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('health')}>
      <Stack.Screen name="Health" component={HealthScreen} />
      <Stack.Screen name="HealthProfile" component={HealthProfileScreen} />
      <Stack.Screen name="HealthShare" component={HealthShareScreen} />
      <Stack.Screen name="MedicalMap" component={MedicalMapScreen} />
      <Stack.Screen name="DistrictPicker" component={DistrictPickerScreen} />
    </Stack.Group>
  );
}
