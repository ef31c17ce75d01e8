import { expect, type Locator, type Page } from '@playwright/test';
import { loadCatalogue } from '@rootling/content';
import type { TestLearner } from '@rootling/dev-server';
import { Catalogue, type StudySettings } from '@rootling/domain';
import { StoredValue } from '../../apps/mobile/src/services/storage/StoredValue';
import type { StudyStore } from '../../apps/mobile/src/services/study/StudyStore';
import { MemoryStorage } from '../../apps/mobile/test/support/MemoryStorage';
import { putCards, TestDevice } from '../../apps/mobile/test/support/TestDevice';

export const entries = loadCatalogue();
export const catalogue = new Catalogue(entries.words, entries.morphemes);

/** A Monday at noon. A guest's clock starts here, so that no test runs across the turn of a study day. */
export const START_TIME = new TestDevice().time;

interface AppState {
  path?: string;
  settings?: Partial<StudySettings>;
  cards?: Parameters<typeof putCards>[1];
  learner?: TestLearner;
  prepareStore?: (store: StudyStore, device: TestDevice) => void;
}

/** Opens the app for a learner who has finished onboarding. The data is written by the app's own store. */
export async function openApp(
  page: Page,
  { path = '/', settings = {}, cards = [], learner, prepareStore }: AppState = {},
) {
  const device = new TestDevice();
  if (learner) device.time = Date.now();
  else await page.clock.setSystemTime(START_TIME);

  const store = await device.openStore(learner?.profile.uid);
  store.updateSettings(settings);
  putCards(store, cards);
  prepareStore?.(store, device);
  await store.records.flush();
  if (learner) await (await StoredValue.open(device.storage, 'credentials', {})).update({ session: learner });

  await page.goto('/metadata.json');
  await page.evaluate(
    (values) => values.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...device.storage.values],
  );
  await page.goto(path);
}

/** Reads what the app has stored, as a restart would. */
export async function readStoredData(page: Page, ownerId?: string) {
  const device = new TestDevice();
  device.storage = new MemoryStorage(await page.evaluate(() => Object.entries(localStorage)));
  return (await device.openStore(ownerId)).data;
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Covered screens stay in the page, so plain text must be filtered by visibility. */
export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function getGroup(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Waits until the packs and the network code have loaded. A phone has them from the start; a browser fetches them. */
export async function waitUntilLoaded(page: Page) {
  await expect
    .poll(async () => (await page.requests()).some((request) => request.url().includes('/catalogue/updates')))
    .toBe(true);
}

export async function goOffline(page: Page) {
  await waitUntilLoaded(page);
  await page.context().setOffline(true);
}

/** Drags a finger horizontally from the middle of `target`. */
export async function swipe(page: Page, target: Locator, distance: number) {
  const box = await target.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= 12; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: start.x + (distance * step) / 12, y: start.y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
