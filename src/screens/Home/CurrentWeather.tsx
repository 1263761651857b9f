import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LoadFailure } from '../../components/LoadFailure';
import { Skeleton } from '../../components/Skeleton';
import { WeatherSymbol } from '../../components/weather/WeatherSymbol';
import { isSunDown } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/coordinates';
import { getTaiwanDate } from '../../domain/taiwanTime';
import { findDay, type WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import type { RemoteState } from '../../stores/RemoteCache';
import { addOpacity } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { SKY_TEXT_COLOR } from '../../theme/sky';
import { HourlyStrip } from './HourlyStrip';

function CurrentWeatherSkeleton(): ReactElement {
  const { t } = useTranslation();
  const color = addOpacity(SKY_TEXT_COLOR, 0.2);
  return (
    <View accessible aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={140} height={84} color={color} />
      <Skeleton width={210} height={44} color={color} />
      <Skeleton height={112} radius={RADIUS.card} color={color} />
    </View>
  );
}

interface CurrentWeatherProps {
  place: Coordinates;
  state: RemoteState<WeatherSnapshot>;
}

export const CurrentWeather = observer(function CurrentWeather({
  place,
  state,
}: CurrentWeatherProps) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatCondition, formatTemperature, formatUpdated } = useFormatter();
  const isCompact = useIsCompact();

  if (state.status === 'loading') {
    return <CurrentWeatherSkeleton />;
  }
  if (state.status === 'failed') {
    return (
      <Card style={styles.failure}>
        <LoadFailure errorCode={state.errorCode} isInline />
      </Card>
    );
  }

  const { tempC, feelsLikeC, condition, fetchedAt, isSampleData } = state.data;
  const today = findDay(state.data, getTaiwanDate(now));
  const temperature = formatTemperature(tempC);
  // "100°" and "−12°" need part of the symbol's room.
  const isSymbolSmall = isCompact || temperature.length > '00°'.length;
  const summary = joinParts(
    feelsLikeC !== null &&
      t('weather.feelsLike', { temperature: formatTemperature(feelsLikeC) }),
    today &&
      t('home.highAndLow', {
        high: formatTemperature(today.maxTempC),
        low: formatTemperature(today.minTempC),
      }),
  );
  const freshness = joinParts(
    state.status === 'offline' && t('common.time.offline'),
    formatUpdated(fetchedAt, now),
    isSampleData && t('weather.sampleData'),
  );
  return (
    <>
      <View style={styles.hero}>
        {condition && (
          <View style={styles.symbol}>
            <WeatherSymbol
              condition={condition}
              isNight={isSunDown(place, now)}
              size={isSymbolSmall ? 100 : 136}
            />
          </View>
        )}
        <AppText variant="hero" role="heading" color={SKY_TEXT_COLOR}>
          {temperature}
        </AppText>
        {condition && (
          <AppText variant="heading" color={SKY_TEXT_COLOR}>
            {formatCondition(condition)}
          </AppText>
        )}
        <AppText variant="detail" color={SKY_TEXT_COLOR}>
          {summary}
        </AppText>
        <AppText variant="caption" color={SKY_TEXT_COLOR}>
          {freshness}
        </AppText>
      </View>
      <HourlyStrip place={place} snapshot={state.data} />
    </>
  );
});

const styles = StyleSheet.create({
  hero: {
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  symbol: { position: 'absolute', top: -SPACE.xs, right: 0 },
  skeleton: { gap: SPACE.lg, paddingTop: SPACE.sm },
  failure: { marginVertical: SPACE.xl },
});
