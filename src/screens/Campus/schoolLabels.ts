import type { IconName } from '../../components/Icon';
import type { Language } from '../../domain/language';
import type { SchoolDetails, SchoolLevel } from '../../domain/school';
import type { Clothing } from '../../domain/schoolHints';
import { formatTownship, getTownship } from '../../domain/townships';

export const LEVEL_ICONS: Record<SchoolLevel, IconName> = {
  preschool: 'teddy-bear',
  elementary: 'bag-personal-outline',
  junior_high: 'book-open-variant-outline',
  senior_high: 'town-hall',
  university: 'school-outline',
  special: 'hand-heart-outline',
};

export const CLOTHING_ICONS: Record<Clothing, IconName> = {
  warmJacket: 'snowflake',
  lightJacket: 'hanger',
  shortSleeves: 'tshirt-crew-outline',
};

export function formatSchoolTownship(
  school: SchoolDetails,
  language: Language,
): string | null {
  const township = getTownship(school.townshipCode);
  return township && formatTownship(township, language);
}
