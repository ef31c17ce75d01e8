import { Button, EmptyState, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../hooks/useStackNavigation';

function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon="construct-outline" tone="warning" title={t('crash.title')} message={t('crash.message')}>
          {navigation.canGoBack() && <Button label={t('common.back')} onPress={() => navigation.goBack()} />}
          <Button kind="secondary" label={t('common.retry')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

/** Confines a crash to one screen. The study data lives outside the React tree and is not affected. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>;
}
