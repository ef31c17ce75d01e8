import { type FoundProblem, removeToken, replaceToken, type Rule } from '../problem';
import { skipAdverbs } from '../syntax/clauses';
import {
  ADDRESSEE_PREPOSITIONS,
  ADJECTIVE_COLLOCATIONS,
  REQUIRED_PREPOSITIONS,
  TRANSITIVE_COLLOCATIONS,
  UNNECESSARY_PREPOSITIONS,
  VERB_COLLOCATIONS,
} from '../syntax/collocations';
import {
  ARTICLES,
  getPhraseStart,
  isAdjective,
  isDeterminer,
  isName,
  isNoun,
  isPhraseHead,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  skipAdjectives,
  startsObject,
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

const MATERIALS = createWordSet('cotton glass gold leather metal paper plastic silver steel stone wood wool');
/** Nouns of adverbial phrases, which may follow any verb: "depends in part on", "wait a moment". */
const ADVERBIAL_NOUNS = createWordSet(`
  bit case extent degree end fact first last least little lot moment part second time times turn way ways while
  whole next following`);

/** Tests whether the phrase from `start` on is an object, and not a time, a measure or an infinitive. */
function isObjectPhrase(start: Token): boolean {
  const afterDeterminer = isDeterminer(start) ? start.next : start;
  const isAdverbial = [afterDeterminer, skipAdjectives(afterDeterminer)].some(
    (token) => isWord(token, ADVERBIAL_NOUNS) || hasTag(token, 'Date', 'Duration', 'Value'),
  );
  if (start === BOUNDARY || (isAdverbial && !isWord(start, OBJECT_PRONOUNS))) return false;
  return start.previous.word !== 'to' || startsObject(start);
}

function isActiveVerb(token: Token): boolean {
  const previous = skipAdverbs(token.previous, 'previous');
  if (isWord(previous, ARTICLES, POSSESSIVES) || isAdjective(previous)) return false;
  if (isFormOf(previous, 'be', 'get') && !hasVerbForm(token, 'gerund')) return false;
  return token.word !== 'thanks' && hasTag(token, 'Verb');
}

/** "afraid from dogs", "depends of the weather" */
function checkCollocation(token: Token): FoundProblem | undefined {
  const head = token.previous;
  const collocation =
    ADJECTIVE_COLLOCATIONS.find(({ heads, mistaken }) => isWord(head, heads) && isWord(token, mistaken)) ??
    VERB_COLLOCATIONS.find(
      ({ heads, mistaken }) => isFormOf(head, heads) && isWord(token, mistaken) && isActiveVerb(head),
    );
  // "Married with children" is correct.
  if (
    !collocation ||
    !isObjectPhrase(token.next) ||
    (head.word === 'married' && isWord(token.next, 'children', 'kids'))
  ) {
    return undefined;
  }
  return replaceToken(token, 'wrong_preposition', collocation.expected);
}

/** "good in math", "agree to you", "spend money for clothes": wrong only with this kind of object. */
function checkCollocationWithObject(token: Token): FoundProblem | undefined {
  const { previous, next } = token;
  const isSkill =
    hasVerbForm(next, 'gerund') ||
    /^(math|english|french|spanish|science|physics|chemistry|history|sport|football|tennis|chess|music|languages)/.test(
      next.word,
    );
  if (isWord(previous, 'good', 'bad', 'terrible') && isWord(token, 'in', 'on') && isSkill) {
    return replaceToken(token, 'wrong_preposition', 'at');
  }
  if (isFormOf(previous, 'agree', 'disagree') && token.word === 'to' && isWord(next, 'me', 'you', 'him', 'us')) {
    return replaceToken(token, 'wrong_preposition', 'with');
  }
  if (
    isFormOf(previous, 'think') &&
    isWord(token, 'in', 'to', 'on') &&
    isWord(next, 'me', 'you', 'him', 'us', 'them')
  ) {
    return replaceToken(token, 'wrong_preposition', 'about');
  }
  if (previous.word === 'care' && isFormOf(previous.previous, 'take') && isWord(token, 'about', 'for')) {
    return replaceToken(token, 'wrong_preposition', 'of');
  }
  const isSpending = previous.word === 'money' && token.sentence.some((other) => isFormOf(other, 'spend'));
  return isSpending && token.word === 'for' && isObjectPhrase(next)
    ? replaceToken(token, 'wrong_preposition', 'on')
    : undefined;
}

function getMissingPreposition(verb: Token, base: string): string | undefined {
  const { next } = verb;
  if (isFormOf(verb, 'go', 'come')) {
    const isDestination =
      isWord(next, 'school', 'bed', 'church', 'university') ||
      (isName(next) && hasTag(next, 'Place')) ||
      (next.word === 'the' &&
        isWord(next.next, 'park', 'cinema', 'store', 'shop', 'beach', 'market', 'library', 'gym'));
    return isDestination ? 'to' : undefined;
  }
  if (!isObjectPhrase(next)) return undefined;
  if (base === 'arrive' && isName(next)) return 'in';
  // A particle after the object makes a phrasal verb: "look it up", "wait it out".
  if (
    verb.sentence.some((token) => token.start > verb.start && isWord(token, 'up', 'out', 'over', 'off', 'eye', 'same'))
  ) {
    return undefined;
  }
  if (base === 'look' && isWord(next, 'the', 'this', POSSESSIVES) && !isWord(next.next, 'best', 'age', 'other')) {
    return 'at';
  }
  const addresseePreposition = isWord(next, 'me', 'him', 'us') ? ADDRESSEE_PREPOSITIONS.get(base) : undefined;
  const hasObject =
    startsObject(next) || (base === 'listen' && isNoun(next)) || (base === 'apologize' && hasVerbForm(next, 'gerund'));
  return addresseePreposition ?? (hasObject ? REQUIRED_PREPOSITIONS.get(base) : undefined);
}

/** "listen music", "explain me" */
function checkMissingPreposition(token: Token): FoundProblem | undefined {
  const preposition = token.verb && isActiveVerb(token) ? getMissingPreposition(token, token.verb.base) : undefined;
  return preposition ? replaceToken(token, 'missing_preposition', `${token.text} ${preposition}`) : undefined;
}

/** "discuss about the plan", "She told to me" */
function checkUnnecessaryPreposition(token: Token): FoundProblem | undefined {
  const { previous: verb, next } = token;
  if (!verb.verb || !isActiveVerb(verb) || !isObjectPhrase(next)) return undefined;
  const entersRoom =
    isFormOf(verb, 'enter') &&
    isWord(token, 'in', 'into') &&
    /(room|house|building|office|kitchen)$/.test(next.next.word);
  if (UNNECESSARY_PREPOSITIONS.get(verb.verb.base) !== token.word && !entersRoom) return undefined;
  // A plural noun can look like the verb: "answers to the questions".
  if (hasPossibleTag(verb, 'Plural') && !isWord(skipAdverbs(verb.previous, 'previous'), 'he', 'she')) return undefined;
  return removeToken(token, 'unnecessary_preposition');
}

/** "prefer tea than coffee", "accuse him for lying", "made by wood" */
function checkPrepositionAfterObject(token: Token): FoundProblem | undefined {
  const { previous, next } = token;
  if (token.word === 'by' && previous.word === 'made' && isWord(next, MATERIALS) && isPhraseHead(next)) {
    return replaceToken(token, 'wrong_preposition', 'of');
  }
  const verb = (isNoun(previous) ? getPhraseStart(previous) : previous).previous;
  const collocation = TRANSITIVE_COLLOCATIONS.find(
    ({ heads, mistaken }) => isFormOf(verb, heads) && isWord(token, mistaken),
  );
  return collocation && replaceToken(token, 'wrong_preposition', collocation.expected);
}

export const DEPENDENT_PREPOSITION_RULES: Rule[] = [
  checkUnnecessaryPreposition,
  checkCollocation,
  checkCollocationWithObject,
  checkMissingPreposition,
  checkPrepositionAfterObject,
];
