import { sql } from 'kysely';
import type { Database } from './schema';

/** Counts one request atomically and returns the day's new count, or undefined when `limit` is already reached. */
export async function reserveAiRequest(
  database: Database,
  uid: string,
  day: string,
  limit: number,
): Promise<number | undefined> {
  const row = await database
    .insertInto('ai_requests')
    .values({ uid, day, count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['uid', 'day'])
        .doUpdateSet({ count: sql`ai_requests.count + 1` })
        .where('ai_requests.count', '<', limit),
    )
    .returning('count')
    .executeTakeFirst();
  return row?.count;
}

export async function refundAiRequest(database: Database, uid: string, day: string): Promise<void> {
  await database
    .updateTable('ai_requests')
    .set({ count: sql`count - 1` })
    .where('uid', '=', uid)
    .where('day', '=', day)
    .execute();
}
