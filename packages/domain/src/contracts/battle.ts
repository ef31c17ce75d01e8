import { z } from 'zod';
import { RANKING_PERIODS, RANKING_SCOPES } from '../battle/rating';
import type { Endpoint } from './endpoint';
import { languageSchema } from './primitives';

const uidSchema = z.uuid().toLowerCase();
const playerSchema = z.object({ uid: z.uuid(), handle: z.string(), rating: z.int() });
const lang = languageSchema.optional();
const scores = { yourScore: z.int(), opponentScore: z.int() };

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('queue'), lang }).describe('Looks for an opponent worldwide, for 30 s.'),
  z.object({ type: z.literal('challenge'), uid: uidSchema, lang }).describe('Challenges a followed learner, for 30 s.'),
  z.object({ type: z.literal('accept'), uid: uidSchema, lang }).describe('Accepts the challenge from `uid`.'),
  z.object({ type: z.literal('decline'), uid: uidSchema }).describe('Declines the challenge from `uid`.'),
  z
    .object({ type: z.literal('cancel') })
    .describe('Withdraws from the queue or a challenge. It never forfeits a match.'),
  z
    .object({ type: z.literal('answer'), round: z.int(), choice: z.int().min(0).max(3) })
    .describe('Chooses an option by its index.'),
  z.object({ type: z.literal('leave') }).describe('Forfeits the match, or withdraws as `cancel` does.'),
  z
    .object({ type: z.literal('getResult'), battleId: z.uuid() })
    .describe('Asks how a match ended while the client was away.'),
  z.object({ type: z.literal('ping') }).describe('Asks for a `pong`.'),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  z
    .object({ type: z.literal('ready'), battleId: z.uuid().nullable() })
    .describe('Sent on connecting. With a `battleId`, the state of that match follows.'),
  z.object({ type: z.literal('challenged'), challenger: playerSchema }).describe('An incoming challenge.'),
  z
    .object({ type: z.literal('challengeWithdrawn'), uid: z.uuid() })
    .describe('The challenge from `uid` is no longer open.'),
  z
    .object({
      type: z.literal('searchEnded'),
      reason: z.enum(['timeout', 'declined', 'opponentOffline', 'opponentBusy', 'notFollowed', 'expired']),
    })
    .describe('A `queue`, `challenge` or `accept` led to no match.'),
  z
    .object({ type: z.literal('matched'), battleId: z.uuid(), opponent: playerSchema })
    .describe('A match starts or resumes.'),
  z
    .object({
      type: z.literal('round'),
      round: z.int(),
      wordId: z.string(),
      options: z.array(z.string()),
      endsAt: z.number(),
      timeLeftMs: z.number(),
      yourChoice: z.int().optional(),
    })
    .describe('Opens round 1 to 10. Use `timeLeftMs`, as the clocks may differ.'),
  z.object({ type: z.literal('score'), ...scores }).describe('Follows each answer by either player.'),
  z
    .object({ type: z.literal('roundClosed'), round: z.int(), answerIndex: z.int() })
    .describe('Reveals the right option.'),
  z.object({ type: z.literal('opponentDisconnected') }).describe('The opponent has 15 s to return.'),
  z.object({ type: z.literal('opponentReconnected') }).describe('The opponent is back.'),
  z
    .object({
      type: z.literal('result'),
      battleId: z.uuid(),
      status: z.enum(['finished', 'abandoned']),
      outcome: z.enum(['win', 'loss', 'draw']),
      ...scores,
      correctCount: z.int(),
      ratingDelta: z.int(),
      wordIds: z.array(z.string()),
    })
    .describe('The settled result.'),
  z.object({ type: z.literal('aborted') }).describe('A server stopped during the match. No rating has changed.'),
  z
    .object({
      type: z.literal('error'),
      code: z.enum(['invalid_message', 'out_of_turn', 'already_in_match', 'internal']),
      message: z.string(),
    })
    .describe('A message was refused.'),
  z.object({ type: z.literal('pong') }).describe('Answers a `ping`.'),
]);

export type ClientMessage = z.output<typeof clientMessageSchema>;
export type ServerMessage = z.output<typeof serverMessageSchema>;
export type ServerMessageOf<Type extends ServerMessage['type']> = Extract<ServerMessage, { type: Type }>;
export type BattlePlayer = z.output<typeof playerSchema>;

export const rankingEndpoints = {
  getRankings: {
    method: 'get',
    path: '/rankings',
    summary:
      "Gives a page of a ranking with the learner's own rank. `score` is the rating, or the week's net rating change.",
    input: z.object({
      scope: z.enum(RANKING_SCOPES).default('worldwide'),
      period: z.enum(RANKING_PERIODS).default('weekly'),
      after: z
        .string()
        .regex(/^-?\d{1,9}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'must be `next` of the previous page')
        .optional(),
    }),
    output: z.object({
      entries: z.array(z.object({ rank: z.int(), uid: z.uuid(), handle: z.string(), score: z.int() })),
      own: z.object({ rank: z.int(), score: z.int() }).nullable(),
      next: z.string().nullable(),
      resetsAt: z.int(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
