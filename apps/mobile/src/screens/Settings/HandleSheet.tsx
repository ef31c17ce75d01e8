import { HANDLE_PATTERN, normalizeHandle } from '@rootling/domain';
import { Button, Sheet, TextField, VERBATIM_INPUT_PROPS } from '@rootling/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/common/States';
import { useServices } from '../../context/ServicesContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function HandleSheet({ currentHandle, onClose }: { currentHandle: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const [text, setText] = useState(currentHandle);
  const handle = normalizeHandle(text);
  const isValid = HANDLE_PATTERN.test(handle);
  const hasStoppedTyping = useDebouncedValue(handle) === handle;

  const availability = useQuery({
    queryKey: ['handle', handle],
    queryFn: () => account.callEndpoint('checkHandle', { handle }),
    enabled: isValid && hasStoppedTyping && handle !== currentHandle,
  });
  const update = useMutation({
    mutationFn: async () => account.updateProfile((await account.callEndpoint('updateProfile', { handle })).profile),
    onSuccess: onClose,
  });

  function getError(): string | undefined {
    if (!isValid) return t('profile.handleRules');
    return availability.data?.available === false ? t('errors.handle_taken') : undefined;
  }

  return (
    <Sheet title={t('profile.editHandle')} closeLabel={t('common.close')} onClose={onClose}>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label={t('profile.handle')}
        autoFocus
        value={text}
        onChangeText={setText}
        error={getError()}
        hint={t(availability.data?.available ? 'profile.handleAvailable' : 'profile.handleRules')}
      />
      <ErrorBanner error={update.error ?? availability.error} />
      <Button
        label={t('common.save')}
        isDisabled={getError() !== undefined}
        isLoading={update.isPending}
        onPress={() => update.mutate()}
      />
    </Sheet>
  );
}
