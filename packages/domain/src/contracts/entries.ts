import { z } from 'zod';
import {
  GRAMMAR_TOPICS,
  MORPHEME_KINDS,
  ORIGIN_LANGUAGES,
  PARTS_OF_SPEECH,
  WORD_GOALS,
  type GrammarItem,
  type Morpheme,
  type Word,
} from '../catalogue/types';
import type { LocalizedText } from '../languages';
import { bandSchema, createTextSchema, entryIdSchema } from './primitives';

const sentenceSchema = createTextSchema(400).trim().min(1);
const latinSchema = sentenceSchema.regex(/[A-Za-zÀ-ɏḀ-ỿ]/, 'must be written in Latin script');
const hanSchema = sentenceSchema.regex(/[\u3400-\u9fff]/, 'must be written in Chinese characters');
const spellingSchema = z
  .string()
  .max(40)
  .regex(/^[a-z][a-z -]*$/, 'must consist of lower-case letters');

const translationsSchema = z.strictObject({
  en: latinSchema,
  es: latinSchema,
  fr: latinSchema,
  de: latinSchema,
  it: latinSchema,
  pt: latinSchema,
  ru: sentenceSchema.regex(/[\u0400-\u04ff]/, 'must be written in Cyrillic'),
  ja: sentenceSchema.regex(/[\u3040-\u30ff\u3400-\u9fff]/, 'must be written in kana or kanji'),
  ko: sentenceSchema.regex(/[\uac00-\ud7af]/, 'must be written in Hangul'),
  'zh-Hans': hanSchema,
  'zh-Hant': hanSchema,
  vi: latinSchema,
  id: latinSchema,
});
const completeTextSchema: z.ZodType<LocalizedText> = translationsSchema;

export const wordSchema: z.ZodType<Word> = z
  .strictObject({
    id: entryIdSchema,
    lemma: z
      .string()
      .max(40)
      .regex(/^[A-Za-z][a-z]*$/, 'must consist of letters, of which only the first may be a capital'),
    ipa: z
      .string()
      .max(60)
      .regex(/^[a-zɑæɔəɛɜɪʊʌðθŋʃʒɡˈˌ]+$/, 'must consist of General American IPA symbols, without slashes'),
    pos: z.enum(PARTS_OF_SPEECH),
    band: bandSchema,
    frequency: z.int().min(1).max(9),
    goals: z.array(z.enum(WORD_GOALS)).max(WORD_GOALS.length),
    definition: completeTextSchema,
    example: sentenceSchema,
    morphemeIds: z.array(entryIdSchema).min(1).max(8),
    segments: z
      .array(z.strictObject({ text: z.string().min(1).max(40), morphemeId: entryIdSchema.optional() }))
      .min(1)
      .max(10),
    origin: z.array(z.strictObject({ lang: z.enum(ORIGIN_LANGUAGES), form: createTextSchema(60).min(1) })).max(3),
    story: sentenceSchema,
    spellings: z.array(spellingSchema).max(5).optional(),
    forms: z.array(spellingSchema).max(10).optional(),
    audioUrl: createTextSchema(500)
      .pipe(z.url({ protocol: /^https?$/ }))
      .optional(),
    synonymIds: z.array(entryIdSchema).optional(),
    retired: z.boolean().optional(),
  })
  .meta({ id: 'Word' });

export const morphemeSchema: z.ZodType<Morpheme> = z
  .strictObject({
    id: entryIdSchema,
    form: spellingSchema,
    kind: z.enum(MORPHEME_KINDS),
    variants: z.array(spellingSchema).max(30),
    originLang: z.enum(ORIGIN_LANGUAGES),
    source: createTextSchema(60).min(1),
    meaning: completeTextSchema,
    note: translationsSchema.partial().required({ en: true }).optional(),
    twinIds: z.array(entryIdSchema).max(10).optional(),
    lookalikeIds: z.array(entryIdSchema).max(10).optional(),
    synonymIds: z.array(entryIdSchema).optional(),
    retired: z.boolean().optional(),
  })
  .meta({ id: 'Morpheme' });

export const grammarItemSchema: z.ZodType<GrammarItem> = z
  .strictObject({
    id: entryIdSchema,
    topic: z.enum(GRAMMAR_TOPICS),
    prompt: sentenceSchema,
    options: z.array(createTextSchema(80).trim().min(1)).min(2).max(4),
    answerIndex: z.int().min(0, 'must point at one of the options'),
    explanation: completeTextSchema,
    retired: z.boolean().optional(),
  })
  .meta({ id: 'GrammarItem' });
