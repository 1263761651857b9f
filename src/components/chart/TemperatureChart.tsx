import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { getTaiwanWallClock, toEpochMs } from '../../domain/taiwanTime';
import { convertTemperature } from '../../domain/units';
import type { HourlyForecast } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { formatNumber, formatPercent, joinParts } from '../../i18n/formatter';
import { smoothRoundedValues } from './geometry';
import type { TimeLabel } from './layout';
import { TimeChart } from './TimeChart';

interface TemperatureChartProps {
  title: string;
  summary: string;
  steps: readonly HourlyForecast[];
  timeLabels: readonly TimeLabel[];
  formatStepTime: (time: string) => string;
  initialIndex: number;
  /** Hourly bars would overlap on a chart of several days. */
  barIntervalHours?: number;
}

/** Air temperature as a line, above bars of rain chance. */
export const TemperatureChart = observer(function TemperatureChart({
  steps,
  formatStepTime,
  barIntervalHours = 1,
  ...chartProps
}: TemperatureChartProps) {
  const { t } = useTranslation();
  const { formatTemperature, temperatureUnit } = useFormatter();
  const lineValuesC = smoothRoundedValues(steps.map(({ tempC }) => tempC));
  const points = steps.map(({ time, tempC, rainChance }, index) => {
    const valueC = lineValuesC[index] ?? null;
    const hasBar = getTaiwanWallClock(time).hour() % barIntervalHours === 0;
    return {
      time: toEpochMs(time),
      value:
        valueC === null ? null : convertTemperature(valueC, temperatureUnit),
      barPercent: hasBar ? rainChance : null,
      readout: joinParts(
        formatStepTime(time),
        formatTemperature(tempC),
        t('campus.hints.rainChance', { chance: formatPercent(rainChance) }),
      ),
    };
  });
  return (
    <TimeChart
      {...chartProps}
      legend={{
        line: t('campus.chart.temperature'),
        bars: t('campus.chart.rain'),
      }}
      points={points}
      formatTick={(value) => `${formatNumber(value)}°`}
    />
  );
});
