import { getHeadword, localizeText, type Catalogue, type Language, type SavedWord } from '@rootling/domain';
import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

/**
 * One row a word: word, meaning, IPA, parts, example, note. Anki would import a header row as a card, so there is
 * none; Excel needs the byte order mark to read UTF-8.
 */
export function formatWordsCsv(catalogue: Catalogue, savedWords: readonly SavedWord[], language: Language): string {
  const rows = savedWords.map(({ wordId, note }) => {
    const word = catalogue.getWord(wordId);
    if (!word) return [getHeadword(wordId), note, '', '', '', note];
    const parts = word.segments.map((segment) => segment.text).join(' + ');
    return [word.lemma, localizeText(word.definition, language), `/${word.ipa}/`, parts, word.example, note];
  });
  // Papa Parse's own formula pattern does not match a cell that has a line break.
  return BYTE_ORDER_MARK + Papa.unparse(rows, { quotes: true, escapeFormulae: /^[=+\-@\t\r]/ });
}
