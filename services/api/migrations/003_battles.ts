import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE SEQUENCE server_ids AS integer;

    CREATE TABLE battles (
      id uuid PRIMARY KEY,
      player_a uuid REFERENCES users ON DELETE SET NULL,
      player_b uuid REFERENCES users ON DELETE SET NULL,
      word_ids text[] NOT NULL,
      score_a integer NOT NULL DEFAULT 0,
      score_b integer NOT NULL DEFAULT 0,
      correct_a integer NOT NULL DEFAULT 0,
      correct_b integer NOT NULL DEFAULT 0,
      status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'finished', 'abandoned')),
      -- 0 for player_a, 1 for player_b, null for a draw.
      winner_index smallint,
      -- The change for player_a. Null for a battle that is active or was aborted.
      rating_delta integer,
      host_server_id integer NOT NULL,
      started_at timestamptz NOT NULL,
      ended_at timestamptz
    );
    CREATE INDEX ON battles (player_a, status);
    CREATE INDEX ON battles (player_b, status);
    CREATE INDEX ON battles (host_server_id) WHERE status = 'active';

    -- One row for each connected account. With waiting_since it is challenging challenged_uid, or else in the queue.
    CREATE UNLOGGED TABLE battle_presence (
      uid uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      server_id integer NOT NULL,
      connection_id bigint GENERATED ALWAYS AS IDENTITY,
      language text,
      waiting_since bigint,
      challenged_uid uuid
    );
    CREATE INDEX ON battle_presence (challenged_uid) WHERE challenged_uid IS NOT NULL;

    -- For period 'all-time' the score is the rating. For the date of a Monday it is the net rating change of the
    -- battles that ended in that UTC week, so a new week starts empty without a reset job.
    CREATE TABLE ranking_scores (
      uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      period text COLLATE "C" NOT NULL,
      score integer NOT NULL,
      PRIMARY KEY (uid, period)
    );
    CREATE INDEX ON ranking_scores (period, score, uid);
  `.execute(database);
}
