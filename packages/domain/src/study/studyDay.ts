export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const STUDY_DAY_START_HOUR = 4;

/** An instant together with the wall clock that the learner saw. */
export interface Moment {
  /** Milliseconds since the Unix epoch. */
  at: number;
  /** Minutes east of UTC. */
  utcOffsetMinutes: number;
}

export interface StudyMoment extends Moment {
  /** Days since 1970-01-01, where each day starts at 04:00 on the wall clock. */
  studyDay: number;
}

function getWallClockStudyDay({ at, utcOffsetMinutes }: Moment): number {
  return Math.floor((at + utcOffsetMinutes * MINUTE_MS - STUDY_DAY_START_HOUR * HOUR_MS) / DAY_MS);
}

/**
 * Flying west can put the wall clock on the day before one that the learner has already studied.
 * The later day then stays current, so the earlier one grants no second allowance.
 */
export function resolveStudyMoment(moment: Moment, hasStudiedOn: (studyDay: number) => boolean): StudyMoment {
  const wallClockDay = getWallClockStudyDay(moment);
  return { ...moment, studyDay: hasStudiedOn(wallClockDay + 1) ? wallClockDay + 1 : wallClockDay };
}

/** Midnight UTC on the calendar date of `studyDay`. Format it with `timeZone: 'UTC'`. */
export function getStudyDayDate(studyDay: number): Date {
  return new Date(studyDay * DAY_MS);
}
