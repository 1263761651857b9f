import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRefresh } from '../hooks/useRemote';
import { SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** With less room than this, Retry moves below the text. */
const MIN_TEXT_WIDTH = 150;

interface LoadFailureProps {
  /** From a `failed` RemoteState. */
  errorCode: string;
  /** Inside a card, without the illustration. */
  isInline?: boolean;
}

function getFailureCause(
  errorCode: string,
): 'connection' | 'coverage' | 'server' {
  switch (errorCode) {
    case 'no_connection':
      return 'connection';
    case 'outside_coverage':
      return 'coverage';
    default:
      return 'server';
  }
}

/** Data that has never loaded: why, and Retry. */
export function LoadFailure({
  errorCode,
  isInline = false,
}: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const refresh = useRefresh();
  const cause = getFailureCause(errorCode);
  const title = t(`common.failure.${cause}.title`);
  const message = t(`common.failure.${cause}.message`);
  const retryButton = cause !== 'coverage' && (
    <Button
      label={t('common.retry')}
      icon="refresh"
      variant={isInline ? 'secondary' : 'primary'}
      onPress={refresh}
    />
  );
  if (!isInline) {
    return (
      <EmptyState icon="cloud-off-outline" title={title} message={message}>
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <View style={styles.inline}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" isMuted>
          {message}
        </AppText>
      </View>
      {retryButton}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
