import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Tile, TileGrid } from '../../components/Tile';
import type { WeatherSnapshot } from '../../domain/weather';
import { useSchoolAdvice } from './useSchoolAdvice';

export const SchoolAdviceTiles = observer(function SchoolAdviceTiles({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { clothing, umbrella } = useSchoolAdvice(snapshot);
  return (
    <TileGrid>
      <Tile
        icon={clothing?.icon ?? 'help'}
        title={clothing?.title ?? t('campus.clothing.unknown')}
        text={clothing?.reason ?? t('campus.hints.noForecast')}
      />
      <Tile
        icon={umbrella?.icon ?? 'help'}
        title={umbrella?.title ?? t('weather.rainChance')}
        text={umbrella?.reason ?? t('campus.hints.noForecast')}
      />
    </TileGrid>
  );
});
