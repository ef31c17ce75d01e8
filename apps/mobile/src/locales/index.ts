// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong plural forms.
import 'intl-pluralrules';
import type { GlossLanguage, Language } from '@rootling/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const localeImports: Record<GlossLanguage, () => Promise<{ default: object }>> = {
  es: () => import('./es'),
  fr: () => import('./fr'),
  de: () => import('./de'),
  it: () => import('./it'),
  pt: () => import('./pt'),
  ru: () => import('./ru'),
  ja: () => import('./ja'),
  ko: () => import('./ko'),
  'zh-Hans': () => import('./zh-Hans'),
  'zh-Hant': () => import('./zh-Hant'),
  vi: () => import('./vi'),
  id: () => import('./id'),
};

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders every string as text, so HTML escaping would only garble it.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export async function loadLocale(i18n: I18n, language: Language): Promise<void> {
  if (language === 'en' || i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', (await localeImports[language]()).default);
}
