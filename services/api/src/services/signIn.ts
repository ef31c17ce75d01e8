import { randomBytes, randomInt } from 'node:crypto';
import { ApiError, SIGN_IN_CODE_LENGTH, type Language } from '@rootling/domain';
import type { EndpointInput, EndpointOutput } from '@rootling/domain/contracts';
import { SIGN_IN_MAIL_TEXTS } from '../locales/signInMail';
import { findSessionUserId, insertSession } from '../models/sessions';
import { consumeSignInCode, consumeSignInToken, insertSignInRequest } from '../models/signInRequests';
import { findUserId, insertUser, type Identity } from '../models/users';
import type { ServerContext } from './context';
import { getProfile } from './profile';

type Session = EndpointOutput<'verifySignIn'>;

const HANDLE_STEMS = ['acorn', 'aspen', 'birch', 'cedar', 'clover', 'fern', 'hazel', 'maple', 'sprout', 'willow'];

function generateToken(): string {
  // base64url, because a WebSocket subprotocol cannot contain "/" or "=".
  return randomBytes(32).toString('base64url');
}

function generateHandle(): string {
  return `${HANDLE_STEMS[randomInt(HANDLE_STEMS.length)]}_${randomInt(10_000_000)}`;
}

/** Starts a session for `identity`, creating its account on the first sign-in. */
export async function startSession(context: ServerContext, identity: Identity): Promise<Session> {
  const { database } = context;
  let uid: string | undefined;
  while (!uid) uid = (await findUserId(database, identity)) ?? (await insertUser(database, identity, generateHandle()));
  const sessionToken = generateToken();
  await insertSession(database, sessionToken, uid, context.getTime());
  return { sessionToken, profile: await getProfile(context, uid) };
}

/** Returns the uid of the session's learner, or throws `unauthorized`. */
export async function authenticateSession({ database, getTime }: ServerContext, sessionToken: string): Promise<string> {
  const uid = sessionToken && (await findSessionUserId(database, sessionToken, getTime()));
  if (!uid) throw new ApiError('unauthorized', 'The bearer token is missing, unknown or expired');
  return uid;
}

export async function sendSignInMail(context: ServerContext, email: string, language: Language): Promise<void> {
  await context.consumeRateLimit('mailsByRecipient', email);
  await context.consumeRateLimit('dailyMailsByRecipient', email);

  const token = generateToken();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await insertSignInRequest(context.database, { email, token, code }, context.getTime());

  const link = new URL(`/sign-in?token=${token}`, context.settings.PUBLIC_URL).href;
  const { subject, linkIntroduction, codeIntroduction, footer } = SIGN_IN_MAIL_TEXTS[language];
  try {
    await context.mailer.sendMail({
      to: email,
      subject,
      text: [linkIntroduction, link, codeIntroduction, code, footer].join('\n\n'),
    });
  } catch (error) {
    throw new ApiError('mail_failed', 'The mail server did not accept the message', { cause: error });
  }
}

export async function verifySignIn(context: ServerContext, proof: EndpointInput<'verifySignIn'>): Promise<Session> {
  const { database, getTime } = context;
  const email =
    'token' in proof
      ? await consumeSignInToken(database, proof.token, getTime())
      : await consumeSignInCode(database, proof.email, proof.code, getTime());
  if (email) return startSession(context, { column: 'email', value: email });
  if ('token' in proof) throw new ApiError('invalid_link', 'The token is unknown, expired or already used');
  throw new ApiError('invalid_code', 'The code is wrong, expired, already used or out of attempts');
}

export async function signInWithApple(context: ServerContext, identityToken: string, nonce: string): Promise<Session> {
  const subject = await context.appleTokenVerifier.verifyToken(identityToken, nonce);
  if (!subject)
    throw new ApiError('invalid_apple_token', 'identityToken is not a valid Apple token for this app and nonce');
  return startSession(context, { column: 'apple_subject', value: subject });
}
