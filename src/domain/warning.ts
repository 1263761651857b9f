import type { LocalizedText } from './language';
import { addDays, parseTaiwanTime, toEpochMs } from './taiwanTime';
import type { WarningKind } from './warningKind';

export interface Warning {
  /** `episodeId`, a hyphen and `level`. */
  id: string;
  /** One continuous run of a kind in a county, or one earthquake. */
  episodeId: string;
  kind: WarningKind;
  severity: 'advisory' | 'warning';
  /** Orders the warnings of one kind, from 1 for the mildest. */
  level: number;
  title: LocalizedText;
  area: string;
  townshipCodes: string[];
  /** CWA's own wording, in Chinese. */
  text: string;
  issuedAt: string;
  onsetAt: string;
  expiresAt: string;
}

export interface WarningUpdate {
  /** New or changed. */
  warnings: Warning[];
  cancelledIds: string[];
}

/** Epoch milliseconds; `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

/** An omitted field matches every warning. */
export interface WarningQuery {
  townshipCode?: string;
  kinds?: readonly WarningKind[];
  range?: TimeRange;
}

/** The whole Taiwan days from `startDate` through `endDate`. */
export function getDateRange(
  startDate: string,
  endDate = startDate,
): TimeRange {
  return {
    start: parseTaiwanTime(startDate),
    end: parseTaiwanTime(addDays(endDate, 1)),
  };
}

export function isActive(warning: Warning, now: number): boolean {
  return toEpochMs(warning.expiresAt) > now;
}

export function matchesQuery(
  warning: Warning,
  { townshipCode, kinds, range }: WarningQuery,
  now: number,
): boolean {
  const start = Math.max(toEpochMs(warning.onsetAt), now);
  const end = toEpochMs(warning.expiresAt);
  return (
    isActive(warning, now) &&
    (townshipCode === undefined ||
      warning.townshipCodes.includes(townshipCode)) &&
    (kinds === undefined || kinds.includes(warning.kind)) &&
    (range === undefined || (start < range.end && range.start < end))
  );
}

/** Warnings before advisories; among those, a typhoon first and then by level. */
export function sortBySeverity(warnings: readonly Warning[]): Warning[] {
  return [...warnings].sort(
    (a, b) =>
      Number(b.severity === 'warning') - Number(a.severity === 'warning') ||
      Number(b.kind === 'typhoon') - Number(a.kind === 'typhoon') ||
      b.level - a.level,
  );
}

export function applyUpdate(
  warnings: readonly Warning[],
  update: WarningUpdate,
): Warning[] {
  const warningsById = new Map(
    [...warnings, ...update.warnings].map((warning) => [warning.id, warning]),
  );
  update.cancelledIds.forEach((id) => warningsById.delete(id));
  return [...warningsById.values()];
}

export function belongsToEpisode(
  warningId: string,
  episodeId: string,
): boolean {
  return warningId.startsWith(`${episodeId}-`);
}

/** The warning with `id`, or else the one that replaced it at another level. */
export function findWarning(
  warnings: readonly Warning[],
  id: string,
): Warning | null {
  return (
    warnings.find((warning) => warning.id === id) ??
    warnings.find((warning) => belongsToEpisode(id, warning.episodeId)) ??
    null
  );
}
