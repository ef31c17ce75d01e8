import type { ReactElement, ReactNode } from 'react';
import { ContentGate } from '../components/common/ContentGate';
import { CrashBoundary } from '../components/common/CrashBoundary';

export function renderScreen({ children }: { children: ReactNode }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

export function renderCatalogueScreen({ children }: { children: ReactNode }): ReactElement {
  return renderScreen({ children: <ContentGate>{children}</ContentGate> });
}
