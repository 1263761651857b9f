import type { IconName } from '../../components/Icon';
import type { StationSummary } from '../../domain/station';

export const SETTING_ICONS: Record<StationSummary['setting'], IconName> = {
  city: 'city-variant-outline',
  coast: 'waves',
  forest: 'forest-outline',
  mountain: 'image-filter-hdr-outline',
  plain: 'sprout-outline',
};
