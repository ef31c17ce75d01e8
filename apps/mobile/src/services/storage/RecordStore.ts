import { RECORD_KINDS, type RecordKind } from '@rootling/domain';
import type { KeyValueStorage } from '../interfaces';
import { Observable } from '../Observable';
import {
  INITIAL_LOCAL_STATE,
  NewerFormatError,
  parseStoredValue,
  serializeStoredValue,
  type LocalRecord,
  type LocalState,
  type RecordAddress,
} from './format';
import { decodeRecord, encodeRecord, type RecordRow } from './recordRows';
import { getBucketAddress, RecordTables, type BucketAddress } from './RecordTables';

export interface Transaction {
  /** Applied before `records`. Unlike a deletion marker, a removal is not synced. */
  removals?: RecordAddress[];
  records?: LocalRecord[];
  state?: Partial<LocalState>;
}

interface JournalEntry {
  removals: [RecordKind, string][];
  rows: [RecordKind, RecordRow][];
  state?: Partial<LocalState>;
}

function encodeTransaction({ removals = [], records = [], state }: Transaction): JournalEntry {
  return {
    removals: removals.map(({ kind, key }) => [kind, key]),
    rows: records.map((record) => [record.kind, encodeRecord(record)]),
    state,
  };
}

function decodeTransaction({ removals, rows, state }: JournalEntry): Transaction {
  return {
    removals: removals.map(([kind, key]) => ({ kind, key })),
    records: rows.map(([kind, row]) => decodeRecord(kind, row)),
    state,
  };
}

/**
 * One owner's records, held in memory and written through to storage.
 *
 * Writing several keys is not atomic on iOS or the web. Transactions therefore go to a single journal key first,
 * and a journal found at launch is replayed.
 */
export class RecordStore {
  readonly tables = new RecordTables();
  readonly commitCount = new Observable(0);
  /** True from a failed write until a later one succeeds. Unwritten changes stay in memory meanwhile. */
  readonly hasWriteFailed = new Observable(false);
  /** True when opening found an unreadable value and moved it under an `unreadable:` key. */
  readonly hasUnreadableData = new Observable(false);

  private localState = INITIAL_LOCAL_STATE;
  private readonly unwrittenTransactions: Transaction[] = [];
  private dirtyBuckets = new Map<string, BucketAddress>();
  private runningWrite: Promise<void> | undefined;
  private isClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Rejects, having written nothing, when storage cannot be read or holds a newer format. */
  static async open(storage: KeyValueStorage, ownerId: string): Promise<RecordStore> {
    const store = new RecordStore(storage, `rootling:${ownerId}:`);
    await store.loadRecords();
    return store;
  }

  get state(): LocalState {
    return this.localState;
  }

  /** Applies `transaction` in memory at once, and starts writing it. */
  commit(transaction: Transaction): void {
    const { removals = [], records = [], state } = transaction;
    const previousRecords = [...removals, ...records].flatMap((address) => this.tables.getRecord(address) ?? []);
    for (const bucket of [...previousRecords, ...records].map(getBucketAddress)) {
      this.dirtyBuckets.set(`${this.keyPrefix}${bucket.kind}:${bucket.index}`, bucket);
    }
    for (const address of removals) this.tables.removeRecord(address);
    for (const record of records) this.tables.putRecord(record);
    this.localState = { ...this.localState, ...state };
    this.unwrittenTransactions.push(transaction);
    void this.flush();
    this.commitCount.set(this.commitCount.get() + 1);
  }

  /** Resolves to true once every commit so far is in storage, or to false if a write fails. */
  async flush(): Promise<boolean> {
    try {
      while (this.unwrittenTransactions.length > 0 && !this.isClosed) {
        // Starting in a microtask lets the commits of one event share a write.
        this.runningWrite ??= Promise.resolve()
          .then(() => this.writeTransactions())
          .finally(() => (this.runningWrite = undefined));
        await this.runningWrite;
      }
      this.hasWriteFailed.set(false);
    } catch {
      this.hasWriteFailed.set(true);
    }
    return this.unwrittenTransactions.length === 0;
  }

  /** Stops all further writes. */
  close(): void {
    this.isClosed = true;
  }

  async deleteAllData(): Promise<void> {
    await this.flush();
    this.close();
    await this.storage.multiRemove([`${this.keyPrefix}journal`, ...(await this.listKeys())]);
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  private async writeTransactions(): Promise<void> {
    const journal = this.unwrittenTransactions.map(encodeTransaction);
    const buckets = this.dirtyBuckets;
    this.dirtyBuckets = new Map();

    const entries: [string, string][] = [[`${this.keyPrefix}state`, serializeStoredValue(this.localState)]];
    const emptyKeys: string[] = [];
    for (const [key, bucket] of buckets) {
      const rows = this.tables.listBucket(bucket).map(encodeRecord);
      if (rows.length > 0) entries.push([key, serializeStoredValue(rows)]);
      else emptyKeys.push(key);
    }

    try {
      await this.storage.setItem(`${this.keyPrefix}journal`, serializeStoredValue(journal));
      if (emptyKeys.length > 0) await this.storage.multiRemove(emptyKeys);
      await this.storage.multiSet(entries);
      await this.storage.multiRemove([`${this.keyPrefix}journal`]);
    } catch (error) {
      this.dirtyBuckets = new Map([...buckets, ...this.dirtyBuckets]);
      throw error;
    }
    this.unwrittenTransactions.splice(0, journal.length);
  }

  private async loadRecords(): Promise<void> {
    const keys = await this.listKeys();
    const unreadableEntries: [string, string][] = [];
    let journal: Transaction[] = [];

    for (const [key, text] of await this.storage.multiGet(keys)) {
      const [name] = key.slice(this.keyPrefix.length).split(':');
      if (text === null || name === 'unreadable') continue;
      try {
        const data = parseStoredValue(text);
        const kind = RECORD_KINDS.find((candidate) => candidate === name);
        if (kind)
          (data as RecordRow[])
            .map((row) => decodeRecord(kind, row))
            .forEach((record) => this.tables.putRecord(record));
        if (name === 'state') this.localState = { ...INITIAL_LOCAL_STATE, ...(data as LocalState) };
        if (name === 'journal') journal = (data as JournalEntry[]).map(decodeTransaction);
      } catch (error) {
        if (error instanceof NewerFormatError) throw error;
        unreadableEntries.push([key, text]);
      }
    }

    if (unreadableEntries.length > 0) {
      await this.quarantineEntries(
        unreadableEntries,
        keys.filter((key) => key.startsWith(`${this.keyPrefix}unreadable:`)).length,
      );
      journal.push({ state: { needsFullPull: true } });
    }
    for (const transaction of journal) this.commit(transaction);
  }

  /** Moves unreadable values to keys of their own, so that later writes to their buckets cannot overwrite them. */
  private async quarantineEntries(entries: [string, string][], earlierCount: number): Promise<void> {
    await this.storage.multiSet(
      entries.map(([key, text]) => [
        `${this.keyPrefix}unreadable:${earlierCount}:${key.slice(this.keyPrefix.length)}`,
        text,
      ]),
    );
    await this.storage.multiRemove(entries.map(([key]) => key));
    this.hasUnreadableData.set(true);
  }
}
