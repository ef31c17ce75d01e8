import { type FoundProblem, removeToken, type Rule } from '../problem';
import { FINITE_BE, isClauseStart } from '../syntax/clauses';
import { PLACES_WITH_THE, UNCOUNTABLE_NOUNS } from '../syntax/nounLists';
import {
  ARTICLES,
  isAdjective,
  isName,
  isNoun,
  isPhraseHead,
  isPluralNoun,
  POSSESSIVES,
  skipAdjectives,
  SUBJECT_PRONOUNS,
} from '../syntax/nounPhrases';
import {
  BOUNDARY,
  createWordSet,
  hasPossibleTag,
  hasTag,
  hasVerbForm,
  isFormOf,
  isWord,
  type Token,
} from '../syntax/token';

const GAMES = createWordSet(`
  badminton baseball basketball chess cricket football golf hockey rugby soccer tennis volleyball`);
const SCHOOL_SUBJECTS = createWordSet(`
  english french german spanish italian chinese japanese korean russian math maths mathematics physics biology
  chemistry`);
const ABSTRACT_NOUNS = createWordSet('life love happiness honesty friendship nature patience');
/** Listed because the tagger also takes some nouns for adjectives: "He is a vegetarian". */
const COMMON_ADJECTIVES = createWordSet(`
  beautiful big busy difficult easy expensive famous friendly happy hungry important intelligent interesting nice
  old smart tall tired young`);
const VEHICLES = createWordSet('bus car train plane taxi bike bicycle subway');

/** True when nothing after the noun singles it out, as "of my life" or "that you made" would. */
function isUnmodified(noun: Token): boolean {
  const { next } = noun;
  return (
    !isNoun(next) &&
    !hasTag(noun, 'Hyphenated', 'Possessive') &&
    !hasVerbForm(next, 'participle') &&
    !isWord(next, SUBJECT_PRONOUNS, POSSESSIVES, 'of', 'that', 'which')
  );
}

/** "an advice", "a new shoes" */
function checkUnnecessaryIndefinite(token: Token): FoundProblem | undefined {
  if (!isWord(token, 'a', 'an') || isName(token) || token.next === BOUNDARY) return undefined;
  if (isWord(token.next, 'little', 'few', 'lot', 'bit', 'dozen', 'couple') || hasTag(token.next, 'Value')) {
    return undefined;
  }
  const head = skipAdjectives(token.next);
  // "A good knowledge of French" and "a fun and easy game" are correct.
  const isUncountable =
    (isWord(head, UNCOUNTABLE_NOUNS) ||
      (head.word === 'hair' && isFormOf(token.previous, 'have') && head !== token.next)) &&
    !isWord(head, 'knowledge') &&
    !isWord(head.next, 'and', 'or') &&
    !isAdjective(head.next);
  const isPlural = isPluralNoun(head) && !hasTag(head, 'Verb') && !isAdjective(head.next);
  return (isUncountable || isPlural) && isPhraseHead(head) ? removeToken(token, 'unnecessary_article') : undefined;
}

/** "She is a beautiful." */
function checkArticleWithoutNoun(token: Token): FoundProblem | undefined {
  if (!isWord(token, 'a', 'an') || !isWord(token.previous, FINITE_BE)) return undefined;
  const adjective = token.next.word === 'very' ? token.next.next : token.next;
  const endsInAdjective = token.sentence.at(-1) === adjective && isWord(adjective, COMMON_ADJECTIVES);
  return endsInAdjective ? removeToken(token, 'unnecessary_article') : undefined;
}

function takesNoArticle(noun: Token, article: Token): boolean {
  const governor = article.previous;
  if (isWord(noun, GAMES)) return isFormOf(governor, 'play');
  if (isWord(noun, SCHOOL_SUBJECTS)) return isFormOf(governor, 'speak', 'learn', 'study', 'teach');
  if (isWord(noun, 'breakfast', 'lunch', 'dinner')) return isFormOf(governor, 'have', 'eat');
  if (isWord(noun, VEHICLES)) {
    return governor.word === 'by' && noun.sentence.some((token) => isFormOf(token, 'go', 'come', 'travel'));
  }
  if (article.word !== 'the') return false;
  if (isWord(noun, 'bed', 'work')) return governor.word === 'to' && isFormOf(governor.previous, 'go');
  if (isWord(noun, ABSTRACT_NOUNS)) {
    return (isClauseStart(article) && noun.next.word === 'is') || (noun.word === 'nature' && noun.next === BOUNDARY);
  }
  const isPlaceName = hasPossibleTag(noun, 'Country', 'City') || isWord(noun, 'europe', 'asia', 'africa');
  const takesThe =
    isWord(noun, PLACES_WITH_THE, 'us', 'ussr', 'congo', 'gambia', 'hague', 'vatican', 'bahamas', 'maldives') ||
    noun.word.includes('.');
  return isPlaceName && isName(noun) && !takesThe && !isName(noun.next) && !isAdjective(noun.next);
}

/** "play the football", "in the France", "The life is short" */
function checkZeroArticle(token: Token): FoundProblem | undefined {
  if (!isWord(token, ARTICLES)) return undefined;
  const { next } = token;
  const isMostPeople =
    next.word === 'most' && isClauseStart(token) && (isPluralNoun(next.next) || next.next.word === 'of');
  const isMountain = next.text === 'Mount' && !isNoun(next.next.next);
  return isMostPeople || isMountain || (isUnmodified(next) && takesNoArticle(next, token))
    ? removeToken(token, 'unnecessary_article')
    : undefined;
}

export const UNNECESSARY_ARTICLE_RULES: Rule[] = [
  checkUnnecessaryIndefinite,
  checkArticleWithoutNoun,
  checkZeroArticle,
];
