import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createDeviceAdapters } from '../../src/adapters';
import { createApp } from '../../src/App';
import { StoredValue } from '../../src/services/storage/StoredValue';
import { InMemoryApi } from '../support/InMemoryApi';
import { BATTLE_ID, FIRST_ROUND_SCRIPT, ScriptedBattleSocket } from '../support/ScriptedBattleSocket';
import { putCards, TestDevice } from '../support/TestDevice';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
});
afterEach(() => {
  const errorCalls = jest.spyOn(console, 'error').mock.calls;
  jest.restoreAllMocks();
  expect(errorCalls).toEqual([]);
});

const settleApp = () => act(() => jest.advanceTimersByTimeAsync(500));

function createReminders(isGranted: boolean) {
  return {
    hasPermission: async () => isGranted,
    requestPermission: async () => isGranted,
    setReminder: jest.fn(async () => undefined),
  };
}

async function renderApp({ isOnboarded = true, isSignedIn = false, link = null, adapters = {} } = {}) {
  const device = new TestDevice();
  const api = new InMemoryApi();
  const socket = new ScriptedBattleSocket();
  const store = await device.openStore();
  if (isOnboarded) store.updateSettings({ goal: 'exam', level: 4 });
  putCards(store, [{ wordId: 'inspect' }]);
  await store.records.flush();
  if (isSignedIn)
    await (await StoredValue.open(device.storage, 'credentials', {})).update({ session: api.createSession('learner') });

  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const App = createApp({
    ...createDeviceAdapters('http://localhost'),
    ...device,
    api,
    openBattleSocket: socket.openBattleSocket,
    speaker: { speakText: async () => true, playAudio: async () => true },
    reminders: createReminders(true),
    ...adapters,
  });
  render(<App />);
  for (let step = 0; step < 3; step++) await settleApp();
  return socket;
}

async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole(/button|tab|radio/, { name }).at(-1));
    await settleApp();
  }
}

const expectText = (text: string | RegExp) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);

test('Onboarding leads to sign-in, which offers Apple on iOS only', async () => {
  await renderApp({ isOnboarded: false });

  await pressControls('Continue', /^Exam/, 'Continue', /^4 ·/, 'Continue');

  expectText('Continue as a guest');
  expect(screen.root.findAll((node) => /AppleAuthentication/.test(String(node.type))).length > 0).toBe(
    Platform.OS === 'ios',
  );
});

test.each([
  ['Learn', ['Learn 10 new', 'Continue'], 'Next word'],
  ['Review', ['Review', 'Show answer', /^Good/], 'In 10 days'],
  ['Quiz', [/Quiz/], '1 / 10'],
  ['Explore and Morpheme', [/Explore roots/, /^spect/], 'Learn this family'],
  ['Search', ['Search'], 'Look up any word'],
  ['Progress and Known words', [/^Progress$/, /Known words/], 'No known words'],
  ['Grammar', [/Grammar/, /Articles/], 'Fill the gap'],
  ['Sentence check', [/Grammar/, /Check a sentence/], 'Your English sentence'],
  ['My words', [/My words/, 'Paste a list'], 'Add these words'],
  ['Tutor', [/Tutor/, /come from/], 'A canned answer.'],
  ['Rankings', [/Rankings/], 'Unranked'],
  ['People', ['Profile and settings', 'Followers 0'], 'No followers yet'],
  ['What we store', ['Profile and settings', /What we store/], 'On this device'],
  ['Premium without billing', ['Profile and settings', /Premium/], /^Purchases are unavailable/],
])('%s renders', async (_name, controlNames, text) => {
  await renderApp({ isSignedIn: true });

  await pressControls(...controlNames);

  expectText(text);
});

test.each([
  ['rootling://word/benevolent', '/bəˈnɛvələnt/'],
  ['rootling://part/vol-wish', 'From “velle”'],
])('%s opens its page', async (link, text) => {
  await renderApp({ link });

  expectText(text);
});

test('a scripted battle runs from the first round to the result', async () => {
  const socket = await renderApp({ isSignedIn: true });
  act(() => socket.emitMessages({ type: 'ready', battleId: BATTLE_ID }, ...FIRST_ROUND_SCRIPT));

  await pressControls('to check');
  act(() =>
    socket.emitMessages({
      type: 'result',
      battleId: BATTLE_ID,
      status: 'finished',
      outcome: 'win',
      yourScore: 19,
      opponentScore: 0,
      correctCount: 1,
      ratingDelta: 16,
      wordIds: ['inspect'],
    }),
  );
  await settleApp();

  expect(socket.sentMessages).toEqual([{ type: 'answer', round: 1, choice: 0 }]);
  expectText('Rating +16');
});

test('a denied microphone links to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({
    link: 'rootling://word/inspect',
    adapters: { microphone: { requestPermission: async () => false } },
  });

  await pressControls(/Say it/, 'Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a photo is cropped and sent', async () => {
  const photos = {
    pickPhoto: async () => ({ uri: 'file:///photo.jpg', width: 3000, height: 4000 }),
    prepareUpload: async () => ({ uri: 'file:///upload.jpg' }),
  };
  await renderApp({ isSignedIn: true, adapters: { photos } });

  await pressControls(/Tutor/, 'Photo questions', /Take a photo/, 'Make questions');

  expectText('No readable English found');
});

test.each([true, false])(
  'choosing a reminder with permission %s schedules it, and shows a refusal',
  async (isGranted) => {
    const reminders = createReminders(isGranted);
    await renderApp({ adapters: { reminders } });

    await pressControls('Profile and settings', /Daily reminder/, /^7:00\sPM/);

    expect(reminders.setReminder).toHaveBeenLastCalledWith(
      expect.objectContaining({ hour: 19, title: 'Time for your words' }),
    );
    expect(screen.queryAllByText(/Notifications are turned off/)).toHaveLength(isGranted ? 0 : 1);
  },
);
