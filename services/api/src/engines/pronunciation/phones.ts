/** IPA symbols and the acoustic model's ARPAbet phones. It has no separate phone for schwa. */
const VOWEL_PHONES: Record<string, string> = {
  aɪ: 'AY',
  aʊ: 'AW',
  eɪ: 'EY',
  oʊ: 'OW',
  ɔɪ: 'OY',
  ər: 'ER',
  ɜr: 'ER',
  a: 'AA',
  ɑ: 'AA',
  æ: 'AE',
  e: 'EY',
  ə: 'AH',
  ɛ: 'EH',
  ɜ: 'ER',
  i: 'IY',
  ɪ: 'IH',
  o: 'OW',
  ɔ: 'AO',
  u: 'UW',
  ʊ: 'UH',
  ʌ: 'AH',
};
const CONSONANT_PHONES: Record<string, string> = {
  tʃ: 'CH',
  dʒ: 'JH',
  b: 'B',
  d: 'D',
  ð: 'DH',
  f: 'F',
  g: 'G',
  ɡ: 'G',
  h: 'HH',
  j: 'Y',
  k: 'K',
  l: 'L',
  m: 'M',
  n: 'N',
  ŋ: 'NG',
  p: 'P',
  r: 'R',
  s: 'S',
  ʃ: 'SH',
  t: 'T',
  θ: 'TH',
  v: 'V',
  w: 'W',
  z: 'Z',
  ʒ: 'ZH',
  // These letters are valid in a catalogue entry but name no English sound, so they take the nearest one.
  c: 'K',
  q: 'K',
  x: 'K',
  y: 'Y',
};
const PHONES = { ...VOWEL_PHONES, ...CONSONANT_PHONES };

/** Longest first, so that a diphthong or an affricate is one symbol. */
const SYMBOL_PATTERN = new RegExp(
  Object.keys(PHONES)
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

/** Stress marks are skipped, since the model does not hear stress. */
export function convertIpaToPhones(ipa: string): string[] {
  return (ipa.match(SYMBOL_PATTERN) ?? []).flatMap((symbol) => PHONES[symbol] ?? []);
}
