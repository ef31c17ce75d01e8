import { Button, EmptyState, Screen, ScrollContent, type IconName } from '@rootling/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';

interface AccountGateProps {
  header: ReactNode;
  icon: IconName;
  /** What signing in would give. */
  message: string;
  children: ReactNode;
}

/** Renders a screen that needs an account, or the sign-in prompt in its place. */
export function AccountGate({ header, icon, message, children }: AccountGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  if (session && !session.isExpired) return children;
  return (
    <Screen header={header}>
      <ScrollContent>
        <EmptyState icon={icon} title={t('signIn.required')} message={session ? t('errors.unauthorized') : message}>
          <Button label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
