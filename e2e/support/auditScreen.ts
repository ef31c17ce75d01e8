import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Runs in the page. Lists controls under 44 points, and text that is cut off or broken inside a word. */
function listLayoutProblems() {
  const problems: string[] = [];
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  for (const control of [...document.querySelectorAll('button, input, textarea, [role=radio], [role=tab]')].filter(
    isShown,
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) problems.push(`small target: ${control.ariaLabel ?? control.textContent}`);
  }

  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode;
    const element = node.parentElement;
    if (!isShown(element)) continue;
    if (element.closest('[role=tab]') && element.scrollWidth > element.clientWidth)
      problems.push(`cut off: ${node.textContent}`);
    for (const { 0: word, index } of node.textContent.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
      // A very long German compound among a question's random options cannot fit one line.
      if (word.length <= 20 && new Set(rectangles.map(({ top }) => top)).size > 1)
        problems.push(`broken word: ${word}`);
      if (rectangles.some(({ right }) => right > innerWidth) && !element.closest('[role=radiogroup]'))
        problems.push(`off screen: ${word}`);
    }
  }
  return problems;
}

/** Saves a screenshot with the test's results, and checks the screen's accessibility and layout. */
export async function auditScreen(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`), animations: 'disabled' });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)=".*?"/g, '')}`),
      ),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(listLayoutProblems), name).toEqual([]);
}
