import type { SearchIndex } from '@rootling/domain';
import { useEffect, useReducer } from 'react';
import { useContent } from './useContent';

const SLICE_DURATION_MS = 12;
const ENTRIES_PER_STEP = 25;

/** Builds the search index in short slices, so typing stays responsive. Exact matches are found meanwhile. */
export function useSearchIndex(): { searchIndex: SearchIndex; isComplete: boolean } {
  const { searchIndex } = useContent();
  const [, rerender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function indexSlice(): void {
      const deadline = performance.now() + SLICE_DURATION_MS;
      while (!searchIndex.isComplete && performance.now() < deadline) searchIndex.indexEntries(ENTRIES_PER_STEP);
      if (searchIndex.isComplete) rerender();
      else timer = setTimeout(indexSlice);
    }
    if (!searchIndex.isComplete) timer = setTimeout(indexSlice);
    return () => clearTimeout(timer);
  }, [searchIndex]);

  return { searchIndex, isComplete: searchIndex.isComplete };
}
