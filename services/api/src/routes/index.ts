import { endpoints, type Endpoint, type EndpointName } from '@rootling/domain/contracts';
import { Router } from 'express';
import { authorizeCaller } from '../middleware/authorizeCaller';
import { readInput } from '../middleware/readInput';
import { sendMedia } from '../middleware/sendMedia';
import type { ServerContext } from '../services/context';
import { createAdminHandlers } from './admin';
import { createAuthHandlers } from './auth';
import { createCatalogueHandlers } from './catalogue';
import type { Caller, Handlers } from './handlers';
import { createPracticeHandlers } from './practice';
import { createProfileHandlers } from './profile';
import { createRankingHandlers } from './rankings';
import { createSocialHandlers } from './social';
import { createSyncHandlers } from './sync';

type UntypedHandler = (input: unknown, caller: Caller, file: Buffer | undefined) => Promise<unknown>;

/** Mounts every endpoint of the contracts behind the same access check and input validation. */
export function createApiRouter(context: ServerContext): Router {
  const handlers: Handlers = {
    ...createCatalogueHandlers(context),
    ...createAuthHandlers(context),
    ...createProfileHandlers(context),
    ...createSocialHandlers(context),
    ...createSyncHandlers(context),
    ...createRankingHandlers(context),
    ...createPracticeHandlers(context),
    ...createAdminHandlers(context),
  };

  const router = Router();
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const handler = handlers[name as EndpointName] as UntypedHandler;
    router[endpoint.method](endpoint.path, async (request, response) => {
      const caller = await authorizeCaller(context, endpoint, request);
      const input = await readInput(endpoint, request, response);
      const output = await handler(input, caller, request.file?.buffer);
      if (endpoint.replyType) sendMedia(request, response, endpoint.replyType, output as Uint8Array);
      else response.set('Cache-Control', 'no-store').json(output);
    });
  }
  return router;
}
