import type { WarningKind } from '../../domain/warningKind';
import type { IconName } from '../Icon';

export const WARNING_ICONS: Record<WarningKind, IconName> = {
  heavy_rain: 'weather-pouring',
  typhoon: 'weather-hurricane-outline',
  earthquake: 'pulse',
  heat: 'sun-thermometer-outline',
  cold: 'snowflake',
  marine: 'waves',
  strong_wind: 'weather-windy',
};
