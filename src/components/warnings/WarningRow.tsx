import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { Warning } from '../../domain/warning';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { joinParts } from '../../i18n/formatter';
import { WARNING_ICONS } from './warningIcons';
import { WarningStrip } from './WarningStrip';

interface WarningRowProps {
  warning: Warning;
  /** Replaces the warning's own area. */
  placeLabel?: string;
}

/** One warning, which opens its detail screen. */
export const WarningRow = observer(function WarningRow({
  warning,
  placeLabel,
}: WarningRowProps) {
  const navigation = useNavigation();
  const { now } = useStores().clock;
  const formatter = useWarningFormatter();
  return (
    <WarningStrip
      icon={WARNING_ICONS[warning.kind]}
      tone={warning.severity}
      title={formatter.formatTitle(warning)}
      accessibleTitle={formatter.formatAccessibleTitle(warning)}
      details={[
        joinParts(
          placeLabel ?? formatter.formatArea(warning),
          formatter.formatPeriod(warning, now),
        ),
      ]}
      onPress={() =>
        navigation.navigate('WarningDetail', { warningId: warning.id })
      }
    />
  );
});
