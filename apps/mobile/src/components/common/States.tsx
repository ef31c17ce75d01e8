import { ApiError } from '@rootling/domain';
import { Banner, Button, Column, EmptyState, Spinner } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'offline';
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible justify="center">
      <Spinner label={t('common.loading')} size="large" />
    </Column>
  );
}

export function OfflineState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.needsConnection')}
      message={t('common.needsConnectionHelp')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  if (isOfflineError(error)) return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={t('common.loadFailed')} message={formatError(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { formatError } = useFormat();
  if (!error) return null;
  if (isOfflineError(error)) return <Banner tone="warning" icon="cloud-offline-outline" message={formatError(error)} />;
  return <Banner tone="danger" message={formatError(error)} />;
}
