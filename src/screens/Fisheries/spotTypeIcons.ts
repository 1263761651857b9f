import type { IconName } from '../../components/Icon';
import type { SpotType } from '../../domain/spot';

export const SPOT_TYPE_ICONS: Record<SpotType, IconName> = {
  coastal: 'hook',
  port: 'anchor',
  sea: 'waves',
  land: 'fish',
};
