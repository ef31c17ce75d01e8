import { ApiError, countAiRequestsLeft, DAY_MS, FREE_AI_LIMIT, type AiUsage } from '@rootling/domain';
import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';

/** Longer than the server's own deadlines for the model and for reading a photo. */
export const AI_TIMEOUT_MS = 75_000;

interface AiRequests {
  remainingCount: number;
  limit: number;
  resetsAt: number;
  /** Makes no call over the limit, and records the count that comes with the reply. */
  runRequest: <Reply extends { aiUsage: AiUsage }>(sendRequest: () => Promise<Reply>) => Promise<Reply>;
}

export function useAiRequests(): AiRequests {
  const { account, getMoment } = useServices();
  const profile = useSession()?.profile;
  const usage = profile?.aiUsage;
  // Renders again on focus, when the UTC day may have turned.
  useIsFocused();
  const countRemaining = (): number => (usage ? countAiRequestsLeft(usage, getMoment().at) : 0);
  return {
    remainingCount: countRemaining(),
    limit: usage?.limit ?? FREE_AI_LIMIT,
    resetsAt: (Math.floor(getMoment().at / DAY_MS) + 1) * DAY_MS,
    async runRequest(sendRequest) {
      if (countRemaining() === 0) throw new ApiError('ai_limit_reached', 'The stored AI request count is at the limit');
      const reply = await sendRequest().catch(async (error: unknown) => {
        // Another device has used the rest, so the stored count is out of date.
        if (error instanceof ApiError && error.code === 'ai_limit_reached') await account.refreshAccount();
        throw error;
      });
      // The server keeps the true count, so failing to store it is no reason to discard the reply.
      await account.updateProfile({ uid: profile?.uid, aiUsage: reply.aiUsage }).catch(() => undefined);
      return reply;
    },
  };
}
