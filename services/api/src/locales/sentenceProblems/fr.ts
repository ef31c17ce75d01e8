import type { Explanations } from './ruleIds';

export const FR_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'Le verbe doit s’accorder avec son sujet. Par exemple : he works, they work.',
  a_or_an:
    'Employez "an" devant un son de voyelle et "a" devant les autres sons. Par exemple : an apple, an hour, a book.',
  missing_article: 'Un nom dénombrable au singulier demande un article. Par exemple : a teacher, the door.',
  missing_the:
    'Employez "the" avec ce qui est unique, les superlatifs et certains noms et expressions. Par exemple : the sun, the best.',
  unnecessary_article: 'Il ne faut pas d’article ici. Par exemple : play tennis, good advice.',
  past_tense: 'Employez le prétérit pour une période terminée. Par exemple : I went yesterday.',
  present_perfect:
    'Employez le present perfect pour ce qui a commencé dans le passé et dure encore. Par exemple : I have lived here since 2020.',
  present_continuous: 'Employez le présent continu pour ce qui se passe en ce moment. Par exemple : she is cooking.',
  future_tense: 'L’action aura lieu plus tard, employez donc le futur. Par exemple : I will go tomorrow.',
  tense_after_if:
    'Dans une condition, une subordonnée de temps ou un souhait, le présent exprime le futur et le prétérit l’irréel. Par exemple : if it rains, if I had time.',
  conditional_result:
    'Employez "would" pour le résultat d’une condition irréelle. Par exemple : if I were you, I would go.',
  past_perfect:
    'Employez le past perfect pour ce qui précède un autre événement passé. Par exemple : the film had started.',
  stative_verb: 'Les verbes d’état ne se mettent généralement pas à la forme continue. Par exemple : I know, I want.',
  base_form: 'Employez ici la base verbale. Par exemple : can go, did not go, to go.',
  past_participle:
    'Le parfait se forme avec "have" et le participe passé, le passif avec "be" et le participe passé. Par exemple : has gone, was written.',
  form_after_be:
    'Après "be", employez la forme en -ing ou le participe passé, ou supprimez "be". Par exemple : is working, was built, I agree.',
  missing_be: 'Il faut le verbe "be" ici. Par exemple : she is happy, I am 20.',
  negation: 'La négation se forme avec un auxiliaire et un seul mot négatif. Par exemple : I do not know anything.',
  gerund: 'Employez ici la forme en -ing du verbe. Par exemple : enjoy swimming, good at cooking.',
  infinitive: 'Employez ici "to" et la base verbale. Par exemple : want to go.',
  irregular_form: 'Ce mot a une forme irrégulière. Par exemple : go → went, child → children.',
  plural_noun: 'Ce nom doit être au pluriel ici. Par exemple : two cats, one of my friends.',
  singular_noun: 'Ce nom doit être au singulier ici. Par exemple : every day.',
  uncountable_noun:
    'Ce nom est indénombrable : il ne prend ni -s ni "a". Par exemple : some advice, a lot of information.',
  quantifier:
    'Ce mot doit correspondre au nom : singulier, pluriel ou indénombrable. Par exemple : many books, much water, these shoes.',
  wrong_preposition: 'Cette expression se construit avec une autre préposition. Par exemple : depend on, good at.',
  missing_preposition: 'Il manque une préposition ici. Par exemple : listen to music.',
  unnecessary_preposition: 'Il ne faut pas de préposition ici. Par exemple : discuss the plan, go home.',
  time_preposition:
    'Employez "at" pour l’heure, "on" pour les jours et "in" pour les mois, les années et la plupart des moments de la journée. Par exemple : at 5:00, on Monday, in July.',
  since_or_for:
    'Employez "since" pour un point de départ et "for" pour une durée. Par exemple : since 2020, for two years.',
  comparison: 'Vérifiez la forme de la comparaison. Par exemple : taller than, more useful than, as tall as.',
  word_form: 'Il faut ici une autre forme de ce mot.',
  word_order:
    'Vérifiez l’ordre des mots. Dans une question, l’auxiliaire précède le sujet. Par exemple : Where do you live?',
  spelling: 'Vérifiez l’orthographe.',
  capitalization: 'Vérifiez les majuscules. Il en faut une en début de phrase, aux noms propres et à "I".',
  punctuation: 'Vérifiez la ponctuation ou l’apostrophe.',
  repeated_word: 'Ce mot est répété.',
  word_choice: 'Un autre mot ou une autre expression convient mieux ici.',
  grammar: 'Il y a peut-être une faute de grammaire ici.',
};
