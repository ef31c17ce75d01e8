import { BANDS, GOALS, LANGUAGES, matchLanguage, removeDuplicates, type Goal, type Language } from '@rootling/domain';
import type { Choice } from '@rootling/ui';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../constants/languageNames';
import { useServices } from '../context/ServicesContext';

/** The choices that Onboarding and Settings both offer. The device's language comes first. */
export function useSettingChoices(): {
  languages: Choice<Language>[];
  goals: Choice<Goal>[];
  levels: Choice<number>[];
} {
  const { t } = useTranslation();
  const deviceLanguage = matchLanguage(useServices().getDeviceLanguageTags());
  return {
    languages: removeDuplicates([deviceLanguage, ...LANGUAGES]).map((value) => ({
      value,
      label: LANGUAGE_NAMES[value],
    })),
    goals: GOALS.map((value) => ({ value, label: t(`goals.${value}.name`), detail: t(`goals.${value}.detail`) })),
    levels: BANDS.map((value) => ({
      value,
      label: `${value} · ${t(`levels.level${value}.name`)}`,
      detail: t(`levels.level${value}.detail`),
    })),
  };
}
