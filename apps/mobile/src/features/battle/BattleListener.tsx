import { Dialog, useToast } from '@rootling/ui';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudySettings } from '../../hooks/useStudy';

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
  const { displayLang } = useStudySettings();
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

  if (!challenger) return null;
  return (
    <Dialog
      title={t('battle.invitationTitle', { handle: challenger.handle })}
      message={t('battle.invitationHelp', { rating: challenger.rating })}
      confirmButton={{ label: t('battle.accept'), onPress: () => battles.acceptChallenge(challenger, displayLang) }}
      cancelLabel={t('battle.decline')}
      onCancel={() => battles.declineChallenge(challenger)}
    />
  );
}
