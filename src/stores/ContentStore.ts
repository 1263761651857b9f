import { z } from 'zod';
import { LANGUAGES, type Language } from '../domain/language';
import type { StationSummary } from '../domain/station';
import { HOUR_MS } from '../domain/taiwanTime';
import { stationSummarySchema } from '../storage/formats/stations';
import { RemoteCache } from './RemoteCache';
import type { RootStore } from './RootStore';

export class ContentStore {
  /** Its keys are languages. */
  readonly stations: RemoteCache<StationSummary[]>;

  constructor(root: RootStore) {
    this.stations = new RemoteCache(root, {
      name: 'stationLists',
      schema: z.array(stationSummarySchema),
      reuseDurationMs: HOUR_MS,
      maxEntryCount: LANGUAGES.length,
      async fetchData(key) {
        const language = key as Language;
        return (await root.services.api.get('/stations', { language })).body;
      },
    });
  }
}
