// The files imported here are written by `npm run catalogue:build`.
import type { CatalogueEntries, GlossLanguage, GrammarItem, LanguagePack, Morpheme, Word } from '@rootling/domain';

type PackImport = Promise<{ default: unknown }>;

const languagePackImports: Record<GlossLanguage, () => PackImport> = {
  es: () => import('../generated/glosses-es.json'),
  fr: () => import('../generated/glosses-fr.json'),
  de: () => import('../generated/glosses-de.json'),
  it: () => import('../generated/glosses-it.json'),
  pt: () => import('../generated/glosses-pt.json'),
  ru: () => import('../generated/glosses-ru.json'),
  ja: () => import('../generated/glosses-ja.json'),
  ko: () => import('../generated/glosses-ko.json'),
  'zh-Hans': () => import('../generated/glosses-zh-Hans.json'),
  'zh-Hant': () => import('../generated/glosses-zh-Hant.json'),
  vi: () => import('../generated/glosses-vi.json'),
  id: () => import('../generated/glosses-id.json'),
};

async function readPack<Pack>(packImport: PackImport): Promise<Pack> {
  return (await packImport).default as Pack;
}

export async function loadEnglishEntries(): Promise<CatalogueEntries> {
  const [morphemes, grammarItems, ...bands] = await Promise.all([
    readPack<Morpheme[]>(import('../generated/morphemes.json')),
    readPack<GrammarItem[]>(import('../generated/grammar.json')),
    readPack<Word[]>(import('../generated/band-1.json')),
    readPack<Word[]>(import('../generated/band-2.json')),
    readPack<Word[]>(import('../generated/band-3.json')),
    readPack<Word[]>(import('../generated/band-4.json')),
    readPack<Word[]>(import('../generated/band-5.json')),
    readPack<Word[]>(import('../generated/band-6.json')),
  ]);
  return { words: bands.flat(), morphemes, grammarItems };
}

export function loadLanguagePack(language: GlossLanguage): Promise<LanguagePack> {
  return readPack(languagePackImports[language]());
}
