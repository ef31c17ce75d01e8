import { Banner, Button, IconButton, Screen, ScrollContent, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunHeader } from '../../components/common/Headers';
import { TapGuard } from '../../components/common/TapGuard';
import type { ScreenProps } from '../../constants/routes';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { GradeButtons } from './GradeButtons';
import { ReviewDeck } from './ReviewDeck';
import { NothingDue, ReviewSummary } from './ReviewSummary';
import { TroubleWordSheet } from './TroubleWordSheet';
import { useReview } from './useReview';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { wordIds } = route.params;
  const review = useReview(wordIds);
  const { step, stepIndex, stepCount, isRevealed, gradeStep } = review;

  useKeyboardShortcuts({
    ' ': step && review.revealAnswer,
    1: () => gradeStep('again'),
    2: () => gradeStep('hard'),
    3: () => gradeStep('good'),
    4: () => gradeStep('easy'),
    z: review.undoLastGrade,
  });

  if (stepCount === 0) return <NothingDue wordIds={wordIds} />;

  const header = (
    <RunHeader position={Math.min(stepIndex + 1, stepCount)} total={stepCount}>
      <IconButton
        icon="arrow-undo"
        label={t('common.undo')}
        isDisabled={review.moves.length === 0}
        onPress={review.undoLastGrade}
      />
    </RunHeader>
  );
  const footer = step && (
    <TapGuard step={`${stepIndex} ${isRevealed}`}>
      {!isRevealed && <Button label={t('review.reveal')} onPress={review.revealAnswer} />}
      {isRevealed && step.isRepeat && <Button label={t('common.continue')} onPress={() => gradeStep('good')} />}
      {isRevealed && !step.isRepeat && <GradeButtons wordId={step.wordId} onGrade={gradeStep} />}
    </TapGuard>
  );

  return (
    <>
      {step ? (
        <Screen header={header} footer={footer}>
          <ScrollContent>
            {wordIds && <Banner icon="bookmark" message={t('review.listOnly')} />}
            {review.dueCount > review.batchSize && (
              <Text variant="small" color="neutral" isCentered>
                {t('review.dueInAll', { total: review.dueCount - review.moves.length })}
              </Text>
            )}
            {step.isRepeat && <Banner icon="repeat" message={t('review.repeat')} />}
            <ReviewDeck
              wordId={step.wordId}
              isRevealed={isRevealed}
              remainingCount={stepCount - stepIndex - 1}
              onReveal={review.revealAnswer}
              onGrade={gradeStep}
            />
          </ScrollContent>
        </Screen>
      ) : (
        <ReviewSummary header={header} moves={review.moves} wordIds={wordIds} />
      )}
      {review.troubleWordId && <TroubleWordSheet wordId={review.troubleWordId} onClose={review.dismissTroubleWord} />}
    </>
  );
}
