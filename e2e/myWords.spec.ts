import { readFileSync } from 'node:fs';
import { saveNote, saveWords } from '../apps/mobile/src/services/study/savedWords';
import { getButton, getHeading, getText, goOffline, openApp, readStoredData } from './support/app';
import { expect, test } from './support/fixtures';
import { completeQuiz } from './support/study';

test.beforeEach(({ page }) =>
  openApp(page, {
    path: '/my-words',
    cards: [{ wordId: 'water', state: 'mastered' }],
    prepareStore(store, device) {
      saveWords(store, ['inspect']);
      device.time += 1;
      saveNote(store, 'water', '=1+1');
    },
  }),
);

async function submitText(page, text: string) {
  await page.getByRole('textbox', { name: 'Find or add a word' }).fill(text);
  await page.keyboard.press('Enter');
}

const listRows = (page) => getButton(page, /^(inspect|water) /);

test('the list sorts', async ({ page }) => {
  await expect(listRows(page)).toHaveText([/^water/, /^inspect/]);

  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { name: 'A–Z' }).click();

  await expect(listRows(page)).toHaveText([/^inspect/, /^water/]);
});

test('typing searches the list', async ({ page }) => {
  await page.getByRole('textbox').fill('INSP');

  await expect(listRows(page)).toHaveText([/^inspect/]);
});

test('a review is limited to the list as filtered', async ({ page }) => {
  await page.getByRole('radio', { name: 'Learning 1' }).click();

  await getButton(page, 'Review 1').click();

  await expect(getHeading(page, 'inspect')).toBeVisible();
  await expect(getText(page, '1 / 1')).toBeVisible();
});

test('practice changes no card', async ({ page }) => {
  const { cards } = await readStoredData(page);
  await getButton(page, 'Practice').click();

  await completeQuiz(page, ['inspect', 'water']);

  await expect(getText(page, 'No change')).toHaveCount(2);
  expect((await readStoredData(page)).cards).toEqual(cards);
});

test('a word is deleted without swiping, and that is undone', async ({ page }) => {
  await getButton(page, 'List options').click();
  await getButton(page, 'Delete words').click();
  await getButton(page, 'Delete “water”').click();
  await expect(listRows(page)).toHaveCount(1);

  await getButton(page, 'Undo').click();

  await expect(listRows(page)).toHaveText([/=1\+1$/, /^inspect/]);
});

test('an inflection suggests its lemma', async ({ page }) => {
  await submitText(page, 'Predicted');

  await getButton(page, 'predict').click();

  await expect(getButton(page, /^predict Not started/)).toBeVisible();
});

test('a custom word is saved with a note, and has no parts', async ({ page }) => {
  await submitText(page, 'Hygge');
  await expect(getText(page, /^The dictionary has no entry/)).toBeVisible();
  await page.getByRole('textbox', { name: 'My note' }).fill('<b>cozy</b>');
  await getButton(page, 'Save').click();

  await getButton(page, /^hygge/).click();

  await expect(getText(page, 'Parts not available for this word.')).toBeVisible();
  await expect(getText(page, '<b>cozy</b>')).toBeVisible();
});

test('offline, an unknown word needs connection but can be saved', async ({ page }) => {
  await goOffline(page);
  await submitText(page, 'hygge');
  await expect(getText(page, /needs connection/)).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(getButton(page, /^hygge/)).toBeVisible();
});

test('a pasted list adds its words and names those not found', async ({ page }) => {
  await getButton(page, 'Paste a list').click();
  await page.getByRole('textbox', { name: 'Words', exact: true }).fill('Colour; INSPECT\n\nrespect,\thygge');

  await getButton(page, 'Add these words').click();

  for (const text of ['2 words added', 'Already in your list: 1', 'Not found: 1', 'hygge'])
    await expect(getText(page, text)).toBeVisible();
});

test('the list exports as CSV, with a formula kept as text', async ({ page }) => {
  await getButton(page, 'List options').click();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, /^Export as CSV/).click()]);

  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^\uFEFF"water",.*,"'=1\+1"\r\n"inspect",.*"in \+ spect"/,
  );
});
