import { useToast } from '@rootling/ui';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Invitation } from './Invitation';

function useBattleConnection(): void {
  const { battles, isOnline } = useServices();
  const session = useSession();
  const sessionToken = session?.isExpired ? undefined : session?.sessionToken;
  const hasConnection = useObservable(isOnline);

  useEffect(() => {
    battles.setSession(sessionToken);
    return () => battles.setSession(undefined);
  }, [battles, sessionToken]);
  useEffect(() => (hasConnection ? battles.connect() : battles.handleDisconnection()), [battles, hasConnection]);
  useForegroundEffect(() => battles.connect());
}

/** Present on every screen: it shows incoming challenges, and opens the match when one starts or resumes. */
export function BattleListener(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { battles } = useServices();
  const {
    activity,
    challengers: [challenger],
  } = useObservable(battles.state);
  useBattleConnection();

  const handleStageChange = useEffectEvent(() => {
    if (activity.stage === 'match') navigation.navigate('Match', undefined, { pop: true });
    // A challenge can be accepted outside the Battle tab, where the lobby is not there to explain.
    if (activity.stage === 'ended' && activity.reason === 'expired') showToast({ message: t('battle.ended.expired') });
  });
  useEffect(() => handleStageChange(), [activity.stage]);

  return challenger ? <Invitation challenger={challenger} /> : null;
}
