import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Note } from '../../components/Note';
import type { SpotType } from '../../domain/spot';
import type { SpotCaution } from '../../domain/spotCaution';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { useSpotFormatter } from './useSpotFormatter';

const CAUTION_ICONS: Record<SpotCaution['kind'], IconName> = {
  roughSea: 'waves-arrow-up',
  coldSnap: 'snowflake-thermometer',
};

export const CautionNote = observer(function CautionNote({
  caution,
}: {
  caution: SpotCaution;
}) {
  const { now } = useStores().clock;
  const { formatCautionSummary } = useSpotFormatter();
  return (
    <Note
      icon={CAUTION_ICONS[caution.kind]}
      tone="moderate"
      text={formatCautionSummary(caution, now)}
    />
  );
});

/** The caution with advice, and the statement that it is not an official warning. */
export const CautionPanel = observer(function CautionPanel({
  caution,
  spotType,
}: {
  caution: SpotCaution;
  spotType: SpotType;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { now } = useStores().clock;
  const { formatCautionSummary } = useSpotFormatter();
  const { text, background } = useTheme().colors.tones.moderate;

  function formatAdvice(): string {
    if (caution.kind === 'coldSnap') {
      return t('fisheries.cautions.coldSnap.advice', {
        names: caution.species
          .map(({ name }) => name[language])
          .join(t('fisheries.listSeparator')),
      });
    }
    if (spotType === 'sea') {
      return t('fisheries.cautions.roughSea.farmAdvice');
    }
    return caution.hasSwell
      ? t('fisheries.cautions.roughSea.swellAdvice')
      : t('fisheries.cautions.roughSea.advice');
  }

  return (
    <View accessible style={[styles.panel, { backgroundColor: background }]}>
      <Icon name={CAUTION_ICONS[caution.kind]} size={20} color={text} />
      <View style={styles.texts}>
        <AppText variant="label" color={text}>
          {formatCautionSummary(caution, now)}
        </AppText>
        <AppText variant="caption" color={text}>
          {formatAdvice()}
        </AppText>
        <AppText variant="caption" isMuted>
          {t('fisheries.cautions.origin')}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.inset,
  },
  texts: { flex: 1, gap: 2 },
});
