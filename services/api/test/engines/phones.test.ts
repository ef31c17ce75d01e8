import { expect, test } from 'vitest';
import { convertIpaToPhones } from '../../src/engines/pronunciation/phones';

test.each([
  ['bəˈnɛvələnt', 'B AH N EH V AH L AH N T'],
  ['ˌoʊvərˈloʊd', 'OW V ER L OW D'],
  ['tʃɜrtʃ', 'CH ER CH'],
  ['dʒɔɪ', 'JH OY'],
  ['ˈnʌtˌʃɛl', 'N AH T SH EH L'],
])('converts %s to %s', (ipa, expectedPhones) => {
  expect(convertIpaToPhones(ipa).join(' ')).toBe(expectedPhones);
});

test('has a phone for every letter that a catalogue entry may use', () => {
  const letters = [...'abcdefghijklmnopqrstuvwxyzɑæɔəɛɜɪʊʌðθŋʃʒɡ'];

  expect(letters.filter((letter) => convertIpaToPhones(letter).length === 0)).toEqual([]);
});
