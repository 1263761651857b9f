import type { ForecastPoint } from '../domain/forecastPoint';
import { DAY_MS } from '../domain/taiwanTime';
import { forecastPointsSchema } from '../storage/formats/forecastPoints';
import type { AppStores } from './AppStores';
import { RemoteCache } from './RemoteCache';

export const FORECAST_POINT_LIST_KEY = 'all';

export class ForecastPointStore {
  /** Its only key is `FORECAST_POINT_LIST_KEY`. */
  readonly lists: RemoteCache<ForecastPoint[]>;

  constructor(root: AppStores) {
    this.lists = new RemoteCache(root, {
      name: 'forecastPoints',
      schema: forecastPointsSchema,
      reuseDurationMs: DAY_MS,
      maxEntryCount: 1,
      fetchData: async () =>
        (await root.services.api.get('/forecast-points', {})).body,
    });
  }
}
