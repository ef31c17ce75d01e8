import { hash } from 'node:crypto';
import type { CatalogueEntries } from '@rootling/domain';
import { sql } from 'kysely';
import type { Database } from './schema';

const CATALOGUE_COLLECTIONS = ['words', 'morphemes', 'grammarItems'] as const;

export interface StoredCatalogue {
  revision: number;
  entries: CatalogueEntries;
  /** The revision of each entry that an editor has changed, by `collection/id`. */
  editRevisions: Map<string, number>;
}

export async function getCatalogueRevision(database: Database): Promise<number> {
  const { revision } = await database.selectFrom('catalogue_state').select('revision').executeTakeFirstOrThrow();
  return revision;
}

export async function readCatalogue(database: Database): Promise<StoredCatalogue> {
  // The revision is read first: entries newer than it are only read again, while older ones would be missed.
  const revision = await getCatalogueRevision(database);
  const rows = await database.selectFrom('catalogue_entries').selectAll().orderBy('id').execute();
  const entries: Record<keyof CatalogueEntries, unknown[]> = { words: [], morphemes: [], grammarItems: [] };
  const editRevisions = new Map<string, number>();
  for (const row of rows) {
    entries[row.collection].push(row.entry);
    if (row.edit_revision !== null) editRevisions.set(`${row.collection}/${row.id}`, row.edit_revision);
  }
  return { revision, entries: entries as CatalogueEntries, editRevisions };
}

/** A null `editRevision` stands for the source files, which never overwrite an editor's entry. */
async function upsertEntries(
  database: Database,
  entries: CatalogueEntries,
  editRevision: number | null,
): Promise<void> {
  for (const collection of CATALOGUE_COLLECTIONS) {
    await sql`
      INSERT INTO catalogue_entries AS stored (collection, id, entry, edit_revision)
      SELECT ${collection}, entry ->> 'id', entry, ${editRevision}
      FROM jsonb_array_elements(${JSON.stringify(entries[collection])}) AS entry
      ON CONFLICT (collection, id) DO UPDATE SET entry = excluded.entry, edit_revision = excluded.edit_revision
      WHERE excluded.edit_revision IS NOT NULL OR (stored.edit_revision IS NULL AND stored.entry <> excluded.entry)
    `.execute(database);
  }
}

/** Loads the source files' entries, and retires those that have left them. An unchanged source writes nothing. */
export async function storeSourceCatalogue(database: Database, entries: CatalogueEntries): Promise<void> {
  const sourceHash = hash('sha256', JSON.stringify(entries));
  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('catalogue_state')
      .set((builder) => ({ source_hash: sourceHash, revision: builder('revision', '+', 1) }))
      .where('source_hash', '<>', sourceHash)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;

    await upsertEntries(transaction, entries, null);
    for (const collection of CATALOGUE_COLLECTIONS) {
      await sql`
        UPDATE catalogue_entries SET entry = entry || '{"retired": true}'
        WHERE collection = ${collection} AND edit_revision IS NULL AND id <> ALL (${entries[collection].map(({ id }) => id)})
      `.execute(transaction);
    }
  });
}

/**
 * Stores the entries that `getChanges` returns as an editor's, and returns the new revision.
 * Edits run one at a time, and nothing is stored if `getChanges` throws.
 */
export function storeCatalogueEdit(
  database: Database,
  getChanges: (current: CatalogueEntries) => CatalogueEntries,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('catalogue_state')
      .set((builder) => ({ revision: builder('revision', '+', 1) }))
      .execute();
    const { revision, entries } = await readCatalogue(transaction);
    await upsertEntries(transaction, getChanges(entries), revision);
    return revision;
  });
}
