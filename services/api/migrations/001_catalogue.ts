import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE catalogue_entries (
      collection text NOT NULL CHECK (collection IN ('words', 'morphemes', 'grammarItems')),
      id text COLLATE "C" NOT NULL,
      entry jsonb NOT NULL,
      -- Set once an editor has changed the entry; loading the source files then leaves it alone.
      edit_revision integer,
      PRIMARY KEY (collection, id)
    );

    CREATE TABLE catalogue_state (
      is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
      source_hash text NOT NULL,
      revision integer NOT NULL
    );
    INSERT INTO catalogue_state (source_hash, revision) VALUES ('', 0);
  `.execute(database);
}
