import { loadCatalogue } from '@rootling/content';
import { Catalogue, LANGUAGES } from '@rootling/domain';
import { describe, expect, test } from 'vitest';
import { createI18n, loadLocale } from '../../../apps/mobile/src/locales';
import { answerQuestion } from '../src/services/tutor/answerQuestion';
import { parseQuestion } from '../src/services/tutor/parseQuestion';

const { words, morphemes } = loadCatalogue();
const catalogue = new Catalogue(words, morphemes);

describe.each(LANGUAGES)('the catalogue tutor in %s', async (language) => {
  const i18n = createI18n();
  await loadLocale(i18n, language);
  const getSuggestion = (topic: string) =>
    i18n.t(`tutor.suggestions.${topic}`, { lng: language, word: 'inspect', other: 'respect' });
  const removeQuotes = (question: string) => question.replace(/["“”„«»「」『』‘’]/g, ' ');

  test.each(['origin', 'parts', 'relatives', 'example', 'sound'])(
    "understands the app's %s question, also without quotes",
    (topic) => {
      for (const question of [getSuggestion(topic), removeQuotes(getSuggestion(topic))]) {
        expect(parseQuestion(catalogue, question, language, undefined), question).toMatchObject({
          words: [{ id: 'inspect' }],
          morphemes: [],
          topics: expect.arrayContaining([topic]),
          isAnswerable: true,
        });
      }
    },
  );

  test('sets two words side by side, with their meanings in the language', async () => {
    const { answer, source } = await answerQuestion(catalogue, undefined, {
      question: removeQuotes(getSuggestion('compare')),
      lang: language,
      history: [],
    });

    expect(source).toBe('catalogue');
    expect(answer).toContain(catalogue.getWord('inspect').definition[language]);
    expect(answer).toContain(catalogue.getWord('respect').definition[language]);
  });
});
