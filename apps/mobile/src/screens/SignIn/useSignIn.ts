import { useToast } from '@rootling/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Session } from '../../services/account/Account';

/** Resolves to undefined when the learner cancels. */
type RequestSession = () => Promise<Session | undefined>;

/** Signs in with the session that the mutation's argument obtains, then leaves the sign-in screen. */
export function useSignIn(): UseMutationResult<void, Error, RequestSession> {
  const { t } = useTranslation();
  const { account } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  return useMutation({
    async mutationFn(requestSession: RequestSession) {
      const session = await requestSession();
      if (!session) return;
      await account.signIn(session);
      showToast({ message: t('signIn.success', { handle: session.profile.handle }), tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
