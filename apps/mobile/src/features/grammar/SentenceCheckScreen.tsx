import { MAX_SENTENCE_LENGTH } from '@rootling/domain';
import type { EndpointOutput } from '@rootling/domain/contracts';
import { Banner, Button, Card, Screen, ScrollContent, SectionLabel, Span, Text, TextField } from '@rootling/ui';
import { useMutation } from '@tanstack/react-query';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { StackHeader } from '../../components/common/Headers';
import { ErrorBanner } from '../../components/common/States';
import { useServices } from '../../context/ServicesContext';
import { useStudySettings } from '../../hooks/useStudy';

interface ProblemListProps {
  text: string;
  problems: EndpointOutput<'checkSentence'>['problems'];
  onFix: (fixedText: string) => void;
}

function ProblemList({ text, problems, onFix }: ProblemListProps): ReactElement {
  const { t } = useTranslation();
  if (problems.length === 0) return <Banner tone="success" message={t('sentence.noProblems')} />;
  return (
    <>
      <Card gap="sm">
        <SectionLabel role="heading" color="danger">
          {t('sentence.problems', { count: problems.length })}
        </SectionLabel>
        <Text variant="lead">
          {problems.map(({ start, end }, index) => (
            <Fragment key={start}>
              {text.slice(problems[index - 1]?.end ?? 0, start)}
              <Span face="bold" color="danger" style={styles.mark}>
                {text.slice(start, end)}
              </Span>
            </Fragment>
          ))}
          {text.slice(problems.at(-1)?.end)}
        </Text>
      </Card>
      {problems.map(({ start, end, replacement, explanation }) => (
        <Card key={start} gap="sm">
          <Text face="bold" color="danger">
            {text.slice(start, end)}
          </Text>
          <Text>{explanation}</Text>
          {replacement !== null && (
            <Button
              kind="secondary"
              isCompact
              label={replacement ? t('sentence.replace', { text: replacement }) : t('sentence.remove')}
              onPress={() => onFix(text.slice(0, start) + replacement + text.slice(end))}
            />
          )}
        </Card>
      ))}
    </>
  );
}

export function SentenceCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { displayLang } = useStudySettings();
  const [text, setText] = useState('');
  const check = useMutation({
    mutationFn: (checkedText: string) => api.callEndpoint('checkSentence', { text: checkedText, lang: displayLang }),
  });
  const lengthLabel = `${text.length} / ${MAX_SENTENCE_LENGTH}`;
  const isTooLong = text.length > MAX_SENTENCE_LENGTH;

  function checkText(newText: string): void {
    Keyboard.dismiss();
    setText(newText);
    check.mutate(newText);
  }

  return (
    <Screen header={<StackHeader title={t('sentence.title')} />}>
      <ScrollContent>
        <TextField
          label={t('sentence.field')}
          multiline
          autoCorrect={false}
          spellCheck={false}
          hint={lengthLabel}
          error={isTooLong ? `${t('errors.too_large')} ${lengthLabel}` : undefined}
          value={text}
          onChangeText={setText}
        />
        <Button
          label={t('quiz.check')}
          isDisabled={!text.trim() || isTooLong}
          isLoading={check.isPending}
          onPress={() => checkText(text)}
        />
        <ErrorBanner error={check.error} />
        {check.data && check.variables === text && (
          <ProblemList text={text} problems={check.data.problems} onFix={checkText} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { textDecorationLine: 'underline' },
});
