/** The form in which typed text is compared: NFKC, lower case, straight apostrophes, single spaces, nothing invisible. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .replace(/[‘’]/g, "'")
    .trim()
    .toLowerCase();
}

/** Splits a definition or meaning into its listed equivalents: "kind, gentle" gives two. */
export function splitGlosses(text: string): string[] {
  return text
    .replace(/\s*[(（][^)）]*[)）]/g, '')
    .split(/[,;、，；]/)
    .map((gloss) => gloss.trim())
    .filter(Boolean);
}

export function getFirstGloss(text: string): string {
  return splitGlosses(text)[0] ?? text;
}

/** Returns the lower-case runs of Latin letters in `text`. */
export function tokenizeLatinWords(text: string): string[] {
  return text.toLowerCase().match(/[a-zß-öø-ɏḀ-ỿ]+/g) ?? [];
}

/** Removes Latin and Cyrillic diacritics. Kana voicing marks and Hangul syllables stay intact. */
export function removeDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/đ/g, 'd');
}
