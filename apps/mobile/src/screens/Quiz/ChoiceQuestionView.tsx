import { formatMorpheme, hyphenateForm, type MeaningQuestion, type MorphemeQuestion } from '@rootling/domain';
import { Column, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TapGuard } from '../../components/common/TapGuard';
import { AnswerOptions } from '../../components/quiz/AnswerOptions';
import { ColoredLemma } from '../../components/words/ColoredLemma';
import { WordHeading } from '../../components/words/WordHeading';
import { useContent } from '../../hooks/useContent';
import { QuestionFrame, type QuestionFrameOptions } from './QuestionFrame';

function MorphemePrompt({ question: { wordId, morphemeId } }: { question: MorphemeQuestion }): ReactElement | null {
  const { catalogue } = useContent();
  const word = catalogue.getWord(wordId);
  const kind = catalogue.getMorpheme(morphemeId)?.kind;
  const segment = word?.segments.find((candidate) => candidate.morphemeId === morphemeId);
  if (!word || !kind || !segment) return null;
  return (
    <Column gap="none">
      <Text variant="display" color={kind}>
        {hyphenateForm(segment.text, kind)}
      </Text>
      <Text variant="lead">
        <ColoredLemma catalogue={catalogue} word={word} markedIds={[morphemeId]} />
      </Text>
    </Column>
  );
}

interface ChoiceQuestionViewProps {
  frame: QuestionFrameOptions;
  question: MeaningQuestion | MorphemeQuestion;
  onSubmit: (optionIndex: number) => void;
}

export function ChoiceQuestionView({ frame, question, onSubmit }: ChoiceQuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const { catalogue } = useContent();
  const chosenIndex = frame.answer && Number(frame.answer.response);
  const chosenOption = chosenIndex === undefined ? undefined : question.options[chosenIndex];
  const chosenMorpheme =
    chosenOption && question.type === 'morpheme' ? catalogue.getMorpheme(chosenOption.id) : undefined;
  return (
    <QuestionFrame
      {...frame}
      question={question}
      prompt={
        question.type === 'meaning' ? <WordHeading wordId={question.wordId} /> : <MorphemePrompt question={question} />
      }
      mistakeExplanation={
        chosenOption &&
        t('quiz.chosenMeans', { word: chosenMorpheme ? formatMorpheme(chosenMorpheme) : chosenOption.id })
      }
    >
      <TapGuard step="shown">
        <AnswerOptions
          options={question.options.map((option) => option.text)}
          chosenIndex={chosenIndex}
          answerIndex={frame.answer && question.answerIndex}
          onChoose={onSubmit}
        />
      </TapGuard>
    </QuestionFrame>
  );
}
