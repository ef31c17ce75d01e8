import {
  findWordsInText,
  generateQuiz,
  PHOTO_QUESTION_COUNT,
  sortBySuitability,
  type Language,
  type Profile,
  type Question,
} from '@rootling/domain';
import { readRecordValues } from '../models/studyRecords';
import type { ServerContext } from './context';

const MAX_OFFERED_WORDS = 15;

export async function createPhotoQuestions(
  context: ServerContext,
  photo: Uint8Array,
  { uid, startBand }: Profile,
  language: Language,
): Promise<{ questions: Question[]; words: string[] }> {
  const { catalogue } = await context.catalogueCache.getSnapshot();
  const words = findWordsInText(catalogue, await context.engines.readEnglishWords(photo));
  const wordIds = words.map((word) => word.id);
  const [cards, knownWords] = await Promise.all([
    readRecordValues(context.database, uid, 'card', wordIds),
    readRecordValues(context.database, uid, 'knownWord', wordIds),
  ]);
  const bestWordIds = sortBySuitability(words, { cards, knownWords }, startBand)
    .slice(0, MAX_OFFERED_WORDS)
    .map((word) => word.id);
  return {
    questions: generateQuiz(bestWordIds.slice(0, PHOTO_QUESTION_COUNT), PHOTO_QUESTION_COUNT, {
      catalogue,
      language,
      random: Math.random,
    }),
    words: bestWordIds,
  };
}
