import { Screen, ScrollContent } from '@rootling/ui';
import { Fragment, type ReactElement, type ReactNode } from 'react';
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
  const { account, library } = useServices();
  const content = useOptionalContent();
  const hasLoadFailed = useObservable(library.hasLoadFailed);
  // The key restarts an open review or quiz when the account changes, so that it cannot grade the next learner's cards.
  const { ownerId } = useObservable(account.workspace);
  return content ? (
    <Fragment key={ownerId}>{children}</Fragment>
  ) : (
    <PendingScreen hasFailed={hasLoadFailed} onRetry={() => void library.loadContent()} />
  );
}
