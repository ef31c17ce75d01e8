import { z } from 'zod';
import { ATTEMPT_KINDS, LOG_ACTIONS } from '../study/log';
import { MAX_NOTE_LENGTH } from '../study/savedWords';
import { CARD_STATES, MAX_INTERVAL_DAYS } from '../study/scheduler';
import { GOALS, MAX_DAILY_NEW, MIN_DAILY_NEW } from '../study/settings';
import { MAX_SYNC_CHANGES, SETTINGS_KEY, type SyncRecord, type SyncResponse } from '../sync/records';
import type { Endpoint } from './endpoint';
import { bandSchema, createTextSchema, formatIssues, languageSchema, timestampSchema } from './primitives';

const keySchema = createTextSchema(80).min(1);
const countSchema = z.int().min(0).max(1_000_000);
const studyDaySchema = z.int().min(-1).max(100_000_000);
const utcOffsetSchema = z.int().min(-1440).max(1440);

export const studySettingsSchema = z.object({
  displayLang: languageSchema,
  goal: z.enum(GOALS),
  level: bandSchema,
  dailyNew: z.int().min(MIN_DAILY_NEW).max(MAX_DAILY_NEW),
});

const cardSchema = z.object({
  wordId: keySchema,
  state: z.enum(CARD_STATES),
  ease: z.number().min(1.3).max(1000),
  intervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS),
  due: timestampSchema,
  dueDay: studyDaySchema,
  reps: countSchema,
  lapses: countSchema,
});
const savedWordSchema = z.object({
  wordId: keySchema,
  custom: z.boolean(),
  note: createTextSchema(MAX_NOTE_LENGTH),
  addedAt: timestampSchema,
});
const logEntrySchema = z.object({
  wordId: keySchema,
  action: z.enum(LOG_ACTIONS),
  intervalDays: countSchema,
  at: timestampSchema,
  studyDay: studyDaySchema,
  utcOffsetMinutes: utcOffsetSchema,
});
const attemptSchema = z.object({
  kind: z.enum(ATTEMPT_KINDS),
  topic: createTextSchema(40),
  items: countSchema,
  correct: countSchema,
  at: timestampSchema,
});
const dayTotalsSchema = z.object({
  studyDay: studyDaySchema,
  utcOffsetMinutes: utcOffsetSchema,
  learnedCount: countSchema,
  reviewCount: countSchema,
  passCount: countSchema,
  practiceCount: countSchema,
});

const versionSchema = z.object({
  key: keySchema,
  updatedAt: timestampSchema,
  changeId: keySchema,
  provisional: z.boolean(),
});

const syncRecordSchema: z.ZodType<SyncRecord> = z
  .discriminatedUnion('kind', [
    versionSchema.extend({ kind: z.literal('settings'), key: z.literal(SETTINGS_KEY), value: studySettingsSchema }),
    versionSchema.extend({ kind: z.literal('card'), value: cardSchema.nullable() }),
    versionSchema.extend({ kind: z.literal('knownWord'), value: z.object({ markedAt: timestampSchema }).nullable() }),
    versionSchema.extend({ kind: z.literal('savedWord'), value: savedWordSchema.nullable() }),
    versionSchema.extend({ kind: z.literal('logEntry'), value: logEntrySchema.nullable() }),
    versionSchema.extend({ kind: z.literal('attempt'), value: attemptSchema.nullable() }),
    versionSchema.extend({ kind: z.literal('dayTotals'), value: dayTotalsSchema.nullable() }),
  ])
  .refine(
    (record) =>
      (record.kind !== 'card' && record.kind !== 'savedWord') || !record.value || record.value.wordId === record.key,
    'key must equal value.wordId',
  )
  .meta({ id: 'SyncRecord' });

/** Checks each change on its own, so that one bad row is refused alone. A guest's settings become provisional. */
export function parseSyncChanges(
  rawChanges: readonly unknown[],
  source: 'account' | 'guest',
): { changes: SyncRecord[]; refused: SyncResponse['refused'] } {
  const changes: SyncRecord[] = [];
  const refused: SyncResponse['refused'] = [];
  rawChanges.forEach((rawChange, index) => {
    const { data: change, error } = syncRecordSchema.safeParse(rawChange);
    if (error) refused.push({ index, reason: formatIssues(error) });
    else changes.push(source === 'guest' && change.kind === 'settings' ? { ...change, provisional: true } : change);
  });
  return { changes, refused };
}

const syncRequestSchema = z.object({
  cursor: z.int().min(0),
  changes: z.array(z.unknown().describe('SyncRecord')).max(MAX_SYNC_CHANGES),
});

const syncResponseSchema: z.ZodType<SyncResponse> = z.object({
  acknowledged: z.array(z.string()),
  refused: z.array(z.object({ index: z.int(), reason: z.string() })),
  records: z.array(syncRecordSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});

export const syncEndpoints = {
  syncCards: {
    method: 'post',
    path: '/cards/sync',
    summary: "Merges a device's changes and gives the next page of records after `cursor`.",
    input: syncRequestSchema,
    output: syncResponseSchema,
  },
  syncGuest: {
    method: 'post',
    path: '/sync/guest',
    summary: "Uploads a guest's data. It works as `/cards/sync` does, but never replaces the account's settings.",
    input: syncRequestSchema,
    output: syncResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
