import { z } from 'zod';
import { emptySchema, type Endpoint } from './endpoint';
import { grammarItemSchema, morphemeSchema, wordSchema } from './entries';
import { entryIdSchema } from './primitives';

const MAX_BULK_ENTRIES = 1000;

const revisionSchema = z.object({ revision: z.int() });
const idSchema = z.object({ id: entryIdSchema });
const idListSchema = z.array(entryIdSchema).max(MAX_BULK_ENTRIES);

const catalogueEditSchema = z
  .strictObject({
    words: z.array(wordSchema).max(MAX_BULK_ENTRIES),
    morphemes: z.array(morphemeSchema).max(MAX_BULK_ENTRIES),
    grammarItems: z.array(grammarItemSchema).max(MAX_BULK_ENTRIES),
    retire: z.strictObject({ words: idListSchema, morphemes: idListSchema, grammarItems: idListSchema }).partial(),
  })
  .partial();

export type CatalogueEdit = z.output<typeof catalogueEditSchema>;

export const adminEndpoints = {
  editCatalogue: {
    method: 'post',
    path: '/admin/catalogue',
    access: 'admin',
    summary: 'Creates, replaces and retires many entries, all or nothing.',
    input: catalogueEditSchema,
    output: revisionSchema,
  },
  putWord: {
    method: 'put',
    path: '/admin/words/:id',
    access: 'admin',
    summary: 'Creates or replaces a word.',
    input: wordSchema,
    output: revisionSchema,
  },
  putMorpheme: {
    method: 'put',
    path: '/admin/morphemes/:id',
    access: 'admin',
    summary: 'Creates or replaces a morpheme.',
    input: morphemeSchema,
    output: revisionSchema,
  },
  putGrammarItem: {
    method: 'put',
    path: '/admin/grammar/:id',
    access: 'admin',
    summary: 'Creates or replaces a grammar item.',
    input: grammarItemSchema,
    output: revisionSchema,
  },
  retireEntry: {
    method: 'delete',
    path: '/admin/:collection/:id',
    access: 'admin',
    summary: 'Retires an entry. Replacing it brings it back.',
    input: idSchema.extend({ collection: z.enum(['words', 'morphemes', 'grammar']) }),
    output: revisionSchema,
  },
  setPremium: {
    method: 'put',
    path: '/admin/users/:uid/premium',
    access: 'admin',
    summary: 'Grants or revokes premium.',
    input: z.object({ uid: z.uuid(), premium: z.boolean() }),
    output: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
