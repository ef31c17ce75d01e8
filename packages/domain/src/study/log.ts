import { GRADES } from './scheduler';
import type { StudyMoment } from './studyDay';

/** `learn` creates a card. `practice` is a quiz answer that changed no card. */
export const LOG_ACTIONS = [...GRADES, 'learn', 'practice'] as const;
export const ATTEMPT_KINDS = ['vocab', 'grammar', 'photo', 'battle'] as const;

export type LogAction = (typeof LOG_ACTIONS)[number];
export type AttemptKind = (typeof ATTEMPT_KINDS)[number];

export interface LogEntry extends StudyMoment {
  wordId: string;
  action: LogAction;
  /** The card's interval after the action; 0 for `practice`. */
  intervalDays: number;
}

export interface QuizAttempt {
  kind: AttemptKind;
  /** The grammar topic; empty for other kinds. */
  topic: string;
  items: number;
  correct: number;
  at: number;
}

export interface DayTotals {
  studyDay: number;
  utcOffsetMinutes: number;
  learnedCount: number;
  reviewCount: number;
  passCount: number;
  practiceCount: number;
}

/** Summer time moves the offset by one hour, so a larger move east means travel. */
const MIN_TRAVEL_OFFSET_MINUTES = 120;

function convertToDayTotals({ studyDay, utcOffsetMinutes, action }: LogEntry): DayTotals {
  const isReview = action !== 'learn' && action !== 'practice';
  return {
    studyDay,
    utcOffsetMinutes,
    learnedCount: action === 'learn' ? 1 : 0,
    reviewCount: isReview ? 1 : 0,
    passCount: isReview && action !== 'again' ? 1 : 0,
    practiceCount: action === 'practice' ? 1 : 0,
  };
}

function addDayTotals(totalsByDay: Map<number, DayTotals>, addend: DayTotals): void {
  const sum = totalsByDay.get(addend.studyDay);
  if (!sum) {
    totalsByDay.set(addend.studyDay, { ...addend });
    return;
  }
  sum.utcOffsetMinutes = Math.max(sum.utcOffsetMinutes, addend.utcOffsetMinutes);
  sum.learnedCount += addend.learnedCount;
  sum.reviewCount += addend.reviewCount;
  sum.passCount += addend.passCount;
  sum.practiceCount += addend.practiceCount;
}

/** Totals by study day, from the log and from the `archivedTotals` of entries that have left it. */
export function sumDayTotals(log: Iterable<LogEntry>, archivedTotals: Iterable<DayTotals>): Map<number, DayTotals> {
  const totalsByDay = new Map<number, DayTotals>();
  for (const totals of archivedTotals) addDayTotals(totalsByDay, totals);
  for (const entry of log) addDayTotals(totalsByDay, convertToDayTotals(entry));
  return totalsByDay;
}

/**
 * Counts consecutive study days with activity, up to `now`. An empty today does not end the streak,
 * and neither does a single date that an eastward flight skipped.
 */
export function countStreak(totalsByDay: ReadonlyMap<number, DayTotals>, now: StudyMoment): number {
  function findPreviousDay(later: Pick<DayTotals, 'studyDay' | 'utcOffsetMinutes'>): DayTotals | undefined {
    const beforeGap = totalsByDay.get(later.studyDay - 2);
    const hasFlownEast = beforeGap && later.utcOffsetMinutes - beforeGap.utcOffsetMinutes >= MIN_TRAVEL_OFFSET_MINUTES;
    return totalsByDay.get(later.studyDay - 1) ?? (hasFlownEast ? beforeGap : undefined);
  }

  let streak = totalsByDay.has(now.studyDay) ? 1 : 0;
  for (let day = findPreviousDay(now); day; day = findPreviousDay(day)) streak++;
  return streak;
}
