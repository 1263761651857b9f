import type { Language } from './language';

export const SCHOOL_LEVELS = [
  'preschool',
  'elementary',
  'junior_high',
  'senior_high',
  'university',
  'special',
] as const;

export type SchoolLevel = (typeof SCHOOL_LEVELS)[number];

export const MAX_SAVED_SCHOOL_COUNT = 20;

export interface School {
  /** Includes the level, because one ministry code can serve two levels. */
  id: string;
  level: SchoolLevel;
  name: string;
  englishName: string | null;
  townshipCode: string;
  lat: number;
  lon: number;
  /** The source has no coordinates, so these are the township's. */
  isLocationApproximate: boolean;
}

export type SchoolDetails = Omit<School, 'id'>;

/** Holds a copy of the details, so that Home and warning matching never load the directory. */
export interface SavedSchool extends SchoolDetails {
  schoolId: string;
  alertsOn: boolean;
  addedAt: number;
}

export function getSchoolName(
  school: Pick<School, 'name' | 'englishName'>,
  language: Language,
): string {
  if (language === 'en' && school.englishName) {
    return school.englishName.replace(/(Elementary|Junior High) School$/, '$1');
  }
  return school.name;
}
