import type { StudySettings } from './study/settings';
import { DAY_MS } from './study/studyDay';
import { normalizeText } from './text';

export const HANDLE_PATTERN = /^[a-z0-9_]{3,20}$/;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_LIFETIME_MINUTES = 15;
export const FREE_AI_LIMIT = 20;
export const PREMIUM_AI_LIMIT = 200;

/** What other learners may see. */
export interface PublicProfile {
  uid: string;
  handle: string;
  rating: number;
  weeklyPoints: number;
}

export interface AiUsage {
  /** The UTC date, as YYYY-MM-DD, that `count` is for. */
  day: string;
  count: number;
  limit: number;
}

export interface Profile extends PublicProfile, StudySettings {
  startBand: number;
  premium: boolean;
  createdAt: number;
  followerCount: number;
  followingCount: number;
  aiUsage: AiUsage;
}

/** Accepts a handle as people type it: in any case, with a leading @. */
export function normalizeHandle(text: string): string {
  return normalizeText(text).replace(/^@/, '');
}

/** Accepts a code as people type or paste it: with spaces, hyphens or full-width digits. */
export function normalizeSignInCode(text: string): string {
  return normalizeText(text).replace(/[\s-]/g, '');
}

export function getUtcDate(at: number): string {
  return new Date(at).toISOString().slice(0, 10);
}

export function getAiLimit(isPremium: boolean): number {
  return isPremium ? PREMIUM_AI_LIMIT : FREE_AI_LIMIT;
}

export function countAiRequestsLeft(usage: AiUsage, now: number): number {
  return getUtcDate(now) > usage.day ? usage.limit : Math.max(0, usage.limit - usage.count);
}

/** The UTC date of the Monday that starts the ranking week containing `at`. */
export function getWeekStart(at: number): string {
  const daysSinceMonday = (new Date(at).getUTCDay() + 6) % 7;
  return getUtcDate(at - daysSinceMonday * DAY_MS);
}
