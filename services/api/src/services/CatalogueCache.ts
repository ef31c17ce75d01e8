import { attachSynonyms, Catalogue, SearchIndex } from '@rootling/domain';
import { getCatalogueRevision, readCatalogue, type StoredCatalogue } from '../models/catalogue';
import type { Database } from '../models/schema';

export interface CatalogueSnapshot extends StoredCatalogue {
  catalogue: Catalogue;
  searchIndex: SearchIndex;
}

/** Holds the stored catalogue in memory, and reloads it when any server has changed it. */
export class CatalogueCache {
  private snapshot: CatalogueSnapshot | undefined;
  private pendingReload: Promise<void> | undefined;

  constructor(private readonly database: Database) {}

  async getSnapshot(): Promise<CatalogueSnapshot> {
    const revision = await getCatalogueRevision(this.database);
    while (!this.snapshot || this.snapshot.revision < revision) {
      this.pendingReload ??= this.reloadSnapshot().finally(() => (this.pendingReload = undefined));
      await this.pendingReload;
    }
    return this.snapshot;
  }

  private async reloadSnapshot(): Promise<void> {
    const stored = await readCatalogue(this.database);
    const entries = attachSynonyms(stored.entries);
    const catalogue = new Catalogue(entries.words, entries.morphemes);
    const searchIndex = new SearchIndex(catalogue, 'en');
    searchIndex.indexEntries(Infinity);
    this.snapshot = { ...stored, entries, catalogue, searchIndex };
  }
}
