import { useTranslation } from 'react-i18next';
import { getSchoolName } from '../../domain/school';
import { isSnapshotStale } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { joinParts } from '../../i18n/formatter';
import { getRemoteData } from '../../stores/RemoteCache';
import { useSchoolAdvice } from './useSchoolAdvice';

/** The school under the most severe warning, else the first school's weather. */
export function useCampusTileLine(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { campus, clock, warnings } = useStores();
  const { formatTemperature } = useFormatter();
  const { formatTitle } = useWarningFormatter();
  const schools = campus.savedSchools.map(({ school }) => school);
  const [firstSchool = null] = schools;
  const snapshot = getRemoteData(useSnapshot(firstSchool));
  const { headline } = useSchoolAdvice(snapshot);
  if (!firstSchool) {
    return t('campus.tileEmpty');
  }

  for (const warning of warnings.findActive({})) {
    const school = schools.find(({ townshipCode }) =>
      warning.townshipCodes.includes(townshipCode),
    );
    if (school) {
      return `${getSchoolName(school, language)}\n${formatTitle(warning)}`;
    }
  }

  const status =
    snapshot && !isSnapshotStale(snapshot, clock.now)
      ? joinParts(formatTemperature(snapshot.tempC), headline?.title)
      : t('campus.schoolCount', { count: schools.length });
  return `${getSchoolName(firstSchool, language)}\n${status}`;
}
