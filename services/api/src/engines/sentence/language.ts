import type { FoundProblem } from './problem';
import { findCloseSpelling } from './spelling';
import { createWordSet } from './syntax/token';

/** Leaves out words that are frequent in other languages too, such as "a", "in", "no" and "me". */
const ENGLISH_WORDS = createWordSet(`
  i the and is are am was were be you he she it we they my your his her our their this that of to for with at from
  have has not what where when how who can will would does did very like want go there but because`);

/** Frequent words of the display languages that use the Latin script, without those that are common in English. */
const FOREIGN_WORDS = createWordSet(`
  el la los las es está estoy estás soy que qué de del en un una y yo mi muy por para con como cómo pero hola
  gracias gusta tengo buenos
  le les je tu il elle nous vous est suis et une des du au pas ne dans avec très mon bonjour merci c'est j'ai j'aime
  der das ich sie wir ist sind und nicht ein eine mit zu auf sehr mein meine habe wie heute guten danke
  io di che è sono non gli molto mio mia della piace ciao grazie buongiorno sto
  eu você não um uma os em muito meu minha com gosto obrigado obrigada olá bom
  tôi bạn là không của và có một rất xin chào toi khong
  saya aku kamu dia ini itu dan yang tidak ke dari dengan suka apa adalah selamat terima kasih`);

const MIN_LATIN_SHARE = 0.5;
/** Text with more foreign than English frequent words is rejected from this share of misspelled words. */
const FOREIGN_TEXT_MISSPELLED_SHARE = 0.2;
/** Text with no frequent word is rejected from this count of words that resemble no English word. */
const UNKNOWN_TEXT_UNRECOGNIZED_COUNT = 3;

export function isInOtherScript(text: string): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  const latinLetterCount = text.match(/\p{Script=Latin}/gu)?.length ?? 0;
  return latinLetterCount < letterCount * MIN_LATIN_SHARE;
}

/** Harper's own `isLikelyEnglish` also rejects badly spelled English, which is what learners need checked. */
export function isInOtherLanguage(text: string, misspellings: FoundProblem[]): boolean {
  const words =
    text
      .toLowerCase()
      .replaceAll('’', "'")
      .match(/[\p{L}']+/gu) ?? [];
  const englishCount = words.filter((word) => ENGLISH_WORDS.has(word)).length;
  const foreignCount = words.filter((word) => FOREIGN_WORDS.has(word)).length;
  if (foreignCount > englishCount) {
    const isMostlyForeign = foreignCount > 1 && foreignCount * 2 >= words.length;
    return isMostlyForeign || misspellings.length / words.length >= FOREIGN_TEXT_MISSPELLED_SHARE;
  }
  const unrecognizedCount = misspellings.filter(
    ({ start, end, replacement }) => !replacement || !findCloseSpelling(text.slice(start, end), [replacement]),
  ).length;
  return (
    englishCount === 0 && unrecognizedCount >= UNKNOWN_TEXT_UNRECOGNIZED_COUNT && unrecognizedCount * 2 >= words.length
  );
}
