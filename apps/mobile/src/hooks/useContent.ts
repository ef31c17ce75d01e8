import { useServices } from '../context/ServicesContext';
import type { Content } from '../services/ContentLibrary';
import { useObservable } from './useObservable';

/** Undefined until the packs have loaded, shortly after the first paint. */
export function useOptionalContent(): Content | undefined {
  return useObservable(useServices().library.content);
}

export function useContent(): Content {
  const content = useOptionalContent();
  if (!content) throw new Error('useContent was called outside ContentGate');
  return content;
}
