import type { Word } from './types';

/** Regular endings for every part of speech, since a word also appears in others than its commonest one. */
function listRegularInflections(spelling: string): string[] {
  const withoutLast = spelling.slice(0, -1);
  if (/[^aeiou]y$/.test(spelling)) {
    return [...['ies', 'ied', 'ier', 'iest'].map((ending) => withoutLast + ending), `${spelling}ing`];
  }
  if (spelling.endsWith('e')) {
    const ingStem = spelling.endsWith('ie') ? `${spelling.slice(0, -2)}y` : withoutLast;
    return [
      ...['s', 'd', 'r', 'st'].map((ending) => spelling + ending),
      `${/[eoy]e$/.test(spelling) ? spelling : ingStem}ing`,
    ];
  }
  const stems = [spelling];
  if (/[aeiou][bdfgklmnprstvz]$/.test(spelling)) stems.push(spelling + spelling.slice(-1));
  if (spelling.endsWith('ic')) stems.push(`${spelling}k`);
  const endings = /(s|x|z|ch|sh|o)$/.test(spelling) ? ['es', 'ed', 'ing', 'er', 'est'] : ['ed', 'ing', 'er', 'est'];
  return [`${spelling}s`, ...stems.flatMap((stem) => endings.map((ending) => stem + ending))];
}

/** The lemma and its British spellings, in lower case. */
export function listSpellings(word: Word): string[] {
  return [word.id, ...(word.spellings ?? [])];
}

/** Every string that counts as a use of `word`. It over-generates, so use it to recognise text and never to show it. */
export function listWordForms(word: Word): string[] {
  const spellings = listSpellings(word);
  return [...spellings, ...(word.forms ?? []), ...spellings.flatMap(listRegularInflections)];
}

/** The spellings that `text` could be a regular inflection of, most likely first: "hoped" gives "hope", then "hop". */
export function listPossibleLemmas(text: string): string[] {
  const stem = text.replace(/(ed|ing|er|est|es|s)$/, '');
  if (stem === text || stem.length < 2) return [];
  return [`${stem}e`, stem, stem.slice(0, -1), stem.replace(/i$/, 'y'), stem.replace(/y$/, 'ie')];
}

export interface TextRun {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into runs, flagging each occurrence of one of `forms` as a whole word. */
export function markWordForms(text: string, forms: readonly string[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const token of text.split(/([A-Za-zÀ-ÖØ-öø-ɏ]+)/).filter(Boolean)) {
    const isMatch = forms.includes(token.toLowerCase());
    const previous = runs[runs.length - 1];
    if (previous && !previous.isMatch && !isMatch) previous.text += token;
    else runs.push({ text: token, isMatch });
  }
  return runs;
}
