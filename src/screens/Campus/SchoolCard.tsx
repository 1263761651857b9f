import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../components/Note';
import { SavedPlaceCard } from '../../components/weather/SavedPlaceCard';
import { getSchoolName, type SavedSchool } from '../../domain/school';
import type { WeatherSnapshot } from '../../domain/weather';
import { useLanguage } from '../../hooks/useLanguage';
import { joinParts } from '../../i18n/formatter';
import { formatSchoolTownship } from './schoolLabels';
import { SchoolMetrics } from './SchoolMetrics';
import { useSchoolAdvice } from './useSchoolAdvice';

export function SchoolCard({
  school,
  onPress,
}: {
  school: SavedSchool;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <SavedPlaceCard
      title={getSchoolName(school, language)}
      subtitle={joinParts(
        formatSchoolTownship(school, language),
        !school.alertsOn && t('campus.alertsOff'),
      )}
      place={school}
      onPress={onPress}
      renderRemark={(snapshot) => <AdviceNote snapshot={snapshot} />}
    >
      {(snapshot) => <SchoolMetrics snapshot={snapshot} />}
    </SavedPlaceCard>
  );
}

const AdviceNote = observer(function AdviceNote({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { headline } = useSchoolAdvice(snapshot);
  return (
    headline && (
      <Note
        icon={headline.icon}
        text={t('campus.hints.summary', {
          item: headline.title,
          reason: headline.reason,
        })}
      />
    )
  );
});
