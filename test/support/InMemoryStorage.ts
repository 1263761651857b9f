import type { KeyValueStorage } from '../../src/services/storage';

export class InMemoryStorage implements KeyValueStorage {
  items = new Map<string, string>();
  isFull = false;

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map((key) => [key, this.items.get(key) ?? null]),
    );
  }

  async setItem(key: string, value: string) {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    this.items.set(key, value);
  }

  async removeMany(keys: string[]) {
    keys.forEach((key) => this.items.delete(key));
  }
}
