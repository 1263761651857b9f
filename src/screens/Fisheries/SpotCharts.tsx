import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { smoothRoundedValues } from '../../components/chart/geometry';
import type { TimeLabel } from '../../components/chart/layout';
import { TemperatureChart } from '../../components/chart/TemperatureChart';
import { EmptyChart, TimeChart } from '../../components/chart/TimeChart';
import { findMaximum } from '../../domain/extremes';
import { findHighestWaves } from '../../domain/marine';
import {
  DAY_MS,
  getTaiwanDate,
  getTaiwanWallClock,
  toEpochMs,
} from '../../domain/taiwanTime';
import {
  getStepsFrom,
  type HourlyForecast,
  type MarineForecast,
} from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { formatTime, joinParts } from '../../i18n/formatter';
import { formatWaveHeight } from './useSpotFormatter';

const CHART_DURATION_MS = 3 * DAY_MS;
const RAIN_CHANCE_INTERVAL_HOURS = 3;

/** The steps of the next 72 hours, with "Now" and a weekday at each midnight as labels. */
function useTimeAxis<Step extends { time: string }>(
  allSteps: readonly Step[],
): {
  steps: Step[];
  timeLabels: TimeLabel[];
  formatStepTime: (time: string) => string;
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
    formatStepTime: (time) =>
      `${formatDay(getTaiwanDate(time), now)} ${formatTime(time)}`,
  };
}

export const WaveChart = observer(function WaveChart({
  marineHourly,
}: {
  marineHourly: readonly MarineForecast[];
}) {
  const { t } = useTranslation();
  const { formatWind } = useFormatter();
  const { steps, timeLabels, formatStepTime } = useTimeAxis(marineHourly);
  const title = t('fisheries.chart.title');
  if (marineHourly.length === 0) {
    return (
      <EmptyChart title={title} message={t('fisheries.chart.noSeaData')} />
    );
  }
  if (steps.length < 2) {
    return <EmptyChart title={title} message={t('fisheries.chart.expired')} />;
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
      formatStepTime(step.time),
      formatWaveHeight(step.waveM),
      formatWind(step.windKph),
    ),
  }));
  const peakTime = findHighestWaves(steps)?.time;
  const peakIndex = Math.max(
    0,
    steps.findIndex(({ time }) => time === peakTime),
  );
  // The wind line has no axis, so without its peak a breeze would look like a gale.
  const windPeak = t('fisheries.chart.windPeak', {
    wind: formatWind(findMaximum(steps.map(({ windKph }) => windKph))),
  });
  return (
    <TimeChart
      title={title}
      legend={{
        line: t('fisheries.metrics.waves'),
        dashedLine: windPeak,
      }}
      summary={t('fisheries.chart.marineSummary', {
        readout: points[peakIndex]?.readout,
        windPeak,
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
  const { formatTemperature } = useFormatter();
  const { steps, timeLabels, formatStepTime } = useTimeAxis(hourly);
  const title = t('fisheries.chart.title');
  const lowestC = Math.min(...steps.flatMap(({ tempC }) => tempC ?? []));
  const coldestStep = steps.find(({ tempC }) => tempC === lowestC);
  if (steps.length < 2 || !coldestStep) {
    return <EmptyChart title={title} message={t('fisheries.chart.expired')} />;
  }
  return (
    <TemperatureChart
      title={title}
      summary={t('fisheries.chart.airSummary', {
        temperature: formatTemperature(lowestC),
        time: formatStepTime(coldestStep.time),
      })}
      steps={steps}
      timeLabels={timeLabels}
      formatStepTime={formatStepTime}
      initialIndex={steps.indexOf(coldestStep)}
      barIntervalHours={RAIN_CHANCE_INTERVAL_HOURS}
    />
  );
});
