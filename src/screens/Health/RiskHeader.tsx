import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Icon';
import { Pill } from '../../components/Note';
import type { HealthConcern } from '../../domain/healthProfile';
import type { RiskLevel } from '../../domain/healthRisk';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SPACE } from '../../theme/metrics';
import { CONCERN_ICONS } from './icons';
import { useHealthFormatter } from './useHealthFormatter';

interface RiskHeaderProps {
  concern: HealthConcern;
  level?: RiskLevel;
  detail?: string;
}

export const RiskHeader = observer(function RiskHeader({
  concern,
  level,
  detail,
}: RiskHeaderProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const title = t(`health.concerns.${concern}`);
  const levelText = useHealthFormatter().formatLevel(level);
  const pill = <Pill text={levelText} tone={level ?? 'neutral'} />;
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, levelText, detail].filter(Boolean).join(', ')}
      style={styles.header}
    >
      {!isCompact && <IconBadge name={CONCERN_ICONS[concern]} />}
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="detail" isMuted>
            {detail}
          </AppText>
        ) : null}
        {isCompact && <View style={styles.compactPill}>{pill}</View>}
      </View>
      {!isCompact && pill}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
  compactPill: { alignSelf: 'flex-start', marginTop: SPACE.xs },
});
