import { listSpellings } from '../catalogue/inflections';
import { isOwnRoot } from '../catalogue/morphemes';
import type { Morpheme, Word } from '../catalogue/types';
import { localizeText } from '../languages';
import { iterateShuffled, shuffleItems, type Random } from '../random';
import { getHeadword } from '../study/wordIds';
import { tokenizeLatinWords } from '../text';
import { getClue, maskWordForms, removeRevealingGlosses } from './clues';
import { areMorphemesConfusable, areWordsConfusable, DISTRACTOR_COUNT, selectDistractors } from './distractors';
import type {
  BuildQuestion,
  MeaningQuestion,
  MorphemeQuestion,
  Question,
  QuestionContext,
  QuestionOption,
  QuestionType,
  SpellQuestion,
} from './types';

function shuffleOptions(
  answer: QuestionOption,
  distractors: QuestionOption[],
  random: Random,
): Pick<MeaningQuestion, 'options' | 'answerIndex'> {
  const options = shuffleItems([answer, ...distractors], random);
  return { options, answerIndex: options.indexOf(answer) };
}

export function createMeaningQuestion(
  word: Word,
  { catalogue, language, random }: QuestionContext,
): MeaningQuestion | undefined {
  const clue = getClue(word, language);
  const distractors = selectDistractors(
    word,
    iterateShuffled(catalogue.listWordsByPartOfSpeech(word.pos), random),
    (candidate) => candidate.definition[clue.language] !== undefined,
    (first, second) => areWordsConfusable(catalogue, first, second, clue.language),
  );
  if (!distractors) return undefined;
  const wrongOptions = distractors.map(({ id, definition }) => ({ id, text: localizeText(definition, clue.language) }));
  return {
    type: 'meaning',
    wordId: word.id,
    ...shuffleOptions({ id: word.id, text: clue.text }, wrongOptions, random),
  };
}

function createMorphemeQuestion(
  word: Word,
  { catalogue, language, random }: QuestionContext,
): MorphemeQuestion | undefined {
  // In a one-part word the prompt would show the whole word, but the answer would be its root's older meaning.
  if (word.morphemeIds.length < 2) return undefined;
  // A suffix mostly marks the part of speech, so it is asked about only when no root or prefix can be.
  const parts = shuffleItems(catalogue.listParts(word), random).sort(
    (first, second) => Number(first.kind === 'suffix') - Number(second.kind === 'suffix'),
  );
  for (const morpheme of parts.filter((part) => !isOwnRoot(part))) {
    const promptSpellings = [word.id, morpheme.form, ...word.segments.map((segment) => segment.text)];
    const createOption = ({ id, meaning }: Morpheme): QuestionOption => ({
      id,
      text: removeRevealingGlosses(localizeText(meaning, language), promptSpellings),
    });
    if (!createOption(morpheme).text) continue;
    const distractors = selectDistractors(
      morpheme,
      iterateShuffled(catalogue.listMorphemesByKind(morpheme.kind), random),
      (candidate) => !isOwnRoot(candidate) && createOption(candidate).text !== '',
      (first, second) => areMorphemesConfusable(first, second, language),
    );
    if (!distractors) continue;
    return {
      type: 'morpheme',
      wordId: word.id,
      morphemeId: morpheme.id,
      ...shuffleOptions(createOption(morpheme), distractors.map(createOption), random),
    };
  }
  return undefined;
}

function createBuildQuestion(word: Word, { catalogue, language, random }: QuestionContext): BuildQuestion | undefined {
  const parts = catalogue.listParts(word);
  if (parts.length < 2) return undefined;

  // A spare tile that occurs in the word or in a synonym could build a second right answer.
  const rightAnswers = [word.id, ...(word.synonymIds ?? [])];
  const tiles = [...word.segments];
  for (const { kind } of [...parts, ...parts].slice(0, DISTRACTOR_COUNT)) {
    for (const { id, form } of iterateShuffled(catalogue.listMorphemesByKind(kind), random)) {
      if (
        tiles.some((tile) => tile.text === form || tile.morphemeId === id) ||
        rightAnswers.some((answer) => answer.includes(form))
      )
        continue;
      tiles.push({ text: form, morphemeId: id });
      break;
    }
  }
  return {
    type: 'build',
    wordId: word.id,
    clue: getClue(word, language).text,
    tiles: shuffleItems(tiles, random),
    slotCount: word.segments.length,
  };
}

function createSpellQuestion(wordId: string, { catalogue, language, getNote }: QuestionContext): SpellQuestion {
  const word = catalogue.getWord(wordId);
  if (word)
    return { type: 'spell', wordId, clue: getClue(word, language).text, acceptedSpellings: listSpellings(word) };
  const headword = getHeadword(wordId);
  return {
    type: 'spell',
    wordId,
    clue: maskWordForms(getNote?.(wordId) ?? '', tokenizeLatinWords(headword)),
    acceptedSpellings: [headword],
  };
}

/** Returns undefined when the word does not allow `type`. A word outside the catalogue allows only `spell`. */
export function createQuestion(type: QuestionType, wordId: string, context: QuestionContext): Question | undefined {
  if (type === 'spell') return createSpellQuestion(wordId, context);
  const word = context.catalogue.getWord(wordId);
  const createForWord = {
    meaning: createMeaningQuestion,
    morpheme: createMorphemeQuestion,
    build: createBuildQuestion,
  }[type];
  return word && createForWord(word, context);
}
