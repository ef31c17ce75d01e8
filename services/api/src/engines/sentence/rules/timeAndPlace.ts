import { type FoundProblem, removeToken, replaceToken, type Rule } from '../problem';
import { UNIT_NOUNS } from '../syntax/nounLists';
import { isName, isNoun, isNumber, isPeriod, isYear, startsObject } from '../syntax/nounPhrases';
import {
  BOUNDARY,
  createWordSet,
  getEarlierTokens,
  getLaterTokens,
  hasPossibleTag,
  hasTag,
  isFormOf,
  isWord,
  skipTokens,
  type Token,
} from '../syntax/token';

const MONTHS = createWordSet('january february march april may june july august september october november december');
const SEASONS = createWordSet('spring summer autumn winter');
const DAY_PARTS = createWordSet('morning afternoon evening');
/** These choose their own preposition, whatever follows: "agree on June", "look at Paris". */
const PREPOSITIONAL_VERBS = createWordSet(`
  agree aim base believe concentrate count decide depend focus interest laugh look rely report`);

function isWeekday(token: Token): boolean {
  return /^(mon|tues|wednes|thurs|fri|satur|sun)days?$/.test(token.word);
}

function isClockTime(token: Token): boolean {
  return (
    /^\d\d?(:\d\d|(:\d\d)?[ap]m)$/.test(token.word) ||
    (hasPossibleTag(token, 'Value') && /^(o['’]clock|[ap]\.?m\.?)$/.test(token.next.word))
  );
}

function isDayNumber(token: Token): boolean {
  return /^\d\d?(st|nd|rd|th)?$/.test(token.word) || hasTag(token, 'Ordinal');
}

function getTimePreposition(start: Token): string | undefined {
  const { next } = start;
  if (isClockTime(start)) return 'at';
  if (start.text === 'may' && next !== BOUNDARY) return undefined;
  if ((isWord(start, MONTHS) && isDayNumber(next)) || (isDayNumber(start) && isWord(next, MONTHS))) return 'on';
  if (isWeekday(start)) return !isNoun(next) || isWord(next, DAY_PARTS, 'night') ? 'on' : undefined;
  if (next.word === 'birthday' && start.previous.word === 'in' && !isNoun(next.next)) return 'on';
  const head = start.word === 'the' ? next : start;
  // "On the morning of the exam" and "on summer holidays" are correct.
  if (isNoun(head.next) || hasTag(head, 'Hyphenated') || isWord(head.next, 'of', 'that', 'when', 'before', 'after')) {
    return undefined;
  }
  if (isWord(start, 'night', 'noon', 'midnight')) return 'at';
  return isWord(head, SEASONS, DAY_PARTS) || isWord(start, MONTHS) || isYear(start) ? 'in' : undefined;
}

/** "in Monday", "on July", "at the morning" */
function checkTimePreposition(token: Token): FoundProblem | undefined {
  if (!isWord(token, 'in', 'on', 'at') || isFormOf(token.previous, PREPOSITIONAL_VERBS)) return undefined;
  const expected = getTimePreposition(token.next);
  if (!expected || expected === token.word) return undefined;
  return replaceToken(token, 'time_preposition', isWord(token.next, DAY_PARTS) ? 'in the' : expected);
}

/** "since three years", "I have lived here for 2010" */
function checkDurationPreposition(token: Token): FoundProblem | undefined {
  const { next } = token;
  const laterTokens = getLaterTokens(token);
  if (isWord(token, 'for', 'from') && isYear(next)) {
    const isPerfect = getEarlierTokens(token).some(
      (earlier) =>
        isWord(earlier, 'have', 'has') && isWord(earlier.next, 'been', 'lived', 'worked', 'known', 'studied'),
    );
    return isPerfect && laterTokens.length === 1 ? replaceToken(token, 'since_or_for', 'since') : undefined;
  }
  if (token.word !== 'since' && !(token.word === 'during' && isNumber(next))) return undefined;
  const unit = skipTokens(
    next,
    'next',
    (current) =>
      (isNumber(current) && !isYear(current)) || isWord(current, 'a', 'an', 'many', 'several', 'few', 'long'),
  );
  const isDuration = unit !== next && (UNIT_NOUNS.has(unit.word.replace(/s$/, '')) || unit.word === 'time');
  const isComplete = !isWord(unit.next, 'ago', 'of', 'old', 'before', 'after') && !hasTag(unit.next, 'Verb');
  return isDuration && isComplete ? replaceToken(token, 'since_or_for', 'for') : undefined;
}

function getPlacePreposition(token: Token): string | undefined {
  const { previous, next } = token;
  const head = next.word === 'the' ? next.next : next;
  const isRegion =
    isName(next) && hasTag(next, 'City', 'Country') && (!isNoun(next.next) || hasTag(next.next, 'City', 'Country'));
  if (isFormOf(previous, 'arrive') && token.word === 'to' && (!next.verb || next.word === 'work')) {
    return isRegion ? 'in' : 'at';
  }
  if (isRegion && isWord(token, 'at', 'to') && (isFormOf(previous, 'live') || previous.word === 'born')) return 'in';
  if (isRegion && token.word === 'at' && isFormOf(previous, 'arrive')) return 'in';
  if (hasTag(head, 'Ordinal') && head.next.word === 'floor') {
    return isWord(token, 'in', 'at') && !isFormOf(previous, 'stop', 'arrive') ? 'on' : undefined;
  }
  if (isNoun(head.next) && !isRegion) return undefined;
  const isDestination =
    isRegion || isWord(head, 'school', 'work', 'bed', 'cinema', 'beach', 'gym', 'park', 'supermarket', 'party');
  if (isFormOf(previous, 'go') && isWord(token, 'at', 'in') && isDestination) return 'to';
  if (isWord(token, 'by', 'with') && isWord(next, 'foot', 'feet') && next.next.word !== 'of') return 'on';
  if (
    isWord(token, 'with', 'in', 'on') &&
    isWord(next, 'bus', 'car', 'train', 'plane', 'taxi') &&
    token.sentence.some((other) => isFormOf(other, 'go', 'come', 'travel'))
  ) {
    return 'by';
  }
  if (token.word !== 'in') return undefined;
  if (next.word === 'home') return 'at';
  const isOnSurface =
    isWord(head, 'table', 'floor', 'wall', 'shelf') &&
    token.sentence.some(
      (other) =>
        isWord(other, 'book', 'books', 'keys', 'picture', 'clock', 'cup') || isFormOf(other, 'hang', 'sit', 'sleep'),
    );
  if (isOnSurface && !(head.word === 'table' && isFormOf(previous, 'sit'))) return 'on';
  return isWord(next, 'tv', 'holiday', 'vacation') ||
    (head.word === 'internet' && !isFormOf(previous, PREPOSITIONAL_VERBS))
    ? 'on'
    : undefined;
}

/** "arrive to London", "by foot" */
function checkPlacePreposition(token: Token): FoundProblem | undefined {
  const expected = hasTag(token.next, 'Hyphenated') || token.next === BOUNDARY ? undefined : getPlacePreposition(token);
  return expected ? replaceToken(token, 'wrong_preposition', expected) : undefined;
}

/** "go to home", "in next week" */
function checkPrepositionBeforeAdverb(token: Token): FoundProblem | undefined {
  const { previous, next } = token;
  const isDirection =
    (token.word === 'to' || (token.word === 'at' && isFormOf(previous, 'go', 'come'))) &&
    isWord(next, 'home', 'abroad', 'there', 'here', 'upstairs', 'downstairs', 'outside', 'shopping') &&
    !isNoun(next.next) &&
    (isFormOf(previous, 'go', 'come', 'get', 'return', 'walk', 'drive', 'travel', 'move', 'arrive') ||
      previous.word === 'back') &&
    previous.previous.word !== 'it';
  const namesPeriod = isPeriod(next.next) || isWord(next.next, 'day', DAY_PARTS);
  const isTime =
    isWord(token, 'in', 'on', 'at') &&
    isWord(next, 'next', 'last', 'every') &&
    namesPeriod &&
    next.next.next.word !== 'of' &&
    !hasTag(token, 'Particle') &&
    !isFormOf(previous, PREPOSITIONAL_VERBS);
  return isDirection || isTime ? removeToken(token, 'unnecessary_preposition') : undefined;
}

/** "next the bank", "in front the house", "near from here" */
function checkCompoundPreposition(token: Token): FoundProblem | undefined {
  const { previous, next } = token;
  if (isWord(token, 'from', 'of') && previous.word === 'near' && next !== BOUNDARY) {
    return removeToken(token, 'unnecessary_preposition');
  }
  if (!startsObject(next)) return undefined;
  if (token.word === 'next' && isFormOf(previous, 'be', 'sit', 'live', 'stand')) {
    return replaceToken(token, 'missing_preposition', 'next to');
  }
  return isWord(token, 'front', 'spite') && previous.word === 'in'
    ? replaceToken(token, 'missing_preposition', `${token.text} of`)
    : undefined;
}

export const TIME_AND_PLACE_RULES: Rule[] = [
  checkPrepositionBeforeAdverb,
  checkTimePreposition,
  checkDurationPreposition,
  checkPlacePreposition,
  checkCompoundPreposition,
];
