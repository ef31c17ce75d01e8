import { DAY_MS, HOUR_MS } from '@rootling/domain';
import ja from '../apps/mobile/src/locales/ja';
import { learnWord, setWordKnown } from '../apps/mobile/src/services/study/cards';
import {
  catalogue,
  getButton,
  getGroup,
  getHeading,
  getText,
  openApp,
  readStoredData,
  START_TIME,
  swipe,
} from './support/app';
import { expect, test } from './support/fixtures';
import { completeQuiz, learnWords, reviewCard } from './support/study';

const TWO_CARDS = [
  { wordId: 'inspect', due: 1 },
  { wordId: 'predict', due: 2 },
];
const readIntervals = async (page) =>
  Object.fromEntries([...(await readStoredData(page)).cards].map(([wordId, card]) => [wordId, card.intervalDays]));

test('a guest learns ten words, takes a quiz, and reviews them three days later', async ({ page }) => {
  await openApp(page, { settings: { goal: 'exam', level: 3 } });
  await getButton(page, 'Learn 10 new').click();
  const wordIds = await learnWords(page, 10);
  await getButton(page, 'Quiz these words').click();
  expect(new Set(await completeQuiz(page, wordIds)).size).toBe(4);
  await expect(getText(page, 'In 3 days')).toHaveCount(10);

  await page.clock.setSystemTime(START_TIME + 3 * DAY_MS);
  await page.reload();
  await expect(getGroup(page, '10 due')).toBeVisible();
  await getButton(page, 'Review').click();
  for (let index = 0; index < 10; index++) await reviewCard(page, 'Good');

  await expect(getText(page, 'In 8 days')).toHaveCount(10);
});

test.describe('Home', () => {
  const prepareStore = (store) => ['inspect', 'predict'].forEach((wordId) => learnWord(store, wordId));

  test('turns the day at 04:00, not at midnight, without a reload', async ({ page }) => {
    await openApp(page, { prepareStore });
    await expect(getButton(page, 'Learn 8 new')).toBeVisible();

    await page.clock.fastForward(13 * HOUR_MS);
    await expect(getGroup(page, '0 due')).toBeVisible();
    await page.clock.fastForward(3 * HOUR_MS);

    await expect(getGroup(page, '2 due')).toBeVisible();
    await expect(getGroup(page, '1 day streak')).toBeVisible();
    await expect(getButton(page, 'Learn 10 new')).toBeVisible();
  });

  test('is right after ten days away', async ({ page }) => {
    await openApp(page, { prepareStore });
    await expect(getGroup(page, '1 day streak')).toBeVisible();

    await page.clock.fastForward(10 * DAY_MS);

    await expect(getGroup(page, '0 day streak')).toBeVisible();
    await expect(getText(page, '2 words due')).toBeVisible();
  });

  test.describe('after a flight from Auckland to Honolulu', () => {
    test.use({ timezoneId: 'Pacific/Honolulu' });

    test('grants no second allowance', async ({ page }) => {
      await openApp(page, {
        prepareStore(store, device) {
          Object.assign(device, { time: START_TIME - 10 * HOUR_MS, utcOffsetMinutes: 780 });
          prepareStore(store);
        },
      });

      await expect(getButton(page, 'Learn 8 new')).toBeVisible();
    });
  });
});

test.describe('Learn', () => {
  test('skips a word marked as known, at no cost to the allowance', async ({ page }) => {
    await openApp(page, { path: '/part/vol-wish' });
    await getButton(page, 'Learn this family').click();
    await getButton(page, 'Continue').click();

    await getButton(page, 'I know it').click();

    await expect(getText(page, /^2 \/ \d+$/)).toBeVisible();
    await page.reload();
    await expect(getButton(page, 'Learn 10 new')).toBeVisible();
  });

  test('offers a lower level when band 6 is used up', async ({ page }) => {
    await openApp(page, {
      settings: { level: 6 },
      prepareStore: (store) => catalogue.listWordsByBand(6).forEach(({ id }) => setWordKnown(store, id, true)),
    });

    await getButton(page, 'Learn').click();
    await getButton(page, 'Choose a lower level').click();

    await expect(getButton(page, /^Level/)).toBeVisible();
  });
});

test.describe('Review', () => {
  test('shows chips and the four intervals only after the reveal', async ({ page }) => {
    await openApp(page, { cards: TWO_CARDS });
    await getButton(page, 'Review').click();
    await expect(getHeading(page, 'inspect')).toBeVisible();
    await expect(getButton(page, /^Root/)).toHaveCount(0);

    await getButton(page, 'Show answer').click();

    await expect(getButton(page, /^Root spect/)).toBeVisible();
    await expect(getButton(page, /days?$/)).toHaveText(['Again1 day', 'Hard5 days', 'Good10 days', 'Easy13 days']);
  });

  test('reveals on a double tap without grading', async ({ page }) => {
    await openApp(page, { cards: TWO_CARDS });
    await getButton(page, 'Review').click();

    await getButton(page, 'Show answer').dblclick({ position: { x: 220, y: 25 } });

    await expect(getButton(page, 'Good 10 days')).toBeVisible();
    expect(await readIntervals(page)).toEqual({ inspect: 4, predict: 4 });
  });

  test('grades by swiping, but only after the reveal', async ({ page }) => {
    await openApp(page, { cards: TWO_CARDS });
    await getButton(page, 'Review').click();
    await swipe(page, getHeading(page, 'inspect'), 160);

    for (const [lemma, distance] of [
      ['inspect', 160],
      ['predict', -160],
    ] as const) {
      await getButton(page, 'Show answer').click();
      await swipe(page, getHeading(page, lemma), distance);
    }

    await expect.poll(() => readIntervals(page)).toEqual({ inspect: 10, predict: 1 });
  });

  test('works by keys, and undoes from the finished screen', async ({ page }) => {
    await openApp(page, { cards: TWO_CARDS });
    await getButton(page, 'Review').click();
    await expect(getHeading(page, 'inspect')).toBeVisible();
    for (const key of ['Space', '2', 'Space', '4']) await page.keyboard.press(key);
    await expect(getHeading(page, 'Review finished')).toBeVisible();

    await page.keyboard.press('z');

    await expect(getButton(page, 'Easy 13 days')).toBeVisible();
    expect(await readIntervals(page)).toEqual({ inspect: 5, predict: 4 });
  });

  test('shows a word rated Again once more, unscored', async ({ page }) => {
    await openApp(page, { cards: [{ wordId: 'inspect' }] });
    await getButton(page, 'Review').click();
    await reviewCard(page, 'Again');

    await getButton(page, 'Show answer').click();
    await getButton(page, 'Continue').click();

    await expect(getText(page, '0 / 1')).toBeVisible();
    expect((await readStoredData(page)).log.size).toBe(1);
  });

  test('serves 20 cards and shows the true total', async ({ page }) => {
    await openApp(page, { cards: catalogue.words.slice(0, 45).map(({ id }) => ({ wordId: id })) });

    await getButton(page, 'Review').click();

    await expect(getText(page, '1 / 20')).toBeVisible();
    await expect(getText(page, '45 due in all')).toBeVisible();
  });

  test('offers a known relative and a note at the 8th lapse', async ({ page }) => {
    await openApp(page, {
      cards: [{ wordId: 'inspect', lapses: 7 }],
      prepareStore: (store) => setWordKnown(store, 'respect', true),
    });
    await getButton(page, 'Review').click();

    await reviewCard(page, 'Again');

    await expect(getText(page, /^You know “respect”\. It has the same root/)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'My note' })).toBeVisible();
  });

  test('says when the next card is due, and offers Learn', async ({ page }) => {
    await openApp(page, { prepareStore: (store) => learnWord(store, 'inspect') });
    await getButton(page, 'Review').click();
    await expect(getHeading(page, 'Nothing is due')).toBeVisible();
    await expect(getText(page, 'Next review tomorrow')).toBeVisible();

    await getButton(page, 'Learn new words').click();

    await expect(getText(page, '1 / 9')).toBeVisible();
  });
});

test.describe('Progress', () => {
  test("shows the pass rate, trouble words with their shared parts, and a word's history", async ({ page }) => {
    await openApp(page, {
      cards: [
        { wordId: 'inspect', lapses: 3, due: 1 },
        { wordId: 'respect', lapses: 2, due: 2 },
      ],
    });
    await getButton(page, 'Review').click();
    for (const grade of ['Good', 'Again'] as const) await reviewCard(page, grade);
    await getButton(page, 'Close').click();

    await getButton(page, 'Progress').click();

    await expect(getGroup(page, /^50% reviews passed/)).toBeVisible();
    await expect(getButton(page, 'spect look')).toBeVisible();
    await getButton(page, /^inspect Forgotten 3 times/).click();
    await expect(getText(page, 'Good · 10 days')).toBeVisible();
  });

  test('takes a known word back', async ({ page }) => {
    await openApp(page, {
      cards: [{ wordId: 'inspect' }],
      prepareStore: (store) => setWordKnown(store, 'inspect', true),
    });
    await getButton(page, 'Progress').click();
    await getButton(page, 'Known words 1').click();

    await getButton(page, 'Study “inspect” again').click();

    await page.reload();
    await expect(getGroup(page, '1 due')).toBeVisible();
  });
});

test.describe('Settings', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { settings: { dailyNew: 6 } });
    await getButton(page, 'Profile and settings').click();
  });

  test('switches the language without a restart', async ({ page }) => {
    await getButton(page, /^Display language/).click();

    await page.getByRole('radio', { name: '日本語' }).click();

    await expect(getHeading(page, ja.settings.title)).toBeVisible();
  });

  test('keeps daily new words at 5 or more', async ({ page }) => {
    await getButton(page, 'Fewer').click();

    await expect(getButton(page, 'Fewer')).toBeDisabled();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Learn 5 new')).toBeVisible();
  });

  test('keeps the theme across a restart', async ({ page }) => {
    await getButton(page, /^Theme/).click();
    await page.getByRole('radio', { name: 'Dark' }).click();

    await page.reload();

    await expect(getHeading(page, 'Today')).toHaveCSS('color', 'rgb(241, 245, 249)');
  });
});
