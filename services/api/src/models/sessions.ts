import { hash } from 'node:crypto';
import { DAY_MS } from '@rootling/domain';
import type { Database } from './schema';

/** A session ends after this long without being extended. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;

/** Tokens, codes and rate-limit keys are stored only in this form. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export async function insertSession(database: Database, token: string, uid: string, now: number): Promise<void> {
  await database
    .insertInto('sessions')
    .values({ token_hash: hashSecret(token), uid, expires_at: new Date(now + SESSION_LIFETIME_MS) })
    .execute();
}

export async function findSessionUserId(database: Database, token: string, now: number): Promise<string | undefined> {
  const session = await database
    .selectFrom('sessions')
    .select('uid')
    .where('token_hash', '=', hashSecret(token))
    .where('expires_at', '>', new Date(now))
    .executeTakeFirst();
  return session?.uid;
}

export async function extendSession(database: Database, token: string, now: number): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ expires_at: new Date(now + SESSION_LIFETIME_MS) })
    .where('token_hash', '=', hashSecret(token))
    .execute();
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('token_hash', '=', hashSecret(token)).execute();
}
