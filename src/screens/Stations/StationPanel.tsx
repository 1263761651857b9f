import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure } from '../../components/LoadFailure';
import { Skeleton } from '../../components/Skeleton';
import type { Coordinates } from '../../domain/coordinates';
import type { StationSummary } from '../../domain/station';
import { joinParts } from '../../i18n/formatter';
import type { RemoteState } from '../../stores/RemoteCache';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme/metrics';
import { StationList } from './StationList';

/** Leaves the map tall enough for the whole island. */
const COLLAPSED_HEIGHT = 280;

interface StationPanelProps {
  state: RemoteState<unknown>;
  stations: readonly StationSummary[];
  origin: Coordinates | null;
  query: string;
  isExpanded: boolean;
  /** An `IconButton` opposite the title. */
  action: ReactNode;
}

function Placeholder({
  state,
  query,
}: Pick<StationPanelProps, 'state' | 'query'>): ReactElement {
  const { t } = useTranslation();
  switch (state.status) {
    case 'loading':
      return (
        <View accessible aria-label={t('common.loading')} style={styles.rows}>
          <Skeleton height={68} />
          <Skeleton height={68} />
        </View>
      );
    case 'failed':
      return <LoadFailure errorCode={state.errorCode} />;
    default:
      return (
        <EmptyState
          icon={query ? 'magnify' : 'weather-windy'}
          title={t('stations.emptyTitle')}
          message={
            query ? t('stations.noMatch', { query }) : t('stations.empty')
          }
        />
      );
  }
}

export function StationPanel({
  state,
  stations,
  origin,
  query,
  isExpanded,
  action,
}: StationPanelProps): ReactElement {
  const { t } = useTranslation();
  const title = joinParts(
    stations.length > 0
      ? t('stations.count', { count: stations.length })
      : t('stations.listTitle'),
    state.status === 'offline' && t('common.time.offline'),
  );
  return (
    <View style={isExpanded ? styles.fill : styles.collapsed}>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading" style={styles.fill}>
          {title}
        </AppText>
        {action}
      </View>
      <StationList
        stations={stations}
        origin={origin}
        emptyState={<Placeholder state={state} query={query} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  collapsed: { height: COLLAPSED_HEIGHT, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + SPACE.sm,
    paddingTop: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  rows: { gap: SPACE.lg, paddingTop: SPACE.sm },
});
