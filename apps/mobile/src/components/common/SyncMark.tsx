import { Icon, Spinner, Touchable, useToast } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncScheduler } from '../../services/account/SyncScheduler';

/** A quiet icon for the sync state. Pressing it spells the state out and syncs. */
export function SyncMark({ sync }: { sync: SyncScheduler }): ReactElement {
  const { label, icon, isSyncing, hasProblem } = useSyncStatus(sync);
  const showToast = useToast();
  function explainAndSync(): void {
    showToast({ message: label, tone: hasProblem ? 'danger' : 'action' });
    void sync.syncNow();
  }
  return (
    <Touchable aria-label={label} onPress={explainAndSync} style={{ alignItems: 'center' }}>
      {isSyncing ? (
        <Spinner label={label} color="neutral" />
      ) : (
        <Icon name={icon} color={hasProblem ? 'danger' : 'neutral'} />
      )}
    </Touchable>
  );
}
