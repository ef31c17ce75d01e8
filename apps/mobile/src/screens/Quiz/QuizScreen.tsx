import { Button, EmptyState, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunHeader, StackHeader } from '../../components/common/Headers';
import type { ScreenProps } from '../../constants/routes';
import { BuildQuestionView } from './BuildQuestionView';
import { ChoiceQuestionView } from './ChoiceQuestionView';
import type { QuestionFrameOptions } from './QuestionFrame';
import { QuizSummary } from './QuizSummary';
import { SpellQuestionView } from './SpellQuestionView';
import { useQuiz } from './useQuiz';

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>): ReactElement {
  const { t } = useTranslation();
  const { isPractice = false } = route.params;
  const quiz = useQuiz(route.params);
  const { question, questionIndex, submitResponse } = quiz;

  if (quiz.moves) return <QuizSummary answers={quiz.answers} moves={quiz.moves} isPractice={isPractice} />;
  if (!question) {
    return (
      <Screen header={<StackHeader title={t('quiz.title')} />}>
        <ScrollContent>
          <EmptyState icon="extension-puzzle-outline" title={t('quiz.emptyTitle')} message={t('quiz.emptyMessage')}>
            <Button label={t('learn.startLong')} onPress={() => navigation.replace('Learn', {})} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  const frame: QuestionFrameOptions = {
    header: <RunHeader position={questionIndex + 1} total={quiz.questionCount} />,
    answer: quiz.answer,
    isPractice,
    onContinue: quiz.goForward,
  };
  switch (question.type) {
    case 'build':
      return <BuildQuestionView key={questionIndex} frame={frame} question={question} onSubmit={submitResponse} />;
    case 'spell':
      return (
        <SpellQuestionView
          key={`${questionIndex} ${quiz.questionCount}`}
          frame={frame}
          question={question}
          onSubmit={submitResponse}
          onCannotListen={quiz.replaceSpellingQuestion}
        />
      );
    default:
      return <ChoiceQuestionView key={questionIndex} frame={frame} question={question} onSubmit={submitResponse} />;
  }
}
