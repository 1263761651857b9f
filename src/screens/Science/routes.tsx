import type { ReactElement } from 'react';
import { Stack, createServiceLayout } from '../../navigation/Stack';
import { ArticleScreen } from './ArticleScreen';
import { ScienceScreen } from './ScienceScreen';

export type ScienceRoutes = {
  Science: { category?: 'health' } | undefined;
  Article: { articleId: string };
};

export function renderScienceScreens(): ReactElement {
  return (
    <Stack.Group screenLayout={createServiceLayout('science')}>
      <Stack.Screen name="Science" component={ScienceScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
    </Stack.Group>
  );
}
