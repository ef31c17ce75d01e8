import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createPhotoReader } from '../../src/engines/photo';
import { readFixture } from './readFixture';

const PAGE_WORDS = ['benevolent', 'inspect', 'transport', 'predict', 'structure', 'visible', 'audience', 'construct'];

const englishPage = readFixture('english-page.png');
const reader = createPhotoReader();

afterAll(() => reader.close());

function createSvg(content: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${content}</svg>`);
}

describe('an English page', () => {
  test('gives its distinct lower-case words in reading order', async () => {
    const words = await reader.readEnglishWords(englishPage);

    expect(words.slice(0, 8)).toEqual(['the', 'benevolent', 'doctor', 'came', 'to', 'inspect', 'old', 'hospital']);
  });

  test.each([20, 90, 180, 265])('is read when rotated by %i degrees', async (degrees) => {
    const photo = await sharp(englishPage).rotate(degrees, { background: 'gray' }).toBuffer();

    expect(await reader.readEnglishWords(photo)).toEqual(expect.arrayContaining(PAGE_WORDS));
  });

  test('is read in its EXIF orientation', async () => {
    // A mirrored page cannot be read by trying rotations, so only the tag can restore it.
    const photo = await sharp(englishPage).flop().withMetadata({ orientation: 2 }).jpeg().toBuffer();

    expect(await reader.readEnglishWords(photo)).toEqual(expect.arrayContaining(PAGE_WORDS));
  });

  test('is read under a shadow', async () => {
    const shadow = createSvg(`
      <linearGradient id="shadow"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.85"/></linearGradient>
      <rect width="100%" height="100%" fill="url(#shadow)"/>`);
    const photo = await sharp(englishPage)
      .composite([{ input: shadow }])
      .jpeg()
      .toBuffer();

    expect(await reader.readEnglishWords(photo)).toEqual(expect.arrayContaining(PAGE_WORDS));
  });
});

test('a single light word that fills a dark photo is read', async () => {
  const photo = await sharp(englishPage)
    .extract({ left: 243, top: 205, width: 206, height: 80 })
    .negate({ alpha: false })
    .toBuffer();

  expect(await reader.readEnglishWords(photo)).toEqual(['benevolent']);
});

test('a Spanish page gives no words', async () => {
  expect(await reader.readEnglishWords(readFixture('spanish-page.png'))).toEqual([]);
});

test('a landscape gives no words', async () => {
  const landscape = createSvg(`
    <rect width="100%" height="100%" fill="skyblue"/>
    <circle cx="950" cy="180" r="70" fill="gold"/>
    <polygon points="0,700 300,300 550,600 800,380 1200,750 1200,900 0,900" fill="darkgreen"/>`);

  expect(await reader.readEnglishWords(await sharp(landscape).jpeg().toBuffer())).toEqual([]);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a recording', readFixture('hospital.wav')],
  ['an SVG drawing', createSvg('')],
  ['a truncated PNG', englishPage.subarray(0, englishPage.length / 2)],
])('%s is refused as invalid_image', async (_, file) => {
  await expect(reader.readEnglishWords(file)).rejects.toMatchObject({ code: 'invalid_image' });
});

test('a photo of 36 megapixels is refused as too_large', async () => {
  const photo = await sharp({ create: { width: 6000, height: 6000, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

  await expect(reader.readEnglishWords(photo)).rejects.toMatchObject({ code: 'too_large' });
});

test('a refusal does not go through the pool', async () => {
  const closedReader = createPhotoReader();
  await closedReader.close();

  await expect(closedReader.readEnglishWords(Buffer.from('text'))).rejects.toMatchObject({ code: 'invalid_image' });
});
