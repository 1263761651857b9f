import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSnapshotStale, type WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import type { RemoteState } from '../../stores/RemoteCache';
import { Greyed } from '../../theme/ThemeContext';
import { LoadFailure } from '../LoadFailure';
import { Note } from '../Note';

interface SnapshotViewProps {
  state: RemoteState<WeatherSnapshot>;
  skeleton: ReactNode;
  /** Inside a card: a failure has no illustration. */
  isInline?: boolean;
  /** Components rendered here turn grey after 6 hours, so they should call `useTheme` themselves. */
  children: (snapshot: WeatherSnapshot) => ReactNode;
}

/** The loading, failed, current and outdated forms of a snapshot. */
export const SnapshotView = observer(function SnapshotView({
  state,
  skeleton,
  isInline,
  children,
}: SnapshotViewProps) {
  const { clock } = useStores();
  switch (state.status) {
    case 'loading':
      return <>{skeleton}</>;
    case 'failed':
      return <LoadFailure errorCode={state.errorCode} isInline={isInline} />;
    default:
      return (
        <Greyed isGreyed={isSnapshotStale(state.data, clock.now)}>
          {children(state.data)}
        </Greyed>
      );
  }
});

/** "Updated 09:35" as a strip, only when the data is offline or outdated. */
export const OutdatedNote = observer(function OutdatedNote({
  state,
}: {
  state: RemoteState<WeatherSnapshot>;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatUpdated } = useFormatter();
  const isOffline = state.status === 'offline';
  if (!('data' in state) || !(isOffline || isSnapshotStale(state.data, now))) {
    return null;
  }
  return (
    <Note
      icon={isOffline ? 'cloud-off-outline' : 'clock-outline'}
      text={joinParts(
        isOffline && t('common.time.offline'),
        formatUpdated(state.data.fetchedAt, now),
      )}
    />
  );
});
