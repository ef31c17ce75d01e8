import { type FoundProblem, removeToken, replaceToken, replaceTokens, type Rule } from '../problem';
import {
  FINITE_BE,
  FINITE_DO,
  FINITE_HAVE,
  getGoverningToken,
  isClauseStart,
  MODALS,
  opensQuestion,
  skipAdverbs,
} from '../syntax/clauses';
import { ARTICLES, isName, POSSESSIVES, startsObject, SUBJECT_PRONOUNS } from '../syntax/nounPhrases';
import { getPresentForm, getSubjectAgreement, isPresentForm } from '../syntax/subjects';
import {
  createWordSet,
  getEarlierTokens,
  hasPossibleTag,
  hasTag,
  hasVerbForm,
  isFormOf,
  isWord,
  type Token,
} from '../syntax/token';

/** The tagger also knows these as nouns or adjectives, but right after an auxiliary they are verbs. */
const ACTION_VERBS = createWordSet(`
  break build buy call cook cry dance drink drive finish fly go help jump laugh leave live look make move paint play
  rain read run see sit sleep smile snow start stay stop study swim take talk travel try use visit wait walk want
  wash watch wear win work`);
const SIMPLE_TENSE_VERBS = createWordSet('agree believe belong depend disagree know need understand want');

function isCertainVerb(token: Token): boolean {
  if (isName(token) || hasTag(token, 'Hyphenated') || token.word === 'like') return false;
  return !hasPossibleTag(token, 'Noun', 'Adjective') && hasTag(token, 'Verb');
}

function isModal(token: Token): boolean {
  // "May is warm" and "Will is here" start with names.
  if (token.sentence[0] === token && token.next.verb) return false;
  return (
    isWord(token, MODALS) &&
    !isWord(token.previous, ARTICLES, POSSESSIVES, 'free', 'garbage', 'trash', 'in', 'of', 'from') &&
    !isName(token)
  );
}

/** "She can sings", "Did you saw it?" */
function checkBaseForm(token: Token): FoundProblem | undefined {
  if (!token.verb || hasVerbForm(token, 'base') || isName(token)) return undefined;
  const auxiliary = getGoverningToken(token);
  // Without "not" or inversion, "do" may be the main verb: "I do exercises".
  const isDoSupport =
    isWord(auxiliary, FINITE_DO) &&
    (auxiliary.next.word === 'not' || (opensQuestion(auxiliary) && auxiliary.next !== token));
  // A clause may end in its auxiliary: "Those who can't are excused".
  const mayEndClause =
    isWord(token, FINITE_BE) &&
    getEarlierTokens(auxiliary).some((earlier) => isWord(earlier, 'who', 'what', 'as', 'all'));
  return (isModal(auxiliary) || isDoSupport) && !mayEndClause
    ? replaceToken(token, 'base_form', token.verb.base)
    : undefined;
}

/** "You must to go" */
function checkToAfterModal(token: Token): FoundProblem | undefined {
  if (token.word !== 'to' || !hasVerbForm(token.next, 'base')) return undefined;
  const modal = getGoverningToken(token);
  // "Do all you can to help" is correct.
  const endsClause = getEarlierTokens(modal).some((earlier) =>
    isWord(earlier, 'all', 'everything', 'what', 'whatever', 'as', 'best'),
  );
  return isModal(modal) && !endsClause ? removeToken(token, 'base_form') : undefined;
}

/** "I have went", "Have you ever eat sushi?" */
function checkPerfectParticiple(token: Token): FoundProblem | undefined {
  if (!token.verb || hasVerbForm(token, 'participle') || !hasVerbForm(token, 'base', 'past')) return undefined;
  const auxiliary = getGoverningToken(token);
  if (!isWord(auxiliary, FINITE_HAVE) || token.word.endsWith('ed')) return undefined;
  // The verb may belong to an outer clause: "The friends I have live abroad".
  if (isWord(auxiliary.previous, SUBJECT_PRONOUNS) && !isClauseStart(auxiliary.previous)) return undefined;
  const isActionVerb =
    isWord(token, ACTION_VERBS) &&
    (auxiliary.next !== token ||
      startsObject(token.next) ||
      isWord(token, 'live', 'finish', 'see', 'go', 'buy') ||
      token.next.word === 'here');
  const isVerb = isCertainVerb(token) || isActionVerb || hasVerbForm(token, 'past');
  return isVerb ? replaceToken(token, 'past_participle', token.verb.participle) : undefined;
}

/** "I am agree" */
function checkUnnecessaryBe(token: Token): FoundProblem | undefined {
  const mainVerb = token.next.word === 'not' ? token.next.next : token.next;
  if (!isWord(token, 'am', 'is', 'are') || !mainVerb.verb || !isFormOf(mainVerb, SIMPLE_TENSE_VERBS)) return undefined;
  const agreement = getSubjectAgreement(token);
  if (!agreement || !isPresentForm(mainVerb)) return undefined;
  const negativeForm = `${agreement === 'singular' ? 'does' : 'do'} not ${mainVerb.verb.base}`;
  return replaceTokens(
    token,
    mainVerb,
    'form_after_be',
    mainVerb === token.next ? getPresentForm(mainVerb.verb, agreement) : negativeForm,
  );
}

/** "I was go there yesterday" */
function checkBeAsPastMarker(token: Token): FoundProblem | undefined {
  const mainVerb = token.next;
  if (
    !isWord(token, 'was', 'were') ||
    !mainVerb.verb ||
    !isWord(mainVerb, 'go', 'went', 'come', 'came', 'arrive', 'died', 'happened')
  ) {
    return undefined;
  }
  return getSubjectAgreement(token) && replaceTokens(token, mainVerb, 'past_tense', mainVerb.verb.past);
}

/** "I am never been there" */
function checkPerfectAuxiliary(token: Token): FoundProblem | undefined {
  // "'s" may stand for "has".
  if (!isWord(token, 'am', 'is', 'are') || (token.isClitic && token.word === 'is')) return undefined;
  if (skipAdverbs(token.next, 'next').word !== 'been') return undefined;
  return replaceToken(token, 'past_participle', token.word === 'is' ? 'has' : 'have');
}

/** "He is play football", "It was wrote by her" */
function checkFormAfterBe(token: Token): FoundProblem | undefined {
  if (!token.verb || isFormOf(token, 'be') || isName(token) || hasTag(token, 'Hyphenated')) return undefined;
  const auxiliary = getGoverningToken(token);
  if (!isWord(auxiliary, FINITE_BE, 'be', 'been')) return undefined;
  if (hasVerbForm(token, 'past')) {
    const isCorrect =
      hasVerbForm(token, 'participle', 'base') ||
      token.word.endsWith('ed') ||
      (token.word === 'broke' && token.next.word !== 'by');
    return isCorrect ? undefined : replaceToken(token, 'past_participle', token.verb.participle);
  }
  // "All I do is work" is correct.
  if (
    !isPresentForm(token) ||
    getEarlierTokens(auxiliary).some((earlier) => isFormOf(earlier, 'do') || earlier.word === 'there')
  ) {
    return undefined;
  }
  // The tagger takes adjectives such as "considerate" for verbs.
  if (/[ae]te$/.test(token.word) && !isWord(token.next, 'by', 'in') && !startsObject(token.next)) return undefined;
  const subject = opensQuestion(auxiliary) ? auxiliary.next : auxiliary.previous;
  const isActive =
    isWord(subject, 'i', 'you', 'he', 'she', 'we', 'they') ||
    hasPossibleTag(subject, 'Actor', 'Person') ||
    (subject.word === 'it' && isWord(token, 'rain', 'snow'));
  const isPassive =
    token.next.word === 'by' || (!isActive && isWord(auxiliary, 'was', 'were', 'be') && token.next.word === 'in');
  if (!isCertainVerb(token) && !(isWord(token, ACTION_VERBS) && (isActive || isPassive))) return undefined;
  const isContinuous =
    !isPassive && (isActive || startsObject(token.next) || isFormOf(token, 'go', 'come', 'happen', 'arrive'));
  const expected =
    isContinuous && !isFormOf(token, 'marry', 'suppose', 'allow') ? token.verb.gerund : token.verb.participle;
  return replaceToken(token, 'form_after_be', expected);
}

export const AUXILIARY_RULES: Rule[] = [
  checkBaseForm,
  checkToAfterModal,
  checkPerfectParticiple,
  checkUnnecessaryBe,
  checkBeAsPastMarker,
  checkPerfectAuxiliary,
  checkFormAfterBe,
];
