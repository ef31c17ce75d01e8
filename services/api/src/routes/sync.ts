import type { ServerContext } from '../services/context';
import { syncRecords } from '../services/sync';
import type { Handlers } from './handlers';

export function createSyncHandlers(context: ServerContext): Handlers<'syncCards' | 'syncGuest'> {
  return {
    syncCards: (request, { uid }) => syncRecords(context, uid, request, 'account'),
    syncGuest: (request, { uid }) => syncRecords(context, uid, request, 'guest'),
  };
}
