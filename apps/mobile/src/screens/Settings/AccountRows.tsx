import { normalizeHandle } from '@rootling/domain';
import { Dialog, ListRow, RowGroup, Spinner, TextField, VERBATIM_INPUT_PROPS } from '@rootling/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/common/States';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { useStudyStore } from '../../hooks/useStudy';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncScheduler } from '../../services/account/SyncScheduler';

function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const handle = useSession()?.profile.handle ?? '';
  const [text, setText] = useState('');
  const deletion = useMutation({ mutationFn: () => account.deleteAccount() });
  return (
    <Dialog
      title={t('account.delete')}
      message={t('account.deleteWarning')}
      confirmButton={{
        kind: 'danger',
        label: t('account.deleteForever'),
        isDisabled: normalizeHandle(text) !== handle,
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      cancelLabel={t('common.cancel')}
      onCancel={onCancel}
    >
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label={t('account.deleteConfirmation', { handle })}
        value={text}
        onChangeText={setText}
      />
      <ErrorBanner error={deletion.error} />
    </Dialog>
  );
}

export function AccountRows({ sync }: { sync: SyncScheduler }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const { records } = useStudyStore();
  const syncStatus = useSyncStatus(sync);
  const [dialog, setDialog] = useState<'unsentChanges' | 'delete'>();

  const signOut = useMutation({
    async mutationFn({ isConfirmed }: { isConfirmed: boolean }) {
      if (!isConfirmed) await sync.syncNow();
      if (isConfirmed || records.tables.pendingRecords.size === 0) await account.signOut();
      else setDialog('unsentChanges');
    },
  });

  return (
    <>
      <RowGroup title={t('account.title')}>
        <ListRow
          icon={syncStatus.icon}
          label={t('account.syncNow')}
          detail={syncStatus.label}
          onPress={() => void account.refreshAccount()}
        />
        <ListRow
          icon="log-out-outline"
          label={t('account.signOut')}
          isDestructive
          trailing={signOut.isPending && <Spinner label={t('sync.syncing')} />}
          onPress={() => signOut.mutate({ isConfirmed: false })}
        />
        <ListRow icon="trash-outline" label={t('account.delete')} isDestructive onPress={() => setDialog('delete')} />
      </RowGroup>
      <ErrorBanner error={signOut.error} />
      {dialog === 'unsentChanges' && (
        <Dialog
          title={t('account.unsentTitle')}
          message={t('account.unsentWarning')}
          confirmButton={{
            kind: 'danger',
            label: t('account.signOutAnyway'),
            onPress: () => signOut.mutate({ isConfirmed: true }),
          }}
          cancelLabel={t('common.cancel')}
          onCancel={() => setDialog(undefined)}
        />
      )}
      {dialog === 'delete' && <DeleteAccountDialog onCancel={() => setDialog(undefined)} />}
    </>
  );
}
