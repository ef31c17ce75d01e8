import type { IconName } from '@rootling/ui';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import type { SyncScheduler, SyncStatus } from '../services/account/SyncScheduler';
import { useFormat } from './useFormat';
import { useObservable } from './useObservable';

const STATE_ICONS: Record<SyncStatus['state'], IconName> = {
  synced: 'cloud-done-outline',
  waiting: 'cloud-upload-outline',
  syncing: 'sync-outline',
  offline: 'cloud-offline-outline',
  refused: 'alert-circle-outline',
  failed: 'alert-circle-outline',
};

export function useSyncStatus(sync: SyncScheduler): {
  label: string;
  icon: IconName;
  isSyncing: boolean;
  hasProblem: boolean;
} {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const lastStatus = useObservable(sync.status);
  const status: SyncStatus = useObservable(useServices().isOnline) ? lastStatus : { state: 'offline' };
  return {
    label: status.state === 'failed' ? formatError(status.error) : t(`sync.${status.state}`),
    icon: STATE_ICONS[status.state],
    isSyncing: status.state === 'syncing',
    hasProblem: status.state === 'failed' || status.state === 'refused',
  };
}
