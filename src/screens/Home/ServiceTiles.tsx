import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Tile, TileGrid } from '../../components/Tile';
import type { ServiceName } from '../../theme/colors';
import { ServiceTheme } from '../../theme/ThemeContext';
import { useCampusTileLine } from '../Campus/useCampusTileLine';
import { useFisheriesTileLine } from '../Fisheries/useFisheriesTileLine';
import { useHealthTileLine } from '../Health/useHealthTileLine';
import { useScienceTileLine } from '../Science/useScienceTileLine';
import { useStationsTileLine } from '../Stations/useStationsTileLine';
import { useTripsTileLine } from '../Trips/useTripsTileLine';

interface ServiceEntry {
  service: ServiceName;
  icon: IconName;
  route: 'Health' | 'Trips' | 'Fisheries' | 'Campus' | 'Science' | 'Stations';
  useLine: () => string;
}

const SERVICES: readonly ServiceEntry[] = [
  {
    service: 'health',
    icon: 'heart-outline',
    route: 'Health',
    useLine: useHealthTileLine,
  },
  {
    service: 'travel',
    icon: 'bag-personal-outline',
    route: 'Trips',
    useLine: useTripsTileLine,
  },
  {
    service: 'fisheries',
    icon: 'fish',
    route: 'Fisheries',
    useLine: useFisheriesTileLine,
  },
  {
    service: 'campus',
    icon: 'school-outline',
    route: 'Campus',
    useLine: useCampusTileLine,
  },
  {
    service: 'science',
    icon: 'telescope',
    route: 'Science',
    useLine: useScienceTileLine,
  },
  {
    service: 'stations',
    icon: 'weather-windy',
    route: 'Stations',
    useLine: useStationsTileLine,
  },
];

const ServiceTile = observer(function ServiceTile({
  service,
  icon,
  route,
  useLine,
}: ServiceEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const line = useLine();
  return (
    <ServiceTheme service={service}>
      <Tile
        icon={icon}
        title={t(`common.services.${service}`)}
        text={line}
        maxLineCount={4}
        onPress={() => navigation.navigate(route)}
      />
    </ServiceTheme>
  );
});

export function ServiceTiles(): ReactElement {
  return (
    <TileGrid>
      {SERVICES.map((entry) => (
        <ServiceTile key={entry.service} {...entry} />
      ))}
    </TileGrid>
  );
}
