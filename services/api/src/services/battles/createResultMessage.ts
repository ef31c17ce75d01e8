import type { ServerMessage } from '@rootling/domain/contracts';
import type { Battle } from '../../models/battles';

/** How `battle` ended for `uid`. A battle that was aborted, or that `uid` did not play, gives `aborted`. */
export function createResultMessage(battle: Battle | undefined, uid: string): ServerMessage {
  const playerIndex = [battle?.player_a, battle?.player_b].indexOf(uid);
  if (!battle || playerIndex < 0 || battle.status === 'active' || battle.rating_delta === null)
    return { type: 'aborted' };
  const isPlayerA = playerIndex === 0;
  const decidedOutcome = battle.winner_index === playerIndex ? 'win' : 'loss';
  return {
    type: 'result',
    battleId: battle.id,
    status: battle.status,
    outcome: battle.winner_index === null ? 'draw' : decidedOutcome,
    yourScore: isPlayerA ? battle.score_a : battle.score_b,
    opponentScore: isPlayerA ? battle.score_b : battle.score_a,
    correctCount: isPlayerA ? battle.correct_a : battle.correct_b,
    ratingDelta: isPlayerA ? battle.rating_delta : -battle.rating_delta,
    wordIds: battle.word_ids,
  };
}
