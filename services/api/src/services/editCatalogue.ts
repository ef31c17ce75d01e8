import { ApiError } from '@rootling/domain';
import { validateCatalogue, type CatalogueEdit } from '@rootling/domain/contracts';
import { storeCatalogueEdit } from '../models/catalogue';
import type { Database } from '../models/schema';

const MAX_REPORTED_PROBLEMS = 20;

function applyEdit<Entry extends { id: string }>(
  current: Entry[],
  replacements: Entry[] = [],
  retiredIds: string[] = [],
): { changed: Entry[]; all: Entry[] } {
  const retired = retiredIds.map((id) => {
    const entry = current.find((candidate) => candidate.id === id);
    if (!entry) throw new ApiError('not_found', `Cannot retire "${id}": no such entry`);
    return { ...entry, retired: true };
  });
  const changed = [...replacements, ...retired];
  const changedIds = new Set(changed.map((entry) => entry.id));
  return { changed, all: [...current.filter((entry) => !changedIds.has(entry.id)), ...changed] };
}

/** Applies `edit` only if the whole resulting catalogue is valid. */
export async function editCatalogue(database: Database, edit: CatalogueEdit): Promise<{ revision: number }> {
  const revision = await storeCatalogueEdit(database, (current) => {
    const words = applyEdit(current.words, edit.words, edit.retire?.words);
    const morphemes = applyEdit(current.morphemes, edit.morphemes, edit.retire?.morphemes);
    const grammarItems = applyEdit(current.grammarItems, edit.grammarItems, edit.retire?.grammarItems);

    const problems = validateCatalogue({ words: words.all, morphemes: morphemes.all, grammarItems: grammarItems.all });
    if (problems.length > 0) {
      const lines = problems
        .slice(0, MAX_REPORTED_PROBLEMS)
        .map(({ collection, id, reason }) => `${collection}/${id}: ${reason}`);
      throw new ApiError('invalid_catalogue', lines.join('\n'));
    }
    return { words: words.changed, morphemes: morphemes.changed, grammarItems: grammarItems.changed };
  });
  return { revision };
}
