import { MAX_QUESTION_LENGTH, MAX_TUTOR_HISTORY } from '@rootling/domain';
import type { EndpointOutput } from '@rootling/domain/contracts';
import {
  Card,
  Chip,
  Column,
  EmptyState,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  Spinner,
  Text,
  TextField,
} from '@rootling/ui';
import { useMutation } from '@tanstack/react-query';
import { Fragment, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudySettings } from '../../hooks/useStudy';
import type { Photo } from '../../services/interfaces';
import { AiStatus } from './AiStatus';
import { PhotoSources } from './PhotoSources';
import { SuggestedQuestions } from './SuggestedQuestions';
import { AI_TIMEOUT_MS, useAiRequests } from './useAiRequests';

type Exchange = EndpointOutput<'askTutor'> & { question: string };

function QuestionBubble({ question }: { question: string }): ReactElement {
  return (
    <Card kind="inset" tone="action" style={styles.question}>
      <Text>{question}</Text>
    </Card>
  );
}

function AnswerBubble({ exchange: { answer, source, wordIds } }: { exchange: Exchange }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card gap="sm" aria-live="polite" style={styles.answer}>
      {answer.split('\n').map((line, index) => (
        <Text key={index} selectable>
          {line}
        </Text>
      ))}
      <Text variant="caption" color="neutral">
        {t(`tutor.sources.${source}`)}
      </Text>
      {wordIds.length > 0 && (
        <Row isWrapping>
          {wordIds.map((wordId) => (
            <Chip key={wordId} isSelected onPress={() => navigation.push('Word', { wordId })}>
              {wordId}
            </Chip>
          ))}
        </Row>
      )}
    </Card>
  );
}

export function TutorChat({
  header,
  initialWordId,
}: {
  header: ReactNode;
  initialWordId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { account } = useServices();
  const { displayLang } = useStudySettings();
  const { runRequest } = useAiRequests();
  const scrollView = useRef<ScrollView>(null);
  const [text, setText] = useState('');
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const currentWordId = exchanges.flatMap((exchange) => exchange.wordIds.slice(0, 1)).at(-1) ?? initialWordId;

  const request = useMutation({
    mutationFn(question: string) {
      const history = exchanges
        .slice(-MAX_TUTOR_HISTORY)
        .map((exchange) => ({ question: exchange.question, answer: exchange.answer }));
      return runRequest(() =>
        account.callEndpoint(
          'askTutor',
          { question, wordId: currentWordId, lang: displayLang, history },
          { timeoutMs: AI_TIMEOUT_MS },
        ),
      );
    },
    onSuccess(reply, question) {
      setExchanges([...exchanges, { ...reply, question }]);
      // The field is cleared only now, so that a failed question need not be typed again.
      setText((current) => (current === question ? '' : current));
    },
  });

  function askQuestion(question: string): void {
    if (question.trim() && !request.isPending) request.mutate(question);
  }

  function openPhoto(photo: Photo): void {
    setIsChoosingPhoto(false);
    navigation.push('Photo', photo);
  }

  const footer = (
    <>
      {isChoosingPhoto && <PhotoSources onPick={openPhoto} />}
      <AiStatus error={request.error} />
      <Row>
        <Column isFlexible>
          <TextField
            icon="chatbubble-outline"
            label={t('tutor.field')}
            enterKeyHint="send"
            maxLength={MAX_QUESTION_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => askQuestion(text)}
          />
        </Column>
        {text ? (
          <IconButton
            icon="arrow-up"
            kind="filled"
            label={t('tutor.send')}
            isDisabled={request.isPending}
            onPress={() => askQuestion(text)}
          />
        ) : (
          <IconButton
            icon="camera"
            kind="filled"
            label={t('photo.title')}
            onPress={() => setIsChoosingPhoto(!isChoosingPhoto)}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent
        ref={scrollView}
        onContentSizeChange={() => !request.isIdle && scrollView.current?.scrollToEnd({ animated: false })}
      >
        {exchanges.length === 0 && !request.isPending && (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t('tutor.emptyTitle')}
            message={t('tutor.emptyMessage')}
          />
        )}
        {exchanges.map((exchange, index) => (
          <Fragment key={index}>
            <QuestionBubble question={exchange.question} />
            <AnswerBubble exchange={exchange} />
          </Fragment>
        ))}
        {request.isPending ? (
          <>
            <QuestionBubble question={request.variables} />
            <Spinner label={t('common.loading')} />
          </>
        ) : (
          <SuggestedQuestions
            wordId={currentWordId}
            askedQuestions={exchanges.map((exchange) => exchange.question)}
            onAsk={askQuestion}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'flex-end', maxWidth: '85%' },
  answer: { alignSelf: 'flex-start', maxWidth: '95%' },
});
