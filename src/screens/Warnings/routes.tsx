import type { ReactElement } from 'react';
import { Stack } from '../../navigation/Stack';
import { WarningDetailScreen } from './WarningDetailScreen';
import { WarningsScreen } from './WarningsScreen';

export type WarningsRoutes = {
  Warnings: { townshipCode?: string } | undefined;
  WarningDetail: { warningId: string };
};

export function renderWarningsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Warnings" component={WarningsScreen} />
      <Stack.Screen name="WarningDetail" component={WarningDetailScreen} />
    </Stack.Group>
  );
}
