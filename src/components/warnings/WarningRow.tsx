import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { Warning } from '../../domain/warning';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { capitalize } from '../../i18n/warningFormatter';
import { WARNING_ICONS } from './warningIcons';
import { WarningStrip } from './WarningStrip';

interface WarningRowProps {
  warning: Warning;
  /** Replaces the warning's own area. */
  placeLabel?: string;
  /** For a warning that concerns none of the user's places. */
  isSubdued?: boolean;
}

/** One warning, which opens its detail screen. */
export const WarningRow = observer(function WarningRow({
  warning,
  placeLabel,
  isSubdued,
}: WarningRowProps) {
  const navigation = useNavigation();
  const { now } = useStores().clock;
  const formatter = useWarningFormatter();
  return (
    <WarningStrip
      icon={WARNING_ICONS[warning.kind]}
      tone={warning.severity}
      isSubdued={isSubdued}
      title={formatter.formatTitle(warning)}
      accessibleTitle={formatter.formatAccessibleTitle(warning)}
      details={[
        placeLabel ?? formatter.formatArea(warning),
        capitalize(formatter.formatPeriod(warning, now)),
      ]}
      onPress={() =>
        navigation.navigate('WarningDetail', { warningId: warning.id })
      }
    />
  );
});
