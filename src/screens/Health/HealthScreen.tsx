import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { Tile, TileGrid } from '../../components/Tile';
import { WarningBanner } from '../../components/warnings/WarningBanner';
import {
  OutdatedNote,
  SnapshotView,
} from '../../components/weather/SnapshotView';
import { buildHealthOutlook, sortOutlook } from '../../domain/healthOutlook';
import { formatTownship, getTownship } from '../../domain/townships';
import { isForecastStale } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefresh, useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import type { ScreenProps } from '../../navigation/routes';
import { getRemoteData } from '../../stores/RemoteCache';
import { RiskCard } from './RiskCard';

const HEALTH_WARNING_KINDS = ['heat', 'cold'] as const;

export const HealthScreen = observer(function HealthScreen({
  navigation,
}: ScreenProps<'Health'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock, health, place } = useStores();
  const { formatAttribution, formatUpdated } = useFormatter();
  const state = useSnapshot(place.current);
  const snapshot = getRemoteData(state);
  const township = place.current && getTownship(place.current.townshipCode);
  const { preferences } = health;
  const openMedicalMap = () => navigation.navigate('MedicalMap');
  const editProfile = () => navigation.navigate('HealthProfile');

  return (
    <Screen
      title={t('common.services.health')}
      subtitle={joinParts(
        township && formatTownship(township, language),
        t(`health.ageGroups.${preferences.ageGroup}`),
      )}
      onRefresh={useRefresh()}
      actions={
        <>
          <IconButton
            icon="hospital-box-outline"
            label={t('health.findCare')}
            onPress={openMedicalMap}
          />
          <IconButton
            icon="share-variant-outline"
            label={t('health.share.open')}
            onPress={() => navigation.navigate('HealthShare')}
          />
          <IconButton
            icon="account-edit-outline"
            label={t('health.profile.edit')}
            onPress={editProfile}
          />
        </>
      }
    >
      {township && (
        <WarningBanner
          townshipCode={township.code}
          kinds={HEALTH_WARNING_KINDS}
        />
      )}
      <OutdatedNote state={state} />
      {!health.profile && (
        <Card>
          <ListRow
            icon="account-heart-outline"
            title={t('health.profile.invitation')}
            subtitle={t('health.profile.invitationText')}
            onPress={editProfile}
          />
        </Card>
      )}
      <SnapshotView
        state={state}
        skeleton={preferences.concerns.map((concern) => (
          <SkeletonCard key={concern} bodyHeight={88} />
        ))}
      >
        {(weather) =>
          sortOutlook(
            buildHealthOutlook(weather, preferences, clock.now),
            clock.now,
          ).map((outlook) => (
            <RiskCard
              key={outlook.concern}
              outlook={outlook}
              isForecastStale={isForecastStale(
                weather.dataSources.forecast,
                clock.now,
              )}
            />
          ))
        }
      </SnapshotView>
      <TileGrid>
        <Tile
          icon="hospital-building"
          title={t('medical.title')}
          text={t('health.medicalMapText')}
          onPress={openMedicalMap}
        />
        <Tile
          icon="book-open-outline"
          title={t('health.education.title')}
          text={t('health.education.text')}
          onPress={() => navigation.navigate('Science', { category: 'health' })}
        />
      </TileGrid>
      <AppText variant="caption" isMuted align="center">
        {t('health.disclaimer')}
      </AppText>
      {snapshot && (
        <AppText variant="caption" isMuted align="center">
          {joinParts(
            state.status === 'ready' &&
              formatUpdated(snapshot.fetchedAt, clock.now),
            formatAttribution(snapshot),
          )}
        </AppText>
      )}
    </Screen>
  );
});
