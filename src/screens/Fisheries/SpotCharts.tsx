import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { smoothRoundedValues } from '../../components/chart/geometry';
import type { TimeLabel } from '../../components/chart/layout';
import { TimeChart } from '../../components/chart/TimeChart';
import { findHighestWaves } from '../../domain/marine';
import {
  DAY_MS,
  getTaiwanDate,
  getTaiwanWallClock,
  toEpochMs,
} from '../../domain/taiwanTime';
import { convertTemperature } from '../../domain/units';
import {
  getStepsFrom,
  type HourlyForecast,
  type MarineForecast,
} from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import {
  formatNumber,
  formatPercent,
  formatTime,
  joinParts,
} from '../../i18n/formatter';
import { formatWaveHeight } from './useSpotFormatter';

const CHART_DURATION_MS = 3 * DAY_MS;

/** The steps of the next 72 hours, with "Now" and a weekday at each midnight as labels. */
function useTimeAxis<Step extends { time: string }>(
  allSteps: readonly Step[],
): {
  steps: Step[];
  timeLabels: TimeLabel[];
  formatStepTime: (step: Step) => string;
} {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatDay, formatWeekday } = useFormatter();
  const steps = getStepsFrom(allSteps, now).filter(
    (step) => toEpochMs(step.time) <= now + CHART_DURATION_MS,
  );
  const timeLabels = steps.flatMap((step, index) => {
    const time = toEpochMs(step.time);
    if (time <= now) {
      return { time, text: t('common.time.now') };
    }
    return index === 0 || getTaiwanWallClock(time).hour() === 0
      ? { time, text: formatWeekday(getTaiwanDate(time)) }
      : [];
  });
  return {
    steps,
    timeLabels,
    formatStepTime: ({ time }) =>
      `${formatDay(getTaiwanDate(time), now)} ${formatTime(time)}`,
  };
}

function MissingChart({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('fisheries.chart.title')}>
      <AppText variant="detail" isMuted>
        {message}
      </AppText>
    </Card>
  );
}

export const WaveChart = observer(function WaveChart({
  marineHourly,
}: {
  marineHourly: readonly MarineForecast[];
}) {
  const { t } = useTranslation();
  const { formatWind } = useFormatter();
  const { steps, timeLabels, formatStepTime } = useTimeAxis(marineHourly);
  if (marineHourly.length === 0) {
    return <MissingChart message={t('fisheries.chart.noSeaData')} />;
  }
  if (steps.length < 2) {
    return <MissingChart message={t('fisheries.chart.expired')} />;
  }

  // Heights arrive rounded to whole decimetres.
  const lineValuesM = smoothRoundedValues(
    steps.map(({ waveM }) => (waveM === null ? null : waveM * 10)),
  ).map((waveDm) => (waveDm === null ? null : waveDm / 10));
  const points = steps.map((step, index) => ({
    time: toEpochMs(step.time),
    value: lineValuesM[index] ?? null,
    dashedValue: step.windKph,
    readout: joinParts(
      formatStepTime(step),
      formatWaveHeight(step.waveM),
      formatWind(step.windKph),
    ),
  }));
  const peakTime = findHighestWaves(steps)?.time;
  const peakIndex = Math.max(
    0,
    steps.findIndex(({ time }) => time === peakTime),
  );
  return (
    <TimeChart
      title={t('fisheries.chart.title')}
      legend={{
        line: t('fisheries.metrics.waves'),
        dashedLine: t('weather.wind'),
      }}
      summary={t('fisheries.chart.marineSummary', {
        readout: points[peakIndex]?.readout,
      })}
      points={points}
      timeLabels={timeLabels}
      formatTick={formatWaveHeight}
      initialIndex={peakIndex}
      startsAtZero
    />
  );
});

export const AirChart = observer(function AirChart({
  hourly,
}: {
  hourly: readonly HourlyForecast[];
}) {
  const { t } = useTranslation();
  const { formatTemperature, temperatureUnit } = useFormatter();
  const { steps, timeLabels, formatStepTime } = useTimeAxis(hourly);
  const temperaturesC = steps.map((step) => step.tempC);
  const coldestIndex = temperaturesC.indexOf(
    Math.min(...temperaturesC.filter((tempC) => tempC !== null)),
  );
  if (steps.length < 2 || coldestIndex === -1) {
    return <MissingChart message={t('fisheries.chart.expired')} />;
  }

  const smoothedTemperaturesC = smoothRoundedValues(temperaturesC);
  const points = steps.map((step, index) => {
    const tempC = smoothedTemperaturesC[index] ?? null;
    const time = toEpochMs(step.time);
    // Rain chance is forecast for 3 hours at a time, and hourly bars would overlap.
    const hasBar = getTaiwanWallClock(time).hour() % 3 === 0;
    return {
      time,
      value: tempC === null ? null : convertTemperature(tempC, temperatureUnit),
      barPercent: hasBar ? step.rainChance : null,
      readout: joinParts(
        formatStepTime(step),
        formatTemperature(step.tempC),
        `${t('weather.rain')} ${formatPercent(step.rainChance)}`,
      ),
    };
  });
  return (
    <TimeChart
      title={t('fisheries.chart.title')}
      legend={{ line: t('fisheries.chart.air'), bars: t('weather.rain') }}
      summary={t('fisheries.chart.airSummary', {
        readout: points[coldestIndex]?.readout,
      })}
      points={points}
      timeLabels={timeLabels}
      formatTick={(value) => `${formatNumber(value)}°`}
      initialIndex={coldestIndex}
    />
  );
});
