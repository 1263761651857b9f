import { useTranslation } from 'react-i18next';
import { getTripStatus } from '../../domain/tripSchedule';
import { useStores } from '../../hooks/useStores';
import { useWarningTileLine } from '../../hooks/useWarningTileLine';
import { joinParts } from '../../i18n/formatter';
import { useNextStopWeather } from './useNextStopWeather';
import { useTripFormatter } from './useTripFormatter';

/** The trip under the most severe warning, else the current or next trip with its next stop's temperature. */
export function useTripsTileLine(): string {
  const { t } = useTranslation();
  const { clock, trips } = useStores();
  const { formatTemperatureRange, formatTiming } = useTripFormatter();
  const allTrips = trips.all;
  const warningLine = useWarningTileLine(
    allTrips.flatMap(({ title, stops }) =>
      stops.map(({ townshipCode, date }) => ({
        name: title,
        townshipCode,
        date,
      })),
    ),
  );
  const [trip = null] = allTrips;
  const { weather } = useNextStopWeather(trip);
  if (!trip) {
    return t('trips.tile.empty');
  }
  if (getTripStatus(trip, clock.now) === 'past') {
    return t('trips.tile.noUpcoming');
  }
  const status = joinParts(
    formatTiming(trip, clock.now),
    weather && formatTemperatureRange(weather.minTempC, weather.maxTempC),
  );
  return warningLine ?? `${trip.title}\n${status}`;
}
