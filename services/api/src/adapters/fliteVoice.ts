import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Voice } from '../services/interfaces';

const SYNTHESIS_TIMEOUT_MS = 5000;

/** Returns undefined when `flite` is not on PATH. */
export function findFliteVoice(): Voice | undefined {
  if (spawnSync('flite', ['-lv']).error) return undefined;
  return {
    async synthesizeSpeech(text) {
      const outputDirectory = await mkdtemp(join(tmpdir(), 'rootling-speech-'));
      const outputFile = join(outputDirectory, 'speech.wav');
      try {
        await promisify(execFile)('flite', ['-voice', 'slt', '-o', outputFile, '-t', text], {
          timeout: SYNTHESIS_TIMEOUT_MS,
        });
        return await readFile(outputFile);
      } finally {
        await rm(outputDirectory, { recursive: true });
      }
    },
  };
}
