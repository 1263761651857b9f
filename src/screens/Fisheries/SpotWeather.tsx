import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { Note } from '../../components/Note';
import { WarningBadge } from '../../components/warnings/WarningBadge';
import { DailyForecastCard } from '../../components/weather/DailyForecastCard';
import { SummaryRow } from '../../components/weather/SummaryRow';
import { CurrentWeatherSummary } from '../../components/weather/WeatherSummary';
import { hasSeaData } from '../../domain/marine';
import type { Spot } from '../../domain/spot';
import { findSpotCaution } from '../../domain/spotCaution';
import { getCompassPoint } from '../../domain/units';
import {
  findStepAt,
  isForecastStale,
  type WeatherSnapshot,
} from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { formatNumber, joinParts } from '../../i18n/formatter';
import { Greyed } from '../../theme/ThemeContext';
import { SpeciesCard } from './SpeciesCard';
import { CautionPanel } from './SpotCaution';
import { AirChart, WaveChart } from './SpotCharts';
import { SpotMetrics } from './SpotMetrics';
import { TideCard } from './TideCard';

interface SpotWeatherProps {
  spot: Spot;
  snapshot: WeatherSnapshot;
}

/** A land farm, and any spot without sea data, leads with the land forecast. */
export const SpotWeather = observer(function SpotWeather({
  spot,
  snapshot,
}: SpotWeatherProps) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { forecast, marineForecast } = snapshot.dataSources;
  const isLandFarm = spot.type === 'land';
  const isCoastal = hasSeaData(snapshot);
  const speciesCard = <SpeciesCard spot={spot} snapshot={snapshot} />;
  const seaCards = (
    <>
      <Greyed isGreyed={isForecastStale(marineForecast, now)}>
        <WaveChart marineHourly={snapshot.marineHourly} />
      </Greyed>
      <TideCard tides={snapshot.tides} position={spot} />
    </>
  );

  if (isCoastal && !isLandFarm) {
    return (
      <>
        <CurrentConditions spot={spot} snapshot={snapshot} />
        {seaCards}
        {speciesCard}
      </>
    );
  }
  const isLandForecastStale = isForecastStale(forecast, now);
  return (
    <>
      {!isLandFarm && (
        <Note icon="information-outline" text={t('fisheries.inland')} />
      )}
      <CurrentConditions spot={spot} snapshot={snapshot} />
      <Greyed isGreyed={isLandForecastStale}>
        <AirChart hourly={snapshot.hourly} />
      </Greyed>
      {speciesCard}
      <Greyed isGreyed={isLandForecastStale}>
        <DailyForecastCard snapshot={snapshot} />
      </Greyed>
      {isCoastal && seaCards}
    </>
  );
});

const CurrentConditions = observer(function CurrentConditions({
  spot,
  snapshot,
}: SpotWeatherProps) {
  const { t } = useTranslation();
  const { now } = useStores().clock;
  const { formatCondition } = useFormatter();
  const { condition, marineHourly, windDirectionDeg } = snapshot;
  const caution = findSpotCaution(spot, snapshot, now);
  const wavePeriodS = findStepAt(marineHourly, now)?.wavePeriodS ?? null;
  return (
    <Card>
      <SummaryRow
        title={formatCondition(condition) ?? t('common.time.now')}
        subtitle={joinParts(
          windDirectionDeg !== null &&
            t(`fisheries.winds.${getCompassPoint(windDirectionDeg)}`),
          wavePeriodS !== null &&
            t('fisheries.metrics.wavePeriod', {
              seconds: formatNumber(wavePeriodS, 1),
            }),
        )}
      >
        <CurrentWeatherSummary position={spot} snapshot={snapshot} />
      </SummaryRow>
      <Divider />
      <SpotMetrics snapshot={snapshot} />
      <WarningBadge townshipCode={spot.townshipCode} />
      {caution && <CautionPanel caution={caution} spotType={spot.type} />}
    </Card>
  );
});
