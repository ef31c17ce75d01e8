import { runQuery } from '@rootling/dev-server';
import { DAY_MS } from '@rootling/domain';
import {
  catalogue,
  getButton,
  getGroup,
  getHeading,
  getText,
  goOffline,
  openApp,
  openTab,
  readStoredData,
  START_TIME,
  swipe,
} from './support/app';
import { expect, test } from './support/fixtures';
import { completeOnboarding, learnWords, reviewCard } from './support/study';

test('acceptance 1: exam at level 4 serves words from band 5', async ({ page }) => {
  await page.goto('/');
  await completeOnboarding(page, 'Exam', 4);
  await getButton(page, 'Continue as a guest').click();
  await getButton(page, 'Learn 10 new').click();

  const lemmas = await learnWords(page, 10);

  expect(lemmas.map((lemma) => catalogue.getWord(lemma).band)).toEqual(Array(10).fill(5));
});

test('acceptance 2: a root chip opens the other words that share the root', async ({ page }) => {
  await openApp(page, { path: '/word/inspect' });

  await getButton(page, /^Root spect/).click();

  await expect(getHeading(page, 'spect')).toBeVisible();
  await expect(getHeading(page, `${catalogue.listFamily('spect-look').length} words`)).toBeAttached();
  await expect(getButton(getGroup(page, 'Family tree'), /^special/).first()).toBeVisible();
  await expect(getText(page, catalogue.getWord('special').definition.en)).toBeAttached();
});

test('acceptance 3: Good takes ease 2.5 and interval 4 to 10 days', async ({ page }) => {
  await openApp(page, { cards: [{ wordId: 'inspect', ease: 2.5, intervalDays: 4 }] });
  await getButton(page, 'Review').click();

  await reviewCard(page, 'Good');

  await expect(getText(page, 'In 10 days')).toBeVisible();
  const card = (await readStoredData(page)).cards.get('inspect');
  expect(card.intervalDays).toBe(10);
  expect((card.due - START_TIME) / DAY_MS).toBeCloseTo(10);
});

test('acceptance 4: Again takes ease 1.4 to 1.3, one day and learning', async ({ page }) => {
  await openApp(page, { cards: [{ wordId: 'inspect', ease: 1.4 }] });
  await getButton(page, 'Review').click();

  await reviewCard(page, 'Again');

  expect((await readStoredData(page)).cards.get('inspect')).toMatchObject({
    ease: 1.3,
    intervalDays: 1,
    state: 'learning',
  });
});

test('acceptance 5: a typed word appears with its definition, and a swipe deletes it', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'My words');

  await page.getByRole('textbox', { name: 'Find or add a word' }).fill('benevolent');
  await page.keyboard.press('Enter');
  await expect(getButton(page, /^benevolent/)).toContainText(catalogue.getWord('benevolent').definition.en);

  await swipe(page, getButton(page, /^benevolent/), -170);
  await expect(getHeading(page, 'Your list is empty')).toBeVisible();
  expect((await readStoredData(page)).savedWords.size).toBe(0);
});

test('acceptance 6: cards reviewed offline reach the server on reconnecting', async ({
  page,
  server,
  createLearner,
}) => {
  const learner = await createLearner();
  const wordIds = ['inspect', 'respect', 'predict', 'transport', 'benevolent'];
  await openApp(page, { learner, cards: wordIds.map((wordId) => ({ wordId })) });
  await expect(getButton(page, 'Synced')).toBeVisible();
  await goOffline(page);

  await getButton(page, 'Review').click();
  for (const grade of ['Good', 'Hard', 'Easy', 'Good', 'Hard'] as const) await reviewCard(page, grade);
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Offline/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Synced')).toBeVisible();

  const { cards } = await readStoredData(page, learner.profile.uid);
  const rows = await runQuery(
    server.context.settings.DATABASE_URL,
    "SELECT key, value FROM study_records WHERE uid = $1 AND kind = 'card'",
    [learner.profile.uid],
  );
  expect(new Map(rows.map(({ key, value }) => [key, value]))).toEqual(cards);
  expect(rows.map(({ value }) => value.reps)).toEqual([2, 2, 2, 2, 2]);
});
