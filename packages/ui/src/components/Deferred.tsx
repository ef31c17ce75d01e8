import { useDeferredValue, type ReactNode } from 'react';

/** Renders content that starts below the fold after the rest of its screen has been painted. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
