import type { BattlePlayer, ServerMessage, ServerMessageOf } from '@rootling/domain/contracts';

export interface Round {
  number: number;
  wordId: string;
  options: string[];
  /** On this device's clock. */
  endsAt: number;
  choice?: number;
  answerIndex?: number;
}

export interface MatchActivity {
  stage: 'match';
  battleId: string;
  opponent: BattlePlayer;
  /** Undefined during the countdown. */
  round?: Round;
  yourScore: number;
  opponentScore: number;
  isOpponentConnected: boolean;
}

export type EndReason = ServerMessageOf<'searchEnded'>['reason'] | 'aborted' | 'failed';

export type BattleActivity =
  | { stage: 'idle' }
  /** Without an `opponent`, a quick match. */
  | { stage: 'searching'; opponent?: BattlePlayer }
  | { stage: 'ended'; reason: EndReason; opponent?: BattlePlayer }
  | MatchActivity
  | { stage: 'result'; result: ServerMessageOf<'result'> };

export interface BattleState {
  connection: 'connecting' | 'open' | 'closed' | 'replaced';
  activity: BattleActivity;
  challengers: BattlePlayer[];
}

export const INITIAL_BATTLE_STATE: BattleState = {
  connection: 'connecting',
  activity: { stage: 'idle' },
  challengers: [],
};

function applyMatchMessage(match: MatchActivity, message: ServerMessage, now: number): BattleActivity {
  switch (message.type) {
    case 'round':
      return {
        ...match,
        round: {
          number: message.round,
          wordId: message.wordId,
          options: message.options,
          endsAt: now + message.timeLeftMs,
          choice: message.yourChoice,
        },
      };
    case 'roundClosed':
      return { ...match, round: match.round && { ...match.round, answerIndex: message.answerIndex } };
    case 'score':
      return { ...match, yourScore: message.yourScore, opponentScore: message.opponentScore };
    case 'opponentDisconnected':
    case 'opponentReconnected':
      return { ...match, isOpponentConnected: message.type === 'opponentReconnected' };
    case 'aborted':
      return { stage: 'ended', reason: 'aborted' };
    default:
      return match;
  }
}

export function applyServerMessage(state: BattleState, message: ServerMessage, now: number): BattleState {
  const { activity, challengers } = state;
  switch (message.type) {
    case 'pong':
      return state;
    case 'ready':
      return { ...state, connection: 'open' };
    case 'challenged':
      return { ...state, challengers: [...challengers, message.challenger] };
    case 'challengeWithdrawn':
      return { ...state, challengers: challengers.filter(({ uid }) => uid !== message.uid) };
    case 'searchEnded':
    case 'error':
      if (activity.stage !== 'searching') return state;
      return {
        ...state,
        activity: { ...activity, stage: 'ended', reason: message.type === 'error' ? 'failed' : message.reason },
      };
    case 'matched':
      return {
        ...state,
        challengers: [],
        activity: {
          stage: 'match',
          battleId: message.battleId,
          opponent: message.opponent,
          yourScore: 0,
          opponentScore: 0,
          isOpponentConnected: true,
        },
      };
    case 'result':
      return { ...state, activity: { stage: 'result', result: message } };
    default:
      return activity.stage === 'match' ? { ...state, activity: applyMatchMessage(activity, message, now) } : state;
  }
}
