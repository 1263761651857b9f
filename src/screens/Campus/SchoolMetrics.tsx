import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AqiMetric,
  Metric,
  MetricRow,
  UvMetric,
} from '../../components/weather/Metric';
import type { WeatherSnapshot } from '../../domain/weather';
import { formatNumber } from '../../i18n/formatter';

export function SchoolMetrics({
  snapshot: { rainMm, aqi, uv },
}: {
  snapshot: WeatherSnapshot;
}): ReactElement {
  const { t } = useTranslation();
  const rate = formatNumber(rainMm, 1);
  return (
    <MetricRow>
      <Metric
        icon="water-outline"
        value={rate}
        label={t('campus.rainRate')}
        accessibilityLabel={
          rainMm === null ? undefined : t('campus.rainRateSpoken', { rate })
        }
      />
      <AqiMetric aqi={aqi} />
      <UvMetric uv={uv} />
    </MetricRow>
  );
}
