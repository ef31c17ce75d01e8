import { ApiError, DEFAULT_SETTINGS, getAiLimit, getStartBand, getUtcDate, type Profile } from '@rootling/domain';
import { findUserDetails, updatePremium } from '../models/users';
import type { ServerContext } from './context';

export async function getProfile({ database, getTime }: ServerContext, uid: string): Promise<Profile> {
  const now = getTime();
  const details = await findUserDetails(database, uid, now);
  if (!details) throw new ApiError('unauthorized', 'The account no longer exists');
  const { settings: syncedSettings, createdAt, aiRequestCount, ...user } = details;
  const settings = syncedSettings ?? DEFAULT_SETTINGS;
  return {
    ...user,
    ...settings,
    startBand: getStartBand(settings),
    createdAt: createdAt.getTime(),
    aiUsage: { day: getUtcDate(now), count: aiRequestCount, limit: getAiLimit(user.premium) },
  };
}

export async function redeemPurchase(
  { database, purchaseVerifier }: ServerContext,
  uid: string,
  receipt: string,
): Promise<void> {
  if (!purchaseVerifier) throw new ApiError('purchases_unavailable', 'This server has no purchase verifier');
  if (!(await purchaseVerifier.verifyReceipt(uid, receipt)))
    throw new ApiError('invalid_purchase', 'The store did not confirm the receipt');
  await updatePremium(database, uid, true);
}
