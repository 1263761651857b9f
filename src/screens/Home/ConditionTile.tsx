import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import type { IndexBand } from '../../domain/indexLevels';
import { MISSING_VALUE, joinParts } from '../../i18n/formatter';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

interface ConditionTileProps {
  icon: IconName;
  title: string;
  value: string;
  unit?: string;
  /** Without it, a missing `value` is explained as no data. */
  detail: string | false;
  /** Beside the value. */
  picture?: ReactNode;
  /** At the bottom. */
  children?: ReactNode;
}

export function ConditionTile({
  icon,
  title,
  value,
  unit,
  detail,
  picture,
  children,
}: ConditionTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = detail || (value === MISSING_VALUE && t('common.noData'));
  return (
    <Card
      accessibilityLabel={joinParts(title, value, unit, text)}
      style={styles.tile}
    >
      <View style={styles.row}>
        <Icon name={icon} size={17} color={colors.secondaryText} />
        <AppText variant="label" isMuted style={styles.fill}>
          {title}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="numeral" style={styles.fill}>
          {value}
          {unit && <AppText variant="caption" isMuted>{` ${unit}`}</AppText>}
        </AppText>
        {picture}
      </View>
      <AppText variant="detail" style={styles.detail}>
        {text}
      </AppText>
      {children}
    </Card>
  );
}

/** Every band of an index, with the current one raised. */
export function BandScale<Level>({
  bands,
  current,
}: {
  bands: readonly IndexBand<Level>[];
  current: IndexBand<Level> | null;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.scale}>
      {bands.map((band) => (
        <View
          key={band.color}
          style={[
            styles.band,
            { backgroundColor: colors.levels[band.color] },
            band === current && styles.currentBand,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACE.xs, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  detail: { flexGrow: 1 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
  band: { flex: 1, height: 4, opacity: 0.4, borderRadius: RADIUS.pill },
  currentBand: { height: 8, opacity: 1 },
});
