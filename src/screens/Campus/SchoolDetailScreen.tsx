import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ToggleRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { NotificationPermissionNote } from '../../components/NotificationPermissionNote';
import { Screen } from '../../components/Screen';
import { WarningList } from '../../components/warnings/WarningList';
import { SnapshotView } from '../../components/weather/SnapshotView';
import { getSchoolName, type School } from '../../domain/school';
import { getSchool } from '../../domain/schoolDirectory';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefresh, useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import type { ScreenProps } from '../../navigation/routes';
import { getRemoteData } from '../../stores/RemoteCache';
import { formatSchoolTownship } from './schoolLabels';
import {
  SchoolDataSources,
  SchoolWeather,
  SchoolWeatherSkeleton,
} from './SchoolWeather';

export function SchoolDetailScreen({
  route,
}: ScreenProps<'SchoolDetail'>): ReactElement {
  const { t } = useTranslation();
  const { campus } = useStores();
  const { schoolId } = route.params;
  // Read once: the school stays on screen after its removal, so it can be added back.
  const school = useMemo((): School | null => {
    const savedSchool = campus.getSavedSchool(schoolId);
    return savedSchool ? { ...savedSchool, id: schoolId } : getSchool(schoolId);
  }, [campus, schoolId]);
  if (!school) {
    return (
      <Screen title={t('common.services.campus')}>
        <EmptyState
          icon="school-outline"
          title={t('campus.detail.notFoundTitle')}
          message={t('campus.detail.notFound')}
        />
      </Screen>
    );
  }
  return <SchoolDetail school={school} />;
}

const SchoolDetail = observer(function SchoolDetail({
  school,
}: {
  school: School;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { campus, clock } = useStores();
  const { formatUpdated } = useFormatter();
  const state = useSnapshot(school);
  const snapshot = getRemoteData(state);
  const savedSchool = campus.getSavedSchool(school.id);
  return (
    <Screen
      title={getSchoolName(school, language)}
      subtitle={joinParts(
        formatSchoolTownship(school, language),
        state.status === 'offline' && t('common.time.offline'),
        snapshot && formatUpdated(snapshot.fetchedAt, clock.now),
      )}
      onRefresh={useRefresh()}
      footer={
        !savedSchool && (
          <Button
            label={t('campus.save')}
            icon="plus"
            onPress={() => campus.addSchool(school)}
          />
        )
      }
    >
      <WarningList townshipCode={school.townshipCode} />
      {school.isLocationApproximate && (
        <Note
          icon="map-marker-question-outline"
          text={t('campus.detail.approximate')}
        />
      )}
      <SnapshotView state={state} skeleton={<SchoolWeatherSkeleton />}>
        {(data) => <SchoolWeather school={school} snapshot={data} />}
      </SnapshotView>
      {savedSchool && (
        <>
          <Card>
            <ToggleRow
              icon="bell-outline"
              title={t('campus.alerts.title')}
              subtitle={t('campus.alerts.subtitle')}
              isOn={savedSchool.alertsOn}
              onChange={(isOn) => campus.setAlertsOn(school.id, isOn)}
            />
            {savedSchool.alertsOn && <NotificationPermissionNote />}
          </Card>
          <Button
            label={t('campus.remove')}
            icon="trash-can-outline"
            variant="destructive"
            onPress={() => campus.removeSchool(school.id)}
          />
        </>
      )}
      {snapshot && <SchoolDataSources snapshot={snapshot} />}
    </Screen>
  );
});
