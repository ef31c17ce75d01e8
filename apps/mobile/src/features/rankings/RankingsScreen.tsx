import { useIsFocused } from '@react-navigation/native';
import { RANKING_PERIODS, RANKING_SCOPES, type Profile, type RankingPeriod, type RankingScope } from '@rootling/domain';
import { ChipGroup, Column, EmptyState, ListContent, Screen, Tag, Text } from '@rootling/ui';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountGate } from '../../components/common/AccountGate';
import { TabHeader } from '../../components/common/Headers';
import { ErrorBanner, ErrorState, LoadingState } from '../../components/common/States';
import { UserRow } from '../../components/common/UserRow';
import { useServices } from '../../context/ServicesContext';
import { loadNextPage } from '../../hooks/loadNextPage';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';

function Rankings({ header, profile }: { header: ReactNode; profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatChange, formatTime } = useFormat();
  const { account } = useServices();
  const [period, setPeriod] = useState<RankingPeriod>('weekly');
  const [scope, setScope] = useState<RankingScope>('worldwide');
  const ranking = useInfiniteQuery({
    queryKey: ['rankings', period, scope],
    initialPageParam: '',
    queryFn: ({ pageParam }) => account.callEndpoint('getRankings', { period, scope, after: pageParam || undefined }),
    getNextPageParam: (page) => page.next,
    // Fetches again each time the tab is opened.
    subscribed: useIsFocused(),
  });
  const firstPage = ranking.data?.pages[0];

  function renderRow(handle: string, standing: { rank: number; score: number } | null): ReactElement {
    const isOwn = handle === profile.handle;
    return (
      <UserRow
        handle={handle}
        detail={isOwn ? t('battle.you') : undefined}
        tone={isOwn ? 'action' : undefined}
        leading={
          standing && (
            <Text face="bold" color="neutral" isCentered style={styles.rank}>
              {formatNumber(standing.rank)}
            </Text>
          )
        }
        trailing={
          standing ? (
            <Text variant="heading">{period === 'weekly' ? formatChange(standing.score) : standing.score}</Text>
          ) : (
            <Tag label={t('rankings.unranked')} tone="neutral" />
          )
        }
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (ranking.isPending) return <LoadingState />;
    if (ranking.isLoadingError) return <ErrorState error={ranking.error} onRetry={() => void ranking.refetch()} />;
    return <EmptyState icon="trophy-outline" title={t('rankings.emptyTitle')} message={t('rankings.emptyMessage')} />;
  }

  const filters = (
    <Column gap="sm">
      <ChipGroup
        label={t('rankings.period')}
        values={RANKING_PERIODS}
        selectedValue={period}
        getLabel={(value) => t(`rankings.periods.${value}`)}
        onSelect={setPeriod}
      />
      <ChipGroup
        label={t('rankings.scope')}
        values={RANKING_SCOPES}
        selectedValue={scope}
        getLabel={(value) => t(`rankings.scopes.${value}`)}
        onSelect={setScope}
      />
      {firstPage && (
        <Text variant="small" color="neutral">
          {period === 'weekly'
            ? t('rankings.weeklyHelp', { time: formatTime(firstPage.resetsAt, { weekday: 'long' }) })
            : t('rankings.allTimeHelp')}
        </Text>
      )}
      {firstPage && <ErrorBanner error={ranking.error} />}
    </Column>
  );

  return (
    <Screen header={header} footer={firstPage && renderRow(profile.handle, firstPage.own)}>
      <ListContent
        data={ranking.data?.pages.flatMap((page) => page.entries) ?? []}
        ListHeaderComponent={filters}
        ListEmptyComponent={renderEmptyState()}
        onEndReached={() => loadNextPage(ranking)}
        renderItem={({ item }) => renderRow(item.handle, item)}
      />
    </Screen>
  );
}

export function RankingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useSession()?.profile;
  const header = <TabHeader title={t('rankings.title')} />;
  return (
    <AccountGate header={header} icon="trophy-outline" message={t('rankings.signInReason')}>
      {profile && <Rankings key={profile.uid} header={header} profile={profile} />}
    </AccountGate>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 24 },
});
