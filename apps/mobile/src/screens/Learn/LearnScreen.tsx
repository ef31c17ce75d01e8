import { Button, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunHeader } from '../../components/common/Headers';
import { TapGuard } from '../../components/common/TapGuard';
import { WordActions } from '../../components/words/WordActions';
import { WordCard } from '../../components/words/WordBody';
import type { ScreenProps } from '../../constants/routes';
import { RootIntroduction, WorkItOut } from './Introductions';
import { LearnSummary, NothingToLearn } from './LearnSummary';
import { useLearnBatch } from './useLearnBatch';

const FORWARD_LABEL_KEYS = { root: 'common.continue', workItOut: 'learn.showMeaning', none: 'learn.nextWord' } as const;

export function LearnScreen({ route }: ScreenProps<'Learn'>): ReactElement {
  const { t } = useTranslation();
  const { wordId, introduction, remainingWordIds, learnedWordIds, position, total, hasAllowance, goForward } =
    useLearnBatch(route.params.morphemeId);

  if (total === 0) return <NothingToLearn reason={hasAllowance ? 'exhausted' : 'allowanceUsed'} />;
  if (!wordId) return <LearnSummary wordIds={learnedWordIds} hasAllowance={hasAllowance} />;

  const isLastPage = introduction.type === 'none' && position === total;
  const footer = (
    <TapGuard step={`${wordId} ${introduction.type}`}>
      {introduction.type === 'none' && <WordActions wordId={wordId} />}
      <Button label={t(isLastPage ? 'common.finish' : FORWARD_LABEL_KEYS[introduction.type])} onPress={goForward} />
    </TapGuard>
  );

  return (
    <Screen hasGradient header={<RunHeader position={position} total={total} />} footer={footer}>
      <ScrollContent key={`${wordId} ${introduction.type}`}>
        {introduction.type === 'root' && <RootIntroduction root={introduction.root} batchWordIds={remainingWordIds} />}
        {introduction.type === 'workItOut' && <WorkItOut wordId={wordId} />}
        {introduction.type === 'none' && <WordCard wordId={wordId} />}
      </ScrollContent>
    </Screen>
  );
}
