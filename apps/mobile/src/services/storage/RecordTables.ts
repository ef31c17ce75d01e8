import { RECORD_KINDS, type LogEntry, type RecordKind, type RecordValues } from '@rootling/domain';
import type { LocalRecord, RecordAddress } from './format';

/** Each bucket is one stored value, so a change rewrites a few kilobytes however much there is in all. */
const BUCKET_COUNTS: Record<RecordKind, number> = {
  settings: 1,
  card: 128,
  knownWord: 16,
  savedWord: 64,
  logEntry: 256,
  attempt: 32,
  dayTotals: 16,
};

export interface BucketAddress {
  kind: RecordKind;
  index: number;
}

interface Table {
  records: Map<string, LocalRecord>;
  /** The values of the records that are not deletion markers. */
  values: Map<string, unknown>;
  buckets: Set<LocalRecord>[];
}

function getLogBucketIndex(studyDay: number): number {
  return Math.abs(studyDay) % BUCKET_COUNTS.logEntry;
}

export function getBucketAddress(record: LocalRecord): BucketAddress {
  const { kind, key } = record;
  if (record.kind === 'logEntry' && record.value) return { kind, index: getLogBucketIndex(record.value.studyDay) };
  let hash = 0;
  for (let index = 0; index < key.length; index++) hash = (Math.imul(hash, 31) + key.charCodeAt(index)) >>> 0;
  return { kind, index: hash % BUCKET_COUNTS[kind] };
}

function createTable(kind: RecordKind): Table {
  return {
    records: new Map(),
    values: new Map(),
    buckets: Array.from({ length: BUCKET_COUNTS[kind] }, () => new Set()),
  };
}

/** One learner's records in memory, indexed by key and by storage bucket. */
export class RecordTables {
  private readonly tables = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, createTable(kind)])) as Record<
    RecordKind,
    Table
  >;
  private readonly pending = new Set<LocalRecord>();

  get pendingRecords(): ReadonlySet<LocalRecord> {
    return this.pending;
  }

  getRecord({ kind, key }: RecordAddress): LocalRecord | undefined {
    return this.tables[kind].records.get(key);
  }

  getValues<Kind extends RecordKind>(kind: Kind): ReadonlyMap<string, RecordValues[Kind]> {
    return this.tables[kind].values as Map<string, RecordValues[Kind]>;
  }

  listRecords<Kind extends RecordKind>(kind: Kind): LocalRecord<Kind>[] {
    return [...this.tables[kind].records.values()] as LocalRecord<Kind>[];
  }

  listBucket({ kind, index }: BucketAddress): LocalRecord[] {
    return [...(this.tables[kind].buckets[index] ?? [])];
  }

  listDayLog(studyDay: number): LogEntry[] {
    return this.listBucket({ kind: 'logEntry', index: getLogBucketIndex(studyDay) }).flatMap((record) =>
      record.kind === 'logEntry' && record.value?.studyDay === studyDay ? record.value : [],
    );
  }

  putRecord(record: LocalRecord): void {
    this.removeRecord(record);
    const table = this.tables[record.kind];
    table.records.set(record.key, record);
    table.buckets[getBucketAddress(record).index]?.add(record);
    if (record.value) table.values.set(record.key, record.value);
    if (record.isPending) this.pending.add(record);
  }

  removeRecord(address: RecordAddress): void {
    const record = this.getRecord(address);
    if (!record) return;
    const table = this.tables[record.kind];
    table.records.delete(record.key);
    table.buckets[getBucketAddress(record).index]?.delete(record);
    table.values.delete(record.key);
    this.pending.delete(record);
  }
}
