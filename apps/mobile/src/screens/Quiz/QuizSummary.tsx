import { Button, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { ScoreCard } from '../../components/common/ScoreCard';
import { TapGuard } from '../../components/common/TapGuard';
import { CardMoveRow } from '../../components/words/CardMoveRow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { CardMove } from '../../services/study/cards';
import type { Answer } from './useQuiz';

export function QuizSummary({
  answers,
  moves,
  isPractice,
}: {
  answers: Answer[];
  moves: CardMove[];
  isPractice: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  const missedWordIds = moves.filter((move) => !move.isPassed).map((move) => move.wordId);
  const footer = (
    <TapGuard step="summary">
      {missedWordIds.length > 0 && (
        <Button
          kind="secondary"
          label={t('quiz.retryMissed')}
          onPress={() => navigation.replace('Quiz', { wordIds: missedWordIds, isPractice })}
        />
      )}
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </TapGuard>
  );
  return (
    <Screen hasGradient header={<StackHeader />} footer={footer}>
      <ScrollContent>
        <ScoreCard
          title={t('quiz.summaryTitle')}
          score={`${correctCount} / ${answers.length}`}
          detail={t(isPractice ? 'quiz.practiceDetail' : 'quiz.summaryDetail')}
        />
        {moves.map((move) => (
          <CardMoveRow key={move.wordId} move={move} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
