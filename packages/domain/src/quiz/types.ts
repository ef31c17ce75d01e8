import type { Catalogue } from '../catalogue/Catalogue';
import type { Segment } from '../catalogue/types';
import type { Language } from '../languages';
import type { Random } from '../random';

/** Ordered from the type that the fewest words allow. */
export const QUESTION_TYPES = ['build', 'morpheme', 'meaning', 'spell'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export interface QuestionOption {
  /** The word or morpheme that `text` is the meaning of. */
  id: string;
  text: string;
}

export interface MeaningQuestion {
  type: 'meaning';
  wordId: string;
  options: QuestionOption[];
  answerIndex: number;
}

export interface MorphemeQuestion {
  type: 'morpheme';
  wordId: string;
  morphemeId: string;
  options: QuestionOption[];
  answerIndex: number;
}

export interface BuildQuestion {
  type: 'build';
  wordId: string;
  clue: string;
  tiles: Segment[];
  slotCount: number;
}

export interface SpellQuestion {
  type: 'spell';
  wordId: string;
  clue: string;
  acceptedSpellings: string[];
}

export type Question = MeaningQuestion | MorphemeQuestion | BuildQuestion | SpellQuestion;

/** An option's index for a choice question; the text built or typed for the others. */
export type QuestionResponse = number | string;

export interface QuestionContext {
  catalogue: Catalogue;
  language: Language;
  random: Random;
  /** Returns the learner's note, which is the only clue for a word outside the catalogue. */
  getNote?: (wordId: string) => string | undefined;
}
