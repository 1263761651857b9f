import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import {
  selectAdviceRisk,
  type ConcernOutlook,
  type Risk,
} from '../../domain/healthOutlook';
import type { HealthConcern } from '../../domain/healthProfile';
import { RISK_LEVELS, getRiskRank } from '../../domain/healthRisk';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Greyed, useTheme } from '../../theme/ThemeContext';
import { RiskHeader } from './RiskHeader';
import { useHealthFormatter } from './useHealthFormatter';

interface RiskCardProps {
  outlook: ConcernOutlook;
  isForecastStale: boolean;
}

export const RiskCard = observer(function RiskCard({
  outlook,
  isForecastStale,
}: RiskCardProps) {
  const { t } = useTranslation();
  const { clock, health } = useStores();
  const { describeValue, formatTip } = useHealthFormatter();
  const isCompact = useIsCompact();
  const { concern, current, days } = outlook;
  const adviceRisk = selectAdviceRisk(outlook, clock.now);
  const tip = adviceRisk && formatTip(adviceRisk, health.preferences.ageGroup);

  return (
    <Card style={styles.card}>
      <RiskHeader
        concern={concern}
        level={current?.level}
        detail={current ? describeValue(concern, current.value) : undefined}
      />
      {tip !== null && (
        <AppText>
          {adviceRisk?.level === current?.level
            ? tip
            : t('health.tipForToday', { tip })}
        </AppText>
      )}
      <Greyed isGreyed={isForecastStale}>
        <View style={[styles.days, !isCompact && styles.dayColumns]}>
          {days.map(({ date, risk }) => (
            <View key={date} style={!isCompact && styles.fill}>
              <DayRisk concern={concern} date={date} risk={risk} />
            </View>
          ))}
        </View>
      </Greyed>
    </Card>
  );
});

interface DayRiskProps {
  concern: HealthConcern;
  date: string;
  risk: Risk | null;
}

const DayRisk = observer(function DayRisk({
  concern,
  date,
  risk,
}: DayRiskProps) {
  const { colors } = useTheme();
  const { now } = useStores().clock;
  const { formatDay } = useFormatter();
  const { describeValue, formatLevel, formatValue } = useHealthFormatter();
  const day = formatDay(date, now);
  const level = formatLevel(risk?.level);
  const levelColor = colors.tones[risk?.level ?? 'neutral'].text;
  const filledCount = risk ? getRiskRank(risk.level) + 1 : 0;

  return (
    <View
      accessible
      aria-label={joinParts(
        day,
        level,
        risk && describeValue(concern, risk.value),
      )}
      style={styles.day}
    >
      <View style={styles.dayHeader}>
        <AppText variant="caption" isMuted>
          {day}
        </AppText>
        {risk && (
          <AppText variant="label">{formatValue(concern, risk.value)}</AppText>
        )}
      </View>
      <View style={styles.meter}>
        {RISK_LEVELS.map((segment, index) => (
          <View
            key={segment}
            style={[
              styles.segment,
              {
                backgroundColor:
                  index < filledCount ? levelColor : colors.divider,
              },
            ]}
          />
        ))}
      </View>
      <AppText variant="caption" color={levelColor}>
        {level}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: SPACE.md },
  days: { columnGap: SPACE.lg, rowGap: SPACE.sm },
  dayColumns: { flexDirection: 'row' },
  fill: { flex: 1 },
  day: { gap: 3 },
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    minHeight: 20,
  },
  meter: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
});
