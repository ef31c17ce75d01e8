import type { Catalogue } from '../catalogue/Catalogue';
import { isOwnRoot } from '../catalogue/morphemes';
import { BANDS, type Morpheme, type Word } from '../catalogue/types';
import { groupByKeys } from '../collections';
import type { LogEntry } from './log';
import { getStartBand, type Goal, type StudySettings } from './settings';
import { hasMetWord, type StudyData } from './studyData';

const MAX_LEARN_BATCH_SIZE = 10;
/** More words of one root in one batch blur into each other. */
const MAX_WORDS_PER_ROOT = 4;

export function countLearnedWords(dayLog: readonly LogEntry[]): number {
  return dayLog.filter((entry) => entry.action === 'learn').length;
}

export function getLearnBatchSize(dailyNew: number, todayLog: readonly LogEntry[]): number {
  return Math.max(0, Math.min(MAX_LEARN_BATCH_SIZE, dailyNew - countLearnedWords(todayLog)));
}

/** Puts the goal's words and the more frequent first, each followed by its relatives. Larger families break ties. */
function orderByFamily(catalogue: Catalogue, words: readonly Word[], goal: Goal): Word[] {
  const getPriority = (word: Word): number =>
    (word.goals.some((wordGoal) => wordGoal === goal) ? 10 : 0) + word.frequency;
  const getRootId = (word: Word): string | undefined =>
    word.morphemeIds.find((id) => catalogue.getMorpheme(id)?.kind === 'root');
  const families = [...groupByKeys(words, (word) => [getRootId(word)]).values()]
    .map((family) => ({
      words: family.sort((first, second) => getPriority(second) - getPriority(first)),
      priority: Math.max(...family.map(getPriority)),
    }))
    .sort((first, second) => second.priority - first.priority || second.words.length - first.words.length);
  return [
    ...families.flatMap((family) => family.words.slice(0, MAX_WORDS_PER_ROOT)),
    ...families.flatMap((family) => family.words.slice(MAX_WORDS_PER_ROOT)),
  ];
}

/** Returns the ids of the next `count` words to learn: saved words, then the catalogue from the start band upward. */
export function selectNewWords(
  catalogue: Catalogue,
  data: StudyData,
  settings: StudySettings,
  count: number,
): string[] {
  const wordIds = [...data.savedWords.values()]
    .filter(({ wordId, custom }) => !hasMetWord(data, wordId) && (custom || catalogue.findWordBySpelling(wordId)))
    .sort((first, second) => first.addedAt - second.addedAt)
    .map((savedWord) => savedWord.wordId);

  for (const band of BANDS.filter((candidate) => candidate >= getStartBand(settings))) {
    if (wordIds.length >= count) break;
    const candidates = catalogue
      .listWordsByBand(band)
      .filter((word) => !hasMetWord(data, word.id) && !data.savedWords.has(word.id));
    wordIds.push(
      ...orderByFamily(catalogue, candidates, settings.goal)
        .slice(0, count)
        .map((word) => word.id),
    );
  }
  return wordIds.slice(0, count);
}

/** Returns up to `count` unmet words with the morpheme: those from the start band upward, then the easier ones. */
export function selectFamilyWords(
  catalogue: Catalogue,
  data: StudyData,
  settings: StudySettings,
  morphemeId: string,
  count: number,
): string[] {
  const startBand = getStartBand(settings);
  return catalogue
    .listFamily(morphemeId)
    .filter((word) => !hasMetWord(data, word.id))
    .sort((first, second) => Number(first.band < startBand) - Number(second.band < startBand))
    .slice(0, count)
    .map((word) => word.id);
}

/** Finds the word, other than `exceptWordId`, from which the learner best knows a morpheme. */
export function findFamiliarWord(
  catalogue: Catalogue,
  data: StudyData,
  morphemeId: string,
  exceptWordId: string,
): Word | undefined {
  const getFamiliarityScore = (word: Word): number =>
    data.knownWords.has(word.id) ? Number.MAX_SAFE_INTEGER : (data.cards.get(word.id)?.intervalDays ?? 0);
  return catalogue
    .listFamily(morphemeId)
    .filter((word) => word.id !== exceptWordId && hasMetWord(data, word.id))
    .sort((first, second) => getFamiliarityScore(second) - getFamiliarityScore(first))[0];
}

export type LearnIntroduction = { type: 'root'; root: Morpheme } | { type: 'workItOut' } | { type: 'none' };

/** Decides what Learn shows before the page of `word`. */
export function getLearnIntroduction(catalogue: Catalogue, data: StudyData, word: Word): LearnIntroduction {
  const parts = catalogue.listParts(word);
  const unmetParts = parts.filter((part) => !findFamiliarWord(catalogue, data, part.id, word.id));
  const root = unmetParts.find(
    (part) => part.kind === 'root' && !isOwnRoot(part) && catalogue.listFamily(part.id).length > 1,
  );
  if (root) return { type: 'root', root };
  return { type: parts.length > 1 && unmetParts.length === 0 ? 'workItOut' : 'none' };
}
