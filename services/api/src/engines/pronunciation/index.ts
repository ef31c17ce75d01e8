import type { Word } from '@rootling/domain';
import { createEnginePool } from '../enginePool';
import { selectCommonWords } from './commonWords';
import type { PronunciationResult, PronunciationTask, TargetWord } from './types';

export type { PronunciationResult, TargetWord };

const TIMEOUT_MS = 20_000;
const MAX_QUEUE_LENGTH = 8;

export interface PronunciationScorer {
  /** Rejects with the `ApiError` codes `invalid_audio`, `too_large`, `busy` and `timeout`. */
  scoreRecording(audio: Uint8Array, word: TargetWord): Promise<PronunciationResult>;
  close(): Promise<void>;
}

/** `catalogueWords` supplies the common words that compete with a target. A target need not be among them. */
export function createPronunciationScorer(catalogueWords: readonly Word[]): PronunciationScorer {
  const pool = createEnginePool<PronunciationTask, PronunciationResult>({
    moduleUrl: new URL('./pronunciationWorker.ts', import.meta.url),
    timeoutMs: TIMEOUT_MS,
    maxQueueLength: MAX_QUEUE_LENGTH,
    workerData: selectCommonWords(catalogueWords),
  });
  return {
    scoreRecording: (audio, { lemma, ipa }) => pool.runTask({ audio, word: { lemma, ipa } }),
    close: () => pool.close(),
  };
}
