import { hash, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { ApiError } from '@rootling/domain';
import type { Endpoint } from '@rootling/domain/contracts';
import type { Request } from 'express';
import type { Caller, SignedInCaller } from '../routes/handlers';
import type { ServerContext } from '../services/context';
import { authenticateSession } from '../services/signIn';

/** Returns an empty string when the request has no bearer token. */
export function readBearerToken(request: IncomingMessage): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function checkAdminToken(expectedToken: string | undefined, token: string): void {
  if (!expectedToken) throw new ApiError('not_found', 'The admin endpoint is off because ADMIN_TOKEN is not set');
  if (!token) throw new ApiError('unauthorized', 'The bearer token is missing');
  if (!timingSafeEqual(hash('sha256', token, 'buffer'), hash('sha256', expectedToken, 'buffer'))) {
    throw new ApiError('forbidden', 'The bearer token is not ADMIN_TOKEN');
  }
}

/** Applies the endpoint's access rule and the general rate limit. */
export async function authorizeCaller(
  context: ServerContext,
  endpoint: Endpoint,
  request: Request,
): Promise<Caller | SignedInCaller> {
  const address = request.ip ?? '';
  const token = readBearerToken(request);
  if (endpoint.access) {
    await context.consumeRateLimit('requestsByAddress', address);
    if (endpoint.access === 'admin') checkAdminToken(context.settings.ADMIN_TOKEN, token);
    return { address, sessionToken: token };
  }
  const uid = await authenticateSession(context, token).catch(async (error: unknown) => {
    await context.consumeRateLimit('requestsByAddress', address);
    throw error;
  });
  await context.consumeRateLimit('requestsByUser', uid);
  return { address, uid, sessionToken: token };
}
