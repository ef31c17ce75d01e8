import { DAY_MS, type StudyMoment } from './studyDay';

export const CARD_STATES = ['new', 'learning', 'review', 'mastered'] as const;
export const GRADES = ['again', 'hard', 'good', 'easy'] as const;

export type CardState = (typeof CARD_STATES)[number];
export type Grade = (typeof GRADES)[number];

export interface Card {
  wordId: string;
  state: CardState;
  ease: number;
  intervalDays: number;
  due: number;
  /** The study day that held `due` when it was set. Fixing it then keeps a change of time zone from moving the card. */
  dueDay: number;
  reps: number;
  lapses: number;
}

export const MAX_INTERVAL_DAYS = 36_500;
const MASTERED_INTERVAL_DAYS = 30;
const LAPSE_THRESHOLD = 8;

// Factors are in hundredths, because in floating point 25 * 2.2 rounds up to 56.
const INITIAL_EASE = 250;
const MIN_EASE = 130;
const AGAIN_EASE_PENALTY = 20;
const EASY_EASE_BONUS = 15;
const HARD_FACTOR = 120;
const EASY_FACTOR = 130;

function getDueFields(intervalDays: number, moment: StudyMoment): Pick<Card, 'intervalDays' | 'due' | 'dueDay'> {
  return { intervalDays, due: moment.at + intervalDays * DAY_MS, dueDay: moment.studyDay + intervalDays };
}

export function createCard(wordId: string, moment: StudyMoment): Card {
  return { wordId, state: 'new', ease: INITIAL_EASE / 100, ...getDueFields(1, moment), reps: 0, lapses: 0 };
}

export function gradeCard(card: Card, grade: Grade, moment: StudyMoment): Card {
  const ease = Math.round(card.ease * 100);
  if (grade === 'again') {
    const isLapse = card.state === 'review' || card.state === 'mastered';
    return {
      ...card,
      state: 'learning',
      ease: Math.max(MIN_EASE, ease - AGAIN_EASE_PENALTY) / 100,
      ...getDueFields(1, moment),
      reps: card.reps + 1,
      lapses: card.lapses + (isLapse ? 1 : 0),
    };
  }

  const factorInTenThousandths = { hard: HARD_FACTOR * 100, good: ease * 100, easy: ease * EASY_FACTOR }[grade];
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, Math.ceil((card.intervalDays * factorInTenThousandths) / 10_000));
  return {
    ...card,
    state: intervalDays >= MASTERED_INTERVAL_DAYS ? 'mastered' : 'review',
    ease: (grade === 'easy' ? ease + EASY_EASE_BONUS : ease) / 100,
    ...getDueFields(intervalDays, moment),
    reps: card.reps + 1,
  };
}

export function isDue(card: Card, studyDay: number): boolean {
  return card.dueDay <= studyDay;
}

/** True for the one grade that brings a card to its 8th lapse. */
export function hasReachedLapseLimit(before: Card | undefined, after: Card): boolean {
  return after.lapses === LAPSE_THRESHOLD && before?.lapses !== LAPSE_THRESHOLD;
}
