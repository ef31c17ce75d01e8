/** Display languages other than English, in the order that catalogue source files list glosses. */
export const GLOSS_LANGUAGES = [
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'ru',
  'ja',
  'ko',
  'zh-Hans',
  'zh-Hant',
  'vi',
  'id',
] as const;
export const LANGUAGES = ['en', ...GLOSS_LANGUAGES] as const;

export type GlossLanguage = (typeof GLOSS_LANGUAGES)[number];
export type Language = (typeof LANGUAGES)[number];

/** The server holds all 13 languages; the app loads only English and its display language. */
export type LocalizedText = { en: string } & Partial<Record<GlossLanguage, string>>;

export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.en;
}

/** Returns the first supported language among BCP 47 `tags`, or English. */
export function matchLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const [primary, ...subtags] = tag.toLowerCase().split(/[-_]/);
    if (primary === 'zh') {
      const isTraditional = !subtags.includes('hans') && subtags.some((subtag) => /^(hant|tw|hk|mo)$/.test(subtag));
      return isTraditional ? 'zh-Hant' : 'zh-Hans';
    }
    // Android reports Indonesian by its withdrawn ISO 639 code, "in".
    const language = LANGUAGES.find((candidate) => candidate === (primary === 'in' ? 'id' : primary));
    if (language) return language;
  }
  return 'en';
}
