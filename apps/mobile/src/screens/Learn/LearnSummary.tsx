import { Button, EmptyState, Row, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { ScoreCard } from '../../components/common/ScoreCard';
import { TapGuard } from '../../components/common/TapGuard';
import { WordRow } from '../../components/words/WordRow';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function LearnSummary({ wordIds, hasAllowance }: { wordIds: string[]; hasAllowance: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasWords = wordIds.length > 0;
  const footer = (
    <TapGuard step="summary">
      {hasWords && <Button label={t('learn.quizThese')} onPress={() => navigation.replace('Quiz', { wordIds })} />}
      <Row isWrapping>
        {hasAllowance && (
          <Button kind="secondary" isFlexible label={t('learn.more')} onPress={() => navigation.replace('Learn', {})} />
        )}
        <Button kind="secondary" isFlexible label={t('common.done')} onPress={() => navigation.goBack()} />
      </Row>
    </TapGuard>
  );
  return (
    <Screen hasGradient header={<StackHeader />} footer={footer}>
      <ScrollContent>
        <ScoreCard
          title={t('learn.summaryTitle')}
          score={String(wordIds.length)}
          detail={hasWords ? t('learn.summaryDetail') : undefined}
        />
        {wordIds.map((wordId) => (
          <WordRow key={wordId} wordId={wordId} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function NothingToLearn({ reason }: { reason: 'allowanceUsed' | 'exhausted' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen header={<StackHeader title={t('learn.title')} />}>
      <ScrollContent>
        <EmptyState
          icon="leaf-outline"
          tone="root"
          title={t(`learn.${reason}.title`)}
          message={t(`learn.${reason}.message`)}
        >
          <Button label={t('quiz.title')} onPress={() => navigation.replace('Quiz', {})} />
          <Button kind="secondary" label={t(`learn.${reason}.action`)} onPress={() => navigation.replace('Settings')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
