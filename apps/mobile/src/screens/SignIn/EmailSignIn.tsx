import { ApiError, normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@rootling/domain';
import { Banner, Button, TextField, VERBATIM_INPUT_PROPS } from '@rootling/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { useStudySettings } from '../../hooks/useStudy';
import { useSignIn } from './useSignIn';

function CodeForm({ email, onRestart }: { email: string; onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { api } = useServices();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const isComplete = normalizeSignInCode(code).length === SIGN_IN_CODE_LENGTH;

  function submitCode(): void {
    if (isComplete && !signIn.isPending) signIn.mutate(() => api.callEndpoint('verifySignIn', { email, code }));
  }

  return (
    <>
      <Banner tone="success" icon="mail-outline" message={t('signIn.mailSent', { email: email.trim() })} />
      <TextField
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        error={signIn.error ? formatError(signIn.error) : undefined}
      />
      <Button label={t('signIn.action')} isDisabled={!isComplete} isLoading={signIn.isPending} onPress={submitCode} />
      <Button kind="text" label={t('signIn.requestNew')} onPress={onRestart} />
    </>
  );
}

export function EmailSignIn(): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { api } = useServices();
  const { displayLang } = useStudySettings();
  const [email, setEmail] = useState('');
  const mailRequest = useMutation({
    mutationFn: () => api.callEndpoint('requestSignInMail', { email, lang: displayLang }),
  });

  function getError(): string | undefined {
    const { error } = mailRequest;
    if (error instanceof ApiError && error.code === 'invalid_input') return t('signIn.invalidEmail');
    return error ? formatError(error) : undefined;
  }

  if (mailRequest.isSuccess) return <CodeForm email={email} onRestart={mailRequest.reset} />;
  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => mailRequest.mutate()}
        error={getError()}
      />
      <Button
        icon="mail-outline"
        label={t('signIn.sendLink')}
        isLoading={mailRequest.isPending}
        onPress={() => mailRequest.mutate()}
      />
    </>
  );
}
