// Visits every screen. With ALL_SCREENS=1 it does so in every combination of language, theme and width.
import { followEachOther, SocketClient } from '@rootling/dev-server';
import { LANGUAGES } from '@rootling/domain';
import { createI18n, loadLocale } from '../apps/mobile/src/locales';
import { saveNote, saveWords } from '../apps/mobile/src/services/study/savedWords';
import { createLongHistory } from '../apps/mobile/test/support/createLongHistory';
import {
  catalogue,
  getButton,
  getGroup,
  getHeading,
  getText,
  goOffline,
  openApp,
  openTab,
  waitUntilLoaded,
} from './support/app';
import { auditScreen } from './support/auditScreen';
import { expect, getFixturePath, test } from './support/fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
];
const SAMPLE_VARIANTS = [
  ['en', 'light', VIEWPORTS[0]],
  ['de', 'dark', VIEWPORTS[1]],
];
const ALL_VARIANTS = LANGUAGES.flatMap((language) =>
  ['light', 'dark'].flatMap((theme) => VIEWPORTS.map((viewport) => [language, theme, viewport])),
);
const STUDIED_WORD_IDS = [
  'benevolent',
  'respect',
  'inspection',
  'predict',
  'special',
  'expect',
  'conductor',
  'transport',
];

for (const [displayLang, colorScheme, viewport] of process.env.ALL_SCREENS ? ALL_VARIANTS : SAMPLE_VARIANTS) {
  test.describe(`${displayLang} ${colorScheme} ${viewport.width}`, () => {
    const i18n = createI18n();
    const t = i18n.getFixedT(displayLang);
    const settings = { displayLang, goal: 'exam', level: 3 };
    test.use({ colorScheme, viewport, locale: displayLang });
    test.describe.configure({ timeout: 240_000 });
    test.beforeAll(() => loadLocale(i18n, displayLang));

    async function pressButtons(page, ...keys: string[]) {
      for (const key of keys)
        await page
          .getByRole('button', { name: new RegExp(`^${t(key).replace(/[()?.]/g, '\\$&')}( |$)`) })
          .last()
          .click();
    }

    /** Presses the buttons with the labels `keys`, then audits what is showing. */
    async function visitScreen(page, name: string, ...keys: string[]) {
      await pressButtons(page, ...keys);
      await auditScreen(page, name);
    }

    test('first run', async ({ page }) => {
      await page.goto('/');
      await waitUntilLoaded(page);
      await visitScreen(page, 'onboarding-language');
      await visitScreen(page, 'onboarding-goal', 'common.continue');
      await page.getByRole('radio').first().click();
      await visitScreen(page, 'onboarding-level', 'common.continue');
      await page.getByRole('radio').nth(2).click();
      await visitScreen(page, 'sign-in', 'common.continue');
      await pressButtons(page, 'signIn.sendLink');
      await expect(getText(page, t('signIn.invalidEmail'))).toBeVisible();
      await visitScreen(page, 'sign-in-error');
      await visitScreen(page, 'privacy', 'privacy.title');
      await visitScreen(page, 'review-empty', 'common.back', 'signIn.continueAsGuest', 'review.start');
      await visitScreen(page, 'quiz-empty', 'common.back', 'quiz.title');
      await visitScreen(page, 'learn-root', 'learn.startLong');
      await visitScreen(page, 'learn-word', 'common.continue');
      await pressButtons(page, 'word.sayIt');
      await expect(getHeading(page, t('pronounce.deniedTitle'))).toBeVisible();
      await visitScreen(page, 'pronounce-denied');
      await pressButtons(page, 'common.back', 'common.close');
      await openTab(page, t('tabs.battle'));
      await visitScreen(page, 'guest-prompt');
      await openTab(page, t('tabs.myWords'));
      await visitScreen(page, 'my-words-empty');
      await visitScreen(page, 'paste', 'paste.title');
    });

    test('study', async ({ page }) => {
      await openApp(page, {
        settings,
        prepareStore(store) {
          createLongHistory(store, STUDIED_WORD_IDS, 12, 8);
          saveWords(store, STUDIED_WORD_IDS.slice(0, 4));
          saveNote(store, 'custom:hygge', 'a cozy feeling');
        },
      });
      await waitUntilLoaded(page);
      await visitScreen(page, 'home');
      await visitScreen(page, 'review-front', 'review.start');
      await visitScreen(page, 'review-back', 'review.reveal');
      await visitScreen(page, 'review-summary', 'grades.good');
      await visitScreen(page, 'progress', 'common.done', 'progress.title');
      await visitScreen(page, 'known-words', 'known.title');
      await visitScreen(page, 'explore', 'common.back', 'common.back', 'explore.title');
      await pressButtons(page, 'common.back', 'search.title');
      await page.getByRole('textbox').fill('spect');
      await expect(getButton(page, /^spect /)).toBeVisible();
      await visitScreen(page, 'search');
      await getButton(page, /^spect /).click();
      await visitScreen(page, 'morpheme');
      await visitScreen(page, 'grammar', 'common.back', 'common.back', 'grammar.title');
      await pressButtons(page, 'grammar.topics.articles');
      await getGroup(page, t('quiz.options')).getByRole('button').first().click();
      await visitScreen(page, 'grammar-item');
      await pressButtons(page, 'common.close', 'common.back');
      await openTab(page, t('tabs.myWords'));
      await visitScreen(page, 'my-words');
    });

    test('quiz', async ({ page }) => {
      await openApp(page, { settings, cards: [{ wordId: 'inspection' }, { wordId: 'benevolent' }] });
      await pressButtons(page, 'quiz.title');
      const auditedTypes = new Set();
      for (let position = 1; position <= 10; position++) {
        await expect(getText(page, `${position} / 10`)).toBeVisible();
        const heading = await page.getByRole('heading').first().textContent();
        const type = ['meaning', 'morpheme', 'build', 'spell'].find(
          (candidate) => t(`quiz.types.${candidate}`) === heading,
        );
        if (type === 'spell') await page.getByRole('textbox').fill('inspektion');
        for (let tileCount = 0; type === 'build' && tileCount < 3; tileCount++)
          await getGroup(page, t('search.parts')).getByRole('button', { disabled: false }).first().click();
        if (!auditedTypes.has(type)) await visitScreen(page, `quiz-${type}`);
        await getButton(page, t('quiz.check'))
          .or(getGroup(page, t('quiz.options')).getByRole('button'))
          .first()
          .click();
        if (type === 'spell' && !auditedTypes.has(type)) await visitScreen(page, 'quiz-feedback');
        auditedTypes.add(type);
        await pressButtons(page, 'common.continue');
      }
      await visitScreen(page, 'quiz-summary');
    });

    test('words', async ({ page }) => {
      const findLargestWord = (getSize) =>
        [...catalogue.words].sort((first, second) => getSize(second) - getSize(first))[0].id;
      const wordIds = {
        'one-part': 'water',
        'two-roots': 'thermometer',
        'most-parts': findLargestWord((word) => word.morphemeIds.length),
        longest: findLargestWord((word) => word.lemma.length),
      };
      for (const [shape, wordId] of Object.entries(wordIds)) {
        await openApp(page, { settings, path: `/word/${wordId}` });
        await expect(getHeading(page, wordId)).toBeVisible();
        await visitScreen(page, `word-${shape}`);
      }
    });

    test('account', async ({ page, server, createLearner }) => {
      const [learner, friend] = [await createLearner(), await createLearner()];
      await followEachOther(server.context, learner, friend);
      const opponent = new SocketClient(server.url, friend.sessionToken);
      await openApp(page, { settings, learner });
      await waitUntilLoaded(page);
      await visitScreen(page, 'home-signed-in');
      await visitScreen(page, 'settings', 'settings.title');
      await visitScreen(page, 'premium', 'premium.title');
      await visitScreen(page, 'delete-account', 'common.back', 'account.delete');
      await visitScreen(page, 'people', 'common.cancel', 'people.following');
      await pressButtons(page, 'common.back', 'common.back');
      await openTab(page, t('tabs.battle'));
      await expect(getButton(page, t('battle.challenge'))).toBeVisible();
      await visitScreen(page, 'battle');
      await visitScreen(page, 'battle-searching', 'battle.findOpponent');
      opponent.sendMessage({ type: 'challenge', uid: learner.profile.uid });
      await expect(getButton(page, t('battle.accept'))).toBeVisible();
      await visitScreen(page, 'battle-invitation');
      await pressButtons(page, 'battle.accept');
      await expect(getGroup(page, t('quiz.options'))).toBeVisible();
      await visitScreen(page, 'battle-round');
      opponent.sendMessage({ type: 'leave' });
      await expect(getHeading(page, t('battle.outcomes.win'))).toBeVisible();
      await visitScreen(page, 'battle-result');
      await pressButtons(page, 'common.done');
      await openTab(page, t('tabs.rankings'));
      await expect(getGroup(page, friend.profile.handle)).toBeVisible();
      await visitScreen(page, 'rankings');

      const pendingRoute = new Promise((resolve) => void page.route('**/rankings*', resolve, { times: 1 }));
      await page.getByRole('radio').nth(1).click();
      await visitScreen(page, 'rankings-loading');
      await (await pendingRoute).fulfill({ status: 503, json: { code: 'unavailable', message: 'unavailable' } });
      await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
      await visitScreen(page, 'rankings-error');
      await goOffline(page);
      await visitScreen(page, 'rankings-offline', 'common.retry');
    });

    test('practice', async ({ page, context, createLearner }) => {
      await context.grantPermissions(['microphone']);
      await openApp(page, { settings, learner: await createLearner(), path: '/word/benevolent' });
      await pressButtons(page, 'word.sayIt');
      await getButton(page, t('pronounce.hold')).click({ delay: 2000 });
      await expect(getButton(page, t('pronounce.playOwn'))).toBeVisible({ timeout: 60_000 });
      await visitScreen(page, 'pronounce');
      await pressButtons(page, 'common.back', 'common.back', 'grammar.title', 'sentence.title');
      await page.getByRole('textbox').fill('My brother have two cat.');
      await pressButtons(page, 'quiz.check');
      await expect(getButton(page, t('sentence.replace', { text: 'has' }))).toBeVisible({ timeout: 60_000 });
      await visitScreen(page, 'sentence');
      await pressButtons(page, 'common.back', 'common.back');
      await openTab(page, t('tabs.tutor'));
      await visitScreen(page, 'tutor-empty');
      await getButton(page, t('tutor.suggestions.origin', { word: 'benevolent' })).click();
      await expect(getText(page, t('tutor.sources.catalogue'))).toBeVisible();
      await visitScreen(page, 'tutor');
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButtons(page, 'photo.title', 'photo.pick'),
      ]);
      await chooser.setFiles(getFixturePath('english-page.png'));
      await expect(getButton(page, t('photo.makeQuestions'))).toBeVisible();
      await visitScreen(page, 'photo-crop');
      await pressButtons(page, 'photo.makeQuestions');
      await expect(getHeading(page, t('photo.wordsFound'))).toBeVisible({ timeout: 60_000 });
      await visitScreen(page, 'photo-words');
    });
  });
}
