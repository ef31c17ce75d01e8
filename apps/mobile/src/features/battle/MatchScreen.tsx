import { usePreventRemove } from '@react-navigation/native';
import { ROUND_COUNT } from '@rootling/domain';
import { Banner, Button, Card, Dialog, EmptyState, Figures, Screen, ScrollContent, SectionLabel } from '@rootling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunHeader, StackHeader } from '../../components/common/Headers';
import { LoadingState } from '../../components/common/States';
import { AnswerOptions } from '../../components/quiz/AnswerOptions';
import { WordHeading } from '../../components/words/WordHeading';
import type { ScreenProps } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import type { MatchActivity } from '../../services/battle/battleState';
import { MatchResult } from './MatchResult';
import { RoundTimer } from './RoundTimer';

function LiveMatch({ match, isConnected }: { match: MatchActivity; isConnected: boolean }): ReactElement {
  const { t } = useTranslation();
  const { battles } = useServices();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const { round } = match;
  usePreventRemove(true, () => setIsConfirmingLeave(true));

  return (
    <Screen header={<RunHeader position={round?.number ?? 0} total={ROUND_COUNT} />}>
      <ScrollContent>
        <Card>
          <Figures
            figures={[
              { value: String(match.yourScore), label: t('battle.you') },
              { value: String(match.opponentScore), label: match.opponent.handle },
            ]}
          />
          {round && <RoundTimer key={round.number} endsAt={round.endsAt} isRunning={round.answerIndex === undefined} />}
        </Card>
        {!isConnected && <Banner tone="warning" icon="cloud-offline-outline" message={t('battle.reconnecting')} />}
        {!match.isOpponentConnected && <Banner tone="warning" message={t('battle.opponentDisconnected')} />}
        {round ? (
          <>
            <Card gap="xs">
              <SectionLabel>{t('quiz.types.meaning')}</SectionLabel>
              <WordHeading wordId={round.wordId} />
            </Card>
            <AnswerOptions
              options={round.options}
              chosenIndex={round.choice}
              answerIndex={round.answerIndex}
              onChoose={(choice) => battles.chooseOption(choice)}
            />
          </>
        ) : (
          <EmptyState icon="flash" tone="warning" title={t('battle.getReady')} />
        )}
      </ScrollContent>
      {isConfirmingLeave && (
        <Dialog
          title={t('battle.leaveTitle')}
          message={t('battle.leaveWarning')}
          confirmButton={{ kind: 'danger', label: t('battle.leave'), onPress: () => battles.leaveMatch() }}
          cancelLabel={t('battle.stay')}
          onCancel={() => setIsConfirmingLeave(false)}
        />
      )}
    </Screen>
  );
}

export function MatchScreen({ navigation }: ScreenProps<'Match'>): ReactElement {
  const { t } = useTranslation();
  const { battles } = useServices();
  const { activity, connection } = useObservable(battles.state);

  useEffect(() => () => battles.dismissActivity(), [battles]);
  useEffect(() => {
    if (activity.stage === 'idle') navigation.goBack();
  }, [activity.stage, navigation]);

  if (activity.stage === 'match') return <LiveMatch match={activity} isConnected={connection === 'open'} />;
  if (activity.stage === 'result') return <MatchResult result={activity.result} />;
  return (
    <Screen header={<StackHeader title={t('battle.title')} />}>
      <ScrollContent>
        {activity.stage === 'ended' ? (
          <EmptyState icon="flash-off-outline" tone="warning" title={t(`battle.ended.${activity.reason}`)}>
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </ScrollContent>
    </Screen>
  );
}
