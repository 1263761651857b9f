import { getCellKey } from '../../../domain/coordinates';
import { toEpochMs } from '../../../domain/taiwanTime';
import type { Trip } from '../../../domain/trip';
import { isStopPast } from '../../../domain/tripSchedule';
import type { WeatherSnapshot } from '../../../domain/weather';
import { useStores } from '../../../hooks/useStores';
import { getRemoteData } from '../../../stores/RemoteCache';

interface TripSnapshots {
  snapshotsByStopId: Map<string, WeatherSnapshot>;
  /** The one with the oldest forecast, whose time is true of them all. */
  oldest: { snapshot: WeatherSnapshot; forecastTime: number } | null;
}

/** The snapshots in memory for the stops still ahead; it fetches none. The caller must be an `observer`. */
export function useTripSnapshots(trip: Trip): TripSnapshots {
  const { clock, weather } = useStores();
  const result: TripSnapshots = { snapshotsByStopId: new Map(), oldest: null };
  for (const stop of trip.stops) {
    const snapshot = getRemoteData(weather.getState(getCellKey(stop)));
    if (!snapshot || isStopPast(stop, clock.now)) {
      continue;
    }
    result.snapshotsByStopId.set(stop.id, snapshot);
    const forecastTime = toEpochMs(
      snapshot.dataSources.forecast?.time ?? snapshot.fetchedAt,
    );
    if (forecastTime < (result.oldest?.forecastTime ?? Infinity)) {
      result.oldest = { snapshot, forecastTime };
    }
  }
  return result;
}
