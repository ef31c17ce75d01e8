import type { Database, Tables } from './schema';

export async function insertPronunciationTry(database: Database, row: Tables['pronunciation_tries']): Promise<void> {
  await database.insertInto('pronunciation_tries').values(row).execute();
}
