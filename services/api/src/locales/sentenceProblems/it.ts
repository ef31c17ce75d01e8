import type { Explanations } from './ruleIds';

export const IT_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'Il verbo deve concordare con il soggetto. Per esempio: he works, they work.',
  a_or_an:
    'Usa "an" davanti a un suono vocalico e "a" davanti agli altri suoni. Per esempio: an apple, an hour, a book.',
  missing_article: 'Un nome numerabile al singolare richiede l’articolo. Per esempio: a teacher, the door.',
  missing_the:
    'Usa "the" con le cose uniche, i superlativi e alcuni nomi ed espressioni. Per esempio: the sun, the best.',
  unnecessary_article: 'Qui l’articolo non serve. Per esempio: play tennis, good advice.',
  past_tense: 'Usa il past simple per un tempo concluso. Per esempio: I went yesterday.',
  present_perfect:
    'Usa il present perfect per ciò che è iniziato nel passato e dura ancora. Per esempio: I have lived here since 2020.',
  present_continuous: 'Usa il present continuous per ciò che sta accadendo ora. Per esempio: she is cooking.',
  future_tense: 'L’azione avverrà più tardi, quindi usa il futuro. Per esempio: I will go tomorrow.',
  tense_after_if:
    'In condizioni, frasi temporali e desideri, usa il presente per il futuro e il passato per l’irrealtà. Per esempio: if it rains, if I had time.',
  conditional_result:
    'Usa "would" per la conseguenza di una condizione irreale. Per esempio: if I were you, I would go.',
  past_perfect:
    'Usa il past perfect per ciò che è accaduto prima di un altro fatto passato. Per esempio: the film had started.',
  stative_verb: 'I verbi di stato di solito non hanno la forma progressiva. Per esempio: I know, I want.',
  base_form: 'Usa qui la forma base del verbo. Per esempio: can go, did not go, to go.',
  past_participle:
    'I tempi perfetti si formano con "have" e il participio passato, il passivo con "be" e il participio passato. Per esempio: has gone, was written.',
  form_after_be:
    'Dopo "be" usa la forma in -ing o il participio passato, oppure togli "be". Per esempio: is working, was built, I agree.',
  missing_be: 'Qui serve il verbo "be". Per esempio: she is happy, I am 20.',
  negation: 'La negazione si forma con un ausiliare e una sola parola negativa. Per esempio: I do not know anything.',
  gerund: 'Usa qui la forma in -ing del verbo. Per esempio: enjoy swimming, good at cooking.',
  infinitive: 'Usa qui "to" e la forma base del verbo. Per esempio: want to go.',
  irregular_form: 'Questa parola ha una forma irregolare. Per esempio: go → went, child → children.',
  plural_noun: 'Qui il nome va al plurale. Per esempio: two cats, one of my friends.',
  singular_noun: 'Qui il nome va al singolare. Per esempio: every day.',
  uncountable_noun:
    'Questo nome non è numerabile: non prende né -s né "a". Per esempio: some advice, a lot of information.',
  quantifier:
    'Questa parola deve accordarsi con il nome: singolare, plurale o non numerabile. Per esempio: many books, much water, these shoes.',
  wrong_preposition: 'Questa espressione richiede un’altra preposizione. Per esempio: depend on, good at.',
  missing_preposition: 'Qui manca una preposizione. Per esempio: listen to music.',
  unnecessary_preposition: 'Qui la preposizione non serve. Per esempio: discuss the plan, go home.',
  time_preposition:
    'Usa "at" per l’ora, "on" per i giorni e "in" per mesi, anni e quasi tutte le parti del giorno. Per esempio: at 5:00, on Monday, in July.',
  since_or_for: 'Usa "since" per il momento d’inizio e "for" per la durata. Per esempio: since 2020, for two years.',
  comparison: 'Controlla la forma del paragone. Per esempio: taller than, more useful than, as tall as.',
  word_form: 'Qui serve un’altra forma di questa parola.',
  word_order:
    'Controlla l’ordine delle parole. Nelle domande l’ausiliare precede il soggetto. Per esempio: Where do you live?',
  spelling: 'Controlla l’ortografia.',
  capitalization: 'Controlla le maiuscole. Servono a inizio frase, nei nomi propri e per "I".',
  punctuation: 'Controlla la punteggiatura o l’apostrofo.',
  repeated_word: 'Questa parola è ripetuta.',
  word_choice: 'Qui è più adatta un’altra parola o espressione.',
  grammar: 'Qui potrebbe esserci un errore di grammatica.',
};
