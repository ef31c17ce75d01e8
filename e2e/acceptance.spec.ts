import { runQuery } from '@rootling/dev-server';
import { DAY_MS } from '@rootling/domain';
import es from '../apps/mobile/src/locales/es';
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
import { answerRound, startChallenge } from './support/battle';
import { expect, test } from './support/fixtures';
import { answerGrammarItem, completeOnboarding, learnWords, reviewCard } from './support/study';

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

test('acceptance 7: a denied microphone gets an explanation and the way to the settings', async ({ page }) => {
  await openApp(page, { path: '/word/benevolent' });

  await getButton(page, 'Say it').click();

  await expect(getText(page, /^Rootling needs the microphone/)).toBeVisible();
  await expect(getText(page, /open the site settings/)).toBeVisible();
});

test('acceptance 8: a finished challenge shows the same scores and opposite rating changes', async ({
  page,
  openDevice,
  server,
  createLearner,
}) => {
  const pages = [page, await openDevice()];
  await startChallenge(server, pages, [await createLearner(), await createLearner()]);

  for (let round = 1; round <= 10; round++)
    await Promise.all([answerRound(pages[0], round, true), answerRound(pages[1], round, round <= 3)]);

  await expect(getText(pages[0], 'Rating +16')).toBeVisible();
  await expect(getText(pages[1], 'Rating -16')).toBeVisible();
  const [winnerScores, loserScores] = await Promise.all(
    pages.map(async (each) => (await getText(each, /^\d+ : \d+$/).innerText()).split(' : ').map(Number)),
  );
  expect(winnerScores).toEqual(loserScores.reverse());
  expect(winnerScores[1]).toBeGreaterThanOrEqual(30);
});

test('acceptance 9: a player who closes the app forfeits, and the battle is abandoned', async ({
  page,
  openDevice,
  server,
  createLearner,
}) => {
  const leavingPage = await openDevice();
  const winner = await createLearner();
  await startChallenge(server, [page, leavingPage], [winner, await createLearner()]);
  await answerRound(leavingPage, 1, true);

  await leavingPage.close();

  await expect(getText(page, /^Your opponent lost connection/)).toBeVisible();
  await expect(getHeading(page, 'You won')).toBeVisible({ timeout: 30_000 });
  expect(
    await runQuery(server.context.settings.DATABASE_URL, 'SELECT status FROM battles WHERE player_a = $1', [
      winner.profile.uid,
    ]),
  ).toEqual([{ status: 'abandoned' }]);
});

test('acceptance 10: the 21st AI request shows the limit and makes no call', async ({ page, createLearner }) => {
  let callCount = 0;
  page.on('request', (request) => (callCount += Number(request.url().endsWith('/ai/ask'))));
  await openApp(page, { learner: await createLearner() });
  await openTab(page, 'Tutor');
  const field = page.getByRole('textbox', { name: 'Ask about a word' });

  for (let requestCount = 0; requestCount <= 20; requestCount++) {
    await expect(getText(page, 'From the Rootling dictionary')).toHaveCount(requestCount);
    await field.fill('inspect');
    await getButton(page, 'Send').click();
  }

  await expect(getText(page, /^You have used all 20 requests for today/)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeEnabled();
  expect(callCount).toBe(20);
});

test('acceptance 11: a grammar quiz is explained in Spanish', async ({ page }) => {
  await openApp(page, { settings: { displayLang: 'es' } });
  await getButton(page, es.grammar.title).click();
  await getButton(page, es.grammar.topics.articles).click();

  for (let position = 1; position <= 8; position++) {
    const item = await answerGrammarItem(page, es.quiz.options);
    await expect(getText(page, item.explanation.es)).toBeVisible();
    await getButton(page, es.common.continue).click();
  }

  await expect(getHeading(page, es.quiz.summaryTitle)).toBeVisible();
});

for (const tab of ['Battle', 'Rankings', 'Tutor']) {
  test(`acceptance 12: a guest who taps ${tab} gets a sign-in prompt`, async ({ page }) => {
    await openApp(page);

    await openTab(page, tab);

    await expect(getHeading(page, 'Sign in to continue')).toBeVisible();
  });
}
