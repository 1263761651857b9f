import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { smoothRoundedValues } from '../../components/chart/geometry';
import { TimeChart } from '../../components/chart/TimeChart';
import { DAY_MS, getTaiwanWallClock, toEpochMs } from '../../domain/taiwanTime';
import { convertTemperature } from '../../domain/units';
import { getStepsFrom, type HourlyForecast } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import {
  formatNumber,
  formatPercent,
  formatTime,
  joinParts,
} from '../../i18n/formatter';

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
      <Card title={t('campus.chart.title')}>
        <AppText variant="detail" isMuted>
          {t('campus.chart.empty')}
        </AppText>
      </Card>
    );
  }

  const temperaturesC = steps.flatMap((step) => step.tempC ?? []);
  const hasTemperature = temperaturesC.length > 0;
  const wettestStep = steps.reduce((wettest, step) =>
    (step.rainChance ?? -1) > (wettest.rainChance ?? -1) ? step : wettest,
  );
  const summary = t('campus.chart.summary', {
    range: formatter.formatTemperatureRange(
      hasTemperature ? Math.min(...temperaturesC) : null,
      hasTemperature ? Math.max(...temperaturesC) : null,
    ),
    chance: formatPercent(wettestStep.rainChance),
    time: formatter.formatDayAndTime(wettestStep.time, now),
  });
  const lineValues = smoothRoundedValues(steps.map((step) => step.tempC)).map(
    (tempC) =>
      tempC === null
        ? null
        : convertTemperature(tempC, formatter.temperatureUnit),
  );
  const points = steps.map(({ time, tempC, rainChance }, index) => ({
    time: toEpochMs(time),
    value: lineValues[index] ?? null,
    barPercent: rainChance,
    readout: joinParts(
      formatTime(time),
      formatter.formatTemperature(tempC),
      t('campus.hints.rainChance', { chance: formatPercent(rainChance) }),
    ),
  }));
  const timeLabels = [
    { time: toEpochMs(firstStep.time), text: t('common.time.now') },
    ...points
      .filter(
        ({ time }) =>
          getTaiwanWallClock(time).hour() % LABEL_INTERVAL_HOURS === 0,
      )
      .map(({ time }) => ({ time, text: formatTime(time) })),
  ];

  return (
    <TimeChart
      title={t('campus.chart.title')}
      legend={{
        line: t('campus.chart.temperature'),
        bars: t('campus.chart.rain'),
      }}
      summary={summary}
      points={points}
      timeLabels={timeLabels}
      formatTick={(value) => `${formatNumber(value)}°`}
      initialIndex={steps.indexOf(wettestStep)}
    />
  );
});
