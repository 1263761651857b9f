import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/Icon';
import { Pill } from '../../../components/Note';
import { WeatherSummary } from '../../../components/weather/WeatherSummary';
import { getCloudCover, getNightSky } from '../../../domain/stargazing';
import {
  getStopForecast,
  getStopSea,
  hasTownForecast,
  isHazardous,
  type StopWeather,
} from '../../../domain/stopForecast';
import type { TripStop } from '../../../domain/trip';
import { getDateRange } from '../../../domain/warning';
import type { WeatherSnapshot } from '../../../domain/weather';
import { useStores } from '../../../hooks/useStores';
import { useWarningFormatter } from '../../../hooks/useWarningFormatter';
import {
  formatNumber,
  formatPercent,
  joinParts,
} from '../../../i18n/formatter';
import { SPACE } from '../../../theme/metrics';
import { ACTIVITY_ICONS } from '../activityIcons';
import { useTripFormatter } from '../useTripFormatter';

/** One stop of the shared image. It uses no relative time, because the image is read later. */
export const SharedStop = observer(function SharedStop({
  stop,
  snapshot,
}: {
  stop: TripStop;
  snapshot: WeatherSnapshot | null;
}) {
  const { t } = useTranslation();
  const { clock, warnings } = useStores();
  const formatter = useTripFormatter();
  const { formatTitle } = useWarningFormatter();
  const forecast = getStopForecast(stop, snapshot, clock.now);
  const stopWarnings =
    forecast.status === 'past'
      ? []
      : warnings.findActive({
          townshipCode: stop.townshipCode,
          range: getDateRange(stop.date),
        });

  function formatWeather(weather: StopWeather): string {
    const { condition, isNight, rainChance, uv, windKph } = weather;
    return joinParts(
      (rainChance === null || isHazardous(condition)) &&
        formatter.formatCondition(condition),
      rainChance !== null &&
        t('trips.share.rain', { chance: formatPercent(rainChance) }),
      windKph !== null &&
        `${t('weather.wind')} ${formatter.formatWind(windKph, weather.isWindLowerBound)}`,
      uv !== null && !isNight && `${t('weather.uv')} ${formatNumber(uv)}`,
    );
  }

  function listActivityLines(data: WeatherSnapshot): (string | null)[] {
    const sky = stop.activity === 'stargazing' ? getNightSky(stop) : null;
    if (sky) {
      const cloud = formatter.formatCloudCover(
        getCloudCover(stop, data, clock.now),
      );
      return [
        t('trips.share.cloud', cloud),
        joinParts(
          formatter.formatDarkHours(sky),
          t(`weather.moonPhases.${sky.moon.phase}`),
        ),
      ];
    }
    const sea = getStopSea(stop, data, clock.now);
    if (sea) {
      return [
        joinParts(
          formatter.formatWaves(stop, sea),
          sea.isRough && t('trips.share.roughSea'),
        ),
        joinParts(...formatter.formatTides(sea.tides)),
      ];
    }
    return hasTownForecast(stop, data) ? [t('trips.share.townBelow')] : [];
  }

  function listLines(): (string | null)[] {
    switch (forecast.status) {
      case 'available':
        return [
          formatWeather(forecast),
          ...(snapshot ? listActivityLines(snapshot) : []),
        ];
      case 'beyondHorizon':
        return [
          t('trips.stop.availableFrom', {
            date: formatter.formatDate(forecast.availableDate),
          }),
        ];
      case 'past':
        return [t('trips.stop.past')];
      case 'unavailable':
        return [t('trips.share.noForecast')];
    }
  }

  return (
    <View style={styles.stop}>
      <View style={styles.header}>
        <IconBadge name={ACTIVITY_ICONS[stop.activity]} />
        <View style={styles.texts}>
          <AppText variant="strong">{stop.name}</AppText>
          <AppText variant="caption" isMuted>
            {joinParts(formatter.formatShortDate(stop.date), stop.time)}
          </AppText>
        </View>
        {forecast.status === 'available' && (
          <WeatherSummary weather={forecast} isSmall />
        )}
      </View>
      {listLines().map(
        (line, index) =>
          Boolean(line) && (
            <AppText
              key={index}
              variant={index === 0 ? 'detail' : 'caption'}
              isMuted={index > 0}
            >
              {line}
            </AppText>
          ),
      )}
      {stopWarnings.length > 0 && (
        <View style={styles.warnings}>
          {stopWarnings.map((warning) => (
            <Pill
              key={warning.id}
              text={formatTitle(warning)}
              tone={warning.severity}
            />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stop: { gap: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + 2,
    marginBottom: SPACE.xs,
  },
  texts: { flex: 1 },
  warnings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
