import {
  getStopForecast,
  hasTownForecast,
  type StopWeather,
} from '../../domain/stopForecast';
import type { Trip, TripStop } from '../../domain/trip';
import { findNextStop } from '../../domain/tripSchedule';
import { isWeatherOutdated } from '../../domain/weather';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { getRemoteData } from '../../stores/RemoteCache';

/**
 * The next stop of `trip` and its weather. A summary has no room for a caveat,
 * so outdated weather is null, as is a valley's for a mountain stop. The caller
 * must be an `observer`.
 */
export function useNextStopWeather(trip: Trip | null): {
  stop: TripStop | null;
  weather: StopWeather | null;
} {
  const { now } = useStores().clock;
  const stop = trip && findNextStop(trip, now);
  const snapshot = getRemoteData(useSnapshot(stop));
  if (
    !stop ||
    !snapshot ||
    isWeatherOutdated(snapshot, now) ||
    hasTownForecast(stop, snapshot)
  ) {
    return { stop, weather: null };
  }
  const forecast = getStopForecast(stop, snapshot, now);
  return { stop, weather: forecast.status === 'available' ? forecast : null };
}
