import { z } from 'zod';
import { warningSchema } from '../../api/warningSchemas';
import type { Warning } from '../../domain/warning';
import type { Delivery } from '../../domain/warningDelivery';
import type { CollectionFormat } from '../KeyValueRepository';

export interface StoredWarnings {
  warnings: Warning[];
  checkedAt: number | null;
}

export const WARNINGS_FORMAT: CollectionFormat<StoredWarnings> = {
  name: 'warnings',
  schema: z.object({
    warnings: z.array(warningSchema),
    checkedAt: z.number().nullable(),
  }),
};

export const DELIVERIES_FORMAT: CollectionFormat<Delivery[]> = {
  name: 'deliveries',
  schema: z.array(
    z.object({ episodeId: z.string(), level: z.int(), warningId: z.string() }),
  ),
};
