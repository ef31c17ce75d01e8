import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      uid uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text UNIQUE,
      apple_subject text UNIQUE,
      -- Lower case only, which makes it unique without case. The C collation lets a prefix search use the index.
      handle text COLLATE "C" NOT NULL UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
      rating integer NOT NULL DEFAULT 1000,
      premium boolean NOT NULL DEFAULT false,
      sync_revision bigint NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (uid);

    CREATE TABLE sign_in_requests (
      token_hash text PRIMARY KEY,
      email text NOT NULL,
      code_hash text NOT NULL,
      code_attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sign_in_requests (email);

    CREATE TABLE follows (
      follower_uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      followee_uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (follower_uid, followee_uid),
      CHECK (follower_uid <> followee_uid)
    );
    CREATE INDEX ON follows (followee_uid);

    -- Cards, log entries, saved and known words, attempts and settings. A null value marks a deletion.
    CREATE TABLE study_records (
      uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text COLLATE "C" NOT NULL,
      key text COLLATE "C" NOT NULL,
      value jsonb,
      updated_at bigint NOT NULL,
      change_id text NOT NULL,
      provisional boolean NOT NULL,
      revision bigint NOT NULL,
      PRIMARY KEY (uid, kind, key)
    );
    CREATE INDEX ON study_records (uid, revision);

    -- Changes whose future timestamp was cut back. A retry still carries that timestamp and would win a second time.
    CREATE TABLE restamped_changes (
      uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      change_id text NOT NULL,
      PRIMARY KEY (uid, change_id)
    );

    CREATE TABLE ai_requests (
      uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      day date NOT NULL,
      count integer NOT NULL,
      PRIMARY KEY (uid, day)
    );

    -- The layout that rate-limiter-flexible expects. Unlogged, because losing the counters in a crash is harmless.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(database);
}
