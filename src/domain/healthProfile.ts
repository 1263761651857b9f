import { z } from 'zod';

export const HEALTH_CONCERNS = ['heat', 'cold', 'uv', 'air', 'swing'] as const;

export type HealthConcern = (typeof HEALTH_CONCERNS)[number];

export const AGE_GROUPS = ['child', 'adult', 'senior'] as const;

export type AgeGroup = (typeof AGE_GROUPS)[number];

export const healthPreferencesSchema = z.object({
  concerns: z.array(z.enum(HEALTH_CONCERNS)).min(1),
  ageGroup: z.enum(AGE_GROUPS),
});

export type HealthPreferences = z.infer<typeof healthPreferencesSchema>;

export interface HealthProfile extends HealthPreferences {
  id: string;
  updatedAt: string;
}

/** Applies until the user saves a profile, so that no risk is hidden by default. */
export const DEFAULT_HEALTH_PREFERENCES: HealthPreferences = {
  concerns: [...HEALTH_CONCERNS],
  ageGroup: 'adult',
};
