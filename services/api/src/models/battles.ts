import { getRatingDelta, type Match, type MatchOutcome } from '@rootling/domain';
import { sql, type Selectable } from 'kysely';
import { addRatingChange } from './rankings';
import type { Database, Tables } from './schema';
import { isServerDead } from './serverChannel';

export type Battle = Selectable<Tables['battles']>;

export async function insertBattles(
  database: Database,
  matches: readonly Match[],
  serverId: number,
  now: number,
): Promise<void> {
  const rows = matches.map(({ id, players: [first, second] }) => ({
    id,
    player_a: first.profile.uid,
    player_b: second.profile.uid,
    word_ids: first.questions.map((question) => question.wordId),
    host_server_id: serverId,
    started_at: new Date(now),
  }));
  await database.insertInto('battles').values(rows).execute();
}

export function findBattle(database: Database, battleId: string): Promise<Battle | undefined> {
  return database.selectFrom('battles').selectAll().where('id', '=', battleId).executeTakeFirst();
}

/** Stores the outcome and moves both ratings in one transaction. A battle that has already ended is returned as it is. */
export function settleBattle(
  database: Database,
  { id, players }: Match,
  { status, winnerIndex }: MatchOutcome,
  now: number,
): Promise<Battle> {
  return database.transaction().execute(async (transaction) => {
    const uids = players.map((player) => player.profile.uid);
    // Users are locked before the battle, the order in which deleting an account locks them.
    const users = await transaction
      .selectFrom('users')
      .select(['uid', 'rating'])
      .where('uid', 'in', uids)
      .orderBy('uid')
      .forNoKeyUpdate()
      .execute();
    const battle = await transaction
      .selectFrom('battles')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (battle.status !== 'active') return battle;

    // A player who has deleted their account meanwhile counts with the rating they started with.
    const getRating = (index: 0 | 1): number =>
      (users.find(({ uid }) => uid === uids[index]) ?? players[index].profile).rating;
    const ratingDelta = getRatingDelta(getRating(0), getRating(1), winnerIndex === null ? 0.5 : 1 - winnerIndex);
    for (const { uid } of users)
      await addRatingChange(transaction, uid, uid === uids[0] ? ratingDelta : -ratingDelta, now);

    return transaction
      .updateTable('battles')
      .set({
        status,
        winner_index: winnerIndex,
        score_a: players[0].score,
        score_b: players[1].score,
        correct_a: players[0].correctCount,
        correct_b: players[1].correctCount,
        rating_delta: ratingDelta,
        ended_at: new Date(now),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Ends, with no rating change, the battles hosted by a dead server or played by one of `uids`. Returns their players. */
export async function abortBattles(database: Database, uids: readonly string[], now: number): Promise<string[]> {
  const battles = await database
    .updateTable('battles')
    .set({ status: 'abandoned', ended_at: new Date(now) })
    .where('status', '=', 'active')
    .where(
      sql<boolean>`(${isServerDead(sql.ref('host_server_id'))} OR player_a = ANY (${uids}) OR player_b = ANY (${uids}))`,
    )
    .returning(['player_a', 'player_b'])
    .execute();
  return battles.flatMap((battle) => [battle.player_a, battle.player_b]).filter((uid) => uid !== null);
}
