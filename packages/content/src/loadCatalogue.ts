import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { CatalogueEntries, MorphemeKind } from '@rootling/domain';
import { validateCatalogue } from '@rootling/domain/contracts';
import {
  deriveOwnRoot,
  GRAMMAR_FIELDS,
  MORPHEME_FIELDS,
  parseGrammarItem,
  parseMorpheme,
  parseWord,
  WORD_FIELDS,
} from './parseEntries';
import { listSourceFiles, readSourceBlocks, type SourceBlock } from './sourceBlocks';

const CONTENT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export interface CatalogueSource {
  entries: CatalogueEntries;
  /** Each in the form `file:line: id: reason`. */
  problems: string[];
}

export function readCatalogueSource(directory: string = CONTENT_DIRECTORY): CatalogueSource {
  const entries: CatalogueEntries = { words: [], morphemes: [], grammarItems: [] };
  const blocks: Record<keyof CatalogueEntries, SourceBlock[]> = { words: [], morphemes: [], grammarItems: [] };

  function readMorphemes(file: string, kind: MorphemeKind): void {
    for (const block of readSourceBlocks(directory, file, MORPHEME_FIELDS)) {
      entries.morphemes.push(parseMorpheme(block, kind));
      blocks.morphemes.push(block);
    }
  }

  readMorphemes('catalogue/prefixes.txt', 'prefix');
  readMorphemes('catalogue/suffixes.txt', 'suffix');
  for (const file of listSourceFiles(directory, 'catalogue/roots')) readMorphemes(file, 'root');

  for (const file of listSourceFiles(directory, 'catalogue/words')) {
    for (const block of readSourceBlocks(directory, file, WORD_FIELDS)) {
      const word = parseWord(block);
      entries.words.push(word);
      blocks.words.push(block);
      if (block.fields.get('parts') === word.lemma) {
        entries.morphemes.push(deriveOwnRoot(word, block.fields.get('note')));
        blocks.morphemes.push(block);
      } else if (block.fields.has('note')) {
        block.syntaxErrors.push('field "note" is allowed only on a word that is its own root');
      }
    }
  }

  for (const file of listSourceFiles(directory, 'grammar')) {
    for (const block of readSourceBlocks(directory, file, GRAMMAR_FIELDS)) {
      entries.grammarItems.push(parseGrammarItem(block, basename(file, '.txt')));
      blocks.grammarItems.push(block);
    }
  }

  const syntaxProblems = [...new Set(Object.values(blocks).flat())].flatMap((block) =>
    block.syntaxErrors.map((reason) => `${block.location}: ${block.id}: ${reason}`),
  );
  const entryProblems = validateCatalogue(entries).map(({ collection, id, reason }) => {
    const locations = blocks[collection]
      .filter((block) => block.id.toLowerCase() === id.toLowerCase())
      .map((block) => block.location);
    return `${locations.join(', ')}: ${id}: ${reason}`;
  });
  return { entries, problems: [...syntaxProblems, ...entryProblems] };
}

/** Reads the bundled source files, and throws with every problem listed if any entry is invalid. */
export function loadCatalogue(): CatalogueEntries {
  const { entries, problems } = readCatalogueSource();
  if (problems.length > 0) throw new Error(`The catalogue has ${problems.length} problem(s):\n${problems.join('\n')}`);
  return entries;
}
