import type { Explanations } from './ruleIds';

export const EN_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'The verb must match its subject. For example: he works, they work.',
  a_or_an: 'Use "an" before a vowel sound and "a" before other sounds. For example: an apple, an hour, a book.',
  missing_article: 'A singular countable noun needs an article. For example: a teacher, the door.',
  missing_the: 'Use "the" with unique things, superlatives and some names and phrases. For example: the sun, the best.',
  unnecessary_article: 'No article is needed here. For example: play tennis, good advice.',
  past_tense: 'Use the past simple for a finished time. For example: I went yesterday.',
  present_perfect:
    'Use the present perfect for something that began in the past and still continues. For example: I have lived here since 2020.',
  present_continuous: 'Use the present continuous for something happening now. For example: she is cooking.',
  future_tense: 'This happens later, so use a future form. For example: I will go tomorrow.',
  tense_after_if:
    'In a condition, time clause or wish, use the present for the future and the past for what is unreal. For example: if it rains, if I had time.',
  conditional_result: 'Use "would" for the result of an unreal condition. For example: if I were you, I would go.',
  past_perfect: 'Use the past perfect for what happened before another past event. For example: the film had started.',
  stative_verb: 'Verbs that describe a state are not usually continuous. For example: I know, I want.',
  base_form: 'Use the base form of the verb here. For example: can go, did not go, to go.',
  past_participle:
    'Perfect tenses use "have" and the past participle; the passive uses "be" and the past participle. For example: has gone, was written.',
  form_after_be:
    'After "be", use the -ing form or the past participle, or leave "be" out. For example: is working, was built, I agree.',
  missing_be: 'The verb "be" is needed here. For example: she is happy, I am 20.',
  negation: 'Make a negative with a helping verb and only one negative word. For example: I do not know anything.',
  gerund: 'Use the -ing form of the verb here. For example: enjoy swimming, good at cooking.',
  infinitive: 'Use "to" and the base form of the verb here. For example: want to go.',
  irregular_form: 'This word has an irregular form. For example: go → went, child → children.',
  plural_noun: 'This noun must be plural here. For example: two cats, one of my friends.',
  singular_noun: 'This noun must be singular here. For example: every day.',
  uncountable_noun:
    'This noun is uncountable, so it takes no -s and no "a". For example: some advice, a lot of information.',
  quantifier:
    'This word must match the noun: singular, plural or uncountable. For example: many books, much water, these shoes.',
  wrong_preposition: 'This phrase takes a different preposition. For example: depend on, good at.',
  missing_preposition: 'A preposition is missing here. For example: listen to music.',
  unnecessary_preposition: 'No preposition is needed here. For example: discuss the plan, go home.',
  time_preposition:
    'Use "at" for clock times, "on" for days and "in" for months, years and most parts of the day. For example: at 5:00, on Monday, in July.',
  since_or_for:
    'Use "since" for a starting point and "for" for a length of time. For example: since 2020, for two years.',
  comparison: 'Check the form of the comparison. For example: taller than, more useful than, as tall as.',
  word_form: 'A different form of this word is needed here.',
  word_order:
    'Check the word order. In a question, the helping verb comes before the subject. For example: Where do you live?',
  spelling: 'Check the spelling.',
  capitalization: 'Check the capital letters. Sentences, names and "I" start with one.',
  punctuation: 'Check the punctuation or apostrophe.',
  repeated_word: 'This word is repeated.',
  word_choice: 'A different word or phrase fits better here.',
  grammar: 'There may be a grammar mistake here.',
};
