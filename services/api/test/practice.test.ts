import { readFileSync } from 'node:fs';
import { endpoints } from '@rootling/domain/contracts';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from './support/TestServer';

const server = setUpTestServer();
const readFixture = (name: string) => readFileSync(new URL(`./fixtures/${name}`, import.meta.url));

function createForm(fileField: string, content: Buffer, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(fileField, new Blob([content]), 'upload');
  return form;
}

describe('POST /ai/photo', () => {
  test('makes 5 questions, leaving out the words that the learner knows', async () => {
    const learner = await server.createLearner();
    const sendPage = async () =>
      endpoints.createPhotoQuestions.output.parse(
        (await learner.sendRequest('POST /ai/photo', createForm('photo', readFixture('english-page.png')))).body,
      );
    const askedWordIds = (await sendPage()).questions.map(({ wordId }) => wordId);
    const changes = askedWordIds.map((key) => ({
      kind: 'knownWord',
      key,
      value: { markedAt: 1 },
      updatedAt: 1,
      changeId: key,
      provisional: false,
    }));
    await learner.sendRequest('POST /cards/sync', { cursor: 0, changes });

    const { questions } = await sendPage();

    expect(questions.map(({ wordId }) => askedWordIds.includes(wordId))).toEqual(Array(5).fill(false));
  });

  test('gives an empty result for a Spanish page', async () => {
    const reply = await (
      await server.createLearner()
    ).sendRequest('POST /ai/photo', createForm('photo', readFixture('spanish-page.png')));

    expect(reply).toMatchObject({ status: 200, body: { questions: [], words: [] } });
  });

  test.each([
    ['invalid_image', Buffer.from('not an image')],
    ['too_large', Buffer.alloc(4 * 1024 * 1024 + 1)],
  ])('refuses with %s at no cost', async (code, content) => {
    const learner = await server.createLearner();

    const { body } = await learner.sendRequest('POST /ai/photo', createForm('photo', content));

    expect([body.code, (await learner.sendRequest('GET /me')).body.profile.aiUsage.count]).toEqual([code, 0]);
  });
});

describe('POST /pronounce', () => {
  test.each([
    ['benevolent', true],
    ['hospital', false],
  ])('a guest saying "benevolent" for "%s" passes: %s', async (wordId, passed) => {
    const { body } = await server.sendRequest('POST /pronounce', {
      body: createForm('audio', readFixture('benevolent.wav'), { wordId }),
    });

    expect(body.passed).toBe(passed);
  });

  test("stores a signed-in learner's score", async () => {
    const learner = await server.createLearner();

    const { body } = await learner.sendRequest(
      'POST /pronounce',
      createForm('audio', readFixture('benevolent.wav'), { wordId: 'benevolent' }),
    );

    expect(await server.runQuery('SELECT uid, score, heard FROM pronunciation_tries')).toEqual([
      { uid: learner.uid, score: body.score, heard: 'benevolent' },
    ]);
  });
});

describe('POST /grammar/check', () => {
  test('marks a problem, with its fix and an explanation in the display language', async () => {
    const { body } = await server.sendRequest('POST /grammar/check', {
      body: { text: 'My brother have two cars.', lang: 'ru' },
    });

    expect(body.problems).toMatchObject([
      { start: 11, end: 15, replacement: 'has', explanation: expect.stringMatching(/[а-я]/) },
    ]);
  });

  test('refuses text that is not English', async () => {
    expect(
      (await server.sendRequest('POST /grammar/check', { body: { text: '私は毎日英語を勉強します。' } })).body.code,
    ).toBe('not_english');
  });
});
