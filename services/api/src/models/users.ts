import { getUtcDate, getWeekStart, type PublicProfile, type StudySettings } from '@rootling/domain';
import type { UserPage } from '@rootling/domain/contracts';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { isUniqueViolation } from './database';
import type { Database } from './schema';

const USER_PAGE_SIZE = 30;

export interface Identity {
  column: 'email' | 'apple_subject';
  value: string;
}

export interface UserDetails extends PublicProfile {
  premium: boolean;
  createdAt: Date;
  settings: StudySettings | null;
  followerCount: number;
  followingCount: number;
  aiRequestCount: number;
}

/** The weekly points of the `users` row in scope. */
function selectWeeklyPoints(now: number): RawBuilder<number> {
  return sql`coalesce((SELECT score FROM ranking_scores WHERE uid = users.uid AND period = ${getWeekStart(now)}), 0)`;
}

/** The synced settings of the `users` row in scope; null before its first sync. */
export function selectStudySettings(): RawBuilder<StudySettings | null> {
  return sql`(SELECT value FROM study_records WHERE uid = users.uid AND kind = 'settings')`;
}

export async function findUserId(database: Database, { column, value }: Identity): Promise<string | undefined> {
  const user = await database.selectFrom('users').select('uid').where(column, '=', value).executeTakeFirst();
  return user?.uid;
}

/** Returns undefined when the identity or the handle is already taken. */
export async function insertUser(
  database: Database,
  { column, value }: Identity,
  handle: string,
): Promise<string | undefined> {
  const user = await database
    .insertInto('users')
    .values({ [column]: value, handle })
    .onConflict((conflict) => conflict.doNothing())
    .returning('uid')
    .executeTakeFirst();
  return user?.uid;
}

export function findUserDetails(database: Database, uid: string, now: number): Promise<UserDetails | undefined> {
  return database
    .selectFrom('users')
    .select([
      'uid',
      'handle',
      'rating',
      'premium',
      'created_at as createdAt',
      selectWeeklyPoints(now).as('weeklyPoints'),
      selectStudySettings().as('settings'),
      sql<number>`(SELECT count(*) FROM follows WHERE followee_uid = users.uid)`.as('followerCount'),
      sql<number>`(SELECT count(*) FROM follows WHERE follower_uid = users.uid)`.as('followingCount'),
      sql<number>`coalesce((SELECT count FROM ai_requests WHERE uid = users.uid AND day = ${getUtcDate(now)}), 0)`.as(
        'aiRequestCount',
      ),
    ])
    .where('uid', '=', uid)
    .executeTakeFirst();
}

/** Returns false when another user has `handle`. */
export async function updateHandle(database: Database, uid: string, handle: string): Promise<boolean> {
  try {
    await database.updateTable('users').set({ handle }).where('uid', '=', uid).execute();
    return true;
  } catch (error) {
    if (isUniqueViolation(error)) return false;
    throw error;
  }
}

export async function isHandleAvailable(database: Database, uid: string, handle: string): Promise<boolean> {
  const owner = await database.selectFrom('users').select('uid').where('handle', '=', handle).executeTakeFirst();
  return !owner || owner.uid === uid;
}

/** Returns false when there is no such user. */
export async function updatePremium(database: Database, uid: string, premium: boolean): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ premium })
    .where('uid', '=', uid)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Every table with a learner's data cascades from `users`, except the sign-in requests, which are keyed by address. */
export async function deleteUser(database: Database, uid: string): Promise<void> {
  await sql`
    WITH deleted AS (DELETE FROM users WHERE uid = ${uid} RETURNING email)
    DELETE FROM sign_in_requests WHERE email IN (SELECT email FROM deleted)
  `.execute(database);
}

export interface UserPageQuery {
  viewerUid: string;
  /** The last handle of the previous page. */
  after?: string;
  now: number;
}

/** Lists, by handle, the users other than the viewer who satisfy `condition`. */
export async function listUsers(
  database: Database,
  condition: Expression<SqlBool>,
  { viewerUid, after = '', now }: UserPageQuery,
): Promise<UserPage> {
  const rows = await database
    .selectFrom('users')
    .select([
      'uid',
      'handle',
      'rating',
      selectWeeklyPoints(now).as('weeklyPoints'),
      sql<boolean>`EXISTS (SELECT FROM follows WHERE follower_uid = ${viewerUid} AND followee_uid = users.uid)`.as(
        'isFollowed',
      ),
    ])
    .where(condition)
    .where('uid', '<>', viewerUid)
    .where('handle', '>', after)
    .orderBy('handle')
    .limit(USER_PAGE_SIZE + 1)
    .execute();
  const users = rows.slice(0, USER_PAGE_SIZE);
  return { users, next: rows.length > USER_PAGE_SIZE ? (users.at(-1)?.handle ?? null) : null };
}

export function searchUsers(database: Database, handlePrefix: string, query: UserPageQuery): Promise<UserPage> {
  return listUsers(database, sql`starts_with(handle, ${handlePrefix})`, query);
}
