import type { Explanations } from './ruleIds';

export const PT_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'O verbo deve concordar com o sujeito. Por exemplo: he works, they work.',
  a_or_an: 'Use "an" antes de som de vogal e "a" antes dos outros sons. Por exemplo: an apple, an hour, a book.',
  missing_article: 'Um substantivo contável no singular precisa de artigo. Por exemplo: a teacher, the door.',
  missing_the: 'Use "the" com coisas únicas, superlativos e alguns nomes e expressões. Por exemplo: the sun, the best.',
  unnecessary_article: 'Aqui não se usa artigo. Por exemplo: play tennis, good advice.',
  past_tense: 'Use o passado simples para um tempo já terminado. Por exemplo: I went yesterday.',
  present_perfect:
    'Use o present perfect para algo que começou no passado e ainda continua. Por exemplo: I have lived here since 2020.',
  present_continuous: 'Use o presente contínuo para algo que está acontecendo agora. Por exemplo: she is cooking.',
  future_tense: 'Isso vai acontecer depois, então use o futuro. Por exemplo: I will go tomorrow.',
  tense_after_if:
    'Em condições, orações temporais e desejos, use o presente para o futuro e o passado para o irreal. Por exemplo: if it rains, if I had time.',
  conditional_result: 'Use "would" para o resultado de uma condição irreal. Por exemplo: if I were you, I would go.',
  past_perfect:
    'Use o past perfect para o que aconteceu antes de outro fato passado. Por exemplo: the film had started.',
  stative_verb: 'Verbos de estado geralmente não vão para a forma contínua. Por exemplo: I know, I want.',
  base_form: 'Use aqui a forma base do verbo. Por exemplo: can go, did not go, to go.',
  past_participle:
    'Os tempos perfeitos usam "have" e o particípio; a voz passiva, "be" e o particípio. Por exemplo: has gone, was written.',
  form_after_be:
    'Depois de "be", use a forma em -ing ou o particípio, ou retire "be". Por exemplo: is working, was built, I agree.',
  missing_be: 'Aqui é preciso usar o verbo "be". Por exemplo: she is happy, I am 20.',
  negation: 'A negação se forma com um auxiliar e uma só palavra negativa. Por exemplo: I do not know anything.',
  gerund: 'Use aqui a forma em -ing do verbo. Por exemplo: enjoy swimming, good at cooking.',
  infinitive: 'Use aqui "to" e a forma base do verbo. Por exemplo: want to go.',
  irregular_form: 'Esta palavra tem uma forma irregular. Por exemplo: go → went, child → children.',
  plural_noun: 'Aqui o substantivo deve ficar no plural. Por exemplo: two cats, one of my friends.',
  singular_noun: 'Aqui o substantivo deve ficar no singular. Por exemplo: every day.',
  uncountable_noun:
    'Este substantivo é incontável: não leva -s nem "a". Por exemplo: some advice, a lot of information.',
  quantifier:
    'Esta palavra deve combinar com o substantivo: singular, plural ou incontável. Por exemplo: many books, much water, these shoes.',
  wrong_preposition: 'Esta expressão pede outra preposição. Por exemplo: depend on, good at.',
  missing_preposition: 'Falta uma preposição aqui. Por exemplo: listen to music.',
  unnecessary_preposition: 'Aqui não se usa preposição. Por exemplo: discuss the plan, go home.',
  time_preposition:
    'Use "at" para horas, "on" para dias e "in" para meses, anos e quase todas as partes do dia. Por exemplo: at 5:00, on Monday, in July.',
  since_or_for: 'Use "since" para o ponto de início e "for" para a duração. Por exemplo: since 2020, for two years.',
  comparison: 'Confira a forma da comparação. Por exemplo: taller than, more useful than, as tall as.',
  word_form: 'Aqui é preciso usar outra forma desta palavra.',
  word_order:
    'Confira a ordem das palavras. Nas perguntas, o auxiliar vem antes do sujeito. Por exemplo: Where do you live?',
  spelling: 'Confira a ortografia.',
  capitalization: 'Confira as maiúsculas. Frases, nomes próprios e "I" começam com maiúscula.',
  punctuation: 'Confira a pontuação ou o apóstrofo.',
  repeated_word: 'Esta palavra está repetida.',
  word_choice: 'Outra palavra ou expressão fica melhor aqui.',
  grammar: 'Pode haver um erro de gramática aqui.',
};
