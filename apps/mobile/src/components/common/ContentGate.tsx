import { Screen, ScrollContent } from '@rootling/ui';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useOptionalContent } from '../../hooks/useContent';
import { useObservable } from '../../hooks/useObservable';
import { LoadingState, OfflineState } from './States';

/** Renders a screen that needs the catalogue once that has loaded. */
export function ContentGate({ children }: { children: ReactNode }): ReactNode {
  const { library } = useServices();
  const content = useOptionalContent();
  const hasLoadFailed = useObservable(library.hasLoadFailed);
  if (content) return children;
  return (
    <Screen>
      <ScrollContent>
        {hasLoadFailed ? <OfflineState onRetry={() => void library.loadContent()} /> : <LoadingState />}
      </ScrollContent>
    </Screen>
  );
}
