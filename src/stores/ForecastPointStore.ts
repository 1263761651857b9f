import type { ForecastPoint } from '../domain/forecastPoint';
import { DAY_MS } from '../domain/taiwanTime';
import { forecastPointsSchema } from '../storage/formats/forecastPoints';
import { RemoteCache } from './RemoteCache';
import type { RootStore } from './RootStore';

export const FORECAST_POINT_LIST_KEY = 'all';

export class ForecastPointStore {
  /** Its only key is `FORECAST_POINT_LIST_KEY`. */
  readonly lists: RemoteCache<ForecastPoint[]>;

  constructor(root: RootStore) {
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
