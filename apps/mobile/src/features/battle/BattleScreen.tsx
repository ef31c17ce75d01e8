import {
  Button,
  Card,
  EmptyState,
  Icon,
  ListContent,
  Row,
  Screen,
  ScrollContent,
  SectionLabel,
  Spinner,
  Tag,
  Text,
  Column,
} from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '../../components/common/AccountGate';
import { TabHeader } from '../../components/common/Headers';
import { ErrorBanner, LoadingState, OfflineState } from '../../components/common/States';
import { UserRow } from '../../components/common/UserRow';
import { useServices } from '../../context/ServicesContext';
import { loadNextPage } from '../../hooks/loadNextPage';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudySettings } from '../../hooks/useStudy';
import { useUserList } from '../../hooks/useUserList';
import type { BattleState } from '../../services/battle/battleState';

function OpponentChoices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { battles } = useServices();
  const { displayLang } = useStudySettings();
  const following = useUserList('following');

  const listHeader = (
    <Column gap="xl">
      <Card>
        <Row>
          <Icon name="flash" size={28} color="warning" />
          <Text variant="heading" role="heading">
            {t('battle.quickMatch')}
          </Text>
        </Row>
        <Text color="neutral">{t('battle.quickMatchHelp')}</Text>
        <Button label={t('battle.findOpponent')} onPress={() => battles.startSearch(displayLang)} />
      </Card>
      <SectionLabel role="heading">{t('battle.challengeTitle')}</SectionLabel>
      <ErrorBanner error={following.error} />
    </Column>
  );

  return (
    <ListContent
      data={following.data ?? []}
      keyExtractor={({ uid }) => uid}
      ListHeaderComponent={listHeader}
      ListFooterComponent={
        <Button
          kind="text"
          icon="person-add-outline"
          label={t('battle.findPeople')}
          onPress={() => navigation.navigate('People', { list: 'following' })}
        />
      }
      onEndReached={() => loadNextPage(following)}
      renderItem={({ item }) => (
        <UserRow
          handle={item.handle}
          detail={t('profile.rating', { rating: item.rating })}
          trailing={
            <Button
              kind="secondary"
              isCompact
              label={t('battle.challenge')}
              onPress={() => battles.startSearch(displayLang, item)}
            />
          }
        />
      )}
    />
  );
}

function Lobby({ state: { connection, activity } }: { state: BattleState }): ReactElement {
  const { t } = useTranslation();
  const { battles } = useServices();
  const { displayLang } = useStudySettings();

  if (connection === 'closed') return <OfflineState onRetry={() => battles.connect()} />;
  if (connection === 'replaced') {
    return (
      <EmptyState icon="phone-portrait-outline" title={t('battle.elsewhere')}>
        <Button label={t('startup.takeOver')} onPress={() => battles.connect()} />
      </EmptyState>
    );
  }
  if (activity.stage === 'searching') {
    return (
      <EmptyState
        icon="flash-outline"
        title={activity.opponent ? t('battle.waitingFor', { handle: activity.opponent.handle }) : t('battle.searching')}
        message={t('battle.searchingHelp')}
      >
        <Spinner label={t('battle.searching')} size="large" />
        <Button kind="secondary" label={t('common.cancel')} onPress={() => battles.cancelSearch()} />
      </EmptyState>
    );
  }
  if (activity.stage === 'ended') {
    return (
      <EmptyState icon="flash-off-outline" tone="warning" title={t(`battle.ended.${activity.reason}`)}>
        <Button label={t('common.retry')} onPress={() => battles.startSearch(displayLang, activity.opponent)} />
        <Button kind="secondary" label={t('common.back')} onPress={() => battles.dismissActivity()} />
      </EmptyState>
    );
  }
  return <LoadingState />;
}

export function BattleScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useObservable(useServices().battles.state);
  const rating = useSession()?.profile.rating;
  const isIdle = state.connection === 'open' && state.activity.stage === 'idle';
  const header = (
    <TabHeader title={t('battle.title')}>
      {rating !== undefined && <Tag label={t('profile.rating', { rating })} />}
    </TabHeader>
  );
  return (
    <AccountGate header={header} icon="flash-outline" message={t('battle.signInReason')}>
      <Screen header={header}>
        {isIdle ? (
          <OpponentChoices />
        ) : (
          <ScrollContent>
            <Lobby state={state} />
          </ScrollContent>
        )}
      </Screen>
    </AccountGate>
  );
}
