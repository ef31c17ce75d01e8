import { createEnginePool } from '../enginePool';
import { checkPhotoHeader } from './decodePhoto';

/** Allows for a dense page that is read in all four rotations. */
const TIMEOUT_MS = 45_000;
const MAX_QUEUE_LENGTH = 4;

export interface PhotoReader {
  /**
   * Resolves to the photo's distinct lower-case words in reading order, or to [] when it shows no English text.
   * Rejects with the `ApiError` codes `invalid_image`, `too_large`, `busy` and `timeout`.
   */
  readEnglishWords(photo: Uint8Array): Promise<string[]>;
  close(): Promise<void>;
}

export function createPhotoReader(): PhotoReader {
  const pool = createEnginePool<Uint8Array, string[]>({
    moduleUrl: new URL('./photoWorker.ts', import.meta.url),
    timeoutMs: TIMEOUT_MS,
    maxQueueLength: MAX_QUEUE_LENGTH,
  });
  return {
    async readEnglishWords(photo) {
      await checkPhotoHeader(photo);
      return pool.runTask(photo);
    },
    close: () => pool.close(),
  };
}
