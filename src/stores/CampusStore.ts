import { Mutex } from 'async-mutex';
import {
  MAX_SAVED_SCHOOL_COUNT,
  getSchoolName,
  type SavedSchool,
  type School,
} from '../domain/school';
import type { WatchedPlace } from '../domain/watchedPlace';
import { SAVED_SCHOOL_FORMAT } from '../storage/formats/savedSchool';
import type { AppStores } from './AppStores';
import { LimitedCollection } from './LimitedCollection';

export class CampusStore {
  private readonly collection: LimitedCollection<SavedSchool>;
  /** Keeps the alert switch from restoring a school that is being removed. */
  private readonly removalMutex = new Mutex();

  constructor(private readonly root: AppStores) {
    this.collection = new LimitedCollection(root, SAVED_SCHOOL_FORMAT, {
      maxCount: MAX_SAVED_SCHOOL_COUNT,
      messageKey: 'campus.limit',
    });
  }

  /** In the order in which they were added. */
  get savedSchools(): SavedSchool[] {
    return this.collection.values.sort(
      (first, second) => first.addedAt - second.addedAt,
    );
  }

  get watchedPlaces(): WatchedPlace[] {
    const { language } = this.root.settings.current;
    return this.savedSchools
      .filter(({ alertsOn }) => alertsOn)
      .map((school) => ({
        source: 'school',
        name: getSchoolName(school, language),
        townshipCode: school.townshipCode,
      }));
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  getSavedSchool(schoolId: string): SavedSchool | null {
    return this.collection.get(schoolId);
  }

  /** Shows the limit message and resolves to false when the list is full. */
  addSchool({ id, ...details }: School): Promise<boolean> {
    return this.collection.update(
      id,
      (savedSchool) =>
        savedSchool ?? {
          ...details,
          schoolId: id,
          alertsOn: true,
          addedAt: this.root.clock.getTime(),
        },
    );
  }

  removeSchool(schoolId: string): Promise<boolean> {
    return this.removalMutex.runExclusive(() =>
      this.collection.remove(schoolId),
    );
  }

  setAlertsOn(schoolId: string, alertsOn: boolean): Promise<boolean> {
    return this.removalMutex.runExclusive(() => {
      const savedSchool = this.getSavedSchool(schoolId);
      return savedSchool
        ? this.collection.save(schoolId, { ...savedSchool, alertsOn })
        : false;
    });
  }
}
