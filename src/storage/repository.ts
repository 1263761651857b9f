export interface Repository<Value> {
  listIds(): Promise<string[]>;
  /** Unreadable records are quarantined and left out. */
  getMany(ids: readonly string[]): Promise<Map<string, Value>>;
  save(id: string, value: Value): Promise<void>;
  removeMany(ids: readonly string[]): Promise<void>;
}
