import type { Language } from '@rootling/domain';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import id from './id';
import it from './it';
import ja from './ja';
import ko from './ko';
import pt from './pt';
import ru from './ru';
import type { TutorLocale } from './types';
import vi from './vi';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

export const TUTOR_LOCALES: Record<Language, TutorLocale> = {
  en,
  es,
  fr,
  de,
  it,
  pt,
  ru,
  ja,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  vi,
  id,
};
