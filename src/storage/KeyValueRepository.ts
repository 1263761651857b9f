import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import type { KeyValueStorage } from '../services/storage';
import type { Repository } from './repository';

const RECORD_PREFIX = 'sunisle/records/';
const QUARANTINE_PREFIX = 'sunisle/quarantine/';

const envelopeSchema = z.object({
  version: z.int().min(1),
  value: z.unknown(),
});

export interface CollectionFormat<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** `migrations[0]` upgrades version 1 to 2, and so on. Append only. */
  migrations?: readonly ((value: unknown) => unknown)[];
}

/** One key per record, so a write is atomic and damage stays in one record. */
export class KeyValueRepository<Value> implements Repository<Value> {
  /** Unreadable texts by id that could not be copied to the quarantine yet. */
  private readonly unreadableTexts = new Map<string, string>();
  private readonly keyPrefix: string;
  private readonly version: number;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly format: CollectionFormat<Value>,
    private readonly onUnreadable?: () => void,
  ) {
    this.keyPrefix = `${RECORD_PREFIX}${format.name}/`;
    this.version = (format.migrations?.length ?? 0) + 1;
  }

  async listIds(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async getMany(ids: readonly string[]): Promise<Map<string, Value>> {
    const texts = await this.storage.getMany(
      ids.map((id) => this.keyPrefix + id),
    );
    const values = new Map<string, Value>();
    for (const id of ids) {
      const text = texts[this.keyPrefix + id] ?? null;
      if (text === null) {
        continue;
      }
      try {
        values.set(id, this.decodeRecord(text));
      } catch {
        this.unreadableTexts.set(id, text);
        this.onUnreadable?.();
        // On a full device the record stays in place, and `save` tries again.
        await this.quarantineRecord(id).catch(() => {});
      }
    }
    return values;
  }

  async save(id: string, value: Value): Promise<void> {
    // Validating here keeps the app from writing what it could not read back.
    const envelope = {
      version: this.version,
      value: this.format.schema.parse(value),
    };
    await this.quarantineRecord(id);
    await this.storage.setItem(this.keyPrefix + id, JSON.stringify(envelope));
  }

  async removeMany(ids: readonly string[]): Promise<void> {
    await this.storage.removeMany(ids.map((id) => this.keyPrefix + id));
  }

  private decodeRecord(text: string): Value {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > this.version) {
      throw new Error(
        `Record version ${version} is newer than ${this.version}`,
      );
    }
    const migrations = this.format.migrations?.slice(version - 1) ?? [];
    return this.format.schema.parse(
      migrations.reduce((current, migrate) => migrate(current), value),
    );
  }

  private async quarantineRecord(id: string): Promise<void> {
    const text = this.unreadableTexts.get(id);
    if (text === undefined) {
      return;
    }
    await this.storage.setItem(
      `${QUARANTINE_PREFIX}${this.format.name}/${id}/${nanoid()}`,
      text,
    );
    await this.removeMany([id]);
    this.unreadableTexts.delete(id);
  }
}

export async function clearAllRecords(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(
      (key) =>
        key.startsWith(RECORD_PREFIX) || key.startsWith(QUARANTINE_PREFIX),
    ),
  );
}
