import { groupByKeys } from '../collections';
import type { Morpheme, MorphemeKind, PartOfSpeech, Word } from './types';

/** Sorts the easier and more frequent word first. */
export function compareByDifficulty(first: Word, second: Word): number {
  return first.band - second.band || second.frequency - first.frequency || (first.id < second.id ? -1 : 1);
}

/**
 * Read-only indexes over words and morphemes. Every list of words has the easiest first.
 * Lists leave out retired entries; look-ups by id include them.
 */
export class Catalogue {
  readonly words: readonly Word[];
  readonly morphemes: readonly Morpheme[];
  private readonly wordsById: ReadonlyMap<string, Word>;
  private readonly morphemesById: ReadonlyMap<string, Morpheme>;
  private readonly wordsByMorphemeId: ReadonlyMap<string, Word[]>;
  private readonly wordsByBand: ReadonlyMap<number, Word[]>;
  private readonly wordsByPartOfSpeech: ReadonlyMap<PartOfSpeech, Word[]>;
  private readonly wordsByBritishSpelling: ReadonlyMap<string, Word[]>;
  private readonly wordsByIrregularForm: ReadonlyMap<string, Word[]>;
  private readonly morphemesByKind: ReadonlyMap<MorphemeKind, Morpheme[]>;

  /** Of two entries with one id the later wins, so editors' changes can be appended to the bundled entries. */
  constructor(words: readonly Word[], morphemes: readonly Morpheme[]) {
    this.wordsById = new Map(words.map((word) => [word.id, word]));
    this.morphemesById = new Map(morphemes.map((morpheme) => [morpheme.id, morpheme]));
    this.words = [...this.wordsById.values()].filter((word) => !word.retired).sort(compareByDifficulty);
    this.morphemes = [...this.morphemesById.values()].filter((morpheme) => !morpheme.retired);
    this.wordsByMorphemeId = groupByKeys(this.words, (word) => word.morphemeIds);
    this.wordsByBand = groupByKeys(this.words, (word) => [word.band]);
    this.wordsByPartOfSpeech = groupByKeys(this.words, (word) => [word.pos]);
    this.wordsByBritishSpelling = groupByKeys(this.words, (word) => word.spellings ?? []);
    this.wordsByIrregularForm = groupByKeys(this.words, (word) => word.forms ?? []);
    this.morphemesByKind = groupByKeys(this.morphemes, (morpheme) => [morpheme.kind]);
  }

  getWord(id: string): Word | undefined {
    return this.wordsById.get(id);
  }

  getMorpheme(id: string): Morpheme | undefined {
    return this.morphemesById.get(id);
  }

  /** Finds the word whose lemma or British spelling is exactly `spelling`. */
  findWordBySpelling(spelling: string): Word | undefined {
    const word = this.wordsById.get(spelling);
    return word && !word.retired ? word : this.wordsByBritishSpelling.get(spelling)?.[0];
  }

  listWordsByIrregularForm(form: string): readonly Word[] {
    return this.wordsByIrregularForm.get(form) ?? [];
  }

  listFamily(morphemeId: string): readonly Word[] {
    return this.wordsByMorphemeId.get(morphemeId) ?? [];
  }

  listWordsByBand(band: number): readonly Word[] {
    return this.wordsByBand.get(band) ?? [];
  }

  listWordsByPartOfSpeech(pos: PartOfSpeech): readonly Word[] {
    return this.wordsByPartOfSpeech.get(pos) ?? [];
  }

  listMorphemesByKind(kind: MorphemeKind): readonly Morpheme[] {
    return this.morphemesByKind.get(kind) ?? [];
  }

  /** The morphemes of `word`, in spelling order. */
  listParts(word: Word): Morpheme[] {
    return word.morphemeIds.flatMap((id) => this.morphemesById.get(id) ?? []);
  }

  listRoots(word: Word): Morpheme[] {
    return this.listParts(word).filter((morpheme) => morpheme.kind === 'root');
  }
}
