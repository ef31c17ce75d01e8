import { loadEnglishEntries, loadLanguagePack } from '@rootling/content/packs';
import {
  applyLanguagePack,
  Catalogue,
  SearchIndex,
  type CatalogueEntries,
  type GrammarItem,
  type Language,
} from '@rootling/domain';
import type { Adapters } from './interfaces';
import { Observable } from './Observable';
import { parseStoredValue, serializeStoredValue } from './storage/format';

const UPDATES_DOCUMENT = 'catalogue-updates.json';

export interface Content {
  language: Language;
  catalogue: Catalogue;
  grammarItems: GrammarItem[];
  /** Starts empty; `useSearchIndex` fills it when a screen needs it. */
  searchIndex: SearchIndex;
}

/** Every entry that editors have changed up to `revision`. */
interface CatalogueUpdates extends CatalogueEntries {
  revision: number;
}

const NO_UPDATES: CatalogueUpdates = { revision: 0, words: [], morphemes: [], grammarItems: [] };

function mergeById<Entry extends { id: string }>(entries: Entry[], replacements: Entry[]): Entry[] {
  return [...new Map([...entries, ...replacements].map((entry) => [entry.id, entry])).values()];
}

/** Loads the bundled catalogue in English and one display language, with editors' changes laid over it. */
export class ContentLibrary {
  readonly content = new Observable<Content | undefined>(undefined);
  /** Only a browser can fail to load a pack; on a phone the packs are part of the app. */
  readonly hasLoadFailed = new Observable(false);
  private language: Language = 'en';

  constructor(private readonly adapters: Pick<Adapters, 'api' | 'documentCache'>) {}

  async loadContent(language: Language = this.language): Promise<void> {
    this.language = language;
    this.hasLoadFailed.set(false);
    try {
      const [english, pack, updates] = await Promise.all([
        loadEnglishEntries(),
        language === 'en' ? undefined : loadLanguagePack(language),
        this.readUpdates(),
      ]);
      if (language !== this.language) return;
      const bundled = pack && language !== 'en' ? applyLanguagePack(english, language, pack) : english;
      const catalogue = new Catalogue(
        [...bundled.words, ...updates.words],
        [...bundled.morphemes, ...updates.morphemes],
      );
      const grammarItems = mergeById(bundled.grammarItems, updates.grammarItems).filter((item) => !item.retired);
      this.content.set({ language, catalogue, grammarItems, searchIndex: new SearchIndex(catalogue, language) });
    } catch {
      this.hasLoadFailed.set(true);
    }
  }

  /** Fetches editors' changes. A failure is not shown, because the next launch or reconnection tries again. */
  async refreshContent(): Promise<void> {
    const hasUpdates = await this.downloadUpdates().catch(() => false);
    if (hasUpdates || this.hasLoadFailed.get()) await this.loadContent();
  }

  private async downloadUpdates(): Promise<boolean> {
    const stored = await this.readUpdates();
    const { revision, words, morphemes, grammarItems } = await this.adapters.api.callEndpoint('getCatalogueUpdates', {
      since: stored.revision,
    });
    if (words.length + morphemes.length + grammarItems.length === 0) return false;
    const updates: CatalogueUpdates = {
      revision,
      words: mergeById(stored.words, words),
      morphemes: mergeById(stored.morphemes, morphemes),
      grammarItems: mergeById(stored.grammarItems, grammarItems),
    };
    await this.adapters.documentCache.writeDocument(UPDATES_DOCUMENT, serializeStoredValue(updates));
    return true;
  }

  /** An unreadable cache counts as revision 0, so its content is downloaded again. */
  private readUpdates(): Promise<CatalogueUpdates> {
    return this.adapters.documentCache
      .readDocument(UPDATES_DOCUMENT)
      .then((text) => (text ? (parseStoredValue(text) as CatalogueUpdates) : NO_UPDATES))
      .catch(() => NO_UPDATES);
  }
}
