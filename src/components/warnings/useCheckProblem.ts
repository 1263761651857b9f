import { useTranslation } from 'react-i18next';
import type { WarningKind } from '../../domain/warningKind';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';

/** Why warnings of `kinds` may be missing, or null. The caller must be an `observer`. */
export function useCheckProblem(
  kinds?: readonly WarningKind[],
): { title: string; detail: string | null } | null {
  const { t } = useTranslation();
  const { clock, warnings } = useStores();
  const { formatDayAndTime } = useFormatter();
  const { formatList } = useWarningFormatter();
  const check = warnings.getCheck(kinds);
  switch (check.status) {
    case 'failed':
      return {
        title: t('warnings.check.failed'),
        detail:
          warnings.checkedAt === null
            ? null
            : t('warnings.check.lastChecked', {
                time: formatDayAndTime(warnings.checkedAt, clock.now),
              }),
      };
    case 'incomplete':
      return {
        title: t('warnings.check.incomplete'),
        detail: t('warnings.check.missingKinds', {
          kinds: formatList(
            check.overdueKinds.map((kind) => t(`warnings.kinds.${kind}`)),
          ),
        }),
      };
    default:
      return null;
  }
}
