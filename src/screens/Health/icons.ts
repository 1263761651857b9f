import type { IconName } from '../../components/Icon';
import type { HealthConcern } from '../../domain/healthProfile';
import type { MedicalCategory } from '../../domain/medical';

export const CONCERN_ICONS: Record<HealthConcern, IconName> = {
  heat: 'sun-thermometer-outline',
  cold: 'snowflake',
  uv: 'sunglasses',
  air: 'air-filter',
  swing: 'thermometer-lines',
};

export const CATEGORY_ICONS: Record<MedicalCategory, IconName> = {
  hospital: 'hospital-building',
  clinic: 'stethoscope',
  dental: 'tooth-outline',
  traditional: 'leaf',
};
