import { workerData } from 'piscina';
import { createDecoder, NO_HYPOTHESIS, recognizeWord, setWordList, type Hypothesis } from './decoder';
import { decodeRecording } from './decodeRecording';
import { extractSpeech } from './extractSpeech';
import { gradeHypotheses } from './gradeHypotheses';
import { buildLexicon, findSimilarWords } from './similarWords';
import { listPronunciations, registerPronunciation } from './targetPronunciations';
import type { PronunciationResult, PronunciationTask } from './types';

/** Pruning would leave a badly fitting target without a likelihood. */
const NO_PRUNING = { beam: 1e-200, pbeam: 1e-200, wbeam: 1e-200 };

// The long list is slow to compile, so it keeps a decoder to itself.
const commonWordDecoder = await createDecoder();
const commonWords = (workerData as string[]).filter((word) => commonWordDecoder.lookup_word(word));
setWordList(commonWordDecoder, commonWords);

const shortListDecoder = await createDecoder(NO_PRUNING);
const lexicon = buildLexicon(shortListDecoder);

/** Any word can be aligned with any speech, so the target is judged by how it fits compared with other words. */
export default async function scoreRecording({ audio, word }: PronunciationTask): Promise<PronunciationResult> {
  const speech = extractSpeech(await decodeRecording(audio));
  if (!speech) return { score: 0, heard: '', passed: false };

  const pronunciations = listPronunciations(shortListDecoder, word);
  const targetEntries = pronunciations.map((phones) => registerPronunciation(shortListDecoder, phones));
  const [targetPhones = []] = pronunciations;
  return gradeHypotheses(word.lemma, targetPhones.length, {
    target: await recognizeAmong(targetEntries, speech),
    common: await recognizeWord(commonWordDecoder, speech),
    similar: await recognizeAmong(findSimilarWords(lexicon, targetPhones), speech),
  });
}

async function recognizeAmong(words: readonly string[], speech: Float32Array): Promise<Hypothesis> {
  if (words.length === 0) return NO_HYPOTHESIS;
  setWordList(shortListDecoder, words);
  return recognizeWord(shortListDecoder, speech);
}
