import { readFileSync } from 'node:fs';
import de from '../apps/mobile/src/locales/de';
import ja from '../apps/mobile/src/locales/ja';
import { saveWords } from '../apps/mobile/src/services/study/savedWords';
import { catalogue, getButton, getGroup, getHeading, getText, goOffline, openApp, readStoredData } from './support/app';
import { ADMIN_TOKEN, expect, getFixturePath, test } from './support/fixtures';
import { completeQuiz, learnWords } from './support/study';

test.describe('the word page', () => {
  test('explains a changed spelling, and marks a part already met', async ({ page }) => {
    await openApp(page, { path: '/word/impossible', cards: [{ wordId: 'invisible' }] });

    await expect(getButton(page, 'Prefix im- not Latin')).toBeVisible();
    await expect(getText(page, 'im- is in- before p')).toBeVisible();
    await expect(getText(page, 'You know “in-” from “invisible”')).toBeVisible();
  });

  test('is in the display language, with the English definition too', async ({ page }) => {
    const { definition, example, story } = catalogue.getWord('benevolent');

    await openApp(page, { path: '/word/benevolent', settings: { displayLang: 'de' } });

    for (const text of [definition.de, definition.en, example, story, de.origins.fro])
      await expect(getText(page, text)).toBeVisible();
  });

  for (const [reducedMotion, isAnimated] of [
    ['no-preference', true],
    ['reduce', false],
  ] as const) {
    test(`comes apart with motion: ${isAnimated}, when reduced motion is ${reducedMotion}`, async ({ page }) => {
      await page.emulateMedia({ reducedMotion });

      await openApp(page, { path: '/word/inspect' });

      const chip = getButton(page, /^Root spect/).locator('..');
      await expect(chip).toHaveCSS('transform', isAnimated ? 'matrix(1, 0, 0, 1, 0, 0)' : 'none');
    });
  }

  test('leads from word to part to word, and Back retraces it', async ({ page }) => {
    await openApp(page, { path: '/word/benevolent' });
    await getButton(page, /^Root vol/).click();
    await getButton(getGroup(page, 'Family tree'), /^volunteer/).click();
    await expect(page).toHaveURL('/word/volunteer');

    await getButton(page, 'Back').click();
    await expect(page).toHaveURL('/part/vol-wish');
    await page.goBack();

    await expect(getHeading(page, 'benevolent')).toBeVisible();
  });

  test('for an unknown link offers Search', async ({ page }) => {
    await page.goto('/word/nonexistent');

    await expect(getButton(page, 'Search')).toBeVisible();
  });
});

test.describe('Listen', () => {
  test("uses the device's English voice", async ({ page }) => {
    await page.addInitScript(() => {
      speechSynthesis.getVoices = () => [{ lang: 'en-US' }];
      speechSynthesis.speak = (utterance) => (window.spokenText = utterance.text);
    });
    await openApp(page, { path: '/word/inspect' });

    await getButton(page, 'Listen').click();

    await expect.poll(() => page.evaluate(() => window.spokenText)).toBe('inspect');
  });

  async function recordPlayedAudio(page) {
    await page.addInitScript(() => {
      HTMLMediaElement.prototype.play = async function () {
        window.playedUrl = this.src;
      };
    });
    return () => page.evaluate(() => window.playedUrl);
  }

  test("plays the server's voice on a device that has none", async ({ page }) => {
    const getPlayedUrl = await recordPlayedAudio(page);
    await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
    await openApp(page, { path: '/word/inspect' });

    await getButton(page, 'Listen').click();

    await expect.poll(getPlayedUrl).toMatch(/\/speech\?text=inspect$/);
  });

  test("plays an editor's recording, which stays on the device when the server is gone", async ({ page, request }) => {
    const getPlayedUrl = await recordPlayedAudio(page);
    const editedWord = {
      ...catalogue.getWord('spectator'),
      audioUrl: 'https://audio.example/spectator.wav',
      story: 'An edited story.',
    };
    await request.put('/admin/words/spectator', {
      data: editedWord,
      headers: { Authorization: `Bearer ${ADMIN_TOKEN}` },
    });
    await page.route(editedWord.audioUrl, (route) =>
      route.fulfill({ body: readFileSync(getFixturePath('benevolent.wav')), contentType: 'audio/wav' }),
    );
    await openApp(page, { path: '/word/spectator' });
    await expect(getText(page, 'An edited story.')).toBeVisible();
    await page.route('**/catalogue/updates*', (route) => route.abort());
    await page.reload();

    await getButton(page, 'Listen').click();

    await expect.poll(getPlayedUrl).toBe(editedWord.audioUrl);
  });
});

test.describe('morpheme detail', () => {
  test('links to twins and look-alikes', async ({ page }) => {
    await openApp(page, { path: '/part/in-not' });
    await expect(getButton(page, 'in- in')).toBeVisible();

    await getButton(page, 'un- not').click();

    await expect(getText(page, catalogue.getMorpheme('un-not').note.en)).toBeVisible();
  });

  test('lists studied words first, and renders only a window of a long list', async ({ page }) => {
    await openApp(page, { path: '/part/ion-act', cards: [{ wordId: 'inspection' }] });
    const wordRows = getButton(page, /^\w+ion\w* /);

    await expect(wordRows.first()).toContainText('inspectionLearning');
    expect(await wordRows.count()).toBeLessThan(catalogue.listFamily('ion-act').length / 4);
  });

  test('teaches its family within the allowance, then quizzes it', async ({ page }) => {
    await openApp(page, { path: '/part/spect-look', settings: { dailyNew: 5 } });
    await getButton(page, 'Learn this family').click();
    await expect(getHeading(page, 'A new root')).toBeVisible();
    const wordIds = await learnWords(page, 5);
    await getButton(page, 'Done').click();
    await expect(getText(page, '5 studied')).toBeAttached();

    await getButton(page, 'Quiz this family').click();
    await completeQuiz(page, wordIds);

    await expect(getText(page, 'In 3 days')).toHaveCount(5);
  });
});

test('a word whose parts are all met is first offered to work out, which changes no card', async ({ page }) => {
  await openApp(page, {
    cards: [{ wordId: 'respect' }, { wordId: 'import' }],
    prepareStore: (store) => saveWords(store, ['inspect']),
  });
  const definition = getText(page, catalogue.getWord('inspect').definition.en);
  await getButton(page, 'Learn 10 new').click();
  await expect(getHeading(page, 'Can you work it out?')).toBeVisible();
  await expect(definition).toBeHidden();

  await getButton(page, 'Show the meaning').click();

  await expect(definition).toBeVisible();
  expect((await readStoredData(page)).cards.size).toBe(2);
});

test('Explore filters by kind and origin language', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Explore roots').click();

  for (const name of ['Prefixes', 'Greek']) await page.getByRole('radio', { name }).click();
  await getButton(page, /new words$/)
    .first()
    .click();

  await expect(getText(page, 'Prefix · Greek')).toBeVisible();
});

test.describe('search, offline', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { settings: { displayLang: 'ja' } });
    await goOffline(page);
    await getButton(page, ja.search.title).click();
  });

  test('finds inflections, British spellings, typos, morphemes and meanings', async ({ page }) => {
    const expectedResults = {
      wrote: 'write',
      colour: 'color',
      benevolant: 'benevolent',
      spic: 'spect',
      図書館: 'library',
    };

    for (const [query, result] of Object.entries(expectedResults)) {
      await page.getByRole('textbox').fill(query);
      await expect(getButton(page, new RegExp(`^${result} `))).toBeVisible();
    }
  });

  test('gives a calm empty state for odd input', async ({ page }) => {
    await page.getByRole('textbox').fill('<b>%😀'.repeat(500));

    await expect(getHeading(page, ja.search.noResults)).toBeVisible();
  });
});
