import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getUpcomingDays,
  type DailyForecast,
  type WeatherSnapshot,
} from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStores } from '../../hooks/useStores';
import { formatPercent, joinParts } from '../../i18n/formatter';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import {
  TemperatureRangeBar,
  type TemperatureRange,
} from './TemperatureRangeBar';
import { WeatherDisc } from './WeatherSymbol';

const DAY_COUNT = 7;

function getRange({
  minTempC,
  maxTempC,
}: DailyForecast): TemperatureRange | null {
  return minTempC === null || maxTempC === null
    ? null
    : { minC: minTempC, maxC: maxTempC };
}

const DayRow = observer(function DayRow({
  day,
  scale,
}: {
  day: DailyForecast;
  scale: TemperatureRange;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { colors, textScale } = useTheme();
  const { formatCondition, formatDay, formatTemperature } = useFormatter();
  const isCompact = useIsCompact();
  const [low, high] = [
    formatTemperature(day.minTempC),
    formatTemperature(day.maxTempC),
  ];
  const rainChance = day.rainChance !== null && formatPercent(day.rainChance);
  const description = joinParts(
    formatDay(day.date, now),
    formatCondition(day.condition),
    t('home.highAndLow', { high, low }),
    rainChance && `${t('weather.rainChance')} ${rainChance}`,
  );
  const temperatureWidth = { minWidth: 30 * textScale };
  return (
    <View
      accessible
      aria-label={description}
      style={isCompact ? undefined : styles.row}
    >
      <View style={styles.row}>
        <AppText style={{ minWidth: 46 * textScale }}>
          {formatDay(day.date, now)}
        </AppText>
        <WeatherDisc condition={day.condition} size={36} />
        <AppText
          variant="caption"
          color={colors.rain}
          style={{ minWidth: 36 * textScale }}
        >
          {rainChance}
        </AppText>
      </View>
      <View style={[styles.row, !isCompact && styles.range]}>
        <AppText
          variant="smallNumeral"
          isMuted
          align="right"
          style={temperatureWidth}
        >
          {low}
        </AppText>
        <TemperatureRangeBar range={getRange(day)} scale={scale} />
        <AppText variant="smallNumeral" align="right" style={temperatureWidth}>
          {high}
        </AppText>
      </View>
    </View>
  );
});

export const DailyForecastCard = observer(function DailyForecastCard({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const days = getUpcomingDays(snapshot, now).slice(0, DAY_COUNT);
  const ranges = days.flatMap((day) => getRange(day) ?? []);
  const scale = {
    minC: Math.min(...ranges.map(({ minC }) => minC)),
    maxC: Math.max(...ranges.map(({ maxC }) => maxC)),
  };
  return (
    <Card title={t('home.weekForecast')}>
      {days.map((day) => (
        <DayRow key={day.date} day={day} scale={scale} />
      ))}
      {days.length === 0 && <AppText isMuted>{t('home.noForecast')}</AppText>}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  // With an automatic basis, Yoga would give the bar the width of the whole row.
  range: { flex: 1 },
});
