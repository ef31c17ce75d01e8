import { ERROR_STATUSES, GLOSS_LANGUAGES } from '@rootling/domain';
import { describe, expect, test } from 'vitest';
import { createI18n, loadLocale } from '../src/locales';
import en from '../src/locales/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const english = new Map(flattenMessages(en));

test('every API error code has a message', () => {
  expect(Object.keys(en.errors).sort()).toEqual(['offline', ...Object.keys(ERROR_STATUSES)].sort());
});

describe.each(GLOSS_LANGUAGES)('%s', async (language) => {
  const i18n = createI18n();
  await loadLocale(i18n, language);
  const messages = flattenMessages(i18n.getResourceBundle(language, 'translation'));

  test('has every key, with exactly the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : key,
    );

    expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps every placeholder', () => {
    for (const [key, text] of messages) {
      expect(listPlaceholders(text), key).toEqual(listPlaceholders(english.get(key.replace(PLURAL_SUFFIX, '_other'))));
    }
  });

  test('leaves no sentence empty or in English', () => {
    const untranslated = messages.filter(
      ([key, text]) => !text || (text === english.get(key) && text.split(' ').length > 2),
    );

    expect(untranslated).toEqual([]);
  });
});
