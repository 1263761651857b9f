import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { getDistanceKm, type Coordinates } from '../../domain/coordinates';
import type { SchoolLevel } from '../../domain/school';
import { searchSchools } from '../../domain/schoolSearch';
import { findTownshipAt } from '../../domain/townshipLocator';
import { formatTownshipName } from '../../domain/townships';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../theme/ThemeContext';
import { SchoolList } from './SchoolList';

const NEARBY_LIMIT = 30;
const NEAR_USER_KM = 0.5;

interface NearbySchoolsProps {
  center: Coordinates;
  level: SchoolLevel | null;
  userPosition: Coordinates | null;
  onLocate: () => void;
}

export function NearbySchools({
  center,
  level,
  userPosition,
  onLocate,
}: NearbySchoolsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { schools } = useMemo(
    () =>
      searchSchools({ query: '', level, origin: center, limit: NEARBY_LIMIT }),
    [level, center],
  );

  function getTitle(): string {
    if (userPosition && getDistanceKm(userPosition, center) < NEAR_USER_KM) {
      return t('campus.search.nearYou');
    }
    const township = findTownshipAt(center);
    return township
      ? t('campus.search.nearPlace', {
          place: formatTownshipName(township, language),
        })
      : t('campus.search.inMapArea');
  }

  return (
    <SchoolList
      title={getTitle()}
      action={
        <IconButton
          icon="crosshairs-gps"
          label={t('common.place.useLocation')}
          color={colors.accent}
          onPress={onLocate}
        />
      }
      schools={schools}
      userPosition={userPosition}
    />
  );
}
