import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RemoteState } from '../../stores/RemoteCache';
import { RADIUS } from '../../theme/metrics';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LoadFailure } from '../LoadFailure';
import { Note } from '../Note';
import { Skeleton, SkeletonCard } from '../Skeleton';

interface DetailViewProps<Detail> {
  state: RemoteState<Detail | null>;
  children: (detail: Detail) => ReactNode;
}

/** The loading, failed, removed, offline and current forms of an article or a station. */
export function DetailView<Detail>({
  state,
  children,
}: DetailViewProps<Detail>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (state.status === 'loading') {
    return (
      <>
        <Skeleton height={220} radius={RADIUS.card} />
        <SkeletonCard bodyHeight={120} />
        <SkeletonCard bodyHeight={120} />
      </>
    );
  }
  if (state.status === 'failed') {
    return <LoadFailure errorCode={state.errorCode} />;
  }
  if (state.data === null) {
    return (
      <EmptyState
        icon="book-off-outline"
        title={t('science.content.removed.title')}
        message={t('science.content.removed.message')}
      >
        <Button
          label={t('science.content.removed.action')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {state.status === 'offline' && (
        <Note icon="cloud-off-outline" text={t('science.content.storedCopy')} />
      )}
      {children(state.data)}
    </>
  );
}
