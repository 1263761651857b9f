import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import {
  getSchoolHints,
  type SchoolHint,
  type SchoolRunOccasion,
} from '../../domain/schoolHints';
import type { WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStores } from '../../hooks/useStores';
import { formatPercent, formatTime, joinParts } from '../../i18n/formatter';
import { SPACE } from '../../theme/metrics';

/** What to wear and carry now, at the next drop-off and at the next pick-up. */
export const SchoolRunCard = observer(function SchoolRunCard({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  return (
    <Card title={t('campus.hints.title')}>
      {getSchoolHints(snapshot, now).map((hint, index) => (
        <Fragment key={hint.occasion}>
          {index > 0 && <Divider />}
          <HintRow hint={hint} />
        </Fragment>
      ))}
    </Card>
  );
});

const HintRow = observer(function HintRow({
  hint,
}: {
  hint: SchoolHint<SchoolRunOccasion>;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatDayAndTime, formatTemperature } = useFormatter();
  const isCompact = useIsCompact();
  const align = isCompact ? 'left' : 'right';
  const time =
    hint.occasion === 'now'
      ? joinParts(
          formatTime(now),
          hint.isForecast && t('campus.hints.forecast'),
        )
      : formatDayAndTime(hint.time, now);
  const advice = joinParts(
    hint.clothing && t(`campus.clothing.${hint.clothing}`),
    hint.needsUmbrella && t('campus.umbrella.needed'),
  );
  const rain = hint.isRaining
    ? t('campus.hints.raining')
    : hint.rainChance !== null &&
      t('campus.hints.rainChance', { chance: formatPercent(hint.rainChance) });
  return (
    <View accessible style={isCompact ? styles.column : styles.row}>
      <View>
        <AppText variant="label">
          {t(`campus.hints.occasions.${hint.occasion}`)}
        </AppText>
        <AppText variant="caption" isMuted>
          {time}
        </AppText>
      </View>
      <View style={styles.advice}>
        <AppText variant="label" align={align}>
          {advice || t('common.noData')}
        </AppText>
        <AppText variant="caption" isMuted align={align}>
          {joinParts(formatTemperature(hint.tempC), rain)}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.md },
  column: { gap: SPACE.xs },
  advice: { flexShrink: 1 },
});
