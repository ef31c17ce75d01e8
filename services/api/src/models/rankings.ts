import { DAY_MS, getWeekStart } from '@rootling/domain';
import type { EndpointInput, EndpointOutput } from '@rootling/domain/contracts';
import { sql } from 'kysely';
import type { Database } from './schema';

const ALL_TIME_PERIOD = 'all-time';
const RANKING_PAGE_SIZE = 30;

/** Changes a user's rating, and with it the all-time score and the score of the week that holds `endedAt`. */
export async function addRatingChange(
  database: Database,
  uid: string,
  ratingDelta: number,
  endedAt: number,
): Promise<void> {
  await sql`
    WITH updated AS (
      UPDATE users SET rating = rating + ${ratingDelta} WHERE uid = ${uid} RETURNING uid, rating
    ), all_time AS (
      INSERT INTO ranking_scores SELECT uid, ${ALL_TIME_PERIOD}, rating FROM updated
      ON CONFLICT (uid, period) DO UPDATE SET score = excluded.score
    )
    INSERT INTO ranking_scores VALUES (${uid}, ${getWeekStart(endedAt)}, ${ratingDelta})
    ON CONFLICT (uid, period) DO UPDATE SET score = ranking_scores.score + excluded.score
  `.execute(database);
}

/** Ranks the learners who have battled in the period. Equal scores share a rank. */
export async function readRankingPage(
  database: Database,
  viewerUid: string,
  { scope, period, after }: EndpointInput<'getRankings'>,
  now: number,
): Promise<EndpointOutput<'getRankings'>> {
  const ranking = database
    .selectFrom('ranking_scores')
    .where('period', '=', period === 'weekly' ? getWeekStart(now) : ALL_TIME_PERIOD)
    .$if(scope === 'following', (query) =>
      query.where(
        sql<boolean>`uid IN (SELECT followee_uid FROM follows WHERE follower_uid = ${viewerUid} UNION ALL SELECT ${viewerUid}::uuid)`,
      ),
    );

  async function countScores(operator: '>' | '=', score: number): Promise<number> {
    const { count } = await ranking
      .select(sql<number>`count(*)`.as('count'))
      .where('score', operator, score)
      .executeTakeFirstOrThrow();
    return count;
  }

  const [afterScore, afterUid] = after?.split('_') ?? [];
  const [rows, ownRow] = await Promise.all([
    ranking
      .select(['uid', 'score', sql<string>`(SELECT handle FROM users WHERE uid = ranking_scores.uid)`.as('handle')])
      .$if(after !== undefined, (query) => query.where(sql<boolean>`(score, uid) < (${afterScore}, ${afterUid})`))
      .orderBy('score', 'desc')
      .orderBy('uid', 'desc')
      .limit(RANKING_PAGE_SIZE + 1)
      .execute(),
    ranking.select('score').where('uid', '=', viewerUid).executeTakeFirst(),
  ]);

  // The page's top score can be shared with earlier pages. Every lower score's rank follows from the page itself.
  const page = rows.slice(0, RANKING_PAGE_SIZE);
  const topScore = page[0]?.score ?? 0;
  const [aboveTopCount, topCount, aboveOwnCount] = await Promise.all([
    countScores('>', topScore),
    countScores('=', topScore),
    ownRow ? countScores('>', ownRow.score) : 0,
  ]);
  const lowerScores = page.map(({ score }) => score).filter((score) => score < topScore);
  const lastRow = page.at(-1);

  return {
    entries: page.map((row) => ({
      ...row,
      rank: 1 + aboveTopCount + (row.score === topScore ? 0 : topCount + lowerScores.indexOf(row.score)),
    })),
    own: ownRow ? { rank: 1 + aboveOwnCount, score: ownRow.score } : null,
    next: lastRow && rows.length > page.length ? `${lastRow.score}_${lastRow.uid}` : null,
    resetsAt: Date.parse(getWeekStart(now)) + 7 * DAY_MS,
  };
}
