import { isExtra, type Question } from '@rootling/domain';
import { Banner, Button, Card, Row, Screen, ScrollContent, SectionLabel, Tag } from '@rootling/ui';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TapGuard } from '../../components/common/TapGuard';
import { WordCard } from '../../components/words/WordBody';
import { useStudy } from '../../hooks/useStudy';
import type { Answer } from './useQuiz';

/** After a wrong answer, this much of the question stays in view above the word's card. */
const VISIBLE_QUESTION_HEIGHT = 300;

export interface QuestionFrameOptions {
  header: ReactNode;
  answer: Answer | undefined;
  isPractice: boolean;
  onContinue: () => void;
}

interface QuestionFrameProps extends QuestionFrameOptions {
  question: Question;
  prompt: ReactNode;
  /** The footer until the question is answered. */
  actions?: ReactNode;
  /** What the learner's wrong answer really means. */
  mistakeExplanation?: string;
  children?: ReactNode;
}

export function QuestionFrame({
  header,
  answer,
  isPractice,
  onContinue,
  question,
  prompt,
  actions,
  mistakeExplanation,
  children,
}: QuestionFrameProps): ReactElement {
  const { t } = useTranslation();
  const { data, now } = useStudy();
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToWord({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - VISIBLE_QUESTION_HEIGHT),
      animated: !isMotionReduced,
    });
  }

  const feedback = answer && (
    <TapGuard step="answered">
      {answer.isCorrect ? (
        <Banner tone="success" message={t('quiz.correct')} />
      ) : (
        <Banner tone="danger" icon="close-circle" message={mistakeExplanation ?? t('quiz.incorrect')} />
      )}
      <Button label={t('common.continue')} onPress={onContinue} />
    </TapGuard>
  );

  return (
    <Screen header={header} footer={feedback ?? actions}>
      <ScrollContent ref={scrollView}>
        <Card kind="study">
          <Row justify="space-between">
            <SectionLabel role="heading">{t(`quiz.types.${question.type}`)}</SectionLabel>
            {isPractice && <Tag label={t('quiz.practice')} tone="neutral" />}
            {!isPractice && isExtra(data.cards.get(question.wordId), now.studyDay) && (
              <Tag label={t('quiz.extra')} tone="neutral" />
            )}
          </Row>
          {prompt}
        </Card>
        {children}
        {answer?.isCorrect === false && (
          <View onLayout={scrollToWord}>
            <WordCard wordId={question.wordId} />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}
