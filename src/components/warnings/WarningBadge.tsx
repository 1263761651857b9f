import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WarningQuery } from '../../domain/warning';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { joinParts } from '../../i18n/formatter';
import { Note } from '../Note';
import { WARNING_ICONS } from './warningIcons';

interface WarningBadgeProps extends WarningQuery {
  townshipCode: string;
  /** Shown when no warning matches. */
  fallback?: ReactNode;
}

/** The most severe matching warning as a strip. It is not pressable, so it fits in a pressable card. */
export const WarningBadge = observer(function WarningBadge({
  fallback = null,
  ...query
}: WarningBadgeProps) {
  const { t } = useTranslation();
  const { clock, warnings } = useStores();
  const formatter = useWarningFormatter();
  const [warning, ...others] = warnings.findActive(query);
  if (!warning) {
    return fallback;
  }
  const details = joinParts(
    formatter.formatPeriod(warning, clock.now),
    others.length > 0 && t('warnings.moreCount', { remainder: others.length }),
  );
  return (
    <Note
      icon={WARNING_ICONS[warning.kind]}
      tone={warning.severity}
      text={joinParts(formatter.formatTitle(warning), details)}
      accessibilityLabel={`${formatter.formatAccessibleTitle(warning)}, ${details}`}
    />
  );
});
