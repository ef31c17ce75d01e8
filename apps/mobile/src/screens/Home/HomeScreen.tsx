import {
  Card,
  Column,
  Figures,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/common/Headers';
import { SyncMark } from '../../components/common/SyncMark';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ActionCards } from './ActionCards';
import { SyncProblemBanner } from './SyncProblemBanner';
import { useToday } from './useToday';
import { WeekChart } from './WeekChart';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useStackNavigation();
  const { account, ads } = useServices();
  const { sync } = useObservable(account.workspace);
  const session = useSession();
  const today = useToday();

  const header = (
    <TabHeader title={t('home.title')}>
      {sync && <SyncMark sync={sync} />}
      <IconButton icon="search" label={t('search.title')} onPress={() => navigation.navigate('Search')} />
      <IconButton icon="person-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
    </TabHeader>
  );
  const newWordsLabel = t('home.newToday', { learned: today.learnedCount, goal: today.dailyNew });

  return (
    <Screen header={header}>
      <ScrollContent>
        {sync && <SyncProblemBanner sync={sync} />}
        <Card>
          <Figures
            figures={[
              { value: formatNumber(today.dueCount), label: t('home.due') },
              { value: formatNumber(today.streak), label: t('home.streak', { count: today.streak }), icon: 'flame' },
              {
                value: today.rootCount === undefined ? '…' : formatNumber(today.rootCount),
                label: t('home.rootsMet', { count: today.rootCount ?? 0 }),
              },
            ]}
          />
          <Column gap="xs">
            <ProgressBar label={newWordsLabel} value={today.learnedCount} max={today.dailyNew} />
            <Row justify="space-between" align="flex-start">
              <Text variant="caption" color="neutral">
                {newWordsLabel}
              </Text>
              <Text variant="caption" color="neutral">
                {t('home.reviewsToday', { total: today.reviewCount })}
              </Text>
            </Row>
          </Column>
        </Card>
        <ActionCards today={today} />
        <RowGroup>
          <ListRow
            icon="extension-puzzle-outline"
            label={t('quiz.title')}
            onPress={() => navigation.navigate('Quiz', {})}
          />
          <ListRow
            icon="git-network-outline"
            label={t('explore.title')}
            onPress={() => navigation.navigate('Explore')}
          />
          <ListRow icon="create-outline" label={t('grammar.title')} onPress={() => navigation.navigate('Grammar')} />
          <ListRow
            icon="stats-chart-outline"
            label={t('progress.title')}
            onPress={() => navigation.navigate('Progress')}
          />
        </RowGroup>
        {!session?.profile.premium && ads?.renderBanner()}
        <WeekChart firstDay={today.studyDay} dueCounts={today.weekDueCounts} />
      </ScrollContent>
    </Screen>
  );
}
