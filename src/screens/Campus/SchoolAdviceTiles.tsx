import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Tile, TileGrid } from '../../components/Tile';
import type { WeatherSnapshot } from '../../domain/weather';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { useSchoolAdvice, type AdviceText } from './useSchoolAdvice';

export const SchoolAdviceTiles = observer(function SchoolAdviceTiles({
  snapshot,
  townshipCode,
}: {
  townshipCode: string;
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { formatTitle } = useWarningFormatter();
  const { clothing, umbrella: forecastUmbrella } = useSchoolAdvice(snapshot);
  const [rainWarning] = useStores().warnings.findActive({
    townshipCode,
    kinds: ['heavy_rain', 'typhoon'],
  });
  // A warning is newer than the forecast, which may still say that it stays dry.
  const umbrella: AdviceText | null = rainWarning
    ? {
        icon: 'umbrella-outline',
        title: t('campus.umbrella.needed'),
        reason: formatTitle(rainWarning),
      }
    : forecastUmbrella;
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
