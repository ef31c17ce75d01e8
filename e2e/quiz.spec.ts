import { catalogue, getButton, getHeading, getText, openApp, readStoredData } from './support/app';
import { expect, test } from './support/fixtures';
import { advanceToQuestion, answerQuestion, readQuestionType } from './support/study';

const WORD_IDS = ['inspection', 'benevolent', 'transport'];

test.beforeEach(({ page }) => openApp(page, { cards: WORD_IDS.map((wordId) => ({ wordId })) }));

async function openQuestion(page, type: string) {
  await getButton(page, 'Quiz').click();
  return advanceToQuestion(page, type, WORD_IDS);
}

test("a wrong choice shows whose meaning it was, and the word's parts", async ({ page }) => {
  await openQuestion(page, 'meaning');

  await answerQuestion(page, 'meaning', WORD_IDS, false);

  const [, chosenWordId] = (await getText(page, /You chose the meaning of/).innerText()).match(/“(.*)”/);
  await expect(getButton(page, catalogue.getWord(chosenWordId).definition.en)).toBeVisible();
  await expect(getButton(page, /^Root /)).toBeInViewport();
});

test('a wrong spelling has its wrong letters struck out', async ({ page }) => {
  await openQuestion(page, 'spell');
  await expect(page.getByRole('textbox')).toHaveAttribute('autocorrect', 'off');

  await answerQuestion(page, 'spell', WORD_IDS, false);

  await expect(getText(page, 'zz')).toHaveCSS('text-decoration-line', 'line-through');
});

test('"Can’t listen now" swaps the item and keeps its position', async ({ page }) => {
  const position = await openQuestion(page, 'spell');

  await getButton(page, 'Can’t listen now').click();

  await expect(getHeading(page, 'Spell what you hear')).toBeHidden();
  await expect(getText(page, `${position} / 10`)).toBeVisible();
});

test('with no voice anywhere, a spelling item shows the IPA', async ({ page }) => {
  await page.route('**/health', (route) => route.fulfill({ json: { status: 'ok', hasVoice: false } }));

  await openQuestion(page, 'spell');

  await expect(getText(page, /^\/.+\/$/)).toBeVisible();
});

for (const exit of ['leaving', 'a restart']) {
  test(`an answer is applied once after ${exit}`, async ({ page }) => {
    await getButton(page, 'Quiz').click();
    const word = await answerQuestion(page, await readQuestionType(page, 1), WORD_IDS);

    await (exit === 'leaving' ? getButton(page, 'Close').click() : page.reload());

    await expect(getText(page, '2 words due')).toBeVisible();
    expect((await readStoredData(page)).cards.get(word.id)).toMatchObject({ intervalDays: 10, reps: 2 });
  });
}

test('the summary shows how each card moved, and offers the missed word again as an extra', async ({ page }) => {
  await getButton(page, 'Quiz').click();
  for (let position = 1; position <= 10; position++) {
    await answerQuestion(page, await readQuestionType(page, position), WORD_IDS, position > 1);
    await getButton(page, 'Continue').click();
  }
  await expect(getText(page, /^(Tomorrow|In \d+ days)$/)).toHaveText(['Tomorrow', 'In 10 days', 'In 10 days']);

  await getButton(page, 'Try the missed words again').click();

  await expect(getText(page, 'Extra')).toBeVisible();
});
