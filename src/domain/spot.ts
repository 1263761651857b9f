import { z } from 'zod';
import { createNameSchema } from './nameSchema';

export const SPOT_TYPES = ['coastal', 'port', 'sea', 'land'] as const;
export const MAX_SPOT_COUNT = 20;
export const MAX_SPECIES_COUNT = 5;
export const MAX_SPOT_NAME_LENGTH = 40;

export type SpotType = (typeof SPOT_TYPES)[number];
export type SpotErrorCode =
  'nameRequired' | 'nameTooLong' | 'positionRequired' | 'tooManySpecies';

/** Every rule of a spot, for the editor and the store. Each message is a `SpotErrorCode`. */
export const spotDraftSchema = z.object({
  name: createNameSchema<SpotErrorCode>(
    MAX_SPOT_NAME_LENGTH,
    'nameRequired',
    'nameTooLong',
  ),
  type: z.enum(SPOT_TYPES),
  lat: z.number(),
  lon: z.number(),
  townshipCode: z.string('positionRequired' satisfies SpotErrorCode),
  speciesIds: z
    .array(z.string())
    .max(MAX_SPECIES_COUNT, 'tooManySpecies' satisfies SpotErrorCode),
});

export type SpotDraft = z.infer<typeof spotDraftSchema>;

export interface Spot extends SpotDraft {
  id: string;
  createdAt: number;
}

export type SpotPosition = Pick<Spot, 'lat' | 'lon' | 'townshipCode'>;
