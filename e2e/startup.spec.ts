import ja from '../apps/mobile/src/locales/ja';
import { getButton, getGroup, getHeading, getText, openApp, readStoredData, waitUntilLoaded } from './support/app';
import { expect, test } from './support/fixtures';
import { reviewCard } from './support/study';

test('only English and the display language load, and no pack before the first paint', async ({
  page,
  createLearner,
}) => {
  await openApp(page, { learner: await createLearner(), settings: { displayLang: 'ja' } });
  await waitUntilLoaded(page);

  const { firstPaintTime, resources } = await page.evaluate(() => ({
    firstPaintTime: performance.getEntriesByName('first-contentful-paint')[0].paintTime,
    resources: performance.getEntriesByType('resource').map(({ name, startTime }) => ({ name, startTime })),
  }));

  const packs = resources.flatMap(
    ({ name, startTime }) =>
      name.match(/(?<=\/)(band-\d|glosses-.+|morphemes|grammar)(?=-\w+\.js)/g)?.map((pack) => ({ pack, startTime })) ??
      [],
  );
  expect(packs.map(({ pack }) => pack).sort()).toEqual([
    'band-1',
    'band-2',
    'band-3',
    'band-4',
    'band-5',
    'band-6',
    'glosses-ja',
    'grammar',
    'morphemes',
  ]);
  expect(packs.filter(({ startTime }) => startTime < firstPaintTime)).toEqual([]);
});

test.describe('on a device set to Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('Onboarding is in Japanese and offers it first', async ({ page }) => {
    await page.goto('/');

    await expect(getHeading(page, ja.onboarding.language.title)).toBeVisible();
    await expect(page.getByRole('radio').first()).toHaveAccessibleName('日本語');
  });
});

test('a second tab offers to take over, and the first then stops', async ({ page, context }) => {
  await openApp(page);
  await expect(getHeading(page, 'Today')).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/');

  await getButton(secondTab, 'Use it here').click();

  await expect(getHeading(secondTab, 'Today')).toBeVisible();
  await expect(getHeading(page, 'Rootling is open in another tab')).toBeVisible();
});

test('a full disk is shown, and the grade is saved once there is room', async ({ page }) => {
  await openApp(page, { cards: [{ wordId: 'inspect' }] });
  await getButton(page, 'Review').click();
  await page.evaluate(() =>
    localStorage.setItem(
      'filler',
      'x'.repeat(5 * 1024 * 1024 - 20 - Object.entries(localStorage).flat().join('').length),
    ),
  );
  await reviewCard(page, 'Good');
  await expect(getText(page, /couldn’t be saved/)).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await getButton(page, 'Try again').click();

  await expect(getText(page, /couldn’t be saved/)).toBeHidden();
  expect((await readStoredData(page)).cards.get('inspect').intervalDays).toBe(10);
});

test('one unreadable value is shown, and the rest opens', async ({ page }) => {
  await openApp(page, { path: '/metadata.json', cards: [{ wordId: 'inspect' }, { wordId: 'water' }] });
  await page.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage).find((key) => localStorage[key].includes('inspect')),
      '{"version',
    ),
  );

  await page.goto('/');

  await expect(getText(page, /couldn’t be read/)).toBeVisible();
  await expect(getGroup(page, '1 due')).toBeVisible();
});

test('a crashed screen offers a way back and keeps the data', async ({ page, consoleProblems }) => {
  // A study day beyond the range of Date makes the word's history throw while it renders.
  await openApp(page, {
    path: '/word/inspect',
    cards: [{ wordId: 'inspect' }],
    prepareStore: (store) =>
      store.applyChanges([store.createLogChange('inspect', 'good', 4, { ...store.getNow(), studyDay: 1e12 })]),
  });
  await expect(getHeading(page, 'This screen ran into a problem')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getGroup(page, '1 due')).toBeVisible();
  expect(consoleProblems.splice(0).join()).toContain('Invalid time value');
});
