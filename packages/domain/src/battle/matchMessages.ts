import type { ServerMessage } from '../contracts/battle';
import type { MeaningQuestion } from '../quiz/types';
import { getOpponentIndex, type Match, type PlayerIndex } from './match';

export function getCurrentQuestion({ players, round }: Match, playerIndex: PlayerIndex): MeaningQuestion {
  const question = players[playerIndex].questions[round - 1];
  if (!question) throw new RangeError(`The match has no round ${round}`);
  return question;
}

export function createRoundMessage(match: Match, playerIndex: PlayerIndex, now: number): ServerMessage {
  const { wordId, options } = getCurrentQuestion(match, playerIndex);
  const endsAt = match.phase === 'question' ? match.phaseEndsAt : now;
  // Only the texts go out: an option's id would show which one is right.
  return {
    type: 'round',
    round: match.round,
    wordId,
    options: options.map((option) => option.text),
    endsAt,
    timeLeftMs: endsAt - now,
    yourChoice: match.players[playerIndex].choice,
  };
}

export function createRoundClosedMessage(match: Match, playerIndex: PlayerIndex): ServerMessage {
  return { type: 'roundClosed', round: match.round, answerIndex: getCurrentQuestion(match, playerIndex).answerIndex };
}

export function createScoreMessage({ players }: Match, playerIndex: PlayerIndex): ServerMessage {
  return {
    type: 'score',
    yourScore: players[playerIndex].score,
    opponentScore: players[getOpponentIndex(playerIndex)].score,
  };
}

/** The messages that bring a joining or returning player to the match's current state. */
export function listStateMessages(match: Match, playerIndex: PlayerIndex, now: number): ServerMessage[] {
  const opponent = match.players[getOpponentIndex(playerIndex)];
  const messages: ServerMessage[] = [{ type: 'matched', battleId: match.id, opponent: opponent.profile }];
  if (match.phase !== 'countdown') {
    messages.push(createRoundMessage(match, playerIndex, now), createScoreMessage(match, playerIndex));
    if (match.phase !== 'question') messages.push(createRoundClosedMessage(match, playerIndex));
  }
  if (opponent.disconnectedAt !== undefined) messages.push({ type: 'opponentDisconnected' });
  return messages;
}
