import type { ServerMessageOf } from '@rootling/domain/contracts';
import { Banner, Button, Screen, ScrollContent } from '@rootling/ui';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { ScoreCard } from '../../components/common/ScoreCard';
import { WordRow } from '../../components/words/WordRow';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudyStore } from '../../hooks/useStudy';
import { saveAttempt } from '../../services/study/quizAnswers';

const OUTCOME_TONES = { win: 'success', loss: 'danger', draw: 'action' } as const;

export function MatchResult({ result }: { result: ServerMessageOf<'result'> }): ReactElement {
  const { t } = useTranslation();
  const { formatChange } = useFormat();
  const navigation = useStackNavigation();
  const { account } = useServices();
  const store = useStudyStore();
  const { status, outcome, yourScore, opponentScore, ratingDelta, wordIds } = result;

  useEffect(() => {
    saveAttempt(
      store,
      { kind: 'battle', topic: '', items: result.wordIds.length, correct: result.correctCount },
      result.battleId,
    );
    void account.refreshAccount();
  }, [account, store, result]);

  return (
    <Screen
      hasGradient
      header={<StackHeader />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ScrollContent>
        <ScoreCard
          title={t(`battle.outcomes.${outcome}`)}
          score={`${yourScore} : ${opponentScore}`}
          detail={t('battle.ratingChange', { change: formatChange(ratingDelta) })}
          tone={OUTCOME_TONES[outcome]}
        />
        {status === 'abandoned' && (
          <Banner tone="warning" message={t(outcome === 'win' ? 'battle.opponentLeft' : 'battle.youLeft')} />
        )}
        {wordIds.map((wordId) => (
          <WordRow key={wordId} wordId={wordId} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
