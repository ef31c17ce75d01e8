import type { Catalogue } from './Catalogue';
import { hyphenateForm } from './morphemes';
import type { Morpheme, Word } from './types';

export interface SpellingChange {
  /** `variant` claims no cause; it covers forms that came through French or from another stem. */
  reason: 'beforeLetter' | 'droppedE' | 'yToI' | 'doubledLetter' | 'variant';
  written: string;
  base: string;
  nextLetter: string;
}

/** True when the letters after a prefix account for its spelling, as in im+possible and ant+acid. */
function isConditionedByNextLetter(text: string, form: string, following: string): boolean {
  const stem = form.slice(0, -1);
  const isBeforeVowel = /^[aeiouh]/.test(following);
  if (text === `${form}n`) return isBeforeVowel;
  if (text === stem) return /[aeioum]$/.test(form) && isBeforeVowel;
  if (text.slice(0, -1) !== stem) return false;
  const junction = text.slice(-1) + following.charAt(0);
  return /^((.)\2|m[bp]|cq|n[^aeiou])$/.test(junction);
}

function classifyChange(text: string, morpheme: Morpheme, following: string): SpellingChange['reason'] | undefined {
  const { form } = morpheme;
  if (text === form || text === `${form}e`) return undefined;
  if (morpheme.kind === 'prefix') return isConditionedByNextLetter(text, form, following) ? 'beforeLetter' : 'variant';
  const isBeforeVowel = /^[aeiouy]/.test(following);
  if (isBeforeVowel && `${text}e` === form) return 'droppedE';
  if (isBeforeVowel && text === form + form.slice(-1)) return 'doubledLetter';
  if (following && text === form.replace(/y$/, 'i')) return 'yToI';
  return 'variant';
}

/** Lists the segments of `word` that are not spelled as their morpheme's form, each with the reason. */
export function listSpellingChanges(catalogue: Catalogue, word: Word): SpellingChange[] {
  return word.segments.flatMap((segment, index) => {
    const morpheme = segment.morphemeId ? catalogue.getMorpheme(segment.morphemeId) : undefined;
    const following = word.segments[index + 1]?.text ?? '';
    const reason = morpheme && classifyChange(segment.text, morpheme, following);
    if (!morpheme || !reason) return [];
    return {
      reason,
      written: hyphenateForm(segment.text, morpheme.kind),
      base: hyphenateForm(morpheme.form, morpheme.kind),
      nextLetter: following.charAt(0),
    };
  });
}
