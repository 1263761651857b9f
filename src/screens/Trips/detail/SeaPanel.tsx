import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Note } from '../../../components/Note';
import { getStopSea } from '../../../domain/stopForecast';
import type { TripStop } from '../../../domain/trip';
import { isForecastStale, type WeatherSnapshot } from '../../../domain/weather';
import { useStores } from '../../../hooks/useStores';
import { Greyed, useTheme } from '../../../theme/ThemeContext';
import { useTripFormatter } from '../useTripFormatter';
import { InsetPanel } from './InsetPanel';

function WaveIcon(): ReactElement {
  return <Icon name="waves" size={28} color={useTheme().colors.rain} />;
}

/** Waves and tides for a water stop on the coast; nothing for any other. */
export const SeaPanel = observer(function SeaPanel({
  stop,
  snapshot,
}: {
  stop: TripStop;
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatTides, formatWaves } = useTripFormatter();
  const sea = getStopSea(stop, snapshot, now);
  return (
    sea && (
      <Greyed
        isGreyed={isForecastStale(snapshot.dataSources.marineForecast, now)}
      >
        <InsetPanel
          symbol={<WaveIcon />}
          title={formatWaves(stop, sea)}
          lines={formatTides(sea.tides)}
        />
        {sea.isRough && (
          <Note
            icon="alert-outline"
            tone="moderate"
            text={t('trips.stop.roughSea')}
          />
        )}
      </Greyed>
    )
  );
});
