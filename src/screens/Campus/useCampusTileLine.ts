import { useTranslation } from 'react-i18next';
import { getSchoolName } from '../../domain/school';
import { isSnapshotStale } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { useWarningTileLine } from '../../hooks/useWarningTileLine';
import { joinParts } from '../../i18n/formatter';
import { getRemoteData } from '../../stores/RemoteCache';
import { useSchoolAdvice } from './useSchoolAdvice';

/** The school under the most severe warning, else the first school's weather. */
export function useCampusTileLine(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { campus, clock } = useStores();
  const { formatTemperature } = useFormatter();
  const schools = campus.savedSchools.map((school) => ({
    ...school,
    name: getSchoolName(school, language),
  }));
  const warningLine = useWarningTileLine(schools);
  const [firstSchool = null] = schools;
  const snapshot = getRemoteData(useSnapshot(firstSchool));
  const { headline } = useSchoolAdvice(snapshot);
  if (!firstSchool) {
    return t('campus.tileEmpty');
  }

  const status =
    snapshot && !isSnapshotStale(snapshot, clock.now)
      ? joinParts(formatTemperature(snapshot.tempC), headline?.title)
      : t('campus.schoolCount', { count: schools.length });
  return warningLine ?? `${firstSchool.name}\n${status}`;
}
