import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WeatherSymbol } from '../../components/weather/WeatherSymbol';
import { isSunDown } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/coordinates';
import {
  DAY_MS,
  HOUR_MS,
  getTaiwanWallClock,
  toEpochMs,
} from '../../domain/taiwanTime';
import { getStepsFrom, type WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { formatPercent, joinParts } from '../../i18n/formatter';
import { RADIUS, SPACE } from '../../theme/metrics';
import { SKY_TEXT_COLOR } from '../../theme/sky';

const MIN_SHOWN_RAIN_CHANCE = 20;

export const HourlyStrip = observer(function HourlyStrip({
  place,
  snapshot,
}: {
  place: Coordinates;
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatCondition, formatTemperature } = useFormatter();
  const hours = getStepsFrom(snapshot.hourly, now).filter(
    ({ time }) => toEpochMs(time) < now + DAY_MS,
  );
  if (hours.length === 0) {
    return null;
  }
  // Only a recent observation is "Now". Otherwise the first column is the forecast, under its hour.
  const isObservationRecent = now - toEpochMs(snapshot.fetchedAt) < HOUR_MS;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {hours.map((hour) => {
        const time = toEpochMs(hour.time);
        const isNow = isObservationRecent && time <= now;
        const { tempC, condition } = isNow ? snapshot : hour;
        const label = isNow
          ? t('common.time.now')
          : t('common.time.hour', {
              hour: getTaiwanWallClock(time).format('HH'),
            });
        const rainChance =
          (hour.rainChance ?? 0) >= MIN_SHOWN_RAIN_CHANCE &&
          formatPercent(hour.rainChance);
        const description = joinParts(
          label,
          formatCondition(condition),
          formatTemperature(tempC),
          rainChance && `${t('weather.rainChance')} ${rainChance}`,
        );
        return (
          <View
            key={hour.time}
            accessible
            aria-label={description}
            style={styles.hour}
          >
            <AppText variant="caption" color={SKY_TEXT_COLOR}>
              {label}
            </AppText>
            <WeatherSymbol
              condition={condition}
              isNight={isSunDown(place, Math.max(time, now))}
              size={36}
            />
            <AppText variant="smallNumeral" color={SKY_TEXT_COLOR}>
              {formatTemperature(tempC)}
            </AppText>
            {rainChance && (
              <AppText variant="caption" color={SKY_TEXT_COLOR}>
                {rainChance}
              </AppText>
            )}
          </View>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {
    borderRadius: RADIUS.card,
    backgroundColor: 'rgba(16, 36, 68, 0.56)',
  },
  content: { padding: SPACE.sm },
  hour: { alignItems: 'center', minWidth: 53, paddingHorizontal: 6 },
});
