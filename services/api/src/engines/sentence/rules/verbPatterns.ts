import { type FoundProblem, removeToken, replaceToken, replaceTokens, type Rule } from '../problem';
import { isAuxiliary } from '../syntax/clauses';
import { isCountableNoun, isDeterminer, isName, isNoun, OBJECT_PRONOUNS, startsObject } from '../syntax/nounPhrases';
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

const GERUND_VERBS = createWordSet(`
  avoid deny dislike enjoy finish imagine keep mind practice practise recommend suggest`);
const INFINITIVE_VERBS = createWordSet('afford agree decide expect hope manage offer plan promise refuse want');
/** These also take an -ing form, so only a base form after them is wrong. */
const FLEXIBLE_VERBS = createWordSet('begin forget hate learn like love need prefer start try');
const OBJECT_INFINITIVE_VERBS = createWordSet('advise allow ask encourage expect invite tell want');
const GERUND_PREPOSITIONS = createWordSet('about after at before by for in of without');

function isMainVerb(token: Token, verbs: ReadonlySet<string>): boolean {
  // After a noun, "like" is usually a preposition.
  if (token.word === 'like' && !hasTag(token.previous, 'Pronoun', 'Modal', 'Negative', 'Adverb')) return false;
  const isPassive = isFormOf(token.previous, 'be') && !hasVerbForm(token, 'gerund');
  return isFormOf(token, verbs) && hasTag(token, 'Verb') && !isDeterminer(token.previous) && !isPassive;
}

/** A word that can also be a noun counts only before an object: "want visit my aunt", but not "want help". */
function isBaseVerb(token: Token): boolean {
  if (!hasVerbForm(token, 'base') || isName(token) || hasTag(token, 'Hyphenated') || token.word === 'like') {
    return false;
  }
  if (token.word === 'use') return startsObject(token.next);
  if (hasPossibleTag(token, 'PastTense', 'Gerund') || (isCountableNoun(token) && token.word !== 'watch')) return false;
  return (
    token.word === 'go' ||
    !hasPossibleTag(token, 'Noun', 'Adjective') ||
    (startsObject(token.next) && hasTag(token, 'Verb') && !isAuxiliary(token.next.next))
  );
}

/** "I enjoy to swim" */
function checkGerundAfterVerb(token: Token): FoundProblem | undefined {
  if (!isMainVerb(token.previous, GERUND_VERBS)) return undefined;
  const complement = token.word === 'to' ? token.next : token;
  const isInfinitive = token.word === 'to' ? hasVerbForm(complement, 'base') : isBaseVerb(token) && !isAuxiliary(token);
  return isInfinitive && complement.verb
    ? replaceTokens(token, complement, 'gerund', complement.verb.gerund)
    : undefined;
}

/** "good at speak", "look forward to see you" */
function checkGerundAfterPreposition(token: Token): FoundProblem | undefined {
  const { previous } = token;
  if (!token.verb || !hasVerbForm(token, 'base')) return undefined;
  const followsLookForward =
    previous.word === 'to' && previous.previous.word === 'forward' && isFormOf(previous.previous.previous, 'look');
  // A two-word aside is an idiom: "In retrospect, ...".
  const followsPreposition =
    isWord(previous, GERUND_PREPOSITIONS) &&
    isBaseVerb(token) &&
    !isAuxiliary(token) &&
    !(previous.previous === BOUNDARY && token.next === BOUNDARY);
  return followsLookForward || followsPreposition ? replaceToken(token, 'gerund', token.verb.gerund) : undefined;
}

/** "I went there for buy milk" */
function checkPurpose(token: Token): FoundProblem | undefined {
  if (token.word !== 'for') return undefined;
  if (token.next.word === 'to' && hasVerbForm(token.next.next, 'base')) return removeToken(token, 'infinitive');
  const followsMovement = token.sentence.some((other) => other.start < token.start && isFormOf(other, 'go', 'come'));
  return followsMovement && isBaseVerb(token.next)
    ? replaceTokens(token, token.next, 'infinitive', `to ${token.next.text}`)
    : undefined;
}

/** "I want go", "She decided going", "He told me wait" */
function checkInfinitiveAfterVerb(token: Token): FoundProblem | undefined {
  const { previous } = token;
  if (!token.verb) return undefined;
  const takesOnlyInfinitive =
    isMainVerb(previous, INFINITIVE_VERBS) || (previous.word === 'like' && previous.previous.word === 'would');
  const takesInfinitive =
    takesOnlyInfinitive ||
    isMainVerb(previous, FLEXIBLE_VERBS) ||
    (isWord(previous, 'me', 'him', 'us', 'them', 'you') &&
      isMainVerb(previous.previous, OBJECT_INFINITIVE_VERBS) &&
      !isAuxiliary(token));
  const isWrongGerund =
    takesOnlyInfinitive &&
    hasVerbForm(token, 'gerund') &&
    !isFormOf(previous, 'offer', 'manage', 'plan') &&
    (!isNoun(token.next) || token.next.word === 'home');
  if (!isWrongGerund && !(takesInfinitive && isBaseVerb(token))) return undefined;
  return replaceToken(token, 'infinitive', `to ${token.verb.base}`);
}

/** "She wants to goes" */
function checkFormAfterTo(token: Token): FoundProblem | undefined {
  if (token.previous.word !== 'to' || !token.verb || hasVerbForm(token, 'base') || isName(token)) return undefined;
  const governor = token.previous.previous;
  const takesInfinitive =
    isFormOf(governor, 'want', 'need', 'decide', 'try', 'have', 'like', 'hope', 'forget') ||
    governor.word === 'able' ||
    (governor.word === 'going' && !hasPossibleTag(token, 'Noun') && !isNoun(token.next));
  return takesInfinitive ? replaceToken(token, 'base_form', token.verb.base) : undefined;
}

/** "Let me to go" */
function checkCausative(token: Token): FoundProblem | undefined {
  const object = token.previous;
  // "We made it to work" is correct.
  if (token.word !== 'to' || !isWord(object, OBJECT_PRONOUNS) || object.word === 'it') return undefined;
  return isFormOf(object.previous, 'let', 'make') && hasVerbForm(token.next, 'base')
    ? removeToken(token, 'base_form')
    : undefined;
}

export const VERB_PATTERN_RULES: Rule[] = [
  checkGerundAfterVerb,
  checkPurpose,
  checkGerundAfterPreposition,
  checkInfinitiveAfterVerb,
  checkFormAfterTo,
  checkCausative,
];
