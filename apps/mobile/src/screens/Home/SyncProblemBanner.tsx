import { Banner } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncScheduler } from '../../services/account/SyncScheduler';

export function SyncProblemBanner({ sync }: { sync: SyncScheduler }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  const { label, hasProblem } = useSyncStatus(sync);
  if (session?.isExpired) {
    return (
      <Banner
        tone="warning"
        message={t('errors.unauthorized')}
        action={{ label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  return hasProblem ? <Banner tone="warning" message={label} /> : null;
}
