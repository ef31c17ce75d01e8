import {
  compareSpelling,
  getHeadword,
  MAX_CUSTOM_WORD_LENGTH,
  type SpellQuestion,
  type TextRun,
} from '@rootling/domain';
import {
  Button,
  Card,
  Column,
  IconButton,
  SectionLabel,
  Span,
  Text,
  TextField,
  VERBATIM_INPUT_PROPS,
} from '@rootling/ui';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useContent } from '../../hooks/useContent';
import { useListen } from '../../hooks/useListen';
import { QuestionFrame, type QuestionFrameOptions } from './QuestionFrame';

function MarkedSpelling({
  label,
  runs,
  tone,
}: {
  label: string;
  runs: TextRun[];
  tone: 'danger' | 'success';
}): ReactElement {
  return (
    <Column gap="none">
      <SectionLabel>{label}</SectionLabel>
      <Text variant="lead">
        {runs.map(({ text, isMatch }, index) =>
          isMatch ? (
            text
          ) : (
            <Span key={index} face="bold" color={tone} style={styles[tone]}>
              {text}
            </Span>
          ),
        )}
      </Text>
    </Column>
  );
}

interface SpellQuestionViewProps {
  frame: QuestionFrameOptions;
  question: SpellQuestion;
  onSubmit: (text: string) => void;
  onCannotListen: () => void;
}

export function SpellQuestionView({ frame, question, onSubmit, onCannotListen }: SpellQuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const ipa = useContent().catalogue.getWord(question.wordId)?.ipa;
  const [text, setText] = useState('');
  const [hasVoice, setHasVoice] = useState(true);
  const listen = useListen(
    question.wordId,
    useCallback(() => setHasVoice(false), []),
  );
  useEffect(listen, [listen]);

  function submitText(): void {
    if (text.trim()) onSubmit(text);
  }

  const prompt = (
    <Column align="center">
      {hasVoice && <IconButton icon="volume-high" kind="filled" isLarge label={t('word.listen')} onPress={listen} />}
      {hasVoice && Platform.OS === 'ios' && (
        <Text variant="caption" color="neutral" isCentered>
          {t('quiz.silentSwitch')}
        </Text>
      )}
      {!hasVoice && (
        <Text variant="small" color="neutral" isCentered>
          {t('word.noVoice')}
        </Text>
      )}
      {!hasVoice && ipa ? <Text variant="title" isCentered>{`/${ipa}/`}</Text> : null}
      {question.clue ? (
        <Text variant="lead" isCentered>
          {question.clue}
        </Text>
      ) : null}
    </Column>
  );
  const actions = (
    <>
      <Button kind="text" label={t('quiz.cannotListen')} onPress={onCannotListen} />
      <Button label={t('quiz.check')} isDisabled={!text.trim()} onPress={submitText} />
    </>
  );
  const comparison = frame.answer?.isCorrect === false && compareSpelling(text, getHeadword(question.wordId));

  return (
    <QuestionFrame {...frame} question={question} prompt={prompt} actions={actions}>
      {comparison ? (
        <Card>
          <MarkedSpelling label={t('quiz.yourAnswer')} runs={comparison.typed} tone="danger" />
          <MarkedSpelling label={t('quiz.rightSpelling')} runs={comparison.expected} tone="success" />
        </Card>
      ) : (
        <TextField
          {...VERBATIM_INPUT_PROPS}
          // Many Android keyboards keep suggesting words unless the field is a visible password.
          keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' } as const)}
          label={t('quiz.yourAnswer')}
          autoFocus
          maxLength={MAX_CUSTOM_WORD_LENGTH}
          readOnly={frame.answer !== undefined}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
      )}
    </QuestionFrame>
  );
}

const styles = StyleSheet.create({
  danger: { textDecorationLine: 'line-through' },
  success: { textDecorationLine: 'underline' },
});
