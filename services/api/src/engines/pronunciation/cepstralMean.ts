import type { Decoder } from 'soundswallower';

/** The first coefficients are the level and the spectral tilt, which mostly come from the microphone. */
const CHANNEL_COEFFICIENT_COUNT = 2;
/** The share of each further coefficient's mean that is attributed to the microphone rather than to the word. */
const CHANNEL_SHARE = 0.5;

/**
 * Estimates the microphone's colouring, for the decoder to subtract. By default it subtracts the recording's whole
 * cepstral mean. That suits a sentence, but the mean of one word is largely its vowel, which would be erased.
 */
export function estimateCepstralMean(decoder: Decoder, speech: Float32Array): number[] {
  const spectrum = measureMeanSpectrum(decoder, speech);
  const lifter = Number(decoder.get_config('lifter'));
  return Array.from({ length: Number(decoder.get_config('ncep')) }, (_, order) => {
    const mean = computeDctCoefficient(spectrum, order) * (1 + (lifter / 2) * Math.sin((Math.PI * order) / lifter));
    return order < CHANNEL_COEFFICIENT_COUNT ? mean : CHANNEL_SHARE * mean;
  });
}

/** Returns the mean log energy of each mel band. */
function measureMeanSpectrum(decoder: Decoder, speech: Float32Array): number[] {
  const { data, nfr: frameCount, nfeat: bandCount } = decoder.spectrogram(speech);
  return Array.from(
    { length: bandCount },
    (_, band) => data.filter((_, index) => index % bandCount === band).reduce((sum, level) => sum + level) / frameCount,
  );
}

/** The orthonormal DCT-II, as in the decoder's front end. */
function computeDctCoefficient(values: readonly number[], order: number): number {
  const scale = Math.sqrt((order === 0 ? 1 : 2) / values.length);
  return (
    scale *
    values.reduce((sum, value, index) => sum + value * Math.cos((Math.PI * order * (index + 0.5)) / values.length), 0)
  );
}
