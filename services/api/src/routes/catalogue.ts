import { ApiError, type CatalogueEntries } from '@rootling/domain';
import type { catalogueEndpoints } from '@rootling/domain/contracts';
import { pingDatabase } from '../models/database';
import type { ServerContext } from '../services/context';
import type { Handlers } from './handlers';

export function createCatalogueHandlers({
  database,
  catalogueCache,
  voice,
  consumeRateLimit,
}: ServerContext): Handlers<keyof typeof catalogueEndpoints> {
  return {
    async getHealth() {
      await pingDatabase(database);
      return { status: 'ok', hasVoice: voice !== undefined };
    },

    async listWords({ band }) {
      const { catalogue } = await catalogueCache.getSnapshot();
      return { words: [...catalogue.listWordsByBand(band)] };
    },

    async getMorpheme({ id }) {
      const { catalogue } = await catalogueCache.getSnapshot();
      const morpheme = catalogue.getMorpheme(id);
      if (!morpheme) throw new ApiError('not_found', `No morpheme has the id "${id}"`);
      return { morpheme, words: [...catalogue.listFamily(id)] };
    },

    async lookUpWord({ q }) {
      const { searchIndex } = await catalogueCache.getSnapshot();
      return searchIndex.lookUp(q);
    },

    async listGrammarItems({ topic }) {
      const { entries } = await catalogueCache.getSnapshot();
      return { items: entries.grammarItems.filter((item) => !item.retired && (!topic || item.topic === topic)) };
    },

    async getCatalogueUpdates({ since }) {
      const { revision, entries, editRevisions } = await catalogueCache.getSnapshot();
      const isUpdated = (collection: keyof CatalogueEntries, id: string): boolean =>
        (editRevisions.get(`${collection}/${id}`) ?? 0) > since;
      return {
        revision,
        words: entries.words.filter(({ id }) => isUpdated('words', id)),
        morphemes: entries.morphemes.filter(({ id }) => isUpdated('morphemes', id)),
        grammarItems: entries.grammarItems.filter(({ id }) => isUpdated('grammarItems', id)),
      };
    },

    async getSpeech({ text }, { address }) {
      if (!voice) throw new ApiError('voice_unavailable', 'This server has no voice; flite is not on its PATH');
      await consumeRateLimit('speechByAddress', address);
      return voice.synthesizeSpeech(text);
    },
  };
}
