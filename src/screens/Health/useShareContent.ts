import { useTranslation } from 'react-i18next';
import {
  buildHealthOutlook,
  getOutlookCoverage,
  listUpcomingRisks,
  selectAdviceRisk,
  type ConcernOutlook,
  type PeriodRisk,
} from '../../domain/healthOutlook';
import {
  HEALTH_CONCERNS,
  type AgeGroup,
  type HealthConcern,
} from '../../domain/healthProfile';
import type { RiskLevel } from '../../domain/healthRisk';
import { getTaiwanDate } from '../../domain/taiwanTime';
import { isSnapshotStale, type WeatherSnapshot } from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import { useHealthFormatter } from './useHealthFormatter';

const MAX_REMINDER_RISK_COUNT = 3;

export type ShareDraft = { placeName: string; ageGroup: AgeGroup } & (
  | { mode: 'tip'; concern: HealthConcern }
  | { mode: 'reminder'; recipientName: string; note: string }
);

export interface HealthShareContent {
  title: string;
  subtitle: string;
  note: string;
  items: {
    concern: HealthConcern;
    level: RiskLevel;
    detail: string;
    tip: string;
  }[];
  /** Shown when there are no `items`. */
  noRiskText: string;
  footnote: string;
  /** The same content as plain text. */
  message: string;
}

/** Null when `snapshot` holds no value for the draft. The caller must be an `observer`. */
export function useShareContent(
  draft: ShareDraft,
  snapshot: WeatherSnapshot | null,
): HealthShareContent | null {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatAttribution, formatLongDate, formatUpdated } = useFormatter();
  const { describeValue, formatLevel, formatTip } = useHealthFormatter();
  const outlook = snapshot ? buildSharedOutlook(draft, snapshot, now) : [];
  const risks = selectRisks(draft, outlook, now);
  if (!snapshot || !risks) {
    return null;
  }

  const name = draft.mode === 'reminder' ? draft.recipientName.trim() : '';
  const title = name
    ? t('health.share.reminderTitleWithName', { name })
    : t(`health.share.${draft.mode}Title`);
  const subtitle = joinParts(
    draft.placeName,
    formatLongDate(getTaiwanDate(now)),
  );
  const note = draft.mode === 'reminder' ? draft.note.trim() : '';
  const items = risks.map((risk) => ({
    ...risk,
    detail: joinParts(
      t(`common.time.${risk.period}`),
      describeValue(risk.concern, risk.value),
    ),
    tip: formatTip(risk, draft.ageGroup),
  }));
  const noRiskText = t(
    getOutlookCoverage(outlook) === 'complete'
      ? 'health.share.noRisk'
      : 'health.share.noKnownRisk',
  );
  const footnote = joinParts(
    formatUpdated(snapshot.fetchedAt, now),
    formatAttribution(snapshot),
  );
  const itemTexts = items.map(
    ({ concern, level, detail, tip }) =>
      `${joinParts(t(`health.concerns.${concern}`), formatLevel(level), detail)}\n${tip}`,
  );
  const paragraphs = [
    `${title}\n${subtitle}`,
    note,
    ...(items.length > 0 ? itemTexts : [noRiskText]),
    joinParts(t('common.appName'), footnote),
  ];
  return {
    title,
    subtitle,
    note,
    items,
    noRiskText,
    footnote,
    message: paragraphs.filter(Boolean).join('\n\n'),
  };
}

function buildSharedOutlook(
  draft: ShareDraft,
  snapshot: WeatherSnapshot,
  now: number,
): ConcernOutlook[] {
  const concerns =
    draft.mode === 'tip' ? [draft.concern] : [...HEALTH_CONCERNS];
  // A recipient cannot see that the data is greyed, so old observations are not sent as "now".
  const weather = isSnapshotStale(snapshot, now)
    ? { ...snapshot, tempC: null, feelsLikeC: null, uv: null, aqi: null }
    : snapshot;
  return buildHealthOutlook(
    weather,
    { concerns, ageGroup: draft.ageGroup },
    now,
  );
}

function selectRisks(
  draft: ShareDraft,
  outlook: readonly ConcernOutlook[],
  now: number,
): PeriodRisk[] | null {
  const adviceRisks = outlook.flatMap(
    (concernOutlook) => selectAdviceRisk(concernOutlook, now) ?? [],
  );
  if (adviceRisks.length === 0) {
    return null;
  }
  return draft.mode === 'tip'
    ? adviceRisks
    : listUpcomingRisks(outlook, now).slice(0, MAX_REMINDER_RISK_COUNT);
}
