import { ApiError, type AiUsage, type Profile } from '@rootling/domain';
import { refundAiRequest, reserveAiRequest } from '../models/aiRequests';
import type { ServerContext } from './context';
import { getProfile } from './profile';

/** Runs `task` at the cost of one of today's AI requests. The request is refunded if `task` fails. */
export async function spendAiRequest<Result>(
  context: ServerContext,
  uid: string,
  task: (profile: Profile) => Promise<Result>,
): Promise<Result & { aiUsage: AiUsage }> {
  const profile = await getProfile(context, uid);
  const { day, limit } = profile.aiUsage;
  const count = await reserveAiRequest(context.database, uid, day, limit);
  if (count === undefined)
    throw new ApiError('ai_limit_reached', `The limit of ${limit} AI requests for ${day} (UTC) is reached`);
  try {
    return { ...(await task(profile)), aiUsage: { day, count, limit } };
  } catch (error) {
    await refundAiRequest(context.database, uid, day);
    throw error;
  }
}
