import { MINUTE_MS } from '../domain/taiwanTime';
import type { WeatherSnapshot } from '../domain/weather';
import { weatherSnapshotSchema } from '../storage/formats/weatherSnapshot';
import type { AppStores } from './AppStores';
import { RemoteCache } from './RemoteCache';

/** The one snapshot cache of all screens. Its keys come from `getCellKey`. */
export function createWeatherCache(
  root: AppStores,
): RemoteCache<WeatherSnapshot> {
  return new RemoteCache(root, {
    name: 'snapshots',
    schema: weatherSnapshotSchema,
    reuseDurationMs: 15 * MINUTE_MS,
    maxEntryCount: 150,
    async fetchData(cellKey) {
      const [lat, lon] = cellKey.split(',');
      const { body } = await root.services.api.get('/weather', {
        query: { lat: Number(lat), lon: Number(lon) },
      });
      return body;
    },
  });
}
