import { readCatalogueSource } from '@rootling/content';
import { createSeededRandom } from '@rootling/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { createPronunciationScorer } from '../../src/engines/pronunciation';
import { decodeRecording } from '../../src/engines/pronunciation/decodeRecording';
import { readFixture } from './readFixture';
import { encodeWav, generateSamples } from './wavFiles';

const BENEVOLENT = { lemma: 'benevolent', ipa: 'bəˈnɛvələnt' };

const scorer = createPronunciationScorer(readCatalogueSource().entries.words);
const random = createSeededRandom(1);

afterAll(() => scorer.close());

function generateSilence(durationSeconds: number): number[] {
  return generateSamples(durationSeconds, () => 0);
}

function generateNoise(durationSeconds: number): number[] {
  return generateSamples(durationSeconds, () => random() - 0.5);
}

describe('the right word', () => {
  test.each(['benevolent.wav', 'benevolent.m4a', 'benevolent.webm'])('passes in %s', async (fileName) => {
    const result = await scorer.scoreRecording(readFixture(fileName), BENEVOLENT);

    expect(result).toEqual({ score: 100, heard: 'benevolent', passed: true });
  });

  test('passes after a tap and a pause', async () => {
    const speech = await decodeRecording(readFixture('benevolent.wav'));
    const recording = encodeWav([...generateNoise(0.05), ...generateSilence(2), ...speech]);

    expect(await scorer.scoreRecording(recording, BENEVOLENT)).toMatchObject({ passed: true });
  });

  test('passes as its homophone', async () => {
    const result = await scorer.scoreRecording(readFixture('flower.wav'), { lemma: 'flour', ipa: 'ˈflaʊər' });

    expect(result).toMatchObject({ heard: 'flour', passed: true });
  });

  test('passes by its IPA when no dictionary has its lemma', async () => {
    const result = await scorer.scoreRecording(readFixture('hospital.wav'), { lemma: 'hosspittle', ipa: 'ˈhɑspɪtəl' });

    expect(result).toMatchObject({ passed: true });
  });

  test('passes once its IPA has been corrected', async () => {
    const recording = readFixture('hospital.wav');
    const before = await scorer.scoreRecording(recording, { lemma: 'hawspitle', ipa: 'ˈmjuzɪk' });
    const after = await scorer.scoreRecording(recording, { lemma: 'hawspitle', ipa: 'ˈhɑspɪtəl' });

    expect([before.passed, after.passed]).toEqual([false, true]);
  });
});

test('an unrelated word fails and is named', async () => {
  const result = await scorer.scoreRecording(readFixture('hospital.wav'), BENEVOLENT);

  expect(result).toEqual({ score: 0, heard: 'hospital', passed: false });
});

test('a similar but uncommon word fails and is named', async () => {
  const result = await scorer.scoreRecording(readFixture('benevolent.wav'), {
    lemma: 'malevolent',
    ipa: 'məˈlɛvələnt',
  });

  expect(result).toMatchObject({ heard: 'benevolent', passed: false });
});

test.each([
  ['silence', generateSilence(2)],
  ['steady noise', generateNoise(2)],
  ['a burst of noise', [...generateSilence(1), ...generateNoise(0.5)]],
  ['a beep', [...generateSilence(1), ...generateSamples(0.5, (seconds) => Math.sin(2 * Math.PI * 440 * seconds))]],
])('nothing is heard in %s', async (_, samples) => {
  expect(await scorer.scoreRecording(encodeWav(samples), BENEVOLENT)).toEqual({ score: 0, heard: '', passed: false });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['an image', readFixture('english-page.png')],
  ['a truncated MP4 file', readFixture('benevolent.m4a').subarray(0, 3000)],
])('%s is refused as invalid_audio', async (_, file) => {
  await expect(scorer.scoreRecording(file, BENEVOLENT)).rejects.toMatchObject({ code: 'invalid_audio' });
});

test('a recording of 10 s is refused as too_large', async () => {
  const recording = encodeWav(generateSilence(10));

  await expect(scorer.scoreRecording(recording, BENEVOLENT)).rejects.toMatchObject({ code: 'too_large' });
});
