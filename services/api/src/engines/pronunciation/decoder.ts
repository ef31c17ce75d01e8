import { fileURLToPath } from 'node:url';
import createSoundSwallower, { type Config, type Decoder, type SoundSwallowerModule } from 'soundswallower';
import { estimateCepstralMean } from './cepstralMean';
import { SAMPLE_RATE } from './decodeRecording';

/** The decoder reports acoustic scores divided by 2^10. */
const ACOUSTIC_SCORE_SCALE = 1024;

// The default `modelBase` is relative to the working directory.
const moduleOptions: Partial<SoundSwallowerModule> & { modelBase: string } = {
  modelBase: fileURLToPath(new URL('model/', import.meta.resolve('soundswallower'))),
};
const soundSwallower = await createSoundSwallower(moduleOptions);

export interface Hypothesis {
  word: string;
  /** A natural logarithm, comparable between decoders for the same speech. */
  logLikelihood: number;
}

export const NO_HYPOTHESIS: Hypothesis = { word: '', logLikelihood: -Infinity };

export async function createDecoder(config: Config = {}): Promise<Decoder> {
  const decoder = new soundSwallower.Decoder({
    samprate: SAMPLE_RATE,
    // Scores are relative to each frame's best senone, so every grammar must compute the same senones.
    compallsen: true,
    bestpath: false,
    // Silence around the word is expected. A penalty would favour words that cover it with weak consonants.
    silprob: 1,
    // Speech that fits no word of the grammar is a normal result, but is logged as an error.
    loglevel: 'FATAL',
    ...config,
  });
  await decoder.initialize();
  return decoder;
}

/** Each of `words` must be in the decoder's dictionary. */
export function setWordList(decoder: Decoder, words: readonly string[]): void {
  decoder.set_grammar(`#JSGF V1.0; grammar words; public <word> = ${words.join(' | ')};`);
}

/** Returns the word of the decoder's word list that fits `speech` best. */
export async function recognizeWord(decoder: Decoder, speech: Float32Array): Promise<Hypothesis> {
  const cepstralMean = estimateCepstralMean(decoder, speech);
  decoder.set_config('cmn', 'live');
  decoder.set_config('cmninit', cepstralMean.map((coefficient) => coefficient.toFixed(2)).join(','));
  await decoder.reinitialize_audio();

  decoder.start();
  decoder.process_audio(speech, false, true);
  decoder.stop();

  const word = decoder.get_text();
  if (!word) return NO_HYPOTHESIS;
  const segments = decoder.get_alignment().w ?? [];
  return { word, logLikelihood: ACOUSTIC_SCORE_SCALE * segments.reduce((sum, { p }) => sum + Math.log(p), 0) };
}
