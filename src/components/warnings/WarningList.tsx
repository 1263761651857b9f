import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import type { WarningQuery } from '../../domain/warning';
import { useStores } from '../../hooks/useStores';
import { Note } from '../Note';
import { WarningCheckNote } from './WarningCheckNote';
import { WarningRow } from './WarningRow';

interface WarningListProps extends WarningQuery {
  townshipCode: string;
  /** Says "No warnings here" rather than showing nothing. */
  hasEmptyNote?: boolean;
}

/** Every matching warning as a row, spaced by the parent. */
export const WarningList = observer(function WarningList({
  hasEmptyNote = false,
  ...query
}: WarningListProps) {
  const { t } = useTranslation();
  const { warnings } = useStores();
  const matches = warnings.findActive(query);
  const { status } = warnings.getCheck();
  const isEmptyNoteShown = hasEmptyNote && matches.length === 0;
  return (
    <>
      {matches.map((warning) => (
        <WarningRow key={warning.id} warning={warning} />
      ))}
      <WarningCheckNote />
      {isEmptyNoteShown && status === 'checked' && (
        <Note
          icon="shield-check-outline"
          tone="low"
          text={t('warnings.none.here')}
        />
      )}
      {isEmptyNoteShown && status === 'checking' && (
        <Note icon="timer-sand" text={t('warnings.check.checking')} />
      )}
    </>
  );
});
