import nlp from 'compromise';
import { getPossibleTags, getVerbForms } from './lexicon';
import { BOUNDARY, type Token } from './token';

interface TaggedTerm {
  text: string;
  post: string;
  tags: string[];
  /** The expanded word, on both halves of a contraction. The first half holds all of the `text`. */
  implicit?: string;
}

const CLITIC_PATTERN = /(n['’]t|['’]\w+|(?<=can)not)$/i;

function createToken(term: TaggedTerm, text: string, start: number): Token {
  const word = (term.implicit || text).toLowerCase();
  const possibleTags = getPossibleTags(word);
  return {
    ...BOUNDARY,
    text,
    word,
    start,
    end: start + text.length,
    tags: new Set(term.tags),
    possibleTags,
    verb: getVerbForms(word, possibleTags),
    isClitic: term.text === '',
  };
}

function createTokens(text: string, terms: TaggedTerm[], sentenceOffset: number): Token[] {
  const tokens: Token[] = [];
  let offset = sentenceOffset;
  for (const [index, term] of terms.entries()) {
    // The tagger's own offsets drift after text that it drops, so each term is located in `text` again.
    const start = text.indexOf(term.text, offset);
    if (start < 0 || !/[\p{L}\d]/u.test(term.text)) continue;
    offset = start + term.text.length;
    const nextTerm = terms[index + 1];
    const cliticIndex = term.text.search(CLITIC_PATTERN);
    if (nextTerm?.text === '' && cliticIndex > 0) {
      tokens.push(createToken(term, term.text.slice(0, cliticIndex), start));
      tokens.push(createToken(nextTerm, term.text.slice(cliticIndex), start + cliticIndex));
    } else {
      tokens.push(createToken({ ...term, implicit: undefined }, term.text, start));
    }
  }
  return tokens;
}

function linkTokens(text: string, sentence: Token[], isQuestion: boolean): void {
  for (const [index, token] of sentence.entries()) {
    token.sentence = sentence;
    token.isInQuestion = isQuestion;
    const nextToken = sentence[index + 1];
    if (nextToken && text.slice(token.end, nextToken.start).trim() === '') {
      token.next = nextToken;
      nextToken.previous = token;
    }
  }
}

/** Returns the words of `text` in order, each linked to the neighbours that no punctuation or emoji separates. */
export function tagText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { terms } of nlp(text).json() as { terms: TaggedTerm[] }[]) {
    const sentence = createTokens(text, terms, tokens.at(-1)?.end ?? 0);
    const isQuestion = terms.some((term) => term.post.includes('?'));
    linkTokens(text, sentence, isQuestion);
    tokens.push(...sentence);
  }
  return tokens;
}
