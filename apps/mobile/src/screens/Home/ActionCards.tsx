import {
  Button,
  Card,
  Column,
  Icon,
  Row,
  spacing,
  Text,
  useIsNarrow,
  type ButtonProps,
  type IconName,
  type Tone,
} from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Today } from './useToday';

interface ActionCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  button: ButtonProps;
}

function ActionCard({ icon, tone, title, detail, button }: ActionCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  const Summary = isNarrow ? Row : Column;
  return (
    <Card isFlexible={!isNarrow} justify="space-between" style={styles.card}>
      <Summary gap={isNarrow ? 'md' : 'xxs'}>
        <Icon name={icon} size={28} color={tone} />
        <Column gap="xxs" isFlexible={isNarrow}>
          <Text face="bold" role="heading">
            {title}
          </Text>
          <Text variant="small" color="neutral">
            {detail}
          </Text>
        </Column>
      </Summary>
      <Button isCompact {...button} />
    </Card>
  );
}

function ReviewCard({ today: { dueCount, nextDueDay, studyDay } }: { today: Today }): ReactElement {
  const { t } = useTranslation();
  const { formatNextReview } = useFormat();
  const navigation = useStackNavigation();
  return (
    <ActionCard
      icon="refresh"
      tone="action"
      title={t('review.title')}
      detail={dueCount > 0 ? t('home.dueWords', { count: dueCount }) : formatNextReview(nextDueDay, studyDay)}
      button={{
        label: t('review.start'),
        kind: dueCount > 0 ? 'primary' : 'secondary',
        onPress: () => navigation.navigate('Review', {}),
      }}
    />
  );
}

function LearnCard({
  today: { learnBatchSize, learnedCount, dailyNew, dueCount, nextRoots },
}: {
  today: Today;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function getDetail(): string {
    if (learnedCount >= dailyNew) return t('learn.allowanceUsed.title');
    if (learnBatchSize === 0) return t('learn.exhausted.title');
    return nextRoots.length > 0 ? t('home.nextRoots', { roots: nextRoots.join(', ') }) : t('home.learnHelp');
  }

  return (
    <ActionCard
      icon="leaf-outline"
      tone="root"
      title={t('learn.title')}
      detail={getDetail()}
      button={{
        label: learnBatchSize > 0 ? t('learn.startBatch', { count: learnBatchSize }) : t('learn.start'),
        kind: dueCount === 0 && learnBatchSize > 0 ? 'primary' : 'secondary',
        onPress: () => navigation.navigate('Learn', {}),
      }}
    />
  );
}

/** Of the two cards, the one with the filled button is what to do next. */
export function ActionCards({ today }: { today: Today }): ReactElement {
  const Layout = useIsNarrow() ? Column : Row;
  return (
    <Layout gap="md" align="stretch">
      <ReviewCard today={today} />
      <LearnCard today={today} />
    </Layout>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
});
