import type { MorphemeKind, OriginLanguage, PartOfSpeech } from '@rootling/domain';

export const TUTOR_TOPICS = ['meaning', 'sound', 'parts', 'origin', 'example', 'relatives'] as const;
export type TutorTopic = (typeof TUTOR_TOPICS)[number];

export interface TutorLocale {
  terms: {
    kinds: Record<MorphemeKind, string>;
    partsOfSpeech: Record<PartOfSpeech, string>;
    origins: Record<OriginLanguage, string>;
  };
  /** Each starts a line of an answer, and includes its own colon and spacing. */
  labels: Record<TutorTopic | 'sharedParts', string>;
  unknownOrigin: string;
  noRelatives: string;
  /** Says that the question is beyond the dictionary, and what can be asked. */
  unsupported: string;
  /** Introduces the entry that follows `unsupported`. */
  closestEntry: string;
  /**
   * Lower-case text that signals a topic. In a language with spaces it matches at the start of a word, and a trailing
   * space makes it match only the whole word.
   */
  keywords: Record<TutorTopic | 'compare', string[]>;
  /** Space-separated lower-case words that only frame a question, and so are not the word asked about. */
  stopWords: string;
}
