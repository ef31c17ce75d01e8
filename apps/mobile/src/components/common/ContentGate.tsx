import { Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useOptionalContent } from '../../hooks/useContent';
import { useObservable } from '../../hooks/useObservable';
import { LoadingState, OfflineState } from './States';

export function PendingScreen({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <ScrollContent>{hasFailed ? <OfflineState onRetry={onRetry} /> : <LoadingState />}</ScrollContent>
    </Screen>
  );
}

/** Renders a screen that needs the catalogue once that has loaded. */
export function ContentGate({ children }: { children: ReactNode }): ReactNode {
  const { library } = useServices();
  const content = useOptionalContent();
  const hasLoadFailed = useObservable(library.hasLoadFailed);
  return content ? children : <PendingScreen hasFailed={hasLoadFailed} onRetry={() => void library.loadContent()} />;
}
