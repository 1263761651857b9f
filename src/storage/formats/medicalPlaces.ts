import { z } from 'zod';
import { MEDICAL_CATEGORIES, type MedicalPlace } from '../../domain/medical';

export const medicalPlacesSchema: z.ZodType<MedicalPlace[]> = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(['clinic', 'hospital']),
    category: z.enum(MEDICAL_CATEGORIES),
    lat: z.number(),
    lon: z.number(),
    phone: z.string().nullable(),
  }),
);
