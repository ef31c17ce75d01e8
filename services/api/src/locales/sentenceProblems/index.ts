import type { Language } from '@rootling/domain';
import { DE_EXPLANATIONS } from './de';
import { EN_EXPLANATIONS } from './en';
import { ES_EXPLANATIONS } from './es';
import { FR_EXPLANATIONS } from './fr';
import { ID_EXPLANATIONS } from './id';
import { IT_EXPLANATIONS } from './it';
import { JA_EXPLANATIONS } from './ja';
import { KO_EXPLANATIONS } from './ko';
import { PT_EXPLANATIONS } from './pt';
import { RU_EXPLANATIONS } from './ru';
import type { Explanations, RuleId } from './ruleIds';
import { VI_EXPLANATIONS } from './vi';
import { ZH_HANS_EXPLANATIONS } from './zh-Hans';
import { ZH_HANT_EXPLANATIONS } from './zh-Hant';

export { RULE_IDS, type RuleId } from './ruleIds';

const EXPLANATIONS: Record<Language, Explanations> = {
  en: EN_EXPLANATIONS,
  es: ES_EXPLANATIONS,
  fr: FR_EXPLANATIONS,
  de: DE_EXPLANATIONS,
  it: IT_EXPLANATIONS,
  pt: PT_EXPLANATIONS,
  ru: RU_EXPLANATIONS,
  ja: JA_EXPLANATIONS,
  ko: KO_EXPLANATIONS,
  'zh-Hans': ZH_HANS_EXPLANATIONS,
  'zh-Hant': ZH_HANT_EXPLANATIONS,
  vi: VI_EXPLANATIONS,
  id: ID_EXPLANATIONS,
};

export function getProblemExplanation(ruleId: RuleId, language: Language): string {
  return EXPLANATIONS[language][ruleId];
}
