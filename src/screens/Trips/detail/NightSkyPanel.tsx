import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MoonSymbol } from '../../../components/weather/MoonSymbol';
import { getNightSky } from '../../../domain/stargazing';
import type { TripStop } from '../../../domain/trip';
import { formatPercent } from '../../../i18n/formatter';
import { useTripFormatter } from '../useTripFormatter';
import { InsetPanel } from './InsetPanel';

/** Computed on the device, so it shows offline and beyond the forecast horizon. */
export const NightSkyPanel = observer(function NightSkyPanel({
  stop,
}: {
  stop: TripStop;
}) {
  const { t } = useTranslation();
  const { formatDarkHours, formatMoonVisibility } = useTripFormatter();
  const sky = useMemo(() => getNightSky(stop), [stop]);
  return (
    sky && (
      <InsetPanel
        symbol={<MoonSymbol moon={sky.moon} size={30} />}
        title={formatDarkHours(sky)}
        lines={[
          t('trips.stop.moonPhase', {
            phase: t(`weather.moonPhases.${sky.moon.phase}`),
            percent: formatPercent(sky.moon.litFraction * 100),
          }),
          formatMoonVisibility(sky),
        ]}
      />
    )
  );
});
