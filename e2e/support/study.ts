import { expect, type Page } from '@playwright/test';
import { splitGlosses } from '@rootling/domain';
import { getClue } from '../../packages/domain/src/quiz/clues';
import { catalogue, entries, getButton, getGroup, getHeading, getText } from './app';

export async function completeOnboarding(page: Page, goal: string, level: number) {
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: new RegExp(`^${goal}`) }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: `${level} ·` }).click();
  await getButton(page, 'Continue').click();
}

/** Goes through an open Learn batch, and returns its headwords. */
export async function learnWords(page: Page, count: number) {
  const lemmas: string[] = [];
  for (let position = 1; position <= count; position++) {
    await expect(getText(page, new RegExp(`^${position} / \\d+$`))).toBeVisible();
    const introductionButton = getButton(page, /^(Continue|Show the meaning)$/);
    if (await introductionButton.isVisible()) await introductionButton.click();
    lemmas.push(await page.getByRole('heading').first().innerText());
    await getButton(page, /^(Next word|Finish)$/).click();
  }
  return lemmas;
}

export async function reviewCard(page: Page, grade: 'Again' | 'Hard' | 'Good' | 'Easy') {
  await getButton(page, 'Show answer').click();
  await getButton(page, new RegExp(`^${grade} \\d`)).click();
}

const QUESTION_HEADINGS = {
  meaning: 'Choose the meaning',
  morpheme: 'What does this part mean?',
  build: 'Build the word',
  spell: 'Spell what you hear',
};

export async function readQuestionType(page: Page, position: number) {
  await expect(getText(page, new RegExp(`^${position} / \\d+$`))).toBeVisible();
  const heading = await page.getByRole('heading').first().textContent();
  return Object.keys(QUESTION_HEADINGS).find((type) => QUESTION_HEADINGS[type] === heading);
}

/** Answers from what is on screen, as a learner who knows `wordIds` would. Returns the word that was asked. */
export async function answerQuestion(page: Page, type: string, wordIds: string[], isCorrect = true) {
  const prompt = getHeading(page, QUESTION_HEADINGS[type]).locator('../..');
  const lines = (await prompt.innerText()).split('\n');
  const word = wordIds
    .map((id) => catalogue.getWord(id))
    .find((candidate) => {
      if (type === 'morpheme') return lines.at(-1) === candidate.lemma;
      return lines.includes(type === 'meaning' ? candidate.lemma : getClue(candidate, 'en').text);
    });

  if (type === 'spell') {
    await page.getByRole('textbox').fill(isCorrect ? word.lemma : `${word.lemma}zz`);
    await getButton(page, 'Check').click();
  } else if (type === 'build') {
    for (const { text } of isCorrect ? word.segments : [...word.segments].reverse()) {
      await getGroup(page, 'Word parts')
        .getByRole('button', { name: text, exact: true, disabled: false })
        .first()
        .click();
    }
    await getButton(page, 'Check').click();
  } else {
    const askedSegment = word.segments.find(({ text }) => text === lines.at(-2).replace('-', ''));
    const rightGlosses = splitGlosses(
      type === 'meaning' ? getClue(word, 'en').text : catalogue.getMorpheme(askedSegment.morphemeId).meaning.en,
    );
    const options = getGroup(page, 'Answers').getByRole('button');
    const isRight = (option: string) => splitGlosses(option).every((gloss) => rightGlosses.includes(gloss));
    await options.nth((await options.allInnerTexts()).findIndex((option) => isRight(option) === isCorrect)).click();
  }
  return word;
}

/** Answers every question correctly, and returns the types that were asked. */
export async function completeQuiz(page: Page, wordIds: string[], questionCount = 10) {
  const types: string[] = [];
  for (let position = 1; position <= questionCount; position++) {
    types.push(await readQuestionType(page, position));
    await answerQuestion(page, types.at(-1), wordIds);
    await expect(getText(page, 'Correct')).toBeVisible();
    await getButton(page, 'Continue').click();
  }
  return types;
}

/** Answers correctly until a question of `expectedType` is showing, and returns its position. */
export async function advanceToQuestion(page: Page, expectedType: string, wordIds: string[]) {
  for (let position = 1; ; position++) {
    const type = await readQuestionType(page, position);
    if (type === expectedType) return position;
    await answerQuestion(page, type, wordIds);
    await getButton(page, 'Continue').click();
  }
}

/** Chooses the right option of the grammar item on screen, and returns the item. */
export async function answerGrammarItem(page: Page, optionsLabel = 'Answers') {
  const prompt = await getText(page, /___/).innerText();
  const item = entries.grammarItems.find((candidate) => candidate.prompt === prompt);
  await getGroup(page, optionsLabel).getByRole('button').nth(item.answerIndex).click();
  return item;
}
