import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { TemperatureChart } from '../../components/chart/TemperatureChart';
import { EmptyChart } from '../../components/chart/TimeChart';
import { findMaximum, findMinimum } from '../../domain/extremes';
import { DAY_MS, getTaiwanWallClock, toEpochMs } from '../../domain/taiwanTime';
import { getStepsFrom, type HourlyForecast } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { formatPercent, formatTime } from '../../i18n/formatter';

const LABEL_INTERVAL_HOURS = 6;

export const SchoolChart = observer(function SchoolChart({
  hourly,
}: {
  hourly: readonly HourlyForecast[];
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const formatter = useFormatter();
  const steps = getStepsFrom(hourly, now).filter(
    (step) => toEpochMs(step.time) <= now + DAY_MS,
  );
  const [firstStep] = steps;
  if (!firstStep || steps.length < 2) {
    return (
      <EmptyChart
        title={t('campus.chart.title')}
        message={t('campus.chart.empty')}
      />
    );
  }

  const temperaturesC = steps.map(({ tempC }) => tempC);
  const wettestStep = steps.reduce((wettest, step) =>
    (step.rainChance ?? -1) > (wettest.rainChance ?? -1) ? step : wettest,
  );
  const summary = t('campus.chart.summary', {
    range: formatter.formatTemperatureRange(
      findMinimum(temperaturesC),
      findMaximum(temperaturesC),
    ),
    chance: formatPercent(wettestStep.rainChance),
    time: formatter.formatDayAndTime(wettestStep.time, now),
  });
  const timeLabels = [
    { time: toEpochMs(firstStep.time), text: t('common.time.now') },
    ...steps
      .filter(
        ({ time }) =>
          getTaiwanWallClock(time).hour() % LABEL_INTERVAL_HOURS === 0,
      )
      .map(({ time }) => ({ time: toEpochMs(time), text: formatTime(time) })),
  ];

  return (
    <TemperatureChart
      title={t('campus.chart.title')}
      summary={summary}
      steps={steps}
      timeLabels={timeLabels}
      formatStepTime={formatTime}
      initialIndex={steps.indexOf(wettestStep)}
    />
  );
});
