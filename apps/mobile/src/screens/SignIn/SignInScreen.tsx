import { Button, Column, Screen, ScrollContent, Text, useTheme } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { StackHeader } from '../../components/common/Headers';
import { Logo } from '../../components/common/Logo';
import { ErrorBanner } from '../../components/common/States';
import { LINK_PREFIX, type ScreenProps } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import type { Session } from '../../services/account/Account';
import { EmailSignIn } from './EmailSignIn';
import { useSignIn } from './useSignIn';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { api, appleSignIn } = useServices();
  const session = useSession();
  const signIn = useSignIn();
  const token = route.params?.token;

  async function requestAppleSession(): Promise<Session | undefined> {
    const credential = await appleSignIn?.requestCredential();
    return credential && api.callEndpoint('signInWithApple', credential);
  }

  return (
    <Screen hasGradient header={<StackHeader />}>
      <ScrollContent>
        <Column align="center" gap="sm">
          <Logo size={80} />
          <Text variant="display" role="heading">
            Rootling
          </Text>
          <Text color="neutral" isCentered>
            {t(token ? 'signIn.linkHelp' : 'signIn.promise')}
          </Text>
        </Column>
        <ErrorBanner error={signIn.error} />
        {token ? (
          <>
            {/* Mail scanners open links, so only this press uses the token up. */}
            <Button
              label={t('signIn.action')}
              isLoading={signIn.isPending}
              onPress={() => signIn.mutate(() => api.callEndpoint('verifySignIn', { token }))}
            />
            {Platform.OS === 'web' && (
              <Button
                kind="text"
                label={t('signIn.openInApp')}
                onPress={() => void Linking.openURL(`${LINK_PREFIX}sign-in?token=${encodeURIComponent(token)}`)}
              />
            )}
            {signIn.isError && (
              <Button kind="text" label={t('signIn.requestNew')} onPress={() => navigation.replace('SignIn')} />
            )}
          </>
        ) : (
          <>
            <EmailSignIn />
            {appleSignIn?.renderButton({ isDark, onPress: () => signIn.mutate(requestAppleSession) })}
          </>
        )}
        <Button
          kind="secondary"
          label={t(session ? 'common.cancel' : 'signIn.continueAsGuest')}
          onPress={() => navigation.goBack()}
        />
        <Button kind="text" isCompact label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      </ScrollContent>
    </Screen>
  );
}
