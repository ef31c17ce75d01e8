import { endpoints } from '@rootling/domain/contracts';
import { describe, expect, test } from 'vitest';
import { setUpTestServer, sourceCatalogue } from './support/TestServer';

const ADMIN_TOKEN = 'admin-token-for-api-tests';
const server = setUpTestServer({
  environment: { ADMIN_TOKEN },
  adapters: { voice: { synthesizeSpeech: async (text) => Buffer.from(`spoken ${text}`) } },
});

const sendAsEditor = (route: string, body?: object) => server.sendRequest(route, { token: ADMIN_TOKEN, body });
const getSourceWord = (wordId: string) => sourceCatalogue.words.find(({ id }) => id === wordId);
const lookUpWord = async (text: string) =>
  (await server.sendRequest(`GET /dictionary?q=${encodeURIComponent(text)}`)).body;

describe('reading', () => {
  test('/words gives every word of a band, as its contract says', async () => {
    const { body } = await server.sendRequest('GET /words?band=4');

    expect(endpoints.listWords.output.parse(body).words).toHaveLength(
      sourceCatalogue.words.filter((word) => word.band === 4).length,
    );
  });

  test('/morphemes/:id gives the morpheme with its words', async () => {
    const { body } = await server.sendRequest('GET /morphemes/vol-wish');

    expect(body.morpheme).toMatchObject({ form: 'vol', kind: 'root', originLang: 'la' });
    expect(body.words.map((word) => word.id)).toContain('benevolent');
  });

  test('/dictionary finds a word however it is typed', async () => {
    expect((await lookUpWord(' Ｂenevolent ')).word.definition).toEqual(getSourceWord('benevolent').definition);
  });

  test('/dictionary suggests the lemma for a typo', async () => {
    expect(await lookUpWord('benevolant')).toEqual({ word: null, suggestions: ['benevolent'] });
  });

  test('/grammar gives the items of a topic', async () => {
    const { body } = await server.sendRequest('GET /grammar?topic=articles');

    expect(body.items.map((item) => item.topic)).toEqual(Array(16).fill('articles'));
  });

  test("/speech gives the voice's audio", async () => {
    const response = await fetch(`${server.api.url}/speech?text=inspect`);

    expect([response.headers.get('content-type'), await response.text()]).toEqual(['audio/wav', 'spoken inspect']);
  });

  test('/speech honours a byte range', async () => {
    const response = await fetch(`${server.api.url}/speech?text=inspect`, { headers: { Range: 'bytes=0-1' } });

    expect([response.status, await response.text()]).toEqual([206, 'sp']);
  });
});

describe('loading', () => {
  test('a start with an unchanged catalogue rewrites no row', async () => {
    const listRowVersions = () =>
      server.runQuery(
        'SELECT xmin::text FROM catalogue_entries UNION SELECT xmin::text FROM catalogue_state ORDER BY 1',
      );
    const versionsBefore = await listRowVersions();

    await server.restart();

    expect(await listRowVersions()).toEqual(versionsBefore);
  });

  test('a word that leaves the source files is retired, not deleted', async () => {
    await server.restart({
      sourceCatalogue: { ...sourceCatalogue, words: sourceCatalogue.words.filter(({ id }) => id !== 'spectator') },
    });

    expect((await lookUpWord('spectator')).word).toBeNull();
    expect(await server.runQuery("SELECT entry FROM catalogue_entries WHERE id = 'spectator'")).toMatchObject([
      { entry: { retired: true } },
    ]);
  });
});

describe('editing', () => {
  test.each([
    [undefined, 401],
    ['another-token-of-some-length', 403],
  ])('the token %s is refused with %i', async (token, status) => {
    expect(await server.sendRequest('DELETE /admin/words/inspect', { token })).toMatchObject({ status });
  });

  test('an edit is offered to apps as an update, once', async () => {
    await sendAsEditor('PUT /admin/words/inspect', { ...getSourceWord('inspect'), story: 'An edited story.' });

    const { body: updates } = await server.sendRequest('GET /catalogue/updates?since=0');

    expect(updates.words).toMatchObject([{ id: 'inspect', story: 'An edited story.' }]);
    expect((await server.sendRequest(`GET /catalogue/updates?since=${updates.revision}`)).body.words).toEqual([]);
  });

  test('an edit survives a restart with changed source files', async () => {
    await sendAsEditor('PUT /admin/words/predict', { ...getSourceWord('predict'), story: 'An edited story.' });

    await server.restart({
      sourceCatalogue: {
        ...sourceCatalogue,
        words: sourceCatalogue.words.map((word) => ({ ...word, story: 'A new release.' })),
      },
    });

    expect([(await lookUpWord('predict')).word.story, (await lookUpWord('water')).word.story]).toEqual([
      'An edited story.',
      'A new release.',
    ]);
  });

  test('a new word can be created together with its root', async () => {
    const morpheme = { ...sourceCatalogue.morphemes.find(({ id }) => id === 'water'), id: 'hygge', form: 'hygge' };
    const word = {
      ...getSourceWord('comfort'),
      id: 'hygge',
      lemma: 'hygge',
      example: 'Candles and tea bring some hygge to winter.',
      morphemeIds: ['hygge'],
      segments: [{ text: 'hygge', morphemeId: 'hygge' }],
    };

    await sendAsEditor('POST /admin/catalogue', { words: [word], morphemes: [morpheme] });

    expect((await server.sendRequest('GET /morphemes/hygge')).body.words).toMatchObject([{ id: 'hygge' }]);
  });

  test('one bad entry in a bulk edit is named, and nothing is stored', async () => {
    const words = [
      { ...getSourceWord('respect'), band: 6 },
      { ...getSourceWord('expect'), example: 'This sentence does not use the word.' },
    ];

    const reply = await sendAsEditor('POST /admin/catalogue', { words });

    expect(reply).toMatchObject({
      status: 422,
      body: { message: 'words/expect: example contains no form of the lemma' },
    });
    expect((await lookUpWord('respect')).word.band).toBe(getSourceWord('respect').band);
  });

  test('a morpheme that active words use cannot be retired', async () => {
    expect((await sendAsEditor('DELETE /admin/morphemes/vol-wish')).body.message).toContain(
      'words/benevolent: morpheme "vol-wish" is retired',
    );
  });

  test('a retired grammar item is no longer served', async () => {
    await sendAsEditor('DELETE /admin/grammar/passive-01');

    expect((await server.sendRequest('GET /grammar?topic=passive')).body.items).toHaveLength(15);
  });

  test('an editor can grant premium', async () => {
    const learner = await server.createLearner();

    await sendAsEditor(`PUT /admin/users/${learner.uid}/premium`, { premium: true });

    expect((await learner.sendRequest('GET /me')).body.profile).toMatchObject({
      premium: true,
      aiUsage: { limit: 200 },
    });
  });

  test('without ADMIN_TOKEN the endpoint is off', async () => {
    await server.restart({ environment: {} });

    expect(await sendAsEditor('DELETE /admin/words/inspect')).toMatchObject({ status: 404 });
  });
});
