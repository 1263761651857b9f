import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { Coordinates } from '../../domain/coordinates';
import type { SchoolLevel } from '../../domain/school';
import { searchSchools } from '../../domain/schoolSearch';
import { formatNumber } from '../../i18n/formatter';
import { SchoolList } from './SchoolList';

const RESULT_LIMIT = 60;

interface SchoolSearchResultsProps {
  query: string;
  level: SchoolLevel | null;
  origin: Coordinates;
  userPosition: Coordinates | null;
  onClearLevel: () => void;
}

export function SchoolSearchResults({
  query,
  level,
  origin,
  userPosition,
  onClearLevel,
}: SchoolSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { schools, matchCount } = useMemo(
    () => searchSchools({ query, level, origin, limit: RESULT_LIMIT }),
    [query, level, origin],
  );
  return (
    <SchoolList
      title={t('campus.search.matchCount', {
        count: matchCount,
        total: formatNumber(matchCount),
      })}
      schools={schools}
      userPosition={userPosition}
      footnote={
        matchCount > RESULT_LIMIT
          ? t('campus.search.truncated', { limit: RESULT_LIMIT })
          : undefined
      }
      emptyState={
        <EmptyState
          icon="magnify"
          size={112}
          title={t('campus.search.noMatchTitle')}
          message={t('campus.search.noMatch')}
        >
          {level && (
            <Button
              label={t('campus.search.searchAllLevels')}
              variant="secondary"
              onPress={onClearLevel}
            />
          )}
        </EmptyState>
      }
    />
  );
}
