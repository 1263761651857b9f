import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { IconBadge } from '../../components/Icon';
import { Note, Pill } from '../../components/Note';
import { WARNING_ICONS } from '../../components/warnings/warningIcons';
import { SummaryRow } from '../../components/weather/SummaryRow';
import { WeatherSummary } from '../../components/weather/WeatherSummary';
import type { Trip } from '../../domain/trip';
import { getTripStatus } from '../../domain/tripSchedule';
import { findWarnedPlace } from '../../domain/warnedPlace';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { joinParts } from '../../i18n/formatter';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { ACTIVITY_ICONS } from './activityIcons';
import { useNextStopWeather } from './useNextStopWeather';
import { useTripFormatter } from './useTripFormatter';

export const TripCard = observer(function TripCard({
  trip,
  onPress,
}: {
  trip: Trip;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock, warnings } = useStores();
  const formatter = useTripFormatter();
  const { formatAccessibleTitle, formatTitle } = useWarningFormatter();
  const isCompact = useIsCompact();
  const { stop, weather } = useNextStopWeather(trip);
  const status = getTripStatus(trip, clock.now);
  const summary = formatter.formatSummary(trip);
  const timing = formatter.formatTiming(trip, clock.now);
  const match = findWarnedPlace(trip.stops, warnings.active, clock.now);
  const label = joinParts(
    trip.title,
    summary,
    timing,
    stop?.name,
    weather &&
      formatter.formatTemperatureRange(weather.minTempC, weather.maxTempC),
    match && formatAccessibleTitle(match.warning),
  );
  return (
    <Card onPress={onPress} accessibilityLabel={label}>
      <View style={styles.header}>
        {!isCompact && (
          <IconBadge
            name={ACTIVITY_ICONS[trip.activity]}
            size={46}
            color={status === 'past' ? colors.secondaryText : undefined}
          />
        )}
        <View style={styles.texts}>
          <AppText variant="heading">{trip.title}</AppText>
          <View style={styles.wrappingRow}>
            <AppText variant="detail" isMuted style={styles.summary}>
              {summary}
            </AppText>
            {status !== 'past' && (
              <Pill
                text={timing}
                tone={status === 'ongoing' ? 'low' : 'neutral'}
              />
            )}
          </View>
        </View>
      </View>
      {stop && (
        <>
          <Divider />
          <SummaryRow
            title={stop.name}
            subtitle={joinParts(
              t('trips.nextStop'),
              formatter.formatShortDate(stop.date),
              stop.time,
            )}
          >
            {weather && <WeatherSummary weather={weather} isSmall />}
          </SummaryRow>
        </>
      )}
      {match && (
        <Note
          icon={WARNING_ICONS[match.warning.kind]}
          tone={match.warning.severity}
          text={joinParts(formatTitle(match.warning), match.place.name)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  summary: { flexShrink: 1 },
});
