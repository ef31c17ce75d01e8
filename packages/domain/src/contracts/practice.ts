import { z } from 'zod';
import { MAX_PHOTO_BYTES, MAX_QUESTION_LENGTH, MAX_SENTENCE_LENGTH, MAX_TUTOR_HISTORY } from '../practice';
import type { Question } from '../quiz/types';
import { aiUsageSchema } from './account';
import type { Endpoint } from './endpoint';
import { createTextSchema, entryIdSchema, languageSchema } from './primitives';

const MAX_AUDIO_BYTES = 2 * 1024 * 1024;

const choiceFields = {
  wordId: z.string(),
  options: z.array(z.object({ id: z.string(), text: z.string() })),
  answerIndex: z.int(),
};

const questionSchema: z.ZodType<Question> = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('meaning'), ...choiceFields }),
    z.object({ type: z.literal('morpheme'), morphemeId: z.string(), ...choiceFields }),
    z.object({
      type: z.literal('build'),
      wordId: z.string(),
      clue: z.string(),
      tiles: z.array(z.object({ text: z.string(), morphemeId: z.string().optional() })),
      slotCount: z.int(),
    }),
    z.object({
      type: z.literal('spell'),
      wordId: z.string(),
      clue: z.string(),
      acceptedSpellings: z.array(z.string()),
    }),
  ])
  .meta({ id: 'Question' });

export const practiceEndpoints = {
  askTutor: {
    method: 'post',
    path: '/ai/ask',
    summary:
      'Answers a question, at the cost of one AI request. `wordId` is the word under discussion; `history` holds the latest exchanges.',
    input: z.object({
      question: createTextSchema(MAX_QUESTION_LENGTH).trim().min(1),
      wordId: entryIdSchema.optional(),
      lang: languageSchema.default('en'),
      history: z
        .array(z.object({ question: createTextSchema(MAX_QUESTION_LENGTH), answer: createTextSchema(10_000) }))
        .max(MAX_TUTOR_HISTORY)
        .default([]),
    }),
    output: z.object({
      answer: z.string(),
      source: z.enum(['catalogue', 'model', 'unsupported']),
      wordIds: z.array(z.string()),
      aiUsage: aiUsageSchema,
    }),
  },
  createPhotoQuestions: {
    method: 'post',
    path: '/ai/photo',
    summary:
      'Makes 5 questions from a photo, at the cost of one AI request. Both lists are empty when it has no readable English.',
    upload: { field: 'photo', maxBytes: MAX_PHOTO_BYTES },
    input: z.object({ lang: languageSchema.optional() }),
    output: z.object({ questions: z.array(questionSchema), words: z.array(z.string()), aiUsage: aiUsageSchema }),
  },
  scorePronunciation: {
    method: 'post',
    path: '/pronounce',
    access: 'public',
    summary:
      'Scores a recording (AAC, Opus or WAV) of a word. `heard` is empty for silence. With a session, the score is stored.',
    upload: { field: 'audio', maxBytes: MAX_AUDIO_BYTES },
    input: z.object({ wordId: entryIdSchema }),
    output: z.object({ score: z.int(), heard: z.string(), passed: z.boolean() }),
  },
  checkSentence: {
    method: 'post',
    path: '/grammar/check',
    access: 'public',
    summary: 'Finds problems in English text. `start` and `end` are UTF-16 offsets, and `replacement` fixes that span.',
    input: z.object({
      text: createTextSchema(MAX_SENTENCE_LENGTH).regex(/\S/, 'must not be blank'),
      lang: languageSchema.default('en'),
    }),
    output: z.object({
      problems: z.array(
        z.object({
          start: z.int(),
          end: z.int(),
          ruleId: z.string(),
          replacement: z.string().nullable(),
          explanation: z.string(),
        }),
      ),
    }),
  },
} as const satisfies Record<string, Endpoint>;
