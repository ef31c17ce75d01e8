// Writes the packs that the app loads with `import()`: one for each band and one for each display language.
import { mkdirSync, writeFileSync } from 'node:fs';
import {
  attachSynonyms,
  BANDS,
  compareByDifficulty,
  extractLanguagePack,
  GLOSS_LANGUAGES,
  removeTranslations,
} from '@rootling/domain';
import { loadCatalogue } from '../src';

const OUTPUT_DIRECTORY = new URL('../generated/', import.meta.url);

function writePack(name: string, content: unknown): void {
  writeFileSync(new URL(`${name}.json`, OUTPUT_DIRECTORY), JSON.stringify(content));
}

const entries = attachSynonyms(loadCatalogue());
// Language packs are positional, so the words must be in the order in which the app joins the band packs.
entries.words.sort(compareByDifficulty);
const englishEntries = removeTranslations(entries);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writePack('morphemes', englishEntries.morphemes);
writePack('grammar', englishEntries.grammarItems);
for (const band of BANDS)
  writePack(
    `band-${band}`,
    englishEntries.words.filter((word) => word.band === band),
  );
for (const language of GLOSS_LANGUAGES) writePack(`glosses-${language}`, extractLanguagePack(entries, language));
