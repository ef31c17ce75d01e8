import { FREE_AI_LIMIT, PREMIUM_AI_LIMIT } from '@rootling/domain';
import { Banner, Button, Card, Icon, ListRow, RowGroup, Screen, ScrollContent, Text } from '@rootling/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { ErrorBanner } from '../../components/common/States';
import type { ScreenProps } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import type { Purchases } from '../../services/interfaces';

function PurchaseButtons({ purchases, isPremium }: { purchases: Purchases; isPremium: boolean }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const status = useQuery({ queryKey: ['purchaseStatus'], queryFn: () => purchases.getStatus() });

  const redemption = useMutation({
    async mutationFn(action: 'purchase' | 'restore') {
      const receipt = await purchases[action]();
      if (receipt) await account.updateProfile((await account.callEndpoint('verifyPurchase', { receipt })).profile);
      return { hasReceipt: receipt !== undefined };
    },
    onSettled: () => status.refetch(),
  });
  const isRunning = (action: 'purchase' | 'restore'): boolean =>
    redemption.isPending && redemption.variables === action;

  return (
    <>
      <ErrorBanner error={redemption.error ?? status.error} />
      {redemption.variables === 'restore' && redemption.data && (
        <Banner
          tone={redemption.data.hasReceipt ? 'success' : 'action'}
          message={t(redemption.data.hasReceipt ? 'premium.restored' : 'premium.nothingToRestore')}
        />
      )}
      {/* A purchase that the store has but the server has not seen is completed by restoring it. */}
      {!isPremium && status.data && !status.data.isPurchased && (
        <Button
          label={t('premium.buy', { price: status.data.price })}
          isLoading={isRunning('purchase')}
          onPress={() => redemption.mutate('purchase')}
        />
      )}
      <Button
        kind="secondary"
        label={t('premium.restore')}
        isLoading={isRunning('restore')}
        onPress={() => redemption.mutate('restore')}
      />
    </>
  );
}

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>): ReactElement {
  const { t } = useTranslation();
  const { purchases } = useServices();
  const session = useSession();
  const isPremium = session?.profile.premium ?? false;

  function renderFooter(): ReactElement {
    if (!purchases) return <Banner message={t('errors.purchases_unavailable')} />;
    if (!session || session.isExpired)
      return <Button label={t('signIn.required')} onPress={() => navigation.navigate('SignIn')} />;
    return <PurchaseButtons purchases={purchases} isPremium={isPremium} />;
  }

  return (
    <Screen header={<StackHeader title={t('premium.title')} />} footer={renderFooter()}>
      <ScrollContent>
        <Card kind="study" tone="prefix" align="center" gap="sm">
          <Icon name={isPremium ? 'diamond' : 'diamond-outline'} size={48} color="prefix" />
          <Text variant="heading" color="prefix" isCentered>
            {t(isPremium ? 'premium.active' : 'premium.inactive')}
          </Text>
          <Text variant="small" color="prefix" isCentered>
            {t('premium.alwaysFree')}
          </Text>
        </Card>
        <RowGroup title={t('premium.benefits')}>
          <ListRow icon="eye-off-outline" label={t('premium.noAds')} />
          <ListRow
            icon="chatbubble-ellipses-outline"
            label={t('premium.moreAi', { premium: PREMIUM_AI_LIMIT, free: FREE_AI_LIMIT })}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
