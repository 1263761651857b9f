import { makeObservable, observableRef, action } from 'mobx';
import { roundCoordinates, type Coordinates } from '../domain/coordinates';
import {
  DEFAULT_MEDICAL_CATEGORIES,
  MEDICAL_CATEGORIES,
  getRequestRadiusKm,
  type MedicalCategory,
  type MedicalPlace,
} from '../domain/medical';
import { HOUR_MS } from '../domain/taiwanTime';
import { medicalPlacesSchema } from '../storage/formats/medicalPlaces';
import type { AppStores } from './AppStores';
import { RemoteCache } from './RemoteCache';

export class MedicalStore {
  /** The filter, which lasts until the app closes. */
  categories = DEFAULT_MEDICAL_CATEGORIES;
  /** Its keys come from `getSearchKey`. */
  readonly searches: RemoteCache<MedicalPlace[]>;

  constructor(root: AppStores) {
    this.searches = new RemoteCache(root, {
      name: 'medicalSearches',
      schema: medicalPlacesSchema,
      reuseDurationMs: HOUR_MS,
      // A search in central Taipei takes 200 kB.
      maxEntryCount: 5,
      async fetchData(key) {
        const query = JSON.parse(key);
        return (await root.services.api.get('/medical', { query })).body;
      },
    });
    makeObservable(this, { categories: observableRef, toggleCategory: action });
  }

  /** The request's query as JSON, or null when the filter excludes everything. */
  getSearchKey(origin: Coordinates, radiusKm: number): string | null {
    if (this.categories.length === 0) {
      return null;
    }
    return JSON.stringify({
      ...roundCoordinates(origin),
      radiusKm: getRequestRadiusKm(radiusKm),
      category: this.categories,
    });
  }

  toggleCategory(category: MedicalCategory): void {
    this.categories = MEDICAL_CATEGORIES.filter((candidate) =>
      candidate === category
        ? !this.categories.includes(candidate)
        : this.categories.includes(candidate),
    );
  }
}
