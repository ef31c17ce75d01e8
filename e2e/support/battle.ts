import { expect, type Page } from '@playwright/test';
import { followEachOther, type DevServer, type TestLearner } from '@rootling/dev-server';
import { getClue } from '../../packages/domain/src/quiz/clues';
import { catalogue, getButton, getGroup, getText, openApp, openTab } from './app';

/** The first learner challenges the second, who accepts from Home. */
export async function startChallenge(server: DevServer, pages: Page[], learners: TestLearner[]) {
  await followEachOther(server.context, learners[0], learners[1]);
  for (const [index, page] of pages.entries()) {
    await openApp(page, { learner: learners[index] });
    await openTab(page, 'Battle');
    await expect(getButton(page, 'Challenge')).toBeVisible();
  }
  await openTab(pages[1], 'Home');
  await getButton(pages[0], 'Challenge').click();
  await getButton(pages[1], 'Accept').click();
}

export async function answerRound(page: Page, round: number, isCorrect: boolean) {
  await expect(getText(page, `${round} / 10`)).toBeVisible();
  const rightText = getClue(catalogue.getWord((await page.getByRole('heading').innerText()).toLowerCase()), 'en').text;
  const options = getGroup(page, 'Answers').getByRole('button');
  await options
    .filter(isCorrect ? { hasText: rightText } : { hasNotText: rightText })
    .first()
    .click();
}
