import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE pronunciation_tries (
      uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      word_id text NOT NULL,
      score integer NOT NULL,
      heard text NOT NULL,
      at timestamptz NOT NULL
    );
    CREATE INDEX ON pronunciation_tries (uid);
  `.execute(database);
}
