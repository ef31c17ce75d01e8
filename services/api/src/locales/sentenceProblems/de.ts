import type { Explanations } from './ruleIds';

export const DE_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'Das Verb muss zum Subjekt passen. Zum Beispiel: he works, they work.',
  a_or_an: 'Vor einem Vokallaut steht "an", vor anderen Lauten "a". Zum Beispiel: an apple, an hour, a book.',
  missing_article: 'Ein zählbares Nomen im Singular braucht einen Artikel. Zum Beispiel: a teacher, the door.',
  missing_the:
    '"The" steht bei Einzigartigem, bei Superlativen und bei manchen Namen und Wendungen. Zum Beispiel: the sun, the best.',
  unnecessary_article: 'Hier steht kein Artikel. Zum Beispiel: play tennis, good advice.',
  past_tense: 'Für eine abgeschlossene Zeit steht das Simple Past. Zum Beispiel: I went yesterday.',
  present_perfect:
    'Was früher begann und noch andauert, steht im Present Perfect. Zum Beispiel: I have lived here since 2020.',
  present_continuous: 'Was gerade geschieht, steht im Present Continuous. Zum Beispiel: she is cooking.',
  future_tense: 'Das geschieht erst später, verwende also eine Zukunftsform. Zum Beispiel: I will go tomorrow.',
  tense_after_if:
    'In Bedingungen, Zeitsätzen und Wünschen steht die Gegenwart für Zukünftiges und die Vergangenheit für Irreales. Zum Beispiel: if it rains, if I had time.',
  conditional_result: 'Die Folge einer irrealen Bedingung steht mit "would". Zum Beispiel: if I were you, I would go.',
  past_perfect:
    'Was vor einem anderen vergangenen Ereignis geschah, steht im Past Perfect. Zum Beispiel: the film had started.',
  stative_verb: 'Zustandsverben stehen meist nicht in der Verlaufsform. Zum Beispiel: I know, I want.',
  base_form: 'Verwende hier die Grundform des Verbs. Zum Beispiel: can go, did not go, to go.',
  past_participle:
    'Das Perfekt bildest du mit "have" und Partizip Perfekt, das Passiv mit "be" und Partizip Perfekt. Zum Beispiel: has gone, was written.',
  form_after_be:
    'Verwende nach "be" die -ing-Form oder das Partizip Perfekt, oder lass "be" weg. Zum Beispiel: is working, was built, I agree.',
  missing_be: 'Hier brauchst du das Verb "be". Zum Beispiel: she is happy, I am 20.',
  negation: 'Verneine mit einem Hilfsverb und nur einem Verneinungswort. Zum Beispiel: I do not know anything.',
  gerund: 'Verwende hier die -ing-Form des Verbs. Zum Beispiel: enjoy swimming, good at cooking.',
  infinitive: 'Verwende hier "to" und die Grundform des Verbs. Zum Beispiel: want to go.',
  irregular_form: 'Dieses Wort hat eine unregelmäßige Form. Zum Beispiel: go → went, child → children.',
  plural_noun: 'Das Nomen muss hier im Plural stehen. Zum Beispiel: two cats, one of my friends.',
  singular_noun: 'Das Nomen muss hier im Singular stehen. Zum Beispiel: every day.',
  uncountable_noun:
    'Dieses Nomen ist nicht zählbar und steht ohne -s und ohne "a". Zum Beispiel: some advice, a lot of information.',
  quantifier:
    'Dieses Wort muss zum Nomen passen: Singular, Plural oder nicht zählbar. Zum Beispiel: many books, much water, these shoes.',
  wrong_preposition: 'Diese Wendung verlangt eine andere Präposition. Zum Beispiel: depend on, good at.',
  missing_preposition: 'Hier fehlt eine Präposition. Zum Beispiel: listen to music.',
  unnecessary_preposition: 'Hier steht keine Präposition. Zum Beispiel: discuss the plan, go home.',
  time_preposition:
    '"At" steht bei Uhrzeiten, "on" bei Tagen und "in" bei Monaten, Jahren und den meisten Tageszeiten. Zum Beispiel: at 5:00, on Monday, in July.',
  since_or_for: '"Since" nennt den Anfangszeitpunkt, "for" die Dauer. Zum Beispiel: since 2020, for two years.',
  comparison: 'Prüfe die Form des Vergleichs. Zum Beispiel: taller than, more useful than, as tall as.',
  word_form: 'Hier brauchst du eine andere Form dieses Wortes.',
  word_order: 'Prüfe die Wortstellung. In Fragen steht das Hilfsverb vor dem Subjekt. Zum Beispiel: Where do you live?',
  spelling: 'Prüfe die Schreibweise.',
  capitalization: 'Prüfe die Großschreibung. Satzanfänge, Namen und "I" schreibt man groß.',
  punctuation: 'Prüfe die Zeichensetzung oder den Apostroph.',
  repeated_word: 'Dieses Wort steht doppelt.',
  word_choice: 'Hier passt ein anderes Wort oder eine andere Wendung besser.',
  grammar: 'Hier steckt vielleicht ein Grammatikfehler.',
};
