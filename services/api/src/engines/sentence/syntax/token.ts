export interface VerbForms {
  base: string;
  thirdPerson: string;
  past: string;
  participle: string;
  gerund: string;
}

export interface Token {
  /** The characters as typed, from `start` to `end`. */
  text: string;
  /** Lower case, with a contraction expanded: "n't" is "not". */
  word: string;
  start: number;
  end: number;
  /** The tagger's reading in context. It assumes correct grammar, so it is often wrong next to an error. */
  tags: ReadonlySet<string>;
  /** The parts of speech that the word can be, whatever its context. */
  possibleTags: ReadonlySet<string>;
  /** Defined when the word can be a verb. */
  verb: VerbForms | undefined;
  /** True for the second half of a contraction. */
  isClitic: boolean;
  isInQuestion: boolean;
  previous: Token;
  next: Token;
  sentence: readonly Token[];
}

/** The `previous` or `next` of a token beside punctuation or an end of the text. It has no word and no tags. */
export const BOUNDARY: Token = {
  text: '',
  word: '',
  start: 0,
  end: 0,
  tags: new Set(),
  possibleTags: new Set(),
  verb: undefined,
  isClitic: false,
  isInQuestion: false,
  get previous(): Token {
    return BOUNDARY;
  },
  get next(): Token {
    return BOUNDARY;
  },
  sentence: [],
};

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

type Candidates = (string | ReadonlySet<string>)[];

function includesWord(candidates: Candidates, word: string): boolean {
  return candidates.some((candidate) => (typeof candidate === 'string' ? candidate === word : candidate.has(word)));
}

export function isWord(token: Token, ...candidates: Candidates): boolean {
  return includesWord(candidates, token.word);
}

/** Tests whether the token is any form of one of the verbs, which are given by their base forms. */
export function isFormOf(token: Token, ...candidates: Candidates): boolean {
  return token.verb !== undefined && includesWord(candidates, token.verb.base);
}

export function hasVerbForm(token: Token, ...forms: (keyof VerbForms)[]): boolean {
  return forms.some((form) => token.verb?.[form] === token.word);
}

export function hasTag(token: Token, ...tags: string[]): boolean {
  return tags.some((tag) => token.tags.has(tag));
}

export function hasPossibleTag(token: Token, ...tags: string[]): boolean {
  return tags.some((tag) => token.possibleTags.has(tag));
}

/** Returns the first token, from `token` on in `direction`, for which `shouldSkip` is false. */
export function skipTokens(token: Token, direction: 'previous' | 'next', shouldSkip: (token: Token) => boolean): Token {
  let current = token;
  while (current !== BOUNDARY && shouldSkip(current)) current = current[direction];
  return current;
}

export function getEarlierTokens(token: Token): Token[] {
  return token.sentence.slice(0, token.sentence.indexOf(token));
}

export function getLaterTokens(token: Token): Token[] {
  return token.sentence.slice(token.sentence.indexOf(token) + 1);
}
