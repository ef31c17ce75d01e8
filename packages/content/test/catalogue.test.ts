import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BANDS, GRAMMAR_TOPICS } from '@rootling/domain';
import { expect, onTestFinished, test } from 'vitest';
import { readCatalogueSource } from '../src';

const { entries, problems } = readCatalogueSource();

const VALID_ENTRY = `reinspect | verb | band 6 | freq 1 | general | ˌriɪnˈspɛkt
parts: re-again in-into spect-look
origin: la inspicere
story: To look into a thing once more.
example: They will reinspect the bridge after the storm.
en: to check again
gloss: revisar | revérifier | nachprüfen | ricontrollare | reinspecionar | перепроверить | 再検査する | 재검사하다 | 复查 | 複查 | kiểm tra lại | memeriksa ulang
`;

function copySourceFiles() {
  const directory = mkdtempSync(join(tmpdir(), 'rootling-catalogue-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const name of ['catalogue', 'grammar'])
    cpSync(new URL(`../${name}`, import.meta.url), join(directory, name), { recursive: true });
  return directory;
}

test('every entry passes the validator', () => {
  expect(problems).toEqual([]);
});

test('there are 6,000 words, and 700 in each band', () => {
  expect(entries.words.length).toBeGreaterThanOrEqual(6000);
  expect(
    Math.min(...BANDS.map((band) => entries.words.filter((word) => word.band === band).length)),
  ).toBeGreaterThanOrEqual(700);
});

test('every morpheme is used by a word', () => {
  const usedIds = new Set(entries.words.flatMap((word) => word.morphemeIds));

  expect(entries.morphemes.map(({ id }) => id).filter((id) => !usedIds.has(id))).toEqual([]);
});

test.each(GRAMMAR_TOPICS)('the grammar topic %s has 16 items', (topic) => {
  expect(entries.grammarItems.filter((item) => item.topic === topic).length).toBeGreaterThanOrEqual(16);
});

test.each([
  ['in-into ', '', 'segments spell "respect", expected "reinspect"'],
  ['spect-look', 'spect-peek', 'morpheme "spect-peek" does not exist'],
  ['재검사하다', 'recheck', 'definition.ko: must be written in Hangul'],
  ['to check again', 'to reinspect', 'definition.en contains the lemma'],
  ['story:', 'storey: x\nstory:', 'unknown field "storey"'],
])('replacing %j by %j is reported with its file, word and reason', (validText, invalidText, reason) => {
  const directory = copySourceFiles();
  writeFileSync(join(directory, 'catalogue/words/extra.txt'), VALID_ENTRY.replace(validText, invalidText));

  expect(readCatalogueSource(directory).problems).toEqual([`catalogue/words/extra.txt:1: reinspect: ${reason}`]);
});

test('a file saved on Windows reads the same', () => {
  const directory = copySourceFiles();
  const file = join(directory, 'catalogue/prefixes.txt');
  writeFileSync(file, `\uFEFF${readFileSync(file, 'utf8').replaceAll('\n', ' \r\n')}`);
  appendFileSync(file, '\r\n\r\n');

  expect(readCatalogueSource(directory).entries.morphemes).toEqual(entries.morphemes);
});
