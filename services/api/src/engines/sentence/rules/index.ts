import type { FoundProblem, Rule } from '../problem';
import { tagText } from '../syntax/tagText';
import { AGREEMENT_RULES } from './agreement';
import { AUXILIARY_RULES } from './auxiliaries';
import { COMPARISON_RULES } from './comparisons';
import { COUNTABILITY_RULES } from './countability';
import { DEPENDENT_PREPOSITION_RULES } from './dependentPrepositions';
import { MISSING_ARTICLE_RULES } from './missingArticles';
import { MISSING_AUXILIARY_RULES } from './missingAuxiliaries';
import { PAST_TENSE_RULES } from './pastTense';
import { PLURAL_RULES } from './plurals';
import { QUESTION_RULES } from './questions';
import { TENSE_RULES } from './tense';
import { TENSE_SEQUENCE_RULES } from './tenseSequence';
import { TIME_AND_PLACE_RULES } from './timeAndPlace';
import { UNNECESSARY_ARTICLE_RULES } from './unnecessaryArticles';
import { VERB_PATTERN_RULES } from './verbPatterns';
import { WORD_FORM_RULES } from './wordForms';

/** In order of priority. Tense precedes agreement so that "Yesterday he go" becomes "went", not "goes". */
const RULES: Rule[] = [
  ...QUESTION_RULES,
  ...PAST_TENSE_RULES,
  ...TENSE_RULES,
  ...TENSE_SEQUENCE_RULES,
  ...AUXILIARY_RULES,
  ...MISSING_AUXILIARY_RULES,
  ...VERB_PATTERN_RULES,
  ...COMPARISON_RULES,
  ...WORD_FORM_RULES,
  ...COUNTABILITY_RULES,
  ...PLURAL_RULES,
  ...TIME_AND_PLACE_RULES,
  ...DEPENDENT_PREPOSITION_RULES,
  ...MISSING_ARTICLE_RULES,
  ...UNNECESSARY_ARTICLE_RULES,
  ...AGREEMENT_RULES,
];

/** Returns problems in order of priority. They may overlap. */
export function findLearnerProblems(text: string): FoundProblem[] {
  const tokens = tagText(text);
  return RULES.flatMap((rule) => tokens.flatMap((token) => rule(token) ?? []));
}
