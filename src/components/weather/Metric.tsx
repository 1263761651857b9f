import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AQI_BANDS,
  UV_BANDS,
  findBand,
  type LevelColor,
} from '../../domain/indexLevels';
import { MISSING_VALUE, formatNumber } from '../../i18n/formatter';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface MetricProps {
  value: string;
  label: string;
  icon?: IconName;
  /** Replaces `icon`. */
  marker?: ReactNode;
  accessibilityLabel?: string;
}

/** A value above its name, in a `MetricRow`. */
export function Metric({
  value,
  label,
  icon,
  marker,
  accessibilityLabel,
}: MetricProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spokenValue = value === MISSING_VALUE ? t('common.noData') : value;
  return (
    <View
      accessible
      aria-label={accessibilityLabel ?? `${label} ${spokenValue}`}
      style={styles.metric}
    >
      <View style={styles.value}>
        {marker ??
          (icon && <Icon name={icon} size={17} color={colors.secondaryText} />)}
        <AppText variant="strong">{value}</AppText>
      </View>
      <AppText variant="caption" isMuted align="center">
        {label}
      </AppText>
    </View>
  );
}

export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  const gap = SPACE.sm * useTheme().textScale;
  return <View style={[styles.row, { gap }]}>{children}</View>;
}

function LevelLight({ color }: { color: LevelColor }): ReactElement {
  return (
    <View
      testID={`light-${color}`}
      style={[
        styles.light,
        { backgroundColor: useTheme().colors.levels[color] },
      ]}
    />
  );
}

interface IndexMetricProps {
  name: string;
  value: number | null;
  level: { text: string; color: LevelColor } | null;
  icon: IconName;
}

function IndexMetric({
  name,
  value,
  level,
  icon,
}: IndexMetricProps): ReactElement {
  const { t } = useTranslation();
  const number = formatNumber(value);
  if (!level) {
    return <Metric icon={icon} value={number} label={name} />;
  }
  return (
    <Metric
      marker={<LevelLight color={level.color} />}
      value={number}
      label={`${name} ${level.text}`}
      accessibilityLabel={`${name} ${number}, ${level.text}, ${t(`weather.levelColors.${level.color}`)}`}
    />
  );
}

export function UvMetric({ uv }: { uv: number | null }): ReactElement {
  const { t } = useTranslation();
  const band = findBand(UV_BANDS, uv);
  const level = band && {
    text: t(`weather.uvLevels.${band.level}`),
    color: band.color,
  };
  return (
    <IndexMetric
      name={t('weather.uv')}
      value={uv}
      level={level}
      icon="sunglasses"
    />
  );
}

export function AqiMetric({ aqi }: { aqi: number | null }): ReactElement {
  const { t } = useTranslation();
  const band = findBand(AQI_BANDS, aqi);
  const level = band && {
    text: t(`weather.aqiLevels.${band.level}`),
    color: band.color,
  };
  return (
    <IndexMetric
      name={t('weather.aqi')}
      value={aqi}
      level={level}
      icon="air-filter"
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  metric: { flexGrow: 1, alignItems: 'center', maxWidth: '100%' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  light: { width: 13, height: 13, borderRadius: RADIUS.pill },
});
