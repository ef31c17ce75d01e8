import type { DayTotals, LogEntry, QuizAttempt } from '../study/log';
import type { SavedWord } from '../study/savedWords';
import type { Card } from '../study/scheduler';
import type { StudySettings } from '../study/settings';
import type { KnownWord } from '../study/studyData';

export interface RecordValues {
  settings: StudySettings;
  card: Card;
  knownWord: KnownWord;
  savedWord: SavedWord;
  logEntry: LogEntry;
  attempt: QuizAttempt;
  dayTotals: DayTotals;
}

export type RecordKind = keyof RecordValues;

export const RECORD_KINDS = [
  'settings',
  'card',
  'knownWord',
  'savedWord',
  'logEntry',
  'attempt',
  'dayTotals',
] as const satisfies RecordKind[];

/** The key of a learner's one `settings` record. */
export const SETTINGS_KEY = 'study';

export interface RecordVersion {
  updatedAt: number;
  /** Unique to one local change, so that the server recognises a retry. */
  changeId: string;
  /** A provisional record, such as a card that was only met, fills a gap but never replaces another value. */
  provisional: boolean;
}

/** One version of one item of a learner's data. A null `value` marks a deletion. */
export type SyncRecord<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: RecordVersion & { kind: K; key: string; value: RecordValues[K] | null };
}[Kind];

/** The one merge rule, used by the app and the server. On a tie the current version stays. */
export function shouldReplace(current: SyncRecord | undefined, incoming: SyncRecord): boolean {
  if (!current) return true;
  const involvesDeletion = current.value === null || incoming.value === null;
  if (!involvesDeletion && (current.provisional || incoming.provisional)) return !incoming.provisional;
  return incoming.updatedAt > current.updatedAt;
}

/** A local change is always stamped later than the version it replaces, even when the device's clock is behind. */
export function getNextTimestamp(current: RecordVersion | undefined, now: number): number {
  return Math.max(now, (current?.updatedAt ?? 0) + 1);
}

export const MAX_SYNC_CHANGES = 500;
export const SYNC_PAGE_SIZE = 2000;

export interface SyncResponse {
  /** Changes that the server has settled, whether they won or lost the merge. */
  acknowledged: string[];
  /** Changes that failed validation, by their index in the request. */
  refused: { index: number; reason: string }[];
  /** Records newer than the request's cursor, and the stored version of each change that lost or was restamped. */
  records: SyncRecord[];
  /** Lower than the request's cursor when the server has lost records, as after a restore from a backup. */
  cursor: number;
  hasMore: boolean;
}
