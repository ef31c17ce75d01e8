import type { UserPage } from '@rootling/domain/contracts';
import { sql } from 'kysely';
import { isForeignKeyViolation } from './database';
import type { Database } from './schema';
import { listUsers, type UserPageQuery } from './users';

/** Returns false when `followeeUid` is no user. Following twice is one follow. */
export async function insertFollow(database: Database, followerUid: string, followeeUid: string): Promise<boolean> {
  try {
    await database
      .insertInto('follows')
      .values({ follower_uid: followerUid, followee_uid: followeeUid })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return true;
  } catch (error) {
    if (isForeignKeyViolation(error)) return false;
    throw error;
  }
}

export async function deleteFollow(database: Database, followerUid: string, followeeUid: string): Promise<void> {
  await database
    .deleteFrom('follows')
    .where('follower_uid', '=', followerUid)
    .where('followee_uid', '=', followeeUid)
    .execute();
}

export async function isFollowing(database: Database, followerUid: string, followeeUid: string): Promise<boolean> {
  const follow = await database
    .selectFrom('follows')
    .select('created_at')
    .where('follower_uid', '=', followerUid)
    .where('followee_uid', '=', followeeUid)
    .executeTakeFirst();
  return follow !== undefined;
}

export function listFollowing(database: Database, query: UserPageQuery): Promise<UserPage> {
  return listUsers(
    database,
    sql`uid IN (SELECT followee_uid FROM follows WHERE follower_uid = ${query.viewerUid})`,
    query,
  );
}

export function listFollowers(database: Database, query: UserPageQuery): Promise<UserPage> {
  return listUsers(
    database,
    sql`uid IN (SELECT follower_uid FROM follows WHERE followee_uid = ${query.viewerUid})`,
    query,
  );
}
