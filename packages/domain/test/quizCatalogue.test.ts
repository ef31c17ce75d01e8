import { describe, expect, test } from 'vitest';
import {
  applyLanguagePack,
  Catalogue,
  createQuestion,
  createSeededRandom,
  extractLanguagePack,
  isResponseCorrect,
  LANGUAGES,
  removeDiacritics,
  removeTranslations,
  splitGlosses,
  tokenizeLatinWords,
} from '../src';
import { loadFullCatalogue } from './support/fixtures';

const { entries, catalogue: fullCatalogue } = loadFullCatalogue();

/** Every gloss of a text in all 13 languages, which is more than the app has when it makes a question. */
const glossesByText = new Map(
  [...entries.words.map((word) => word.definition), ...entries.morphemes.map((morpheme) => morpheme.meaning)].map(
    (text) => [
      text,
      LANGUAGES.flatMap((language) =>
        splitGlosses(text[language].toLowerCase()).map((gloss) => `${language} ${gloss}`),
      ),
    ],
  ),
);
const shareGloss = (first, second) =>
  glossesByText.get(first).some((gloss) => glossesByText.get(second).includes(gloss));
const containsWord = (text: string, word: string) => tokenizeLatinWords(removeDiacritics(text)).includes(word);
const listWrongOptions = ({ options, answerIndex }) => options.filter((_option, index) => index !== answerIndex);
const hasFourDistinctOptions = ({ options }) => new Set(options.map((option) => option.text)).size === 4;

describe.each(LANGUAGES)('over the whole catalogue in %s', (language) => {
  function createAllQuestions(type) {
    const english = removeTranslations(entries);
    const { words, morphemes } =
      language === 'en' ? english : applyLanguagePack(english, language, extractLanguagePack(entries, language));
    const context = { catalogue: new Catalogue(words, morphemes), language, random: createSeededRandom(7) };
    const questions = words.flatMap((word) => createQuestion(type, word.id, context) ?? []);
    expect(questions.length).toBeGreaterThan(words.length / 2);
    return questions;
  }

  test('each meaning question has one right option among words of one part of speech', () => {
    const faultyQuestions = createAllQuestions('meaning').filter((question) => {
      const word = fullCatalogue.getWord(question.wordId);
      const answer = question.options[question.answerIndex];
      const wrongWords = listWrongOptions(question).map(({ id }) => fullCatalogue.getWord(id));
      return (
        !hasFourDistinctOptions(question) ||
        answer.id !== word.id ||
        containsWord(answer.text, word.id) ||
        wrongWords.some((other) => other.pos !== word.pos || shareGloss(other.definition, word.definition))
      );
    });

    expect(faultyQuestions).toEqual([]);
  });

  test('each morpheme question has one right option', () => {
    const faultyQuestions = createAllQuestions('morpheme').filter((question) => {
      const morpheme = fullCatalogue.getMorpheme(question.morphemeId);
      const answer = question.options[question.answerIndex];
      return (
        !hasFourDistinctOptions(question) ||
        answer.id !== morpheme.id ||
        containsWord(answer.text, morpheme.form) ||
        listWrongOptions(question).some(({ id }) => shareGloss(fullCatalogue.getMorpheme(id).meaning, morpheme.meaning))
      );
    });

    expect(faultyQuestions).toEqual([]);
  });

  test('each building question can build its word and no synonym', () => {
    const canBuild = (text: string, tiles, slotCount: number) =>
      slotCount === 0
        ? text === ''
        : tiles.some(
            (tile) =>
              text.startsWith(tile.text) &&
              canBuild(
                text.slice(tile.text.length),
                tiles.filter((other) => other !== tile),
                slotCount - 1,
              ),
          );

    const faultyQuestions = createAllQuestions('build').filter((question) => {
      const { id, lemma, synonymIds = [] } = fullCatalogue.getWord(question.wordId);
      const buildableWords = [lemma, ...synonymIds].filter((text) =>
        canBuild(text, question.tiles, question.slotCount),
      );
      return buildableWords.join() !== lemma || !isResponseCorrect(question, lemma) || containsWord(question.clue, id);
    });

    expect(faultyQuestions).toEqual([]);
  });

  test('each spelling question shows a meaning that does not give the word away', () => {
    expect(createAllQuestions('spell').filter(({ clue, wordId }) => !clue || containsWord(clue, wordId))).toEqual([]);
  });
});
