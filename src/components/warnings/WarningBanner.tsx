import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { formatTownshipName, getTownship } from '../../domain/townships';
import type { WarningKind } from '../../domain/warningKind';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { joinParts } from '../../i18n/formatter';
import { useCheckProblem } from './useCheckProblem';
import { WARNING_ICONS } from './warningIcons';
import { WarningStrip } from './WarningStrip';

interface WarningBannerProps {
  townshipCode: string;
  /** With a filter the banner is hidden when nothing matches, since "no warnings" could be false. */
  kinds?: readonly WarningKind[];
}

/** The most severe warning of a township and a count of the rest. Opens the list. */
export const WarningBanner = observer(function WarningBanner({
  townshipCode,
  kinds,
}: WarningBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { clock, warnings } = useStores();
  const formatter = useWarningFormatter();
  const problem = useCheckProblem(kinds);
  const [warning, ...others] = warnings.findActive({ townshipCode, kinds });

  function openList(): void {
    navigation.navigate('Warnings', { townshipCode });
  }

  if (warning) {
    const township = getTownship(townshipCode);
    const remainder = others.length;
    const count = {
      text: `+${remainder}`,
      accessibleText: t('warnings.moreCount', { remainder }),
    };
    const summary = joinParts(
      township && formatTownshipName(township, language),
      formatter.formatPeriod(warning, clock.now),
    );
    return (
      <WarningStrip
        icon={WARNING_ICONS[warning.kind]}
        tone={warning.severity}
        title={formatter.formatTitle(warning)}
        accessibleTitle={formatter.formatAccessibleTitle(warning)}
        details={[summary, problem && problem.title]}
        count={remainder > 0 ? count : undefined}
        onPress={openList}
      />
    );
  }
  if (problem) {
    return (
      <WarningStrip
        icon="help-circle-outline"
        tone="moderate"
        isSubdued
        title={problem.title}
        details={[problem.detail]}
        onPress={openList}
      />
    );
  }
  if (kinds) {
    return null;
  }
  if (warnings.getCheck().status === 'checking') {
    return (
      <WarningStrip
        icon="timer-sand"
        isSubdued
        title={t('warnings.check.checking')}
        onPress={openList}
      />
    );
  }
  const total = warnings.active.length;
  return (
    <WarningStrip
      icon="shield-check-outline"
      tone="low"
      isSubdued
      title={joinParts(
        t('warnings.none.here'),
        total > 0 && t('warnings.none.elsewhere', { total }),
      )}
      onPress={openList}
    />
  );
});
