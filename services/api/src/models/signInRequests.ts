import { MINUTE_MS, SIGN_IN_LIFETIME_MINUTES } from '@rootling/domain';
import type { Database } from './schema';
import { hashSecret } from './sessions';

const MAX_CODE_ATTEMPTS = 5;

export async function insertSignInRequest(
  database: Database,
  { email, token, code }: { email: string; token: string; code: string },
  now: number,
): Promise<void> {
  await database
    .insertInto('sign_in_requests')
    .values({
      email,
      token_hash: hashSecret(token),
      code_hash: hashSecret(email + code),
      expires_at: new Date(now + SIGN_IN_LIFETIME_MINUTES * MINUTE_MS),
    })
    .execute();
}

/** Deleting the row is what uses a request up, so of two concurrent callers only one gets the address. */
async function consumeRequest(database: Database, tokenHash: string, now: number): Promise<string | undefined> {
  const request = await database
    .deleteFrom('sign_in_requests')
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', new Date(now))
    .returning('email')
    .executeTakeFirst();
  return request?.email;
}

/** Returns the address that `token` was mailed to, once. */
export function consumeSignInToken(database: Database, token: string, now: number): Promise<string | undefined> {
  return consumeRequest(database, hashSecret(token), now);
}

/** Returns `email` if `code` was mailed to it, once. Each call costs every open request for the address one attempt. */
export async function consumeSignInCode(
  database: Database,
  email: string,
  code: string,
  now: number,
): Promise<string | undefined> {
  const requests = await database
    .updateTable('sign_in_requests')
    .set((builder) => ({ code_attempt_count: builder('code_attempt_count', '+', 1) }))
    .where('email', '=', email)
    .where('code_attempt_count', '<', MAX_CODE_ATTEMPTS)
    .returning(['token_hash', 'code_hash'])
    .execute();
  const match = requests.find((request) => request.code_hash === hashSecret(email + code));
  return match && consumeRequest(database, match.token_hash, now);
}
