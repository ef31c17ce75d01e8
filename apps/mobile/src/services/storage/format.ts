import type { AttemptKind, RecordKind, StudyMoment, SyncRecord } from '@rootling/domain';

/** Raise this, and migrate in `parseStoredValue`, whenever a stored value changes shape. */
const FORMAT_VERSION = 1;

/** `isPending` is the sync queue: it stays set until the server acknowledges this version. */
export type LocalRecord<Kind extends RecordKind = RecordKind> = SyncRecord<Kind> & { isPending: boolean };

export interface RecordAddress {
  kind: RecordKind;
  key: string;
}

export interface QuizAnswer {
  wordId: string;
  isCorrect: boolean;
  moment: StudyMoment;
}

/** A quiz whose answers are saved but not yet applied to cards. */
export interface OpenQuiz {
  kind: AttemptKind;
  isPractice: boolean;
  answers: QuizAnswer[];
}

/** The part of a learner's data that never leaves the device. */
export interface LocalState {
  syncCursor: number;
  /** Set after an unreadable value, so that the next sync fetches every record again. */
  needsFullPull: boolean;
  openQuiz: OpenQuiz | null;
}

export const INITIAL_LOCAL_STATE: LocalState = { syncCursor: 0, needsFullPull: false, openQuiz: null };

export class NewerFormatError extends Error {}

export function serializeStoredValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Throws a `NewerFormatError` for a later release's value, and another error for an unreadable one. */
export function parseStoredValue(text: string): unknown {
  const { version, data } = JSON.parse(text) as { version?: unknown; data?: unknown };
  if (typeof version === 'number' && version > FORMAT_VERSION)
    throw new NewerFormatError(`Stored format version ${version} is newer than ${FORMAT_VERSION}`);
  if (version !== FORMAT_VERSION || typeof data !== 'object' || data === null)
    throw new TypeError('The stored value has no version or no data');
  return data;
}
