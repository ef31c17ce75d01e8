import type { ServerMessage } from '../contracts/battle';
import {
  FORFEIT_TIMEOUT_MS,
  getOpponentIndex,
  PLAYER_INDEXES,
  REVEAL_DURATION_MS,
  ROUND_COUNT,
  ROUND_DURATION_MS,
  type Match,
  type MatchPlayer,
  type PlayerIndex,
} from './match';
import {
  createRoundClosedMessage,
  createRoundMessage,
  createScoreMessage,
  getCurrentQuestion,
  listStateMessages,
} from './matchMessages';

const CORRECT_ANSWER_POINTS = 10;

export type PlayerAction =
  | { type: 'answer'; round: number; choice: number }
  /** `silentForMs` is how long the connection had been dead when that was noticed. */
  | { type: 'disconnect'; silentForMs?: number }
  | { type: 'leave' | 'reconnect' };
export type MatchEvent = { type: 'tick' } | (PlayerAction & { playerIndex: PlayerIndex });

export interface MatchTransition {
  match: Match;
  messages: { playerIndex: PlayerIndex; message: ServerMessage }[];
}

// The functions below change `transition`, which `applyMatchEvent` creates as a private copy of the match.

function sendToBoth(
  { match, messages }: MatchTransition,
  createMessage: (match: Match, playerIndex: PlayerIndex) => ServerMessage,
): void {
  for (const playerIndex of PLAYER_INDEXES) messages.push({ playerIndex, message: createMessage(match, playerIndex) });
}

/** A player forfeits after being disconnected for more than the timeout. */
function getForfeitTime({ disconnectedAt }: MatchPlayer): number {
  return disconnectedAt === undefined ? Infinity : disconnectedAt + FORFEIT_TIMEOUT_MS + 1;
}

/** The next time at which the match changes without a player's action. */
export function getNextDeadline({ outcome, phaseEndsAt, players }: Match): number {
  return outcome ? Infinity : Math.min(phaseEndsAt, getForfeitTime(players[0]), getForfeitTime(players[1]));
}

function forfeitMatch(match: Match, playerIndex: PlayerIndex): void {
  match.outcome = { status: 'abandoned', winnerIndex: getOpponentIndex(playerIndex) };
}

function finishIfBothConnected(match: Match): void {
  if (match.phase !== 'awaitingReturn' || match.players.some((player) => player.disconnectedAt !== undefined)) return;
  const lead = match.players[0].score - match.players[1].score;
  const leaderIndex = lead > 0 ? 0 : 1;
  match.outcome = { status: 'finished', winnerIndex: lead === 0 ? null : leaderIndex };
}

function closeRound(transition: MatchTransition, at: number): void {
  transition.match.phase = 'reveal';
  transition.match.phaseEndsAt = at + REVEAL_DURATION_MS;
  sendToBoth(transition, createRoundClosedMessage);
}

function passDeadline(transition: MatchTransition, now: number): void {
  const { match } = transition;
  const deadline = getNextDeadline(match);
  const forfeitingIndex = PLAYER_INDEXES.find((playerIndex) => getForfeitTime(match.players[playerIndex]) === deadline);
  if (forfeitingIndex !== undefined) {
    forfeitMatch(match, forfeitingIndex);
  } else if (match.phase === 'question') {
    closeRound(transition, deadline);
  } else if (match.round < ROUND_COUNT) {
    match.round++;
    match.phase = 'question';
    match.phaseEndsAt = now + ROUND_DURATION_MS;
    for (const player of match.players) player.choice = undefined;
    sendToBoth(transition, (current, playerIndex) => createRoundMessage(current, playerIndex, now));
  } else {
    match.phase = 'awaitingReturn';
    match.phaseEndsAt = Infinity;
    finishIfBothConnected(match);
  }
}

function applyAnswer(
  transition: MatchTransition,
  playerIndex: PlayerIndex,
  round: number,
  choice: number,
  now: number,
): void {
  const { match, messages } = transition;
  const player = match.players[playerIndex];
  if (match.phase !== 'question' || round !== match.round || player.choice !== undefined) {
    messages.push({
      playerIndex,
      message: { type: 'error', code: 'out_of_turn', message: `Round ${round} is not open or is already answered` },
    });
    return;
  }
  player.choice = choice;
  if (choice === getCurrentQuestion(match, playerIndex).answerIndex) {
    player.score += CORRECT_ANSWER_POINTS + Math.floor((match.phaseEndsAt - now) / 1000);
    player.correctCount++;
  }
  sendToBoth(transition, createScoreMessage);
  if (match.players.every((candidate) => candidate.choice !== undefined)) closeRound(transition, now);
}

/** Returns the match after `event` at time `now`, with the messages to send. `current` is not changed. */
export function applyMatchEvent(current: Match, event: MatchEvent, now: number): MatchTransition {
  const transition: MatchTransition = {
    match: { ...current, players: [{ ...current.players[0] }, { ...current.players[1] }] },
    messages: [],
  };
  const { match, messages } = transition;
  while (getNextDeadline(match) <= now) passDeadline(transition, now);
  if (match.outcome || event.type === 'tick') return transition;

  const { playerIndex } = event;
  const player = match.players[playerIndex];
  const opponentIndex = getOpponentIndex(playerIndex);
  switch (event.type) {
    case 'answer':
      applyAnswer(transition, playerIndex, event.round, event.choice, now);
      break;
    case 'leave':
      forfeitMatch(match, playerIndex);
      break;
    case 'disconnect':
      player.disconnectedAt ??= now - (event.silentForMs ?? 0);
      messages.push({ playerIndex: opponentIndex, message: { type: 'opponentDisconnected' } });
      break;
    case 'reconnect':
      if (player.disconnectedAt !== undefined)
        messages.push({ playerIndex: opponentIndex, message: { type: 'opponentReconnected' } });
      player.disconnectedAt = undefined;
      messages.push(...listStateMessages(match, playerIndex, now).map((message) => ({ playerIndex, message })));
      finishIfBothConnected(match);
      break;
  }
  return transition;
}
