import { ApiError } from '@rootling/domain';
import { extendSession } from '../models/sessions';
import { deleteUser, isHandleAvailable, updateHandle } from '../models/users';
import type { ServerContext } from '../services/context';
import { getProfile, redeemPurchase } from '../services/profile';
import type { Handlers } from './handlers';

export function createProfileHandlers(
  context: ServerContext,
): Handlers<'getProfile' | 'updateProfile' | 'checkHandle' | 'verifyPurchase' | 'deleteAccount'> {
  const { database, getTime } = context;
  return {
    async getProfile(_input, { uid, sessionToken }) {
      // The app asks for the profile at each launch, which keeps a session in use alive.
      await extendSession(database, sessionToken, getTime());
      return { profile: await getProfile(context, uid) };
    },

    async updateProfile({ handle }, { uid }) {
      if (!(await updateHandle(database, uid, handle)))
        throw new ApiError('handle_taken', `The handle "${handle}" is taken`);
      return { profile: await getProfile(context, uid) };
    },

    async checkHandle({ handle }, { uid }) {
      return { available: await isHandleAvailable(database, uid, handle) };
    },

    async verifyPurchase({ receipt }, { uid }) {
      await redeemPurchase(context, uid, receipt);
      return { profile: await getProfile(context, uid) };
    },

    async deleteAccount(_input, { uid }) {
      await deleteUser(database, uid);
      return {};
    },
  };
}
