import { campus } from './campus';
import { common } from './common';
import { fisheries } from './fisheries';
import { health } from './health';
import { home } from './home';
import { map } from './map';
import { medical } from './medical';
import { onboarding } from './onboarding';
import { science } from './science';
import { settings } from './settings';
import { stations } from './stations';
import { trips } from './trips';
import { warnings } from './warnings';
import { weather } from './weather';

export const english = {
  campus,
  common,
  fisheries,
  health,
  home,
  map,
  medical,
  onboarding,
  science,
  settings,
  stations,
  trips,
  warnings,
  weather,
};
