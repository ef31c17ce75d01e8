import { ApiError } from '@rootling/domain';
import type { adminEndpoints } from '@rootling/domain/contracts';
import { updatePremium } from '../models/users';
import type { ServerContext } from '../services/context';
import { editCatalogue } from '../services/editCatalogue';
import type { Handlers } from './handlers';

export function createAdminHandlers({ database }: ServerContext): Handlers<keyof typeof adminEndpoints> {
  return {
    editCatalogue: (edit) => editCatalogue(database, edit),
    putWord: (word) => editCatalogue(database, { words: [word] }),
    putMorpheme: (morpheme) => editCatalogue(database, { morphemes: [morpheme] }),
    putGrammarItem: (item) => editCatalogue(database, { grammarItems: [item] }),
    retireEntry: ({ collection, id }) =>
      editCatalogue(database, { retire: { [collection === 'grammar' ? 'grammarItems' : collection]: [id] } }),

    async setPremium({ uid, premium }) {
      if (!(await updatePremium(database, uid, premium))) throw new ApiError('not_found', `No user has the uid ${uid}`);
      return {};
    },
  };
}
