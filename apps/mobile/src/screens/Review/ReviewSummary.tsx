import { findNextDueDay, listCardsInScope, listDueCards } from '@rootling/domain';
import { Button, EmptyState, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { ScoreCard } from '../../components/common/ScoreCard';
import { TapGuard } from '../../components/common/TapGuard';
import { CardMoveRow } from '../../components/words/CardMoveRow';
import { useFormat } from '../../hooks/useFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudy } from '../../hooks/useStudy';
import type { CardMove } from '../../services/study/cards';

interface ReviewSummaryProps {
  header: ReactNode;
  moves: CardMove[];
  wordIds: string[] | undefined;
}

export function ReviewSummary({ header, moves, wordIds }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const navigation = useStackNavigation();
  const { data, now } = useStudy();
  const dueCount = listDueCards(data, now, wordIds).length;
  const passCount = moves.filter((move) => move.isPassed).length;
  const footer = (
    <TapGuard step="summary">
      {dueCount > 0 && (
        <Button
          label={t('review.keepGoing', { total: dueCount })}
          onPress={() => navigation.replace('Review', { wordIds })}
        />
      )}
      <Button
        kind={dueCount > 0 ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
    </TapGuard>
  );
  return (
    <Screen hasGradient header={header} footer={footer}>
      <ScrollContent>
        <ScoreCard
          title={t('review.summaryTitle')}
          score={`${passCount} / ${moves.length}`}
          detail={t('review.remembered', { percent: formatPercent(passCount / moves.length) })}
        />
        {moves.map((move) => (
          <CardMoveRow key={move.wordId} move={move} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function NothingDue({ wordIds }: { wordIds: string[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatNextReview } = useFormat();
  const navigation = useStackNavigation();
  const { data, now } = useStudy();
  const nextDueDay = findNextDueDay(listCardsInScope(data, now, wordIds));
  return (
    <Screen header={<StackHeader title={t('review.title')} />}>
      <ScrollContent>
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('review.nothingDue')}
          message={formatNextReview(nextDueDay, now.studyDay)}
        >
          <Button label={t('learn.startLong')} onPress={() => navigation.replace('Learn', {})} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
