import type { GlossLanguage, LocalizedText } from '../languages';
import type { CatalogueEntries } from './types';

/** One language's texts, by the index of their entry. An empty string stands for no translation. */
export interface LanguagePack {
  definitions: string[];
  meanings: string[];
  notes: string[];
  explanations: string[];
}

type TextTransform = (text: LocalizedText, field: keyof LanguagePack, index: number) => LocalizedText;

function mapTexts({ words, morphemes, grammarItems }: CatalogueEntries, transform: TextTransform): CatalogueEntries {
  return {
    words: words.map((word, index) => ({ ...word, definition: transform(word.definition, 'definitions', index) })),
    morphemes: morphemes.map((morpheme, index) => ({
      ...morpheme,
      meaning: transform(morpheme.meaning, 'meanings', index),
      note: morpheme.note && transform(morpheme.note, 'notes', index),
    })),
    grammarItems: grammarItems.map((item, index) => ({
      ...item,
      explanation: transform(item.explanation, 'explanations', index),
    })),
  };
}

export function removeTranslations(entries: CatalogueEntries): CatalogueEntries {
  return mapTexts(entries, ({ en }) => ({ en }));
}

export function extractLanguagePack(
  { words, morphemes, grammarItems }: CatalogueEntries,
  language: GlossLanguage,
): LanguagePack {
  return {
    definitions: words.map((word) => word.definition[language] ?? ''),
    meanings: morphemes.map((morpheme) => morpheme.meaning[language] ?? ''),
    notes: morphemes.map((morpheme) => morpheme.note?.[language] ?? ''),
    explanations: grammarItems.map((item) => item.explanation[language] ?? ''),
  };
}

/** `entries` must be in the order from which `pack` was extracted. */
export function applyLanguagePack(
  entries: CatalogueEntries,
  language: GlossLanguage,
  pack: LanguagePack,
): CatalogueEntries {
  return mapTexts(entries, (text, field, index) => {
    const translation = pack[field][index];
    return translation ? { en: text.en, [language]: translation } : text;
  });
}
