import { runQuery } from '@rootling/dev-server';
import { getButton, getGroup, getHeading, getText, goOffline, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { reviewCard } from './support/study';

async function requestMail(page, server, email: string) {
  await getButton(page, 'Profile and settings').click();
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await getButton(page, 'Email me a link').click();
  await expect(page.getByRole('textbox', { name: 'Code from the email' })).toBeVisible();
  return server.mails.at(-1);
}

test("signing in by code uploads a guest's cards, and the link brings them to a new device", async ({
  page,
  openDevice,
  server,
  request,
}) => {
  await openApp(page, { cards: [{ wordId: 'inspect' }] });
  const { code } = await requestMail(page, server, 'traveller@example.com');
  await page.getByRole('textbox').fill(code);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Sync now Synced')).toBeVisible();

  await request.post('/auth/email', { data: { email: 'traveller@example.com' } });
  const linkPath = server.mails.at(-1).link.replace(/.*(?=\/sign-in)/, '');
  const [mailScanner, newDevice] = [await openDevice(), await openDevice()];
  await mailScanner.goto(linkPath);
  await expect(getButton(mailScanner, 'Sign in')).toBeVisible();
  await newDevice.goto(linkPath);
  await getButton(newDevice, 'Sign in').click();

  await expect(getGroup(newDevice, '1 root met')).toBeVisible();
});

test('a bad link shows its message and keeps guest mode', async ({ page }) => {
  await openApp(page, { path: '/sign-in?token=unknown', cards: [{ wordId: 'inspect' }] });

  await getButton(page, 'Sign in').click();

  await expect(getText(page, 'This link has expired or was already used.')).toBeVisible();
  await getButton(page, 'Continue as a guest').click();
  await expect(getGroup(page, '1 due')).toBeVisible();
});

test.describe('sync', () => {
  test('does not take a Wi-Fi login page for an acknowledgement', async ({ page, createLearner }) => {
    await page.route('**/cards/sync', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Accept the terms</h1>' }),
    );
    await openApp(page, { learner: await createLearner(), cards: [{ wordId: 'inspect' }] });
    await expect(getButton(page, /^Offline/)).toBeVisible();

    const [retry] = await Promise.all([page.waitForRequest('**/cards/sync'), getButton(page, /^Offline/).click()]);

    expect(retry.postData()).toContain('inspect');
  });

  test('shows local data with a spinner while the server is slow', async ({ page, createLearner }) => {
    await page.route('**/cards/sync', () => undefined);

    await openApp(page, { learner: await createLearner(), cards: [{ wordId: 'inspect' }] });

    await expect(getButton(page, 'Syncing')).toBeVisible();
    await expect(getGroup(page, '1 due')).toBeVisible();
  });

  for (const [status, code, message] of [
    [401, 'unauthorized', /^Your session has ended/],
    [403, 'forbidden', /isn’t allowed/],
    [429, 'rate_limited', /^Too many requests/],
  ] as const) {
    test(`shows the message of a ${status}`, async ({ page, createLearner }) => {
      await page.route('**/cards/sync', (route) => route.fulfill({ status, json: { code, message: code } }));

      await openApp(page, { learner: await createLearner() });

      await expect(getText(page, message)).toBeVisible();
    });
  }
});

test.describe('the profile', () => {
  let learner;
  test.beforeEach(async ({ page, createLearner }) => {
    learner = await createLearner();
    await openApp(page, { learner, cards: [{ wordId: 'inspect' }] });
    await expect(getButton(page, 'Synced')).toBeVisible();
  });

  test('checks a handle as it is typed', async ({ page, createLearner }) => {
    await getButton(page, 'Profile and settings').click();
    await getButton(page, 'Edit handle').click();

    await page.getByRole('textbox').fill((await createLearner()).profile.handle.toUpperCase());
    await expect(getText(page, 'That handle is taken.')).toBeVisible();
    await page.getByRole('textbox').fill('root_fan');
    await expect(getText(page, 'This handle is available.')).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(getHeading(page, 'root_fan')).toBeVisible();
  });

  test('finds, follows and unfollows a learner', async ({ page, createLearner }) => {
    const { handle } = (await createLearner()).profile;
    await getButton(page, 'Profile and settings').click();
    await getButton(page, 'Following 0').click();
    await page.getByRole('textbox').fill(`@${handle}`);
    await getButton(getGroup(page, handle), 'Follow').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Following 1').click();

    await getButton(getGroup(page, handle), 'Unfollow').click();

    await expect(getHeading(page, 'You follow nobody yet')).toBeVisible();
  });

  test('warns of unsent changes on signing out, then leaves an empty guest', async ({ page }) => {
    await goOffline(page);
    await getButton(page, 'Review').click();
    await reviewCard(page, 'Good');
    await getButton(page, 'Done').click();
    await getButton(page, 'Profile and settings').click();

    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign out anyway').click();

    await expect(getHeading(page, 'Guest')).toBeVisible();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('inspect');
  });

  test('deletes the account once its handle is typed', async ({ page, server }) => {
    await getButton(page, 'Profile and settings').click();
    await getButton(page, 'Delete account').click();
    await expect(getButton(page, 'Delete forever')).toBeDisabled();

    await page.getByRole('textbox').fill(learner.profile.handle);
    await getButton(page, 'Delete forever').click();

    await expect(getHeading(page, 'Guest')).toBeVisible();
    expect(
      await runQuery(server.context.settings.DATABASE_URL, 'SELECT FROM users WHERE uid = $1', [learner.profile.uid]),
    ).toEqual([]);
  });

  test('buys premium, which hides the ad and raises the AI limit, and restores it on a second device', async ({
    page,
    openDevice,
  }) => {
    await expect(getText(page, 'Ad placeholder')).toBeVisible();
    const secondDevice = await openDevice();
    await openApp(secondDevice, { learner });
    for (const device of [page, secondDevice]) {
      await getButton(device, 'Profile and settings').click();
      await getButton(device, 'Premium').click();
    }

    await getButton(page, /^Get Premium/).click();
    await expect(getText(page, 'You have Premium')).toBeVisible();
    await getButton(secondDevice, 'Restore purchase').click();
    await expect(getText(secondDevice, 'Your purchase is restored.')).toBeVisible();

    await page.reload();
    await expect(getHeading(page, 'Today')).toBeVisible();
    await expect(getText(page, 'Ad placeholder')).toBeHidden();
    await page.getByRole('tab', { name: 'Tutor' }).click();
    await expect(getText(page, '200 requests left today')).toBeVisible();
  });
});
