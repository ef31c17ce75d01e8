import { shouldReplace, type SyncRecord } from './records';

/** A record as the server holds it. Revisions count up for each learner, and page the records sent to a device. */
export interface StoredRecord {
  record: SyncRecord;
  revision: number;
}

/** What the server holds that bears on a set of changes. */
export interface MergeState {
  revision: number;
  storedRecords: StoredRecord[];
  restampedChangeIds: string[];
}

export interface MergeResult {
  /** The winning changes, with consecutive revisions. */
  writes: StoredRecord[];
  restampedChangeIds: string[];
  /** Stored versions that differ from the change that the device sent. */
  corrections: StoredRecord[];
}

function getRecordId({ kind, key }: SyncRecord): string {
  return `${kind}/${key}`;
}

/** Merges a device's `changes` at server time `now`. */
export function mergeChanges(state: MergeState, changes: readonly SyncRecord[], now: number): MergeResult {
  const latest = new Map(state.storedRecords.map((stored) => [getRecordId(stored.record), stored]));
  const winners = new Map<string, SyncRecord>();
  const restampedChangeIds: string[] = [];

  for (const change of changes) {
    const id = getRecordId(change);
    const isRetry = state.restampedChangeIds.includes(change.changeId);
    if (isRetry || !shouldReplace(winners.get(id) ?? latest.get(id)?.record, change)) continue;
    if (change.updatedAt > now) restampedChangeIds.push(change.changeId);
    winners.set(id, { ...change, updatedAt: Math.min(change.updatedAt, now) });
  }

  const writes = [...winners.values()].map((record, index) => ({ record, revision: state.revision + index + 1 }));
  for (const write of writes) latest.set(getRecordId(write.record), write);
  const corrections = changes.flatMap((change) => {
    const stored = latest.get(getRecordId(change));
    return stored && (stored.record.changeId !== change.changeId || stored.record.updatedAt !== change.updatedAt)
      ? stored
      : [];
  });
  return { writes, restampedChangeIds, corrections };
}
