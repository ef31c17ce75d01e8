import { getClauseTokens, isAuxiliary, isClauseStart, RELATIVE_PRONOUNS, skipAdverbs } from './clauses';
import { COLLECTIVE_NOUNS, INVARIANT_NOUNS, PERSON_NOUNS, SINGULAR_NOUNS_IN_S, UNIT_NOUNS } from './nounLists';
import {
  getPhraseStart,
  isDeterminer,
  isName,
  isNoun,
  isNumber,
  isPluralNoun,
  PLURAL_QUANTIFIERS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from './nounPhrases';
import {
  BOUNDARY,
  createWordSet,
  getEarlierTokens,
  getLaterTokens,
  hasPossibleTag,
  hasTag,
  hasVerbForm,
  isWord,
  type Token,
  type VerbForms,
} from './token';

/** The verb forms that a subject takes: "I" takes `first`, and "you" takes `plural`. */
export type Agreement = 'first' | 'singular' | 'plural';

const SINGULAR_PRONOUNS = createWordSet(`
  he she it everyone everybody everything someone somebody something nobody nothing anyone anybody`);

function isPerson(token: Token): boolean {
  return isWord(token, PERSON_NOUNS, 'he', 'she', 'you', 'i', 'me') || hasPossibleTag(token, 'Actor', 'Person');
}

function getHeadAgreement(head: Token): Agreement | undefined {
  if (head.word === 'i') return 'first';
  if (isWord(head, 'you', 'we', 'they', 'these', 'those', 'both', 'many')) return 'plural';
  if (isWord(head, SINGULAR_PRONOUNS, 'this', 'one', 'each', 'neither')) return 'singular';
  if (head.word === 'number' && head.previous.word === 'the') return 'singular';
  if (!isNoun(head) || isWord(head, COLLECTIVE_NOUNS, INVARIANT_NOUNS)) return undefined;
  // An amount can be singular: "Ten years is a long time".
  if (isPluralNoun(head)) return UNIT_NOUNS.has(head.word.slice(0, -1)) ? undefined : 'plural';
  if (/[^su]s$/.test(head.word)) return isWord(head, SINGULAR_NOUNS_IN_S) ? 'singular' : undefined;
  // An unknown name may be a people or a band.
  if (isName(head) && !hasTag(head, 'Person', 'Place', 'Demonym')) return undefined;
  // An adjective can stand for a group: "The rich are".
  const mayBePlural =
    hasTag(head, 'Plural') || (head.previous.word === 'the' && hasPossibleTag(head, 'Adjective', 'Demonym'));
  return mayBePlural ? undefined : 'singular';
}

/** Handles a subject after "and". Only people count as plural, because "fish and chips is" is correct. */
function getCoordinatedAgreement(conjunction: Token, head: Token): Agreement | undefined {
  const firstHead = conjunction.previous;
  if (!isPerson(firstHead)) return isWord(head, SUBJECT_PRONOUNS) ? getHeadAgreement(head) : undefined;
  const isSecondPerson = conjunction.next !== head || isName(head) || isPerson(head);
  return isSecondPerson && isClauseStart(getPhraseStart(firstHead)) && !isWord(firstHead.previous, 'every', 'each')
    ? 'plural'
    : undefined;
}

function getPronounAgreement(pronoun: Token): Agreement | undefined {
  const { previous } = pronoun;
  if (previous.word === 'and') return getCoordinatedAgreement(previous, pronoun);
  if (isWord(previous, 'or', 'nor') || isAuxiliary(skipAdverbs(previous, 'previous'))) return undefined;
  // These are also objects: "Let it go".
  if (isWord(pronoun, 'it', 'you') && !isClauseStart(pronoun)) return undefined;
  return getHeadAgreement(pronoun);
}

function getAntecedentAgreement(relativePronoun: Token): Agreement | undefined {
  const antecedent = relativePronoun.previous;
  if (!isNoun(antecedent)) return undefined;
  const isAmbiguous = isWord(getPhraseStart(antecedent).previous, PREPOSITIONS, 'and', 'or', 'like', 'as');
  return isAmbiguous ? undefined : getHeadAgreement(antecedent);
}

function getPhraseAgreement(head: Token): Agreement | undefined {
  if (!isNoun(head) && !getHeadAgreement(head) && !isWord(head, 'us', 'them')) return undefined;
  const start = getPhraseStart(head);
  const { previous } = start;
  if (previous.word === 'and') return getCoordinatedAgreement(previous, head);
  if (previous.word === 'of' && isWord(previous.previous, 'lot', 'lots', 'most', 'some', 'all')) {
    return isClauseStart(getPhraseStart(previous.previous)) ? getHeadAgreement(head) : undefined;
  }
  if (isWord(previous, PREPOSITIONS)) {
    return previous.word === 'to' && start === head ? undefined : getPhraseAgreement(previous.previous);
  }
  // In "Reading books is fun" the subject is the gerund.
  if (!isClauseStart(start) || (start !== head && start.word.endsWith('ing'))) return undefined;
  // In "Many student are" only the noun is wrong.
  if (
    start !== head &&
    !isPluralNoun(head) &&
    (isWord(start, PLURAL_QUANTIFIERS, 'all', 'most') || (isNumber(start) && start.word !== 'one'))
  ) {
    return undefined;
  }
  if (isPluralNoun(head) && isWord(start, 'every', 'each') && start.next === head) return undefined;
  const mayEndList =
    previous === BOUNDARY && isNoun(getEarlierTokens(start).at(-1) ?? BOUNDARY) && !isDeterminer(start);
  return mayEndList ? undefined : getHeadAgreement(head);
}

function isFiniteVerb(token: Token): boolean {
  if (isWord(token.previous, 'to') || isDeterminer(token.previous) || hasTag(token, 'Particle')) return false;
  return isAuxiliary(token) || (hasTag(token, 'Verb') && hasVerbForm(token, 'base', 'thirdPerson', 'past'));
}

/** Tells "The bus stop here" from "The bus stop is here", where "stop" is a noun. */
function isVerbAfterNoun(token: Token, head: Token): boolean {
  if (isAuxiliary(token)) return true;
  // Here `head` is the verb or a modifier: "Stone walls retain heat", "a two-year lease".
  if (isPluralNoun(head.previous) || hasTag(head, 'Hyphenated')) return false;
  if (hasVerbForm(head, 'thirdPerson') && isNoun(head.previous)) return false;
  if (token.previous !== head) return true;
  // In "My sister watch films" the tagger reads "films" as the verb.
  if (isPerson(head) && isWord(token, 'watch', 'love', 'need', 'want', 'play')) return true;
  if (getClauseTokens(token, 'next').some(isFiniteVerb)) return false;
  if (!hasPossibleTag(token, 'Noun', 'Adjective') && token.word !== 'like') return true;
  if (token.next === BOUNDARY || isWord(token.next, 'of', 'and', 'or')) return false;
  if (isPerson(head) || isWord(head, SINGULAR_PRONOUNS)) return true;
  return (
    !getLaterTokens(token).some(isFiniteVerb) && (hasTag(token, 'Verb') || !hasVerbForm(token.next, 'thirdPerson'))
  );
}

/** Returns undefined unless `verb` follows a subject whose number is certain. */
export function getSubjectAgreement(verb: Token): Agreement | undefined {
  if (isName(verb) || hasTag(verb, 'Hyphenated')) return undefined;
  const head = skipAdverbs(verb.previous, 'previous');
  if (isWord(head, SUBJECT_PRONOUNS)) return getPronounAgreement(head);
  if (isWord(head, RELATIVE_PRONOUNS)) {
    return head.word === 'who' || !hasPossibleTag(verb, 'Noun', 'Adjective') ? getAntecedentAgreement(head) : undefined;
  }
  if ((isDeterminer(head) || isNumber(head)) && !isAuxiliary(verb)) return undefined;
  return isVerbAfterNoun(verb, head) ? getPhraseAgreement(head) : undefined;
}

export function getPresentBe(agreement: Agreement): string {
  return { first: 'am', singular: 'is', plural: 'are' }[agreement];
}

export function getPastBe(agreement: Agreement): string {
  return agreement === 'plural' ? 'were' : 'was';
}

export function getPresentForm(verb: VerbForms, agreement: Agreement): string {
  if (verb.base === 'be') return getPresentBe(agreement);
  return agreement === 'singular' ? verb.thirdPerson : verb.base;
}

export function getPastForm(verb: VerbForms, agreement: Agreement): string {
  return verb.base === 'be' ? getPastBe(agreement) : verb.past;
}

/** False for "put" and "read", whose past forms are spelled the same. */
export function isPresentForm(token: Token): boolean {
  if (token.verb?.base === 'be') return isWord(token, 'am', 'is', 'are');
  return (
    hasVerbForm(token, 'base', 'thirdPerson') &&
    !hasVerbForm(token, 'past') &&
    !hasPossibleTag(token, 'PastTense', 'Gerund')
  );
}
