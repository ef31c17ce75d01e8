import { SocketClient } from '@rootling/dev-server';
import { getButton, getGroup, getHeading, getText, goOffline, openApp, openTab } from './support/app';
import { answerRound } from './support/battle';
import { expect, test } from './support/fixtures';

let learner;
test.beforeEach(async ({ page, createLearner }) => {
  learner = await createLearner();
  await openApp(page, { learner });
  await openTab(page, 'Battle');
  await getButton(page, 'Find an opponent').click();
  await expect(getHeading(page, 'Searching…')).toBeVisible();
});

async function queueOpponent(server, opponent) {
  const client = new SocketClient(server.url, opponent.sessionToken);
  await client.receiveMessage('ready');
  client.sendMessage({ type: 'queue' });
}

test('a search can be cancelled', async ({ page }) => {
  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Find an opponent')).toBeVisible();
});

test('a search offers a retry after 30 s', async ({ page }) => {
  await getButton(page, 'Try again').click({ timeout: 45_000 });

  await expect(getHeading(page, 'Searching…')).toBeVisible();
});

test('offline, Battle needs connection', async ({ page }) => {
  await goOffline(page);

  await expect(getHeading(page, 'Needs connection')).toBeVisible();
});

test('a match resumes with its score after the app restarts', async ({ page, server, createLearner }) => {
  await queueOpponent(server, await createLearner());
  await answerRound(page, 1, true);
  await expect(getGroup(page, /^[12]\d You$/)).toBeVisible();

  await page.reload();

  await expect(getGroup(page, /^[12]\d You$/)).toBeVisible();
});

test('leaving asks first, and the loss shows in the result and the rankings', async ({
  page,
  server,
  createLearner,
}) => {
  await queueOpponent(server, await createLearner());
  await getButton(page, 'Close').click();
  await getButton(page, 'Leave').click();
  await expect(getHeading(page, 'You lost')).toBeVisible();

  await page.getByRole('button').nth(1).click();
  await expect(getText(page, 'Where it comes from')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Done').click();
  await openTab(page, 'Rankings');

  await expect(getGroup(page, learner.profile.handle).last()).toContainText('-16');
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(getGroup(page, learner.profile.handle).last()).toContainText('984');
});
