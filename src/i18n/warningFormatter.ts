import type { TFunction } from 'i18next';
import type { Settings } from '../domain/settings';
import { getTaiwanDate, toEpochMs } from '../domain/taiwanTime';
import { formatTownshipName } from '../domain/townships';
import type { Warning } from '../domain/warning';
import { groupByCounty, type CountyArea } from '../domain/warningArea';
import type { WarningKind } from '../domain/warningKind';
import type { WarningNotification } from '../services/notifications';
import { createFormatter, formatTime, joinParts } from './formatter';

const MAX_LISTED_NAMES = 3;

export type WarningFormatter = ReturnType<typeof createWarningFormatter>;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createWarningFormatter(t: TFunction, settings: Settings) {
  const { language } = settings;
  const { formatDate, formatDayAndTime } = createFormatter(t, settings);

  function formatList(names: readonly string[]): string {
    return names.join(t('warnings.listSeparator'));
  }

  function formatShortList(names: readonly string[]): string {
    const list = formatList(names.slice(0, MAX_LISTED_NAMES));
    const remainder = names.length - MAX_LISTED_NAMES;
    // A fourth name is no longer than "and 1 more".
    return remainder > 1
      ? t('warnings.truncatedList', { list, remainder, total: names.length })
      : formatList(names);
  }

  function listTownshipNames({ townships }: CountyArea): string[] {
    return townships.map((township) => formatTownshipName(township, language));
  }

  function formatTitle(warning: Warning): string {
    return warning.title[language];
  }

  /** "Yilan County", or "Taipei City: Da'an, Wenshan". */
  function formatArea(warning: Warning): string {
    const areas = groupByCounty(warning.townshipCodes);
    const [area] = areas;
    if (area && areas.length === 1 && !area.isWholeCounty) {
      return t('warnings.partOfCounty', {
        county: area.county[language],
        townships: formatShortList(listTownshipNames(area)),
      });
    }
    return formatShortList(areas.map(({ county }) => county[language]));
  }

  function describePeriod(
    { kind, onsetAt, expiresAt }: Warning,
    now: number,
    formatInstant: (instant: string) => string,
  ): string {
    const [start, end] = [formatInstant(onsetAt), formatInstant(expiresAt)];
    if (kind === 'earthquake') {
      return t('warnings.period.occurred', { start });
    }
    if (toEpochMs(onsetAt) <= now) {
      return t('warnings.period.until', { end });
    }
    return getTaiwanDate(onsetAt) === getTaiwanDate(expiresAt)
      ? `${start}–${formatTime(expiresAt)}`
      : t('warnings.period.upcoming', { start, end });
  }

  /** "until today 20:00". */
  function formatPeriod(warning: Warning, now: number): string {
    return describePeriod(warning, now, (instant) =>
      formatDayAndTime(instant, now),
    );
  }

  /** For screen readers, which cannot convey the colour. */
  function formatAccessibleTitle(warning: Warning): string {
    return t('warnings.accessibleTitle', {
      severity: t(`warnings.severities.${warning.severity}`),
      title: formatTitle(warning),
    });
  }

  function listAdvice(kind: WarningKind): string[] {
    return (['first', 'second', 'third'] as const).map((position) =>
      t(`warnings.advice.${kind}.${position}`),
    );
  }

  function createNotification(
    warning: Warning,
    placeNames: readonly string[],
    now: number,
  ): WarningNotification {
    // A notification outlives the day, so it has dates in place of "today".
    const period = describePeriod(
      warning,
      now,
      (instant) =>
        `${formatDate(getTaiwanDate(instant))} ${formatTime(instant)}`,
    );
    const advice = t(`warnings.advice.${warning.kind}.first`);
    return {
      id: warning.id,
      kind: warning.kind,
      channelName: t(`warnings.kinds.${warning.kind}`),
      title: formatTitle(warning),
      body: `${joinParts(formatShortList(placeNames), period)}\n${advice}`,
    };
  }

  return {
    createNotification,
    formatAccessibleTitle,
    formatArea,
    formatList,
    formatPeriod,
    formatShortList,
    formatTitle,
    listAdvice,
    listTownshipNames,
  };
}
