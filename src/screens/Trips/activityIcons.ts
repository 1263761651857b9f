import type { IconName } from '../../components/Icon';
import type { Activity } from '../../domain/trip';

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  mountain: 'hiking',
  water: 'kayaking',
  stargazing: 'star-four-points-outline',
  festival: 'party-popper',
  event: 'ticket-outline',
  other: 'map-marker-outline',
};
