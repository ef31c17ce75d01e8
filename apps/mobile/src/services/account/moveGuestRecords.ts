import { RECORD_KINDS, shouldReplace, splitIntoChunks } from '@rootling/domain';
import type { LocalRecord } from '../storage/format';
import type { RecordStore } from '../storage/RecordStore';
import { isLocalTotals } from '../storage/trimLog';

/** Storage may not have room for two copies of everything, so records move in chunks. */
const CHUNK_SIZE = 1000;

function convertToAccountRecord(record: LocalRecord): LocalRecord {
  if (record.kind === 'settings') return { ...record, provisional: true };
  if (!isLocalTotals(record)) return record;
  // The server never saw the entries behind a guest's totals, so the totals are uploaded in their place. The key
  // derives from the content, which makes repeating an interrupted move harmless.
  const key = Object.values(record.value ?? {}).join(':');
  return { ...record, key, changeId: key, isPending: true };
}

/** Merges the guest's records into an account by the sync rule. Each leaves the guest only once the account has stored it. */
export async function moveGuestRecords(guest: RecordStore, account: RecordStore): Promise<void> {
  const guestRecords = RECORD_KINDS.flatMap((kind) => guest.tables.listRecords(kind));
  for (const chunk of splitIntoChunks(guestRecords, CHUNK_SIZE)) {
    // A guest's deletion markers are about the guest's own records, never the account's.
    const records = chunk.filter((record) => record.value !== null).map(convertToAccountRecord);
    account.commit({ records: records.filter((record) => shouldReplace(account.tables.getRecord(record), record)) });
    if (!(await account.flush())) return;
    guest.commit({ removals: chunk });
    await guest.flush();
  }
}
