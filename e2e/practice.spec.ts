import {
  catalogue,
  getButton,
  getHeading,
  getText,
  goOffline,
  openApp,
  openTab,
  readStoredData,
  swipe,
} from './support/app';
import { expect, getFixturePath, test } from './support/fixtures';
import { answerGrammarItem, completeQuiz } from './support/study';

const ENGINE_TIMEOUT = { timeout: 60_000 };

test.describe('the tutor', () => {
  test('answers a suggested question about a word, and a follow-up', async ({ page, createLearner }) => {
    const { story, example } = catalogue.getWord('inspect');
    await openApp(page, { path: '/word/inspect', learner: await createLearner() });
    await getButton(page, 'Ask').click();

    await getButton(page, 'Where does “inspect” come from?').click();
    await expect(getText(page, /Origin:/)).toContainText(story);
    await page.getByRole('textbox').fill('and an example?');
    await getButton(page, 'Send').click();

    await expect(getText(page, /Example:/)).toContainText(example);
    await expect(getText(page, '18 requests left today')).toBeVisible();
  });

  test('needs connection, and keeps the typed question', async ({ page, createLearner }) => {
    await openApp(page, { learner: await createLearner() });
    await goOffline(page);
    await openTab(page, 'Tutor');

    await page.getByRole('textbox').fill('What does inspect mean?');
    await getButton(page, 'Send').click();

    await expect(getText(page, /needs connection/)).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue('What does inspect mean?');
  });
});

test.describe('a photo', () => {
  let learner;
  test.beforeEach(async ({ page, createLearner }) => {
    learner = await createLearner();
    await openApp(page, { learner });
    await openTab(page, 'Tutor');
    await getButton(page, 'Photo questions').click();
  });

  async function pickFile(page, name: string) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a photo').click()]);
    await chooser.setFiles(getFixturePath(name));
  }

  test('of an English page gives words to save and five questions to play', async ({ page }) => {
    await pickFile(page, 'english-page.png');
    await getButton(page, 'Make questions').click();

    await getButton(page, /^Save \d+ new words$/).click(ENGINE_TIMEOUT);
    await getButton(page, 'Play 5 questions').click();
    await completeQuiz(page, [...(await readStoredData(page, learner.profile.uid)).savedWords.keys()], 5);

    await expect(getText(page, 'No change')).toHaveCount(5);
  });

  test('cropped to its margin has no readable English', async ({ page }) => {
    await pickFile(page, 'english-page.png');

    await swipe(page, page.getByTestId('crop-top-left'), 320);
    await getButton(page, 'Make questions').click();

    await expect(getHeading(page, 'No readable English found')).toBeVisible(ENGINE_TIMEOUT);
  });

  test('that is no image is refused', async ({ page }) => {
    await pickFile(page, 'benevolent.wav');

    await expect(getText(page, 'That file isn’t a picture that we can read.')).toBeVisible();
  });
});

test.describe('saying "benevolent"', () => {
  test.use({ permissions: ['microphone'] });

  for (const [wordId, verdict] of [
    ['benevolent', 'Well said'],
    ['hospital', 'Not quite. Try again.'],
  ]) {
    test(`for "${wordId}" gives "${verdict}"`, async ({ page }) => {
      await openApp(page, { path: `/word/${wordId}` });
      await getButton(page, 'Say it').click();

      await getButton(page, 'Hold to record').click({ delay: 2500 });

      await expect(getHeading(page, verdict)).toBeVisible(ENGINE_TIMEOUT);
      await expect(getButton(page, 'My voice')).toBeVisible();
    });
  }
});

test('a grammar quiz works offline for a guest, and its best score is kept', async ({ page }) => {
  await openApp(page);
  await goOffline(page);
  await getButton(page, 'Grammar').click();
  await getButton(page, 'Conditionals').click();

  for (let position = 1; position <= 8; position++) {
    await answerGrammarItem(page);
    await getButton(page, 'Continue').click();
  }
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Conditionals Best 8 / 8')).toBeVisible();
});

test('a sentence is checked, and its fix applied', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Grammar').click();
  await getButton(page, 'Check a sentence').click();
  await page.getByRole('textbox').fill('My brother have two cars.');
  await getButton(page, 'Check').click();

  await getButton(page, 'Change to “has”').click(ENGINE_TIMEOUT);

  await expect(page.getByRole('textbox')).toHaveValue('My brother has two cars.');
  await expect(getText(page, /^No problems found/)).toBeVisible();
});
