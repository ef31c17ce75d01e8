import type { Language, StudySettings } from '@rootling/domain';
import type { BattlePlayer } from '@rootling/domain/contracts';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from './schema';
import { isServerDead } from './serverChannel';
import { selectStudySettings } from './users';

const LOBBY_LOCK_CLASS = 2;

/** A connected account. */
export interface Presence extends BattlePlayer {
  settings: StudySettings | null;
  language: Language | null;
  waitingSince: number | null;
  challengedUid: string | null;
  /** The account's active battle. */
  battleId: string | null;
}

/** Runs `task` in a transaction while no other server changes the lobby, which keeps each account to one match. */
export function withLobbyLock<Result>(
  database: Database,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(${LOBBY_LOCK_CLASS}, 0)`.execute(transaction);
    return task(transaction);
  });
}

function listPresences(database: Database, condition: Expression<SqlBool>): Promise<Presence[]> {
  return database
    .selectFrom('battle_presence')
    .innerJoin('users', 'users.uid', 'battle_presence.uid')
    .select([
      'users.uid',
      'handle',
      'rating',
      'language',
      'waiting_since as waitingSince',
      'challenged_uid as challengedUid',
      selectStudySettings().as('settings'),
      sql<string | null>`(SELECT id FROM battles WHERE status = 'active' AND users.uid IN (player_a, player_b))`.as(
        'battleId',
      ),
    ])
    .where(condition)
    .execute();
}

export async function findPresence(database: Database, uid: string): Promise<Presence | undefined> {
  const [presence] = await listPresences(database, sql`users.uid = ${uid}`);
  return presence;
}

/** Those in the queue, and those with an open challenge. */
export function listWaitingPlayers(database: Database): Promise<(Presence & { waitingSince: number })[]> {
  return listPresences(database, sql`waiting_since IS NOT NULL`) as Promise<(Presence & { waitingSince: number })[]>;
}

export function listChallengers(database: Database, challengedUids: readonly string[]): Promise<Presence[]> {
  return listPresences(database, sql`challenged_uid = ANY (${challengedUids})`);
}

/** Replaces any earlier connection of the account. Returns the connection's id; a later one is always greater. */
export async function insertPresence(database: Database, uid: string, serverId: number): Promise<number> {
  await database.deleteFrom('battle_presence').where('uid', '=', uid).execute();
  const row = await database
    .insertInto('battle_presence')
    .values({ uid, server_id: serverId })
    .returning('connection_id')
    .executeTakeFirstOrThrow();
  return row.connection_id;
}

/** Returns undefined when a later connection has replaced this one. */
export function deletePresence(
  database: Database,
  uid: string,
  connectionId: number,
): Promise<Pick<Presence, 'uid' | 'challengedUid'> | undefined> {
  return database
    .deleteFrom('battle_presence')
    .where('uid', '=', uid)
    .where('connection_id', '=', connectionId)
    .returning(['uid', 'challenged_uid as challengedUid'])
    .executeTakeFirst();
}

export function deletePresencesOfDeadServers(database: Database): Promise<Pick<Presence, 'uid' | 'challengedUid'>[]> {
  return database
    .deleteFrom('battle_presence')
    .where(isServerDead(sql.ref('server_id')))
    .returning(['uid', 'challenged_uid as challengedUid'])
    .execute();
}

export async function startWaiting(
  database: Database,
  { uid, language, challengedUid, waitingSince }: Presence,
): Promise<void> {
  await database
    .updateTable('battle_presence')
    .set({ language, challenged_uid: challengedUid, waiting_since: waitingSince })
    .where('uid', '=', uid)
    .execute();
}

export async function stopWaiting(database: Database, uids: readonly string[]): Promise<void> {
  await database
    .updateTable('battle_presence')
    .set({ challenged_uid: null, waiting_since: null })
    .where(sql<boolean>`uid = ANY (${uids})`)
    .execute();
}
