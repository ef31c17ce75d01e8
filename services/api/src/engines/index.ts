import type { Word } from '@rootling/domain';
import { getProblemExplanation } from '../locales/sentenceProblems';
import type { Engines } from '../services/interfaces';
import { createEnginePool } from './enginePool';
import { createPhotoReader } from './photo';
import { createPronunciationScorer } from './pronunciation';
import type { FoundProblem } from './sentence/problem';

/** Each engine starts its worker on first use. */
export function createEngines(catalogueWords: readonly Word[]): Engines {
  const photoReader = createPhotoReader();
  const pronunciationScorer = createPronunciationScorer(catalogueWords);
  const sentenceChecker = createEnginePool<string, FoundProblem[]>({
    moduleUrl: new URL('./sentence/findProblems.ts', import.meta.url),
    timeoutMs: 30_000,
    maxQueueLength: 50,
  });
  return {
    readEnglishWords: (photo) => photoReader.readEnglishWords(photo),
    scoreRecording: (audio, word) => pronunciationScorer.scoreRecording(audio, word),
    async checkSentence(text, language) {
      const problems = await sentenceChecker.runTask(text);
      return problems.map((problem) => ({ ...problem, explanation: getProblemExplanation(problem.ruleId, language) }));
    },
    async close() {
      await Promise.all([photoReader.close(), pronunciationScorer.close(), sentenceChecker.close()]);
    },
  };
}
