import { useTranslation } from 'react-i18next';
import { getTripStatus } from '../../domain/tripSchedule';
import { findTripWarning } from '../../domain/tripWarning';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import { joinParts } from '../../i18n/formatter';
import { useNextStopWeather } from './useNextStopWeather';
import { useTripFormatter } from './useTripFormatter';

/** The current or next trip, with its most severe warning or else its next stop's temperature. */
export function useTripsTileLine(): string {
  const { t } = useTranslation();
  const { clock, trips, warnings } = useStores();
  const { formatTemperatureRange, formatTiming } = useTripFormatter();
  const { formatTitle } = useWarningFormatter();
  const [trip = null] = trips.all;
  const { weather } = useNextStopWeather(trip);
  if (!trip) {
    return t('trips.tile.empty');
  }
  if (getTripStatus(trip, clock.now) === 'past') {
    return t('trips.tile.noUpcoming');
  }
  const match = findTripWarning(trip, warnings.findActive({}), clock.now);
  const status = match
    ? formatTitle(match.warning)
    : joinParts(
        formatTiming(trip, clock.now),
        weather && formatTemperatureRange(weather.minTempC, weather.maxTempC),
      );
  return `${trip.title}\n${status}`;
}
