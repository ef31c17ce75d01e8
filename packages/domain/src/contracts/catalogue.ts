import { z } from 'zod';
import { GRAMMAR_TOPICS } from '../catalogue/types';
import { MAX_CUSTOM_WORD_LENGTH } from '../study/savedWords';
import { createQueryIntegerSchema, emptySchema, type Endpoint } from './endpoint';
import { grammarItemSchema, morphemeSchema, wordSchema } from './entries';
import { createTextSchema, entryIdSchema } from './primitives';

export const catalogueEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 while the server can reach its database.',
    input: emptySchema,
    output: z.object({ status: z.literal('ok'), hasVoice: z.boolean() }),
  },
  listWords: {
    method: 'get',
    path: '/words',
    access: 'public',
    summary: 'Lists the words of one band.',
    input: z.object({ band: createQueryIntegerSchema(1, 6) }),
    output: z.object({ words: z.array(wordSchema) }),
  },
  getMorpheme: {
    method: 'get',
    path: '/morphemes/:id',
    access: 'public',
    summary: 'Gives a morpheme and every word that contains it.',
    input: z.object({ id: entryIdSchema }),
    output: z.object({ morpheme: morphemeSchema, words: z.array(wordSchema) }),
  },
  lookUpWord: {
    method: 'get',
    path: '/dictionary',
    access: 'public',
    summary:
      'Looks up a lemma or British spelling. With no entry, `word` is null and `suggestions` lists likely lemmas.',
    input: z.object({ q: createTextSchema(200) }),
    output: z.object({ word: wordSchema.nullable(), suggestions: z.array(z.string()) }),
  },
  listGrammarItems: {
    method: 'get',
    path: '/grammar',
    access: 'public',
    summary: 'Lists the grammar items of one topic, or of all topics.',
    input: z.object({ topic: z.enum(GRAMMAR_TOPICS).optional() }),
    output: z.object({ items: z.array(grammarItemSchema) }),
  },
  getCatalogueUpdates: {
    method: 'get',
    path: '/catalogue/updates',
    access: 'public',
    summary: 'Gives the entries that editors have changed after revision `since`.',
    input: z.object({ since: createQueryIntegerSchema(0, 2 ** 31 - 1).default(0) }),
    output: z.object({
      revision: z.int(),
      words: z.array(wordSchema),
      morphemes: z.array(morphemeSchema),
      grammarItems: z.array(grammarItemSchema),
    }),
  },
  getSpeech: {
    method: 'get',
    path: '/speech',
    access: 'public',
    replyType: 'audio/wav',
    summary: "Speaks a word in the server's voice, for devices that have none.",
    input: z.object({ text: createTextSchema(MAX_CUSTOM_WORD_LENGTH).trim().min(1) }),
    output: z.instanceof(Uint8Array<ArrayBufferLike>),
  },
} as const satisfies Record<string, Endpoint>;
