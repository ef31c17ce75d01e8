import type { Language } from '../languages';

export const GOALS = ['exam', 'travel', 'work', 'general'] as const;
export type Goal = (typeof GOALS)[number];

export const MIN_DAILY_NEW = 5;
export const MAX_DAILY_NEW = 30;

export interface StudySettings {
  displayLang: Language;
  goal: Goal;
  level: number;
  dailyNew: number;
}

export const DEFAULT_SETTINGS: StudySettings = { displayLang: 'en', goal: 'general', level: 2, dailyNew: 10 };

const GOAL_BASE_BAND: Record<Goal, number> = { travel: 1, general: 2, work: 2, exam: 3 };

export function getStartBand({ goal, level }: Pick<StudySettings, 'goal' | 'level'>): number {
  return Math.min(6, Math.max(1, GOAL_BASE_BAND[goal] + level - 2));
}
