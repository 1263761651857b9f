import { selectLanguage } from '../domain/language';
import { createDefaultSettings, type Settings } from '../domain/settings';
import type { WarningKind } from '../domain/warningKind';
import { SETTINGS_FORMAT } from '../storage/formats/settings';
import type { AppStores } from './AppStores';
import { StoredCollection } from './StoredCollection';

const RECORD_ID = 'current';

export class SettingsStore {
  private readonly collection: StoredCollection<Settings>;
  private readonly defaults: Settings;

  constructor(root: AppStores) {
    this.collection = new StoredCollection(root, SETTINGS_FORMAT);
    this.defaults = createDefaultSettings(
      selectLanguage(root.services.device.getLanguageTags()),
    );
  }

  get current(): Settings {
    return this.collection.get(RECORD_ID) ?? this.defaults;
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  update(changes: Partial<Settings>): Promise<boolean> {
    return this.collection.update(RECORD_ID, () => ({
      ...this.current,
      ...changes,
    }));
  }

  setNotifyType(kind: WarningKind, isEnabled: boolean): Promise<boolean> {
    return this.collection.update(RECORD_ID, () => {
      const otherKinds = this.current.notifyTypes.filter(
        (other) => other !== kind,
      );
      return {
        ...this.current,
        notifyTypes: isEnabled ? [...otherKinds, kind] : otherKinds,
      };
    });
  }
}
