import MiniSearch, { type SearchOptions } from 'minisearch';
import { compareByDifficulty, type Catalogue } from '../catalogue/Catalogue';
import { listSpellings } from '../catalogue/inflections';
import { isOwnRoot } from '../catalogue/morphemes';
import type { Morpheme, Word } from '../catalogue/types';
import { removeDuplicates } from '../collections';
import { localizeText, type Language } from '../languages';
import { normalizeText, removeDiacritics } from '../text';
import { findWordsByForm, findWordsByTransposition } from './findWords';

const MAX_QUERY_LENGTH = 60;
const MAX_WORD_RESULTS = 30;
const MAX_MORPHEME_RESULTS = 4;
const MAX_SUGGESTIONS = 5;
const CJK_RUN = /[\u3005\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7af]+/g;
const ALPHABETIC_RUN = /[a-zßæøœ\u0400-\u04ff]+/g;

export interface SearchResults {
  words: Word[];
  morphemes: Morpheme[];
}

export interface LookupResult {
  word: Word | null;
  /** Lower-case lemmas that the text may be an inflection or a misspelling of. */
  suggestions: string[];
}

interface SearchDocument {
  id: string;
  spelling: string;
  meaning: string;
}

function tokenizeQuery(text: string): string[] {
  const folded = removeDiacritics(text.toLowerCase());
  return [...(folded.match(ALPHABETIC_RUN) ?? []), ...(folded.match(CJK_RUN) ?? [])];
}

/** Chinese and Japanese have no spaces. Indexing every suffix of a run lets a prefix search match anywhere in it. */
function tokenizeDocument(text: string): string[] {
  const suffixes = (text.match(CJK_RUN) ?? []).flatMap((run) =>
    Array.from(run.slice(1), (_character, index) => run.slice(index + 1)),
  );
  return [...tokenizeQuery(text), ...suffixes];
}

function createIndex(): MiniSearch<SearchDocument> {
  return new MiniSearch({
    fields: ['spelling', 'meaning'],
    tokenize: tokenizeDocument,
    searchOptions: { tokenize: tokenizeQuery, combineWith: 'AND' },
  });
}

const MEANING_SEARCH: SearchOptions = {
  fields: ['meaning'],
  prefix: (term) => term.length > 2 || term.search(CJK_RUN) === 0,
};

/** Finds words and morphemes by spelling, inflection, misspelling or meaning in one display language. */
export class SearchIndex {
  private readonly wordIndex = createIndex();
  private readonly morphemeIndex = createIndex();
  private readonly unindexedEntries: (Word | Morpheme)[];

  constructor(
    private readonly catalogue: Catalogue,
    private readonly language: Language,
  ) {
    this.unindexedEntries = [
      ...catalogue.morphemes.filter((morpheme) => !isOwnRoot(morpheme)),
      ...catalogue.words,
    ].reverse();
  }

  get isComplete(): boolean {
    return this.unindexedEntries.length === 0;
  }

  /** Indexes up to `count` more entries, so that a caller can spread the work over several frames. */
  indexEntries(count: number): void {
    for (const entry of this.unindexedEntries.splice(-count)) {
      if ('lemma' in entry) {
        this.wordIndex.add({
          id: entry.id,
          spelling: listSpellings(entry).join(' '),
          meaning: localizeText(entry.definition, this.language),
        });
      } else {
        this.morphemeIndex.add({
          id: entry.id,
          spelling: [entry.form, ...entry.variants].join(' '),
          meaning: localizeText(entry.meaning, this.language),
        });
      }
    }
  }

  search(text: string): SearchResults {
    const query = normalizeText(text);
    if (!query || query.length > MAX_QUERY_LENGTH) return { words: [], morphemes: [] };

    const words = [...findWordsByForm(this.catalogue, query), ...this.findCompletions(query)];
    if (words.length < MAX_WORD_RESULTS)
      words.push(...this.searchWords(query, MEANING_SEARCH).slice(0, MAX_WORD_RESULTS));
    if (words.length < MAX_SUGGESTIONS) words.push(...this.findCorrections(query).slice(0, MAX_SUGGESTIONS));
    return { words: removeDuplicates(words).slice(0, MAX_WORD_RESULTS), morphemes: this.findMorphemes(query) };
  }

  lookUp(text: string): LookupResult {
    const query = normalizeText(text);
    const word = this.catalogue.findWordBySpelling(query) ?? null;
    if (word || query.length > MAX_QUERY_LENGTH) return { word, suggestions: [] };
    const candidates = [
      ...findWordsByForm(this.catalogue, query),
      ...this.findCorrections(query),
      ...this.findCompletions(query),
    ];
    return {
      word,
      suggestions: removeDuplicates(candidates)
        .slice(0, MAX_SUGGESTIONS)
        .map(({ id }) => id),
    };
  }

  private searchWords(query: string, options: SearchOptions): Word[] {
    return this.wordIndex.search(query, options).flatMap((result) => this.catalogue.getWord(String(result.id)) ?? []);
  }

  private findCompletions(query: string): Word[] {
    return this.searchWords(query, { fields: ['spelling'], prefix: true })
      .sort(compareByDifficulty)
      .slice(0, MAX_WORD_RESULTS);
  }

  private findCorrections(query: string): Word[] {
    if (query.length < 3) return [];
    const maxEditDistance = query.length < 7 ? 1 : 2;
    return [
      ...findWordsByTransposition(this.catalogue, query),
      ...this.searchWords(query, { fields: ['spelling'], fuzzy: maxEditDistance }),
    ];
  }

  private findMorphemes(query: string): Morpheme[] {
    const bareQuery = query.replaceAll('-', '');
    const getFamilySize = (morpheme: Morpheme): number => this.catalogue.listFamily(morpheme.id).length;
    const searchMorphemes = (options: SearchOptions): Morpheme[] =>
      this.morphemeIndex
        .search(query, options)
        .flatMap((result) => this.catalogue.getMorpheme(String(result.id)) ?? [])
        .sort(
          (first, second) =>
            Number(second.form === bareQuery) - Number(first.form === bareQuery) ||
            getFamilySize(second) - getFamilySize(first),
        );
    return removeDuplicates([...searchMorphemes({ fields: ['spelling'] }), ...searchMorphemes(MEANING_SEARCH)]).slice(
      0,
      MAX_MORPHEME_RESULTS,
    );
  }
}
