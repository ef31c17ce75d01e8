import type { LintKind } from 'harper.js';
import type { RuleId } from '../../locales/sentenceProblems/ruleIds';

/** null drops the lint: advice on style is not an error. */
const RULE_IDS_BY_KIND: Record<LintKind, RuleId | null> = {
  Agreement: 'grammar',
  BoundaryError: 'spelling',
  Capitalization: 'capitalization',
  Eggcorn: 'word_choice',
  Enhancement: null,
  Formatting: null,
  Grammar: 'grammar',
  Malapropism: 'word_choice',
  Miscellaneous: 'grammar',
  Nonstandard: 'word_choice',
  Punctuation: 'punctuation',
  Readability: null,
  Redundancy: null,
  Regionalism: null,
  Repetition: 'repeated_word',
  Spelling: 'spelling',
  Style: null,
  Typo: 'spelling',
  Usage: 'word_choice',
  WordChoice: 'word_choice',
  WordOrder: 'word_order',
};

/** Harper's rules that have a more exact explanation than that of their kind. */
const RULE_IDS_BY_NAME: Record<string, RuleId | null> = {
  AccuseOf: 'wrong_preposition',
  AdjectiveDoubleDegree: 'comparison',
  AnA: 'a_or_an',
  ArriveTo: 'wrong_preposition',
  AskNoPreposition: 'unnecessary_preposition',
  Cant: 'punctuation',
  DespiteOf: 'unnecessary_preposition',
  DidPast: 'base_form',
  Discuss: 'unnecessary_preposition',
  DoubleNegative: 'negation',
  GoodAt: 'wrong_preposition',
  InflectedVerbAfterTo: 'base_form',
  InterestedIn: 'wrong_preposition',
  LookingForwardTo: 'gerund',
  MergeWords: 'spelling',
  Months: 'capitalization',
  MoreBetter: 'comparison',
  NominalWants: 'subject_verb_agreement',
  OneOfTheSingular: 'plural_noun',
  PronounInflectionBe: 'subject_verb_agreement',
  PronounVerbAgreement: 'subject_verb_agreement',
  RegularIrregulars: 'irregular_form',
  SimplePastToPastParticiple: 'past_participle',
  SinceDuration: 'since_or_for',
  ThatThan: 'comparison',
  ThenThan: 'word_choice',
  ThereIsAgreement: 'subject_verb_agreement',
  WillNonLemma: 'base_form',
  // These mark choices that dictionaries accept: "school teacher", "non-stop", no comma after "Thus".
  CompoundNouns: null,
  DiscourseMarkers: null,
  DisjointPrefixes: null,
  OkToOkay: null,
  // These mark correct text too often: "She has many friends", "What he wants will come".
  Damages: null,
  HopHope: null,
  HowTo: null,
  MassNouns: null,
  MissingPreposition: null,
  PronounKnew: null,
  MissingTo: null,
  ProgressiveNeedsBe: null,
  QuiteQuiet: null,
  ThereToTheir: null,
  // These add a wrong fix beside a learner rule's: "Were you live?", "I will be call you".
  ModalBeAdjective: null,
  WereWhere: null,
};

export function getRuleId(harperRule: string, kind: LintKind): RuleId | null {
  const ruleId = RULE_IDS_BY_NAME[harperRule];
  return ruleId === undefined ? RULE_IDS_BY_KIND[kind] : ruleId;
}
