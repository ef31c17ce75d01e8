import type { Word } from '@rootling/domain';

/** Three times as many words nearly double the decoding time, and separate right from wrong no better. */
const COMMON_WORD_COUNT = 2000;

/** The commonest words of speech, most of which the catalogue does not teach. */
const FUNCTION_WORDS = `
  a am an and are as at be been but by can could did do does for from had has have he her him his how i if in is it its
  may me might must my no not of on or our shall she should so than that the their them then there these they this
  those to us was we were what when where which who why will with would yes you your`
  .trim()
  .split(/\s+/);

export function selectCommonWords(catalogueWords: readonly Word[]): string[] {
  const frequentLemmas = [...catalogueWords]
    .sort(
      (first, second) =>
        second.frequency - first.frequency || first.band - second.band || (first.lemma < second.lemma ? -1 : 1),
    )
    .slice(0, COMMON_WORD_COUNT)
    .map((word) => word.lemma.toLowerCase());
  return [...new Set([...FUNCTION_WORDS, ...frequentLemmas])];
}
