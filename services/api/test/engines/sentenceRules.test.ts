import { describe, expect, it } from 'vitest';
import findProblems from '../../src/engines/sentence/findProblems';
import type { RuleId } from '../../src/locales/sentenceProblems';

type ErrorCase = [text: string, markedText: string, replacement: string];

const ERROR_CASES: Partial<Record<RuleId, ErrorCase[]>> = {
  subject_verb_agreement: [
    ['My brother have two cars.', 'have', 'has'],
    ['My father come back at six.', 'come', 'comes'],
    ['The dog bark at night.', 'bark', 'barks'],
    ['My parents lives in Rome.', 'lives', 'live'],
    ['The price of these books are high.', 'are', 'is'],
    ['Tom and Anna is at home.', 'is', 'are'],
    ['I have a friend who speak French.', 'speak', 'speaks'],
    ['There is many books here.', 'is', 'are'],
    ['Do she like tea?', 'Do', 'Does'],
    ['Learning languages are fun.', 'are', 'is'],
    ['She gets up and go to work.', 'go', 'goes'],
  ],
  a_or_an: [['I ate a apple.', 'a', 'an']],
  missing_article: [
    ['He is teacher.', 'teacher', 'a teacher'],
    ['I bought old car.', 'old', 'an old'],
    ['Please close door.', 'door', 'the door'],
    ['I have lot of friends.', 'lot', 'a lot'],
  ],
  missing_the: [
    ['Sun is hot today.', 'Sun', 'The sun'],
    ['She is best student in the class.', 'best', 'the best'],
    ['He lives in United States.', 'United', 'the United'],
  ],
  unnecessary_article: [
    ['She gave me an advice.', 'an advice', 'advice'],
    ['She is a beautiful.', 'a beautiful', 'beautiful'],
    ['I play the football on Sundays.', 'the football', 'football'],
    ['He lives in the France.', 'the France', 'France'],
  ],
  past_tense: [
    ['Yesterday he go to the park.', 'go', 'went'],
    ['I have seen him last week.', 'have seen', 'saw'],
    ['When I was young, I play tennis.', 'play', 'played'],
    ['She opened the door and see a cat.', 'see', 'saw'],
    ['Have you seen him yesterday?', 'Have you seen', 'Did you see'],
    ['I was cooking when the phone rings.', 'rings', 'rang'],
    ['I was go to Rome.', 'was go', 'went'],
    ['While I am walking home, it started to rain.', 'am', 'was'],
    ['I use to have long hair.', 'use', 'used'],
  ],
  present_perfect: [
    ['I live here since 2010.', 'live', 'have lived'],
    ['She is working here for five years.', 'is', 'has been'],
  ],
  present_continuous: [['She cooks dinner right now.', 'cooks', 'is cooking']],
  future_tense: [['Tomorrow I went to Rome.', 'went', 'will go']],
  tense_after_if: [
    ['If it will rain, we will stay home.', 'will rain', 'rains'],
    ['If I have money, I would travel.', 'have', 'had'],
  ],
  conditional_result: [['If I were you, I will go.', 'will', 'would']],
  past_perfect: [['By the time we arrived, the film has started.', 'has', 'had']],
  stative_verb: [
    ['I am having two sisters.', 'am having', 'have'],
    ['I am knowing the answer.', 'am knowing', 'know'],
  ],
  base_form: [
    ['He can speaks English.', 'speaks', 'speak'],
    ['Did you saw it?', 'saw', 'see'],
    ['You must to go.', 'to go', 'go'],
    ['She wants to goes home.', 'goes', 'go'],
    ['Let me to help you.', 'to help', 'help'],
  ],
  past_participle: [
    ['I have never ate sushi.', 'ate', 'eaten'],
    ['I am never been to Peru.', 'am', 'have'],
    ['I never been to Peru.', 'never', 'have never'],
  ],
  form_after_be: [
    ['I am agree with you.', 'am agree', 'agree'],
    ['He is play football now.', 'play', 'playing'],
    ['The house was build in 1990.', 'build', 'built'],
  ],
  missing_be: [
    ['She very happy.', 'very', 'is very'],
    ['I have 20 years old.', 'have', 'am'],
  ],
  negation: [
    ['I no like fish.', 'no like', 'do not like'],
    ["I don't know nothing.", 'nothing', 'anything'],
  ],
  gerund: [
    ['I enjoy to swim.', 'to swim', 'swimming'],
    ['I look forward to see you.', 'see', 'seeing'],
  ],
  infinitive: [
    ['I want go home.', 'go', 'to go'],
    ['I came here for learn English.', 'for learn', 'to learn'],
  ],
  irregular_form: [
    ['He buyed a car.', 'buyed', 'bought'],
    ['My foots hurt.', 'foots', 'feet'],
  ],
  plural_noun: [
    ['I have two cat.', 'cat', 'cats'],
    ['Many student are late.', 'student', 'students'],
    ['One of my friend is a doctor.', 'friend', 'friends'],
  ],
  singular_noun: [['I run every days.', 'days', 'day']],
  uncountable_noun: [
    ['I need some informations.', 'informations', 'information'],
    ['She has long hairs.', 'hairs', 'hair'],
  ],
  quantifier: [
    ['How many money do you have?', 'many', 'much'],
    ['There are too much people here.', 'much', 'many'],
    ['This books are mine.', 'This', 'These'],
  ],
  wrong_preposition: [
    ['It depends of the weather.', 'of', 'on'],
    ['I prefer tea than coffee.', 'than', 'to'],
    ['I am good in math.', 'in', 'at'],
    ['We arrived to London.', 'to', 'in'],
    ['I go to school by foot.', 'by', 'on'],
  ],
  missing_preposition: [
    ['I listen music.', 'listen', 'listen to'],
    ['The bank is next the hotel.', 'next', 'next to'],
  ],
  unnecessary_preposition: [
    ['We discussed about the plan.', 'about the', 'the'],
    ['I go to home at six.', 'to home', 'home'],
  ],
  time_preposition: [
    ['See you in Monday.', 'in', 'on'],
    ['I was born on 1995.', 'on', 'in'],
  ],
  since_or_for: [['I have lived here since three years.', 'since', 'for']],
  comparison: [
    ['This is more good than that.', 'more good', 'better'],
    ['He is tall than me.', 'tall', 'taller'],
    ['He is taller that me.', 'that', 'than'],
  ],
  word_form: [
    ['I am interesting in art.', 'interesting', 'interested'],
    ['She speaks English very good.', 'good', 'well'],
    ['Three hundreds people came.', 'hundreds', 'hundred'],
  ],
  word_order: [['Where you live?', 'you live', 'do you live']],
  spelling: [['I met my frends.', 'frends', 'friends']],
  capitalization: [['Tom and i are friends.', 'i', 'I']],
  repeated_word: [['I like the the park.', 'the the', 'the']],
};

describe.each(Object.entries(ERROR_CASES))('%s', (ruleId, errorCases) => {
  it.each(errorCases)('in "%s" replaces "%s" by "%s"', async (text, markedText, replacement) => {
    const problems = await findProblems(text);

    const marks = problems.map(({ start, end, ...problem }) => ({ ...problem, markedText: text.slice(start, end) }));
    expect(marks).toEqual([{ ruleId, markedText, replacement }]);
  });
});
