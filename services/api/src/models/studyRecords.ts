import type { MergeResult, MergeState, RecordKind, RecordValues, StoredRecord, SyncRecord } from '@rootling/domain';
import { sql } from 'kysely';
import type { Database } from './schema';

const storedRecordJson = sql<StoredRecord>`json_build_object(
  'revision', revision,
  'record', json_build_object(
    'kind', kind, 'key', key, 'value', value, 'updatedAt', updated_at, 'changeId', change_id, 'provisional', provisional
  )
)`;

/** Reads the state in one statement, so its parts are consistent. Returns undefined when the user does not exist. */
export async function readMergeState(
  database: Database,
  uid: string,
  changes: readonly SyncRecord[],
): Promise<MergeState | undefined> {
  const { rows } = await sql<MergeState>`
    SELECT
      sync_revision AS revision,
      (
        SELECT coalesce(json_agg(${storedRecordJson}), '[]')
        FROM unnest(${changes.map(({ kind }) => kind)}::text[], ${changes.map(({ key }) => key)}::text[])
          AS changes (changed_kind, changed_key),
        -- LIMIT keeps this one index look-up for each change, instead of a scan of all the user's records.
        LATERAL (SELECT * FROM study_records WHERE uid = users.uid AND kind = changed_kind AND key = changed_key LIMIT 1) AS stored
      ) AS "storedRecords",
      ARRAY(
        SELECT change_id FROM restamped_changes
        WHERE uid = users.uid AND change_id = ANY (${changes.map(({ changeId }) => changeId)})
      ) AS "restampedChangeIds"
    FROM users WHERE uid = ${uid}
  `.execute(database);
  return rows[0];
}

/**
 * Writes a merge result atomically if the user's revision is still `expectedRevision`, and otherwise returns false.
 * The lock on the user's row makes revisions commit in order, so a cursor never skips one.
 */
export async function writeMergeResult(
  database: Database,
  uid: string,
  expectedRevision: number,
  { writes, restampedChangeIds }: MergeResult,
): Promise<boolean> {
  const rows = writes.map(({ record, revision }) => ({ ...record, revision }));
  const { numAffectedRows } = await sql`
    WITH owner AS (
      UPDATE users SET sync_revision = sync_revision + ${writes.length}
      WHERE uid = ${uid} AND sync_revision = ${expectedRevision}
      RETURNING uid
    ), restamped AS (
      INSERT INTO restamped_changes SELECT uid, unnest(${restampedChangeIds}::text[]) FROM owner ON CONFLICT DO NOTHING
    )
    INSERT INTO study_records (uid, kind, key, value, updated_at, change_id, provisional, revision)
    SELECT * FROM owner, jsonb_to_recordset(${JSON.stringify(rows)})
      AS writes (kind text, key text, value jsonb, "updatedAt" bigint, "changeId" text, provisional boolean, revision bigint)
    ON CONFLICT (uid, kind, key) DO UPDATE SET
      value = excluded.value, updated_at = excluded.updated_at, change_id = excluded.change_id,
      provisional = excluded.provisional, revision = excluded.revision
  `.execute(database);
  return Boolean(numAffectedRows);
}

export async function listRecordsAfter(
  database: Database,
  uid: string,
  revision: number,
  limit: number,
): Promise<StoredRecord[]> {
  const rows = await database
    .selectFrom('study_records')
    .select(storedRecordJson.as('stored'))
    .where('uid', '=', uid)
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(limit)
    .execute();
  return rows.map((row) => row.stored);
}

/** The values, by key, of those of `keys` that exist and are not deleted. */
export async function readRecordValues<Kind extends RecordKind>(
  database: Database,
  uid: string,
  kind: Kind,
  keys: readonly string[],
): Promise<Map<string, RecordValues[Kind]>> {
  const { rows } = await sql<{ key: string; value: RecordValues[Kind] }>`
    SELECT key, value FROM study_records WHERE uid = ${uid} AND kind = ${kind} AND key = ANY (${keys}) AND value IS NOT NULL
  `.execute(database);
  return new Map(rows.map(({ key, value }) => [key, value]));
}
