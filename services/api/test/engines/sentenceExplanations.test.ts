import { GLOSS_LANGUAGES } from '@rootling/domain';
import { describe, expect, it } from 'vitest';
import { getProblemExplanation, RULE_IDS } from '../../src/locales/sentenceProblems';

describe('getProblemExplanation', () => {
  it('returns the explanation in the given language', () => {
    expect(getProblemExplanation('spelling', 'es')).toBe('Revisa la ortografía.');
  });

  it.each(GLOSS_LANGUAGES)('has no English explanation left in %s', (language) => {
    const untranslatedIds = RULE_IDS.filter(
      (ruleId) => getProblemExplanation(ruleId, language) === getProblemExplanation(ruleId, 'en'),
    );

    expect(untranslatedIds).toEqual([]);
  });
});
