import type { Explanations } from './ruleIds';

export const ES_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'El verbo debe concordar con el sujeto. Por ejemplo: he works, they work.',
  a_or_an: 'Usa "an" ante un sonido vocálico y "a" ante los demás. Por ejemplo: an apple, an hour, a book.',
  missing_article: 'Un sustantivo contable en singular necesita artículo. Por ejemplo: a teacher, the door.',
  missing_the:
    'Usa "the" con cosas únicas, superlativos y algunos nombres y expresiones. Por ejemplo: the sun, the best.',
  unnecessary_article: 'Aquí no hace falta artículo. Por ejemplo: play tennis, good advice.',
  past_tense: 'Usa el pasado simple para un tiempo ya terminado. Por ejemplo: I went yesterday.',
  present_perfect:
    'Usa el presente perfecto para algo que empezó en el pasado y aún continúa. Por ejemplo: I have lived here since 2020.',
  present_continuous: 'Usa el presente continuo para algo que ocurre ahora. Por ejemplo: she is cooking.',
  future_tense: 'Esto ocurrirá más tarde, así que usa el futuro. Por ejemplo: I will go tomorrow.',
  tense_after_if:
    'En condiciones, oraciones temporales y deseos, usa el presente para el futuro y el pasado para lo irreal. Por ejemplo: if it rains, if I had time.',
  conditional_result: 'Usa "would" para el resultado de una condición irreal. Por ejemplo: if I were you, I would go.',
  past_perfect:
    'Usa el pasado perfecto para lo que ocurrió antes de otro hecho pasado. Por ejemplo: the film had started.',
  stative_verb: 'Los verbos de estado no suelen ir en forma continua. Por ejemplo: I know, I want.',
  base_form: 'Usa aquí la forma base del verbo. Por ejemplo: can go, did not go, to go.',
  past_participle:
    'Los tiempos perfectos llevan "have" y participio; la pasiva, "be" y participio. Por ejemplo: has gone, was written.',
  form_after_be:
    'Después de "be", usa la forma en -ing o el participio, o quita "be". Por ejemplo: is working, was built, I agree.',
  missing_be: 'Aquí hace falta el verbo "be". Por ejemplo: she is happy, I am 20.',
  negation: 'La negación se forma con un auxiliar y una sola palabra negativa. Por ejemplo: I do not know anything.',
  gerund: 'Usa aquí la forma en -ing del verbo. Por ejemplo: enjoy swimming, good at cooking.',
  infinitive: 'Usa aquí "to" y la forma base del verbo. Por ejemplo: want to go.',
  irregular_form: 'Esta palabra tiene una forma irregular. Por ejemplo: go → went, child → children.',
  plural_noun: 'Aquí el sustantivo debe ir en plural. Por ejemplo: two cats, one of my friends.',
  singular_noun: 'Aquí el sustantivo debe ir en singular. Por ejemplo: every day.',
  uncountable_noun:
    'Este sustantivo es incontable: no lleva -s ni "a". Por ejemplo: some advice, a lot of information.',
  quantifier:
    'Esta palabra debe concordar con el sustantivo: singular, plural o incontable. Por ejemplo: many books, much water, these shoes.',
  wrong_preposition: 'Esta expresión lleva otra preposición. Por ejemplo: depend on, good at.',
  missing_preposition: 'Aquí falta una preposición. Por ejemplo: listen to music.',
  unnecessary_preposition: 'Aquí no hace falta preposición. Por ejemplo: discuss the plan, go home.',
  time_preposition:
    'Usa "at" con horas, "on" con días e "in" con meses, años y casi todas las partes del día. Por ejemplo: at 5:00, on Monday, in July.',
  since_or_for: 'Usa "since" para el punto de inicio y "for" para la duración. Por ejemplo: since 2020, for two years.',
  comparison: 'Revisa la forma de la comparación. Por ejemplo: taller than, more useful than, as tall as.',
  word_form: 'Aquí hace falta otra forma de esta palabra.',
  word_order:
    'Revisa el orden de las palabras. En las preguntas, el auxiliar va antes del sujeto. Por ejemplo: Where do you live?',
  spelling: 'Revisa la ortografía.',
  capitalization:
    'Revisa las mayúsculas. Las oraciones, los nombres propios y el pronombre "I" empiezan con mayúscula.',
  punctuation: 'Revisa la puntuación o el apóstrofo.',
  repeated_word: 'Esta palabra está repetida.',
  word_choice: 'Aquí encaja mejor otra palabra o expresión.',
  grammar: 'Puede que aquí haya un error gramatical.',
};
