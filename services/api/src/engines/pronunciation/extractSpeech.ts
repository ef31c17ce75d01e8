import { createSeededRandom } from '@rootling/domain';
import { SAMPLE_RATE } from './decodeRecording';

/** 10 ms. */
const FRAME_LENGTH = SAMPLE_RATE / 100;

const NOISE_FLOOR_QUANTILE = 0.1;
const MIN_PEAK_OVER_FLOOR_DB = 12;
const MIN_SPEECH_OVER_FLOOR_DB = 6;
const MAX_SPEECH_UNDER_PEAK_DB = 30;

const MIN_SPEECH_FRAME_COUNT = 12;
/** Longer than the pause between syllables of a slowly spoken word. */
const MAX_PAUSE_FRAME_COUNT = 45;
const PADDING_FRAME_COUNT = 15;

const MIN_PITCH_HZ = 60;
const VOICING_WINDOW_FRAME_COUNT = 3;
const MIN_VOICED_CORRELATION = 0.55;
/** A beep or a whistle, unlike a voice, is its own exact negative half a period later. */
const PURE_TONE_CORRELATION = -0.97;
const MIN_VOICED_FRAME_COUNT = 3;

const PEAK_AMPLITUDE = 0.5;
/** About -60 dB. The model was not trained on digital silence, which noise suppression and codecs produce. */
const DITHER_AMPLITUDE = 0.0017;

/** In frames; `end` is exclusive. */
interface Segment {
  start: number;
  end: number;
}

/** Returns the spoken word at a standard level, or undefined when the recording holds only silence or noise. */
export function extractSpeech(samples: Float32Array): Float32Array | undefined {
  const filtered = removeRumble(samples);
  // The tap on the button, a breath and a second attempt are separate segments.
  const [segment] = findLoudSegments(measureFrameLevels(filtered))
    .filter((candidate) => candidate.end - candidate.start >= MIN_SPEECH_FRAME_COUNT && hasVowel(filtered, candidate))
    .sort((first, second) => measureEnergy(filtered, second) - measureEnergy(filtered, first));
  if (!segment) return undefined;

  const start = Math.max(0, segment.start - PADDING_FRAME_COUNT);
  return normalizeLevel(samples.subarray(start * FRAME_LENGTH, (segment.end + PADDING_FRAME_COUNT) * FRAME_LENGTH));
}

/** A first-order high-pass filter at about 130 Hz, below which the model hears nothing. */
function removeRumble(samples: Float32Array): Float32Array {
  let output = 0;
  return samples.map((sample, index) => {
    output = 0.95 * (output + sample - (samples[index - 1] ?? sample));
    return output;
  });
}

function measureEnergy(samples: Float32Array, { start, end }: Segment): number {
  return samples.subarray(start * FRAME_LENGTH, end * FRAME_LENGTH).reduce((sum, sample) => sum + sample ** 2, 0);
}

/** In decibels. The offset makes digital silence and rounding noise equally quiet. */
function measureFrameLevels(samples: Float32Array): number[] {
  return Array.from(
    { length: Math.floor(samples.length / FRAME_LENGTH) },
    (_, frame) => 10 * Math.log10(measureEnergy(samples, { start: frame, end: frame + 1 }) + 1e-6),
  );
}

function findLoudSegments(levels: readonly number[]): Segment[] {
  const sortedLevels = [...levels].sort((first, second) => first - second);
  const floor = sortedLevels[Math.floor(levels.length * NOISE_FLOOR_QUANTILE)] ?? 0;
  const peak = sortedLevels.at(-1) ?? 0;
  if (peak - floor < MIN_PEAK_OVER_FLOOR_DB) return [];

  const threshold = Math.max(floor + MIN_SPEECH_OVER_FLOOR_DB, peak - MAX_SPEECH_UNDER_PEAK_DB);
  const segments: Segment[] = [];
  for (const [frame, level] of levels.entries()) {
    if (level < threshold) continue;
    const lastSegment = segments.at(-1);
    if (lastSegment && frame - lastSegment.end <= MAX_PAUSE_FRAME_COUNT) lastSegment.end = frame + 1;
    else segments.push({ start: frame, end: frame + 1 });
  }
  return segments;
}

/** Every word has a vowel, and a vowel is periodic. */
function hasVowel(samples: Float32Array, { start, end }: Segment): boolean {
  let voicedFrameCount = 0;
  for (let frame = start; frame + VOICING_WINDOW_FRAME_COUNT < end; frame++) {
    if (isVoicedFrame(samples, frame * FRAME_LENGTH)) voicedFrameCount++;
    if (voicedFrameCount >= MIN_VOICED_FRAME_COUNT) return true;
  }
  return false;
}

/** Low-pitched noise also correlates at short lags, so only a peak that follows a negative correlation counts. */
function isVoicedFrame(samples: Float32Array, offset: number): boolean {
  let minCorrelation = 0;
  for (let lag = 1; lag <= SAMPLE_RATE / MIN_PITCH_HZ; lag++) {
    const correlation = measureAutocorrelation(samples, offset, lag);
    if (minCorrelation < 0 && correlation >= MIN_VOICED_CORRELATION) return minCorrelation > PURE_TONE_CORRELATION;
    minCorrelation = Math.min(minCorrelation, correlation);
  }
  return false;
}

function measureAutocorrelation(samples: Float32Array, offset: number, lag: number): number {
  let product = 0;
  let energy = Number.EPSILON;
  for (let index = offset; index < offset + VOICING_WINDOW_FRAME_COUNT * FRAME_LENGTH; index++) {
    const sample = samples[index] ?? 0;
    const laggedSample = samples[index + lag] ?? 0;
    product += sample * laggedSample;
    energy += (sample * sample + laggedSample * laggedSample) / 2;
  }
  return product / energy;
}

function normalizeLevel(samples: Float32Array): Float32Array {
  const gain = PEAK_AMPLITUDE / samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  // Seeded, so that a recording always gets the same score.
  const random = createSeededRandom(1);
  return samples.map((sample) => sample * gain + (2 * random() - 1) * DITHER_AMPLITUDE);
}
