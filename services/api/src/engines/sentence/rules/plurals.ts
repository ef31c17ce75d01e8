import { type FoundProblem, replaceToken, replaceTokens, type Rule } from '../problem';
import { getPlural, getSingular } from '../syntax/lexicon';
import {
  COLLECTIVE_NOUNS,
  INVARIANT_NOUNS,
  OBJECT_NOUNS,
  PERSON_NOUNS,
  UNCOUNTABLE_NOUNS,
  USUALLY_UNCOUNTABLE_NOUNS,
} from '../syntax/nounLists';
import {
  isAdjective,
  isAmountOfTime,
  isCountableNoun,
  isDeterminer,
  isName,
  isNoun,
  isNumber,
  isPhraseHead,
  isPluralNoun,
  isYear,
  PLURAL_QUANTIFIERS,
  POSSESSIVES,
  skipAdjectives,
} from '../syntax/nounPhrases';
import { BOUNDARY, getEarlierTokens, hasPossibleTag, hasTag, isWord, skipTokens, type Token } from '../syntax/token';

/** A spelling check misses or misreads these, because most are also verbs or rare words. */
const IRREGULAR_PLURAL_FIXES = new Map(
  Object.entries({
    childs: 'children',
    childrens: 'children',
    mans: 'men',
    mens: 'men',
    policemans: 'policemen',
    businessmans: 'businessmen',
    womans: 'women',
    womens: 'women',
    peoples: 'people',
    foots: 'feet',
    feets: 'feet',
    tooths: 'teeth',
    teeths: 'teeth',
    mouses: 'mice',
    gooses: 'geese',
    sheeps: 'sheep',
    deers: 'deer',
    fishes: 'fish',
    knifes: 'knives',
    leafs: 'leaves',
    lifes: 'lives',
    wifes: 'wives',
    wolfs: 'wolves',
    shelfs: 'shelves',
  }),
);
function isSingularHead(token: Token): boolean {
  if (
    !isNoun(token) ||
    !isPhraseHead(token) ||
    isPluralNoun(token) ||
    isWord(token, INVARIANT_NOUNS, UNCOUNTABLE_NOUNS, USUALLY_UNCOUNTABLE_NOUNS)
  ) {
    return false;
  }
  if (isCountableNoun(token) || isWord(token, 'time', 'place', 'class', 'way', 'thing')) return true;
  if (token.next.word === 'of' && isWord(token, 'kind', 'type', 'pair', 'slice', 'glass')) return true;
  // At the end of a sentence that has its verb, a word such as "drink" is a noun.
  const isObject =
    token.sentence.at(-1) === token && getEarlierTokens(token).some((earlier) => hasTag(earlier, 'Verb'));
  return (
    hasTag(token, 'Singular') &&
    /^[a-z]{3,}$/.test(token.word) &&
    (isObject || !token.verb) &&
    !hasPossibleTag(token, 'Adjective', 'Uncountable', 'Date', 'Abbreviation', 'Plural')
  );
}

function isPluralNumber(token: Token): boolean {
  if (
    !isNumber(token) ||
    isYear(token) ||
    !/^([a-z]+|[\d,]+)$/.test(token.word) ||
    isWord(token, 'one', '1', 'zero', '0')
  ) {
    return false;
  }
  // The number may be a label or part of a modifier: "room 12", "a five star hotel".
  return !isWord(token.previous, 'a', 'an') && !isNoun(token.previous);
}

function requirePlural(head: Token): FoundProblem | undefined {
  return isSingularHead(head) ? replaceToken(head, 'plural_noun', getPlural(head.word)) : undefined;
}

/** "two cat", "many good friend", "a lot of book" */
function checkNounAfterPluralQuantifier(token: Token): FoundProblem | undefined {
  const head = skipAdjectives(token.next);
  if (isAmountOfTime(head)) return undefined;
  if (
    token.word === 'of' &&
    isWord(token.previous, 'lot', 'lots', 'couple', 'pair', 'number', 'hundreds', 'thousands')
  ) {
    return isCountableNoun(head) ? requirePlural(head) : undefined;
  }
  // "Some day" and "all week" are correct.
  if (isWord(token, 'some', 'all', 'most') && token.previous.word !== 'the' && !isDeterminer(head)) {
    return isWord(head, PERSON_NOUNS, OBJECT_NOUNS) && !isWord(head, 'reason', 'idea', 'company')
      ? requirePlural(head)
      : undefined;
  }
  if (!isWord(token, PLURAL_QUANTIFIERS) && !isPluralNumber(token)) return undefined;
  // "Both teacher and student" and "my two year old son" are correct.
  if ((token.word === 'both' && head.next.word === 'and') || (isAdjective(head.next) && isNoun(head.next.next))) {
    return undefined;
  }
  if (isWord(token, 'these', 'those') && isSingularHead(head) && isWord(head.next, 'is', 'was', 'has')) {
    return replaceToken(token, 'quantifier', token.word === 'these' ? 'this' : 'that');
  }
  return requirePlural(head);
}

/** "one of my friend", "All the student are", "They are student" */
function checkImpliedPlural(token: Token): FoundProblem | undefined {
  const { previous, next } = token;
  if (isWord(token, 'are', 'were') && (isWord(previous, 'we', 'they', 'these', 'those') || isPluralNoun(previous))) {
    const complement = skipAdjectives(next);
    return isCountableNoun(complement) && complement.word !== 'building' && complement.next.word !== 'and'
      ? requirePlural(complement)
      : undefined;
  }
  if (!isWord(next, 'the', POSSESSIVES)) return undefined;
  const head = skipTokens(
    next.next,
    'next',
    (current) => isAdjective(current) || isWord(current, 'most', 'best', 'favorite', 'favourite'),
  );
  const isPartitive = token.word === 'of' && isWord(previous, 'one', 'each', 'many', 'both', 'several', 'two', 'three');
  const isPluralSubject =
    token.word === 'all' && (isWord(head.next, 'are', 'were', 'have') || isWord(head, PERSON_NOUNS));
  return (isPartitive || isPluralSubject) && !isWord(head, COLLECTIVE_NOUNS) ? requirePlural(head) : undefined;
}

/** "every days", "this books" */
function checkNounAfterSingularDeterminer(token: Token): FoundProblem | undefined {
  if (!isWord(token, 'every', 'each', 'another', 'one', 'this', 'that', 'a', 'an')) return undefined;
  const head = skipAdjectives(token.next);
  if (!isPluralNoun(head) || !isPhraseHead(head) || isWord(token.next, 'other', 'little', 'dozen')) return undefined;
  const hasPluralVerb = isWord(head.next, 'are', 'were', 'have');
  // The plural may be a verb: "This works well", "Each costs a dollar".
  if (head.verb && !hasPluralVerb && token.word !== 'every' && !hasTag(token.previous, 'Verb')) return undefined;
  if (hasTag(head, 'Verb') && !hasPluralVerb) return undefined;
  if (token.word === 'this') return replaceToken(token, 'quantifier', 'these');
  if (token.word === 'that') {
    return token.previous === BOUNDARY && hasPluralVerb ? replaceToken(token, 'quantifier', 'those') : undefined;
  }
  // Elsewhere the article is the likelier error: "I bought a new shoes".
  if (isWord(token, 'a', 'an') && (!isWord(token.previous, 'am', 'is', 'was') || isAdjective(head.next))) {
    return undefined;
  }
  return replaceToken(head, 'singular_noun', getSingular(head.word));
}

/** "three hundreds people" */
function checkPluralNumeral(token: Token): FoundProblem | undefined {
  if (!isWord(token, 'hundreds', 'thousands', 'millions') || !isNumber(token.previous)) return undefined;
  return replaceTokens(token, token.next.word === 'of' ? token.next : token, 'word_form', token.word.slice(0, -1));
}

/** "childrens", "two foots" */
function checkIrregularPlural(token: Token): FoundProblem | undefined {
  const plural = IRREGULAR_PLURAL_FIXES.get(token.word);
  // "He fishes" and "the peoples of Asia" are correct.
  const isVerb = isWord(token.previous, 'he', 'she', 'who') || isNoun(token.previous);
  const meansNations =
    token.word === 'peoples' && (token.next.word === 'of' || isWord(token.previous, 'indigenous', 'native'));
  return plural && !isVerb && !meansNations && !isName(token)
    ? replaceToken(token, 'irregular_form', plural)
    : undefined;
}

export const PLURAL_RULES: Rule[] = [
  checkIrregularPlural,
  checkPluralNumeral,
  checkNounAfterPluralQuantifier,
  checkImpliedPlural,
  checkNounAfterSingularDeterminer,
];
