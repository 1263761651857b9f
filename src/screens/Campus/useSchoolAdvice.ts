import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { getSchoolAdvice, type SchoolHint } from '../../domain/schoolHints';
import { getTaiwanDate } from '../../domain/taiwanTime';
import { isWeatherOutdated, type WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { formatPercent } from '../../i18n/formatter';
import { CLOTHING_ICONS } from './schoolLabels';

export interface AdviceText {
  icon: IconName;
  title: string;
  reason: string;
}

interface SchoolAdviceTexts {
  clothing: AdviceText | null;
  umbrella: AdviceText | null;
  /**
   * For a summary: an umbrella if needed, else the clothing. A summary cannot
   * state the data's age, so this is null for outdated weather.
   */
  headline: AdviceText | null;
}

/** The caller must be an `observer`. */
export function useSchoolAdvice(
  snapshot: WeatherSnapshot | null,
): SchoolAdviceTexts {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatTemperature } = useFormatter();
  if (!snapshot) {
    return { clothing: null, umbrella: null, headline: null };
  }
  const { coldest, wettest } = getSchoolAdvice(snapshot, now);

  function formatWhen({ occasion, time }: SchoolHint): string {
    return occasion === 'now' || getTaiwanDate(time) === getTaiwanDate(now)
      ? t(`campus.hints.when.${occasion}`)
      : t(`campus.hints.when.${occasion}Tomorrow`);
  }

  function describeUmbrella(hint: SchoolHint): AdviceText {
    const chance = formatPercent(hint.rainChance);
    if (!hint.needsUmbrella) {
      return {
        icon: 'umbrella-closed-outline',
        title: t('campus.umbrella.notNeeded'),
        reason: t('campus.hints.rainAtMost', { chance }),
      };
    }
    return {
      icon: 'umbrella-outline',
      title: t('campus.umbrella.needed'),
      reason: hint.isRaining
        ? t('campus.hints.raining')
        : t('campus.hints.rainAt', { chance, when: formatWhen(hint) }),
    };
  }

  const clothing = coldest && {
    icon: CLOTHING_ICONS[coldest.clothing],
    title: t(`campus.clothing.${coldest.clothing}`),
    reason: t('campus.hints.temperatureAt', {
      temperature: formatTemperature(coldest.tempC),
      when: formatWhen(coldest),
    }),
  };
  const umbrella = wettest && describeUmbrella(wettest);
  const headline = wettest?.needsUmbrella ? umbrella : clothing;
  return {
    clothing,
    umbrella,
    headline: isWeatherOutdated(snapshot, now) ? null : headline,
  };
}
