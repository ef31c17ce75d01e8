import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { DAY_MS } from '@rootling/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createChatModel } from '../src/adapters/chatModel';
import { setUpTestServer, sourceCatalogue } from './support/TestServer';

const server = setUpTestServer();
const getWord = (wordId: string) => sourceCatalogue.words.find(({ id }) => id === wordId);
const askTutor = async (body: object) => (await (await server.createLearner()).sendRequest('POST /ai/ask', body)).body;

describe('from the catalogue', () => {
  test.each([
    ['What does benevolent mean?', getWord('benevolent').definition.en],
    ['where does the word Salary come from', getWord('salary').story],
    ['How do you pronounce inspected?', getWord('inspect').ipa],
    ['use predict in a sentence', getWord('predict').example],
    ['What does history mean?', getWord('history').definition.en],
    ['What does the root spect mean?', 'specere (Latin)'],
    ['what is -ion', '-ion (Suffix)'],
    ["What's the difference between inspect and respect?", 'Both contain: spect (look)'],
  ])('"%s" is answered', async (question, fact) => {
    expect(await askTutor({ question })).toMatchObject({ source: 'catalogue', answer: expect.stringContaining(fact) });
  });

  test('a follow-up is about the word under discussion', async () => {
    expect((await askTutor({ question: 'And an example?', wordId: 'benevolent', lang: 'ja' })).answer).toContain(
      getWord('benevolent').example,
    );
  });

  test.each([
    'What is the capital of France?',
    'Write a poem about the sea and my dog',
    'What does floccinaucity mean?',
    '???',
  ])('"%s" is said to be beyond it', async (question) => {
    expect((await askTutor({ question })).source).toBe('unsupported');
  });
});

describe('the daily limit', () => {
  test('lets exactly 20 of 50 concurrent requests through', async () => {
    const learner = await server.createLearner();

    const replies = await Promise.all(
      Array.from({ length: 50 }, () => learner.sendRequest('POST /ai/ask', { question: 'inspect' })),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(20).fill(200), ...Array(30).fill(429)]);
  });

  test('starts again on the next UTC day', async () => {
    const learner = await server.createLearner();
    await learner.sendRequest('POST /ai/ask', { question: 'inspect' });
    server.clockOffsetMs += DAY_MS - (server.getTime() % DAY_MS);

    expect((await learner.sendRequest('POST /ai/ask', { question: 'inspect' })).body.aiUsage.count).toBe(1);
  });
});

describe('with a model server', () => {
  let reply: { status: number; body: unknown } | undefined;
  let lastRequest;
  const modelServer = createServer(async (request, response) => {
    lastRequest = { url: request.url, ...(await json(request)) };
    if (reply) response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  const getModelUrl = () => `http://127.0.0.1:${modelServer.address().port}`;
  const createCompletion = (content: string | null) => ({
    status: 200,
    body: { choices: [{ message: { role: 'assistant', content } }] },
  });

  beforeAll(async () => {
    await once(modelServer.listen(0, '127.0.0.1'), 'listening');
    await server.restart({ environment: { TUTOR_URL: `${getModelUrl()}/v1/`, TUTOR_MODEL: 'local-model' } });
  });
  afterAll(() => modelServer.close().closeAllConnections());

  test("the model gets the language, the catalogue's facts and the earlier exchanges", async () => {
    reply = createCompletion('Una respuesta.');

    await askTutor({
      question: '¿Por qué?',
      wordId: 'benevolent',
      lang: 'es',
      history: [{ question: 'Q', answer: 'A' }],
    });

    expect(lastRequest).toMatchObject({
      url: '/v1/chat/completions',
      model: 'local-model',
      messages: [
        { content: expect.stringContaining('Answer in Spanish') },
        { content: 'Q' },
        { role: 'assistant', content: 'A' },
        { content: '¿Por qué?' },
      ],
    });
    expect(lastRequest.messages[0].content).toContain(getWord('benevolent').story);
  });

  test("the answer is labelled as the model's, without its reasoning", async () => {
    reply = createCompletion('<think>Let me see.</think> An answer.');

    expect(await askTutor({ question: 'Why?' })).toMatchObject({ source: 'model', answer: 'An answer.' });
  });

  test.each([
    [
      'a model that is loading',
      { status: 503, body: { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } } },
    ],
    ['an unknown model', { status: 404, body: { error: { message: 'model not found' } } }],
    ['null content', createCompletion(null)],
    ['only reasoning', createCompletion('<think>Let me')],
    ['a reply of another shape', { status: 200, body: 'Ollama is running' }],
  ])('%s gives 503 and a refund', async (_name, modelReply) => {
    reply = modelReply;
    const learner = await server.createLearner();

    const { status } = await learner.sendRequest('POST /ai/ask', { question: 'Why?' });

    expect([status, (await learner.sendRequest('GET /me')).body.profile.aiUsage.count]).toEqual([503, 0]);
  });

  test('a model that does not answer times out', async () => {
    reply = undefined;

    await expect(createChatModel(getModelUrl(), 'local-model', 50).completeChat([])).rejects.toMatchObject({
      code: 'timeout',
    });
  });
});
