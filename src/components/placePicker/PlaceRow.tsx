import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place, PlaceKind } from '../../domain/placeIndex';
import { formatTownship, getTownship } from '../../domain/townships';
import { useLanguage } from '../../hooks/useLanguage';
import { joinParts } from '../../i18n/formatter';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  mountain: 'image-filter-hdr-outline',
  forest: 'pine-tree-variant-outline',
  national_park: 'leaf',
  scenic_area: 'binoculars',
  beach: 'beach',
  stargazing: 'star-four-points-outline',
  port: 'anchor',
  sea_fishing: 'fish',
  township: 'home-city-outline',
  station: 'weather-windy',
  school: 'school-outline',
  pin: 'map-marker-outline',
};

export function PlaceRow({
  place,
  onPress,
}: {
  place: Place;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const township = getTownship(place.townshipCode);
  const area =
    township &&
    (place.kind === 'township'
      ? township.county[language]
      : formatTownship(township, language));
  return (
    <ListRow
      icon={PLACE_ICONS[place.kind]}
      title={place.name}
      subtitle={joinParts(t(`trips.picker.kinds.${place.kind}`), area)}
      trailing={null}
      onPress={onPress}
    />
  );
}
