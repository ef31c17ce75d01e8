import type { KeyValueStorage } from '../../src/services/interfaces';

/** AsyncStorage in memory. As on iOS and the web, `multiSet` writes one key at a time. */
export class MemoryStorage implements KeyValueStorage {
  values: Map<string, string>;
  /** Writes that still succeed. After them every write fails, as with a full disk or a killed app. */
  remainingWriteCount = Infinity;
  writtenCharacterCount = 0;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    this.countWrite();
    this.writtenCharacterCount += value.length;
    this.values.set(key, value);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.countWrite();
      this.values.delete(key);
    }
  }

  private countWrite() {
    if (this.remainingWriteCount-- <= 0) throw new Error('The storage quota is exceeded');
  }
}
