import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyChart } from '../../components/chart/TimeChart';
import { Chip, ChipScroller } from '../../components/Chip';
import { getSunTimes } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/coordinates';
import { findNextTide, getTideTrend, getTidesOn } from '../../domain/marine';
import {
  MINUTE_MS,
  addDays,
  getTaiwanDate,
  toEpochMs,
} from '../../domain/taiwanTime';
import type { Tide } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { formatTime, joinParts } from '../../i18n/formatter';
import { TideCurve } from './TideCurve';

const DAY_COUNT = 7;
const MAX_MINUTE_COUNT = 90;

export const TideCard = observer(function TideCard({
  tides,
  position,
}: {
  tides: readonly Tide[];
  position: Coordinates;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatDay } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addDays(getTaiwanDate(now), index),
  ).filter((candidate) => getTidesOn(tides, candidate).length > 0);
  const date =
    dates.find((candidate) => candidate === selectedDate) ?? dates[0];
  if (!date) {
    return (
      <EmptyChart
        title={t('fisheries.tides.title')}
        message={t('fisheries.tides.noSeaData')}
      />
    );
  }

  function formatCountdown({ type, time }: Tide): string {
    const minutes = Math.ceil((toEpochMs(time) - now) / MINUTE_MS);
    return t(`fisheries.tides.countdown.${type}`, {
      duration:
        minutes <= MAX_MINUTE_COUNT
          ? t('fisheries.tides.minutes', { minutes })
          : t('fisheries.tides.hours', { hours: Math.round(minutes / 60) }),
    });
  }

  const trend = getTideTrend(tides, now);
  const nextTide = findNextTide(tides, now);
  const { sunrise, sunset } = getSunTimes(position, date);
  const footnotes = [
    sunrise !== null &&
      sunset !== null &&
      t('fisheries.tides.sunTimes', {
        sunrise: formatTime(sunrise),
        sunset: formatTime(sunset),
      }),
    t('fisheries.tides.datum'),
  ];
  return (
    <Card
      title={t('fisheries.tides.title')}
      detail={joinParts(
        trend && t(`fisheries.tides.trends.${trend}`),
        nextTide && formatCountdown(nextTide),
      )}
    >
      <ChipScroller>
        {dates.map((candidate) => (
          <Chip
            key={candidate}
            role="tab"
            label={formatDay(candidate, now)}
            isSelected={candidate === date}
            onPress={() => setSelectedDate(candidate)}
          />
        ))}
      </ChipScroller>
      <TideCurve tides={tides} date={date} />
      <AppText variant="caption" isMuted>
        {footnotes.filter(Boolean).join('\n')}
      </AppText>
    </Card>
  );
});
