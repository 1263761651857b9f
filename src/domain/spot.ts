import { z } from 'zod';

export const SPOT_TYPES = ['coastal', 'port', 'sea', 'land'] as const;
export const MAX_SPOT_COUNT = 20;
export const MAX_SPECIES_COUNT = 5;
export const MAX_SPOT_NAME_LENGTH = 40;

export type SpotType = (typeof SPOT_TYPES)[number];
export type SpotErrorCode =
  'nameRequired' | 'nameTooLong' | 'positionRequired' | 'tooManySpecies';

function createError(code: SpotErrorCode): { error: string } {
  return { error: code };
}

/** The rules of the editor and of storage. Each message is a `SpotErrorCode`. */
export const spotDraftSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, createError('nameRequired'))
    .max(MAX_SPOT_NAME_LENGTH, createError('nameTooLong')),
  type: z.enum(SPOT_TYPES),
  position: z.object(
    { lat: z.number(), lon: z.number(), townshipCode: z.string() },
    createError('positionRequired'),
  ),
  speciesIds: z
    .array(z.string())
    .max(MAX_SPECIES_COUNT, createError('tooManySpecies')),
});

export const spotSchema = spotDraftSchema.extend({
  id: z.string(),
  createdAt: z.number(),
});

export type SpotDraft = z.infer<typeof spotDraftSchema>;
export type Spot = z.infer<typeof spotSchema>;
export type SpotPosition = Spot['position'];
