import { MAX_SYNC_CHANGES, RECORD_KINDS, shouldReplace, type SyncRecord, type SyncResponse } from '@rootling/domain';
import type { LocalRecord } from '../storage/format';
import type { RecordStore, Transaction } from '../storage/RecordStore';
import { isLocalTotals, trimLog } from '../storage/trimLog';

export type SendSyncRequest = (request: { cursor: number; changes: SyncRecord[] }) => Promise<SyncResponse>;

function planResponse(
  { tables, state }: RecordStore,
  sentRecords: readonly LocalRecord[],
  response: SyncResponse,
): Transaction {
  const acknowledgedIds = new Set(response.acknowledged);
  // While pages remain, one of them will echo each change. Until then a log entry must stay pending, or it could be
  // trimmed into the daily totals and then counted again.
  const settledRecords = response.hasMore
    ? []
    : sentRecords.filter((sent) => acknowledgedIds.has(sent.changeId) && tables.getRecord(sent) === sent);

  const acceptedRecords = response.records.filter((remote) => {
    const local = tables.getRecord(remote);
    if (!local?.isPending) return true;
    return local.changeId === remote.changeId || acknowledgedIds.has(local.changeId) || shouldReplace(local, remote);
  });

  // A full pull delivers the whole log again, so the synced entries and the totals folded from them start afresh.
  const removals = state.needsFullPull
    ? [
        ...tables.listRecords('logEntry').filter((record) => !record.isPending),
        ...tables.listRecords('dayTotals').filter(isLocalTotals),
      ]
    : [];

  return {
    removals,
    records: [...settledRecords, ...acceptedRecords].map((record) => ({ ...record, isPending: false })),
    state: { syncCursor: response.cursor, needsFullPull: false },
  };
}

/** Queues everything again, so that a server restored from a backup gets back what it has lost. */
function planFullResync({ tables }: RecordStore): Transaction {
  const records = RECORD_KINDS.flatMap((kind) => tables.listRecords(kind)).filter(
    (record) => !record.isPending && !isLocalTotals(record),
  );
  return {
    records: records.map((record, index) => ({ ...record, changeId: `resent-${index}`, isPending: true })),
    state: { syncCursor: 0, needsFullPull: true },
  };
}

/** Pushes every pending change and pulls every newer record. Refused changes stay pending, and their count is returned. */
export async function syncRecords(
  records: RecordStore,
  sendRequest: SendSyncRequest,
): Promise<{ refusedCount: number }> {
  const refusedRecords = new Set<LocalRecord | undefined>();
  const listSendableRecords = (): LocalRecord[] =>
    [...records.tables.pendingRecords].filter((record) => !refusedRecords.has(record)).slice(0, MAX_SYNC_CHANGES);

  let batch = listSendableRecords();
  let hasMore: boolean;
  do {
    const { needsFullPull, syncCursor } = records.state;
    const cursor = needsFullPull ? 0 : syncCursor;
    const response = await sendRequest({
      cursor,
      changes: batch.map(({ isPending, ...change }) => change),
    });
    for (const { index } of response.refused) refusedRecords.add(batch[index]);

    const transaction = response.cursor < cursor ? planFullResync(records) : planResponse(records, batch, response);
    if (transaction.records?.length || needsFullPull || response.cursor !== syncCursor) {
      records.commit(transaction);
      trimLog(records, 'account');
      if (!(await records.flush())) throw new Error('Synced records could not be written to storage');
    }
    hasMore = response.hasMore;
    batch = hasMore ? [] : listSendableRecords();
  } while (hasMore || batch.length > 0);

  return { refusedCount: refusedRecords.size };
}
