import { Banner, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/common/States';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAiRequests } from './useAiRequests';

/** What is left of today's requests, or the limit message, with the last request's `error`. */
export function AiStatus({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useStackNavigation();
  const isPremium = useSession()?.profile.premium;
  const { remainingCount, limit, resetsAt } = useAiRequests();
  if (remainingCount === 0) {
    const action = isPremium
      ? undefined
      : { label: t('tutor.seePremium'), onPress: () => navigation.navigate('Premium') };
    return (
      <Banner tone="warning" message={t('tutor.limitReached', { limit, time: formatTime(resetsAt) })} action={action} />
    );
  }
  return (
    <>
      <ErrorBanner error={error} />
      <Text variant="caption" color="neutral" isCentered>
        {t('tutor.requestsLeft', { count: remainingCount })}
      </Text>
    </>
  );
}
