import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, IconBadge } from '../../components/Icon';
import { WARNING_ICONS } from '../../components/warnings/warningIcons';
import { toEpochMs } from '../../domain/taiwanTime';
import type { Warning } from '../../domain/warning';
import { listAffectedPlaceNames } from '../../domain/warningDelivery';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { capitalize } from '../../i18n/warningFormatter';
import { addOpacity } from '../../theme/colors';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

function describeTiming(
  { kind, issuedAt, onsetAt, expiresAt }: Warning,
  now: number,
) {
  const issued = { label: 'issued', instant: issuedAt } as const;
  const expires = { label: 'expires', instant: expiresAt } as const;
  if (kind === 'earthquake') {
    const occurred = { label: 'occurred', instant: onsetAt } as const;
    return { phase: 'report', times: [occurred, issued] } as const;
  }
  if (toEpochMs(onsetAt) > now) {
    const starts = { label: 'starts', instant: onsetAt } as const;
    return { phase: 'upcoming', times: [starts, expires, issued] } as const;
  }
  return { phase: 'inForce', times: [issued, expires] } as const;
}

/** Severity, times and the saved places covered, in the warning's colour. */
export const WarningSummaryCard = observer(function WarningSummaryCard({
  warning,
}: {
  warning: Warning;
}) {
  const { t } = useTranslation();
  const { clock, watchedPlaces } = useStores();
  const { formatDayAndTime } = useFormatter();
  const { formatShortList } = useWarningFormatter();
  const { text, background } = useTheme().colors.tones[warning.severity];
  const { phase, times } = describeTiming(warning, clock.now);
  const placeNames = listAffectedPlaceNames(warning, watchedPlaces, clock.now);
  const separator = [
    styles.separator,
    { borderTopColor: addOpacity(text, 0.2) },
  ];
  return (
    <Card style={{ backgroundColor: background }}>
      <View style={styles.row}>
        <IconBadge name={WARNING_ICONS[warning.kind]} size={56} color={text} />
        <View style={styles.fill}>
          <AppText variant="heading" color={text}>
            {t(`warnings.severities.${warning.severity}`)}
          </AppText>
          <AppText variant="detail" color={text}>
            {t(`warnings.detail.${phase}`)}
          </AppText>
        </View>
      </View>
      <View style={[styles.times, separator]}>
        {times.map(({ label, instant }) => (
          <View key={label} accessible style={styles.time}>
            <AppText variant="caption" color={text}>
              {t(`warnings.detail.${label}`)}
            </AppText>
            <AppText variant="strong" color={text}>
              {capitalize(formatDayAndTime(instant, clock.now))}
            </AppText>
          </View>
        ))}
      </View>
      {placeNames.length > 0 && (
        <View style={[styles.row, separator]}>
          <Icon name="map-marker-outline" size={20} color={text} />
          <AppText variant="label" color={text} style={styles.fill}>
            {t('warnings.detail.affects', {
              places: formatShortList(placeNames),
            })}
          </AppText>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  separator: { borderTopWidth: 1, paddingTop: SPACE.md },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  time: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
