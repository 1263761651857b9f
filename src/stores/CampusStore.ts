import { Mutex } from 'async-mutex';
import {
  MAX_SAVED_SCHOOL_COUNT,
  getSchoolName,
  type SavedSchool,
  type School,
} from '../domain/school';
import type { WatchedPlace } from '../domain/watchedPlace';
import { SAVED_SCHOOL_FORMAT } from '../storage/formats/savedSchool';
import type { RootStore } from './RootStore';
import { StoredCollection } from './StoredCollection';

export class CampusStore {
  private readonly collection: StoredCollection<SavedSchool>;
  /** Keeps a check and its write together when taps follow each other quickly. */
  private readonly mutex = new Mutex();

  constructor(private readonly root: RootStore) {
    this.collection = new StoredCollection(root, SAVED_SCHOOL_FORMAT);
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
      .map(({ school }) => ({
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
  addSchool(school: School): Promise<boolean> {
    return this.mutex.runExclusive(() => {
      if (this.getSavedSchool(school.id)) {
        return true;
      }
      if (this.collection.size >= MAX_SAVED_SCHOOL_COUNT) {
        this.root.toasts.showError(
          this.root.i18n.t('campus.limit', { limit: MAX_SAVED_SCHOOL_COUNT }),
        );
        return false;
      }
      return this.collection.save(school.id, {
        school,
        alertsOn: true,
        addedAt: this.root.clock.getTime(),
      });
    });
  }

  removeSchool(schoolId: string): Promise<boolean> {
    return this.mutex.runExclusive(() => this.collection.remove(schoolId));
  }

  setAlertsOn(schoolId: string, alertsOn: boolean): Promise<boolean> {
    return this.mutex.runExclusive(() => {
      const savedSchool = this.getSavedSchool(schoolId);
      return savedSchool
        ? this.collection.save(schoolId, { ...savedSchool, alertsOn })
        : false;
    });
  }
}
