import type { Catalogue } from '../catalogue/Catalogue';
import type { BattlePlayer } from '../contracts/battle';
import type { Language } from '../languages';
import { createMeaningQuestion } from '../quiz/createQuestion';
import type { MeaningQuestion } from '../quiz/types';
import { iterateShuffled, type Random } from '../random';

export const ROUND_COUNT = 10;
export const ROUND_DURATION_MS = 10_000;
export const COUNTDOWN_DURATION_MS = 2000;
export const REVEAL_DURATION_MS = 1200;
export const FORFEIT_TIMEOUT_MS = 15_000;

/** The WebSocket subprotocol. A browser sends its token as a second one, `bearer.<token>`. */
export const BATTLE_PROTOCOL = 'rootling.v1';
/** The close code for a socket whose account has connected again elsewhere. */
export const REPLACED_CLOSE_CODE = 4000;

export const PLAYER_INDEXES = [0, 1] as const;
export type PlayerIndex = 0 | 1;
export type Pair<Value> = [Value, Value];

export interface MatchPlayer {
  profile: BattlePlayer;
  questions: readonly MeaningQuestion[];
  score: number;
  correctCount: number;
  /** The option chosen in the current round. */
  choice?: number;
  disconnectedAt?: number;
}

export interface MatchOutcome {
  status: 'finished' | 'abandoned';
  /** Null for a draw. */
  winnerIndex: PlayerIndex | null;
}

export interface Match {
  id: string;
  players: Pair<MatchPlayer>;
  /** 0 during the countdown, then 1 to 10. */
  round: number;
  /** `awaitingReturn` follows the last round while a player is disconnected. */
  phase: 'countdown' | 'question' | 'reveal' | 'awaitingReturn';
  phaseEndsAt: number;
  /** Set once the match has ended. */
  outcome?: MatchOutcome;
}

export interface Entrant extends BattlePlayer {
  language: Language;
  startBand: number;
}

export function getOpponentIndex(playerIndex: PlayerIndex): PlayerIndex {
  return playerIndex === 0 ? 1 : 0;
}

/** Both players get the same words, from midway between their bands, each with options in their own language. */
export function createMatch(
  id: string,
  entrants: Pair<Entrant>,
  catalogue: Catalogue,
  random: Random,
  now: number,
): Match {
  const band = Math.round((entrants[0].startBand + entrants[1].startBand) / 2);
  const rounds: Pair<MeaningQuestion>[] = [];
  for (const word of iterateShuffled(catalogue.listWordsByBand(band), random)) {
    const [first, second] = entrants.map(({ language }) =>
      createMeaningQuestion(word, { catalogue, language, random }),
    );
    if (first && second) rounds.push([first, second]);
    if (rounds.length === ROUND_COUNT) break;
  }
  if (rounds.length < ROUND_COUNT)
    throw new Error(`Band ${band} has fewer than ${ROUND_COUNT} words that allow a meaning question`);

  function createPlayer(playerIndex: PlayerIndex): MatchPlayer {
    const { uid, handle, rating } = entrants[playerIndex];
    return {
      profile: { uid, handle, rating },
      questions: rounds.map((questions) => questions[playerIndex]),
      score: 0,
      correctCount: 0,
    };
  }
  return {
    id,
    players: [createPlayer(0), createPlayer(1)],
    round: 0,
    phase: 'countdown',
    phaseEndsAt: now + COUNTDOWN_DURATION_MS,
  };
}
