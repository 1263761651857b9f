import { z } from 'zod';
import type { Warning, WarningUpdate } from '../domain/warning';
import { WARNING_KINDS, type WarningKind } from '../domain/warningKind';
import type { ApiBody } from './client';

export const OVERDUE_KINDS_HEADER = 'x-overdue-warning-kinds';

const time = z.iso.datetime({ offset: true });

export const warningSchema: z.ZodType<Warning> = z.object({
  id: z.string().min(1),
  episodeId: z.string().min(1),
  kind: z.enum(WARNING_KINDS),
  severity: z.enum(['advisory', 'warning']),
  level: z.int(),
  title: z.object({ 'zh-TW': z.string(), en: z.string() }),
  area: z.string(),
  townshipCodes: z.array(z.string()),
  text: z.string(),
  issuedAt: time,
  onsetAt: time,
  expiresAt: time,
}) satisfies z.ZodType<ApiBody<'/warnings'>[number]>;

export const tokenMessageSchema = z.object({
  type: z.literal('token'),
  token: z.string(),
});

const updateMessageSchema = z.object({
  type: z.literal('update'),
  groups: z.array(
    z.object({ text: z.string(), warnings: z.array(z.looseObject({})) }),
  ),
  cancelledIds: z.array(z.string()),
});

/** Skips invalid items, so that a kind added by a newer server costs no other warning. */
export function parseWarnings(items: readonly unknown[]): Warning[] {
  return items.flatMap((item) => warningSchema.safeParse(item).data ?? []);
}

/** The kinds of the items that `parseWarnings` skips. */
export function listUnreadableKinds(
  items: readonly { kind: string }[],
): WarningKind[] {
  const invalidItems = items.filter(
    (item) => !warningSchema.safeParse(item).success,
  );
  return WARNING_KINDS.filter((kind) =>
    invalidItems.some((item) => item.kind === kind),
  );
}

/** Null for any message that is not an update. */
export function parseUpdateMessage(message: unknown): WarningUpdate | null {
  const update = updateMessageSchema.safeParse(message).data;
  if (!update) {
    return null;
  }
  const items = update.groups.flatMap(({ text, warnings }) =>
    warnings.map((warning) => ({ ...warning, text })),
  );
  return { warnings: parseWarnings(items), cancelledIds: update.cancelledIds };
}

export function parseOverdueKinds(header = ''): WarningKind[] {
  const names = header.split(',').map((name) => name.trim());
  return WARNING_KINDS.filter((kind) => names.includes(kind));
}
