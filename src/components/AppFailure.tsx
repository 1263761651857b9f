import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces the whole app when it cannot go on. */
export function AppFailure({
  cause,
  onRetry,
}: {
  cause: 'storage' | 'crash';
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-outline"
        title={t(`common.failure.${cause}.title`)}
        message={t(`common.failure.${cause}.message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.xl },
});
