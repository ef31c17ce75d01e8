import {
  ApiError,
  mergeChanges,
  SYNC_PAGE_SIZE,
  type MergeResult,
  type SyncRecord,
  type SyncResponse,
} from '@rootling/domain';
import { parseSyncChanges, type EndpointInput } from '@rootling/domain/contracts';
import { listRecordsAfter, readMergeState, writeMergeResult } from '../models/studyRecords';
import type { ServerContext } from './context';

/** Merges and stores `changes`. If another of the learner's devices writes in between, it merges again. */
async function pushChanges(
  { database, getTime }: ServerContext,
  uid: string,
  changes: SyncRecord[],
): Promise<MergeResult & { previousRevision: number }> {
  for (;;) {
    const state = await readMergeState(database, uid, changes);
    if (!state) throw new ApiError('unauthorized', 'The account no longer exists');
    const result = mergeChanges(state, changes, getTime());
    if (result.writes.length === 0 || (await writeMergeResult(database, uid, state.revision, result))) {
      return { ...result, previousRevision: state.revision };
    }
  }
}

async function pullRecords(
  { database }: ServerContext,
  uid: string,
  cursor: number,
): Promise<Pick<SyncResponse, 'records' | 'cursor' | 'hasMore'>> {
  const page = await listRecordsAfter(database, uid, cursor, SYNC_PAGE_SIZE);
  return {
    records: page.map(({ record }) => record),
    cursor: page.at(-1)?.revision ?? cursor,
    hasMore: page.length === SYNC_PAGE_SIZE,
  };
}

export async function syncRecords(
  context: ServerContext,
  uid: string,
  request: EndpointInput<'syncCards'>,
  source: 'account' | 'guest',
): Promise<SyncResponse> {
  const { changes, refused } = parseSyncChanges(request.changes, source);
  const { previousRevision, writes, corrections } = await pushChanges(context, uid, changes);

  if (request.cursor > previousRevision) return { acknowledged: [], refused, records: [], cursor: 0, hasMore: false };

  // A device that was up to date lacks only its own changes, so there is nothing to read for it.
  const page =
    request.cursor === previousRevision
      ? { records: [], cursor: previousRevision + writes.length, hasMore: false }
      : await pullRecords(context, uid, request.cursor);

  // Corrections go first, so that a later version of the same record in the page replaces them.
  const deliverableCorrections = corrections
    .filter(({ revision }) => revision <= page.cursor)
    .map(({ record }) => record);
  return {
    ...page,
    records: [...deliverableCorrections, ...page.records],
    acknowledged: changes.map(({ changeId }) => changeId),
    refused,
  };
}
