import type { CatalogueEntries, Language, PlayerIndex, RecordKind, SyncRecord } from '@rootling/domain';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
  catalogue_entries: { collection: keyof CatalogueEntries; id: string; entry: unknown; edit_revision: number | null };
  catalogue_state: { source_hash: string; revision: number };
  users: {
    uid: Generated<string>;
    email: string | null;
    apple_subject: string | null;
    handle: string;
    rating: Generated<number>;
    premium: Generated<boolean>;
    sync_revision: Generated<number>;
    created_at: Generated<Date>;
  };
  sessions: { token_hash: string; uid: string; expires_at: Date };
  sign_in_requests: {
    token_hash: string;
    email: string;
    code_hash: string;
    code_attempt_count: Generated<number>;
    expires_at: Date;
  };
  follows: { follower_uid: string; followee_uid: string; created_at: Generated<Date> };
  study_records: {
    uid: string;
    kind: RecordKind;
    key: string;
    value: SyncRecord['value'];
    updated_at: number;
    change_id: string;
    provisional: boolean;
    revision: number;
  };
  ai_requests: { uid: string; day: string; count: number };
  battles: {
    id: string;
    player_a: string | null;
    player_b: string | null;
    word_ids: string[];
    score_a: Generated<number>;
    score_b: Generated<number>;
    correct_a: Generated<number>;
    correct_b: Generated<number>;
    status: Generated<'active' | 'finished' | 'abandoned'>;
    winner_index: PlayerIndex | null;
    rating_delta: number | null;
    host_server_id: number;
    started_at: Date;
    ended_at: Date | null;
  };
  battle_presence: {
    uid: string;
    server_id: number;
    connection_id: Generated<number>;
    language: Language | null;
    waiting_since: number | null;
    challenged_uid: string | null;
  };
  ranking_scores: { uid: string; period: string; score: number };
  pronunciation_tries: { uid: string; word_id: string; score: number; heard: string; at: Date };
  rate_limits: { key: string; points: number; expire: number | null };
}

export type Database = Kysely<Tables>;
