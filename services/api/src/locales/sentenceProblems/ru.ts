import type { Explanations } from './ruleIds';

export const RU_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'Глагол должен согласовываться с подлежащим. Например: he works, they work.',
  a_or_an: 'Перед гласным звуком ставится "an", перед остальными — "a". Например: an apple, an hour, a book.',
  missing_article: 'Исчисляемому существительному в единственном числе нужен артикль. Например: a teacher, the door.',
  missing_the:
    '"The" ставится с единственными в своём роде предметами, превосходной степенью, некоторыми названиями и выражениями. Например: the sun, the best.',
  unnecessary_article: 'Артикль здесь не нужен. Например: play tennis, good advice.',
  past_tense: 'Для завершённого периода времени используйте Past Simple. Например: I went yesterday.',
  present_perfect:
    'Если действие началось в прошлом и ещё длится, используйте Present Perfect. Например: I have lived here since 2020.',
  present_continuous: 'Если действие происходит сейчас, используйте Present Continuous. Например: she is cooking.',
  future_tense: 'Это произойдёт позже, поэтому нужно будущее время. Например: I will go tomorrow.',
  tense_after_if:
    'В условиях, придаточных времени и пожеланиях будущее передаётся настоящим временем, а нереальное — прошедшим. Например: if it rains, if I had time.',
  conditional_result:
    'Следствие нереального условия выражается с помощью "would". Например: if I were you, I would go.',
  past_perfect:
    'Если действие произошло раньше другого события в прошлом, используйте Past Perfect. Например: the film had started.',
  stative_verb: 'Глаголы состояния обычно не употребляются в длительной форме. Например: I know, I want.',
  base_form: 'Здесь нужна начальная форма глагола. Например: can go, did not go, to go.',
  past_participle:
    'Перфект образуется из "have" и третьей формы глагола, пассив — из "be" и третьей формы. Например: has gone, was written.',
  form_after_be:
    'После "be" поставьте форму на -ing или третью форму глагола либо уберите "be". Например: is working, was built, I agree.',
  missing_be: 'Здесь нужен глагол "be". Например: she is happy, I am 20.',
  negation:
    'Для отрицания нужны вспомогательный глагол и только одно отрицательное слово. Например: I do not know anything.',
  gerund: 'Здесь нужна форма глагола на -ing. Например: enjoy swimming, good at cooking.',
  infinitive: 'Здесь нужны "to" и начальная форма глагола. Например: want to go.',
  irregular_form: 'Форма этого слова образуется не по общему правилу. Например: go → went, child → children.',
  plural_noun: 'Здесь нужно множественное число. Например: two cats, one of my friends.',
  singular_noun: 'Здесь нужно единственное число. Например: every day.',
  uncountable_noun:
    'Это существительное неисчисляемое: оно употребляется без -s и без "a". Например: some advice, a lot of information.',
  quantifier:
    'Это слово зависит от числа существительного и от того, исчисляемое ли оно. Например: many books, much water, these shoes.',
  wrong_preposition: 'В этом выражении нужен другой предлог. Например: depend on, good at.',
  missing_preposition: 'Здесь пропущен предлог. Например: listen to music.',
  unnecessary_preposition: 'Предлог здесь не нужен. Например: discuss the plan, go home.',
  time_preposition:
    '"At" ставится с часами, "on" — с днями, "in" — с месяцами, годами и большинством частей суток. Например: at 5:00, on Monday, in July.',
  since_or_for: '"Since" указывает на начало, а "for" — на длительность. Например: since 2020, for two years.',
  comparison: 'Проверьте форму сравнения. Например: taller than, more useful than, as tall as.',
  word_form: 'Здесь нужна другая форма этого слова.',
  word_order:
    'Проверьте порядок слов. В вопросе вспомогательный глагол стоит перед подлежащим. Например: Where do you live?',
  spelling: 'Проверьте написание.',
  capitalization: 'Проверьте заглавные буквы. Они нужны в начале предложения, в именах и в слове "I".',
  punctuation: 'Проверьте знаки препинания или апостроф.',
  repeated_word: 'Это слово повторяется.',
  word_choice: 'Здесь лучше подходит другое слово или выражение.',
  grammar: 'Возможно, здесь грамматическая ошибка.',
};
