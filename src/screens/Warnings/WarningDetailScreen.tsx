import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { WarningCheckNote } from '../../components/warnings/WarningCheckNote';
import { findWarning, type Warning } from '../../domain/warning';
import { groupByCounty } from '../../domain/warningArea';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { WarningSummaryCard } from './WarningSummaryCard';

const WarningDetail = observer(function WarningDetail({
  warning,
}: {
  warning: Warning;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { warnings } = useStores();
  const formatter = useWarningFormatter();
  return (
    <Screen
      title={formatter.formatTitle(warning)}
      subtitle={formatter.formatArea(warning)}
      onRefresh={() => warnings.refresh()}
    >
      <WarningCheckNote />
      <WarningSummaryCard warning={warning} />
      <Card title={t('warnings.detail.advice')}>
        {formatter.listAdvice(warning.kind).map((advice) => (
          <View key={advice} style={styles.advice}>
            <Icon name="check-circle-outline" color={colors.tones.low.text} />
            <AppText style={styles.adviceText}>{advice}</AppText>
          </View>
        ))}
      </Card>
      <Card title={t('warnings.detail.area')}>
        {groupByCounty(warning.townshipCodes).map((area) => (
          <View key={area.county.en} accessible style={styles.county}>
            <AppText variant="strong">{area.county[language]}</AppText>
            <AppText variant="detail" isMuted style={styles.townships}>
              {area.isWholeCounty
                ? t('warnings.detail.wholeCounty')
                : formatter.formatList(formatter.listTownshipNames(area))}
            </AppText>
          </View>
        ))}
      </Card>
      {warning.text !== '' && (
        <Card
          title={t('warnings.detail.text')}
          detail={t('warnings.detail.textLanguage')}
        >
          <AppText selectable accessibilityLanguage="zh-TW">
            {warning.text}
          </AppText>
        </Card>
      )}
      {warning.kind === 'earthquake' && (
        <AppText variant="caption" isMuted align="center">
          {t('warnings.detail.earthquakeNote')}
        </AppText>
      )}
      <AppText variant="caption" isMuted align="center">
        {t('warnings.detail.source')}
      </AppText>
    </Screen>
  );
});

export const WarningDetailScreen = observer(function WarningDetailScreen({
  navigation,
  route,
}: ScreenProps<'WarningDetail'>) {
  const { t } = useTranslation();
  const { warnings } = useStores();
  const warning = findWarning(warnings.active, route.params.warningId);
  if (warning) {
    return <WarningDetail warning={warning} />;
  }
  const { status } = warnings.getCheck();
  // Without a complete check, a warning past its end time may have been extended.
  const outcome = status === 'checked' ? 'ended' : 'unconfirmed';
  return (
    <Screen title={t('warnings.title')} onRefresh={() => warnings.refresh()}>
      <WarningCheckNote />
      {status === 'checking' ? (
        <SkeletonCard />
      ) : (
        <EmptyState
          icon={outcome === 'ended' ? 'check' : 'help-circle-outline'}
          title={t(`warnings.${outcome}.title`)}
          message={t(`warnings.${outcome}.message`)}
        >
          <Button
            label={t('warnings.ended.action')}
            onPress={() => navigation.popTo('Warnings')}
          />
        </EmptyState>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  advice: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  adviceText: { flex: 1 },
  county: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  townships: { flexShrink: 1 },
});
