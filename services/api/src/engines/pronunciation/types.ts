import type { Word } from '@rootling/domain';

export type TargetWord = Pick<Word, 'lemma' | 'ipa'>;

export interface PronunciationTask {
  audio: Uint8Array;
  word: TargetWord;
}

export interface PronunciationResult {
  /** An integer from 0 to 100. */
  score: number;
  /** The target's lemma on a pass, otherwise the word that fits best, or '' when no speech was found. */
  heard: string;
  passed: boolean;
}
