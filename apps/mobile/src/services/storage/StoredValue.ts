import type { KeyValueStorage } from '../interfaces';
import { Observable } from '../Observable';
import { NewerFormatError, parseStoredValue, serializeStoredValue } from './format';

/** A small object under one key, for things that the learner can set again: preferences and the session. */
export class StoredValue<Value extends object> extends Observable<Value> {
  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    value: Value,
    readonly wasUnreadable: boolean,
  ) {
    super(value);
  }

  static async open<Value extends object>(
    storage: KeyValueStorage,
    name: string,
    defaults: Value,
  ): Promise<StoredValue<Value>> {
    const key = `rootling:${name}`;
    const text = await storage.getItem(key);
    try {
      return new StoredValue(
        storage,
        key,
        text === null ? defaults : { ...defaults, ...(parseStoredValue(text) as Value) },
        false,
      );
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      return new StoredValue(storage, key, defaults, true);
    }
  }

  /** Changes the value at once. If the write fails, it restores the previous value and rejects. */
  async update(changes: Partial<Value>): Promise<void> {
    const previous = this.get();
    this.set({ ...previous, ...changes });
    try {
      await this.storage.setItem(this.key, serializeStoredValue(this.get()));
    } catch (error) {
      this.set(previous);
      throw error;
    }
  }
}
