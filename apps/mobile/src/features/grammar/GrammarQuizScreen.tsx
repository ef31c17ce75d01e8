import { EMPTY_OPTION, GRAMMAR_GAP, localizeText, selectGrammarItems, type GrammarItem } from '@rootling/domain';
import { Banner, Button, Card, Screen, ScrollContent, SectionLabel, Span, Text } from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunHeader, StackHeader } from '../../components/common/Headers';
import { ScoreCard } from '../../components/common/ScoreCard';
import { TapGuard } from '../../components/common/TapGuard';
import { AnswerOptions } from '../../components/quiz/AnswerOptions';
import type { ScreenProps } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useContent } from '../../hooks/useContent';
import { useStudyStore } from '../../hooks/useStudy';
import { saveAttempt } from '../../services/study/quizAnswers';

/** The prompt with its gap filled, to be placed inside a `Text`. */
function CompletedPrompt({ item: { prompt, options, answerIndex } }: { item: GrammarItem }): ReactElement {
  const [before = '', after = ''] = prompt.split(GRAMMAR_GAP);
  const answer = options[answerIndex];
  if (answer === EMPTY_OPTION) return <>{(before.trimEnd() + after).trim()}</>;
  return (
    <>
      {before}
      <Span face="bold" color="success">
        {answer}
      </Span>
      {after}
    </>
  );
}

export function GrammarQuizScreen({ route, navigation }: ScreenProps<'GrammarQuiz'>): ReactElement {
  const { t } = useTranslation();
  const { topic } = route.params;
  const store = useStudyStore();
  const { random, playHaptic } = useServices();
  const { grammarItems, language } = useContent();
  const [items] = useState(() => selectGrammarItems(grammarItems, topic, random));
  const [itemIndex, setItemIndex] = useState(0);
  const [choices, setChoices] = useState<number[]>([]);

  const countCorrect = (givenChoices: number[]): number =>
    items.filter(({ answerIndex }, index) => givenChoices[index] === answerIndex).length;
  const item = items[itemIndex];
  const choice = choices[itemIndex];

  function chooseOption(optionIndex: number): void {
    const newChoices = [...choices, optionIndex];
    playHaptic(optionIndex === item?.answerIndex ? 'success' : 'error');
    setChoices(newChoices);
    if (newChoices.length === items.length)
      saveAttempt(store, { kind: 'grammar', topic, items: items.length, correct: countCorrect(newChoices) });
  }

  function renderExplanation({ explanation, answerIndex }: GrammarItem, givenChoice: number | undefined): ReactElement {
    const message = localizeText(explanation, language);
    return givenChoice === answerIndex ? (
      <Banner tone="success" message={message} />
    ) : (
      <Banner tone="danger" icon="close-circle" message={message} />
    );
  }

  if (!item) {
    const footer = (
      <TapGuard step="summary">
        <Button
          kind="secondary"
          label={t('grammar.again')}
          onPress={() => navigation.replace('GrammarQuiz', { topic })}
        />
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </TapGuard>
    );
    return (
      <Screen hasGradient header={<StackHeader />} footer={footer}>
        <ScrollContent>
          <ScoreCard
            title={t('quiz.summaryTitle')}
            score={`${countCorrect(choices)} / ${items.length}`}
            detail={t(`grammar.topics.${topic}`)}
          />
          {items.map((answeredItem, index) => (
            <Card key={answeredItem.id} gap="sm">
              <Text>
                <CompletedPrompt item={answeredItem} />
              </Text>
              {renderExplanation(answeredItem, choices[index])}
            </Card>
          ))}
        </ScrollContent>
      </Screen>
    );
  }

  const isAnswered = choice !== undefined;
  const footer = isAnswered && (
    <TapGuard step={itemIndex}>
      {renderExplanation(item, choice)}
      <Button label={t('common.continue')} onPress={() => setItemIndex(itemIndex + 1)} />
    </TapGuard>
  );
  return (
    <Screen header={<RunHeader position={itemIndex + 1} total={items.length} />} footer={footer}>
      <ScrollContent key={item.id}>
        <Card kind="study">
          <SectionLabel role="heading">{t('grammar.prompt')}</SectionLabel>
          <Text variant="lead">{isAnswered ? <CompletedPrompt item={item} /> : item.prompt}</Text>
        </Card>
        <AnswerOptions
          options={item.options.map((option) => (option === EMPTY_OPTION ? t('grammar.nothing') : option))}
          chosenIndex={choice}
          answerIndex={isAnswered ? item.answerIndex : undefined}
          onChoose={chooseOption}
        />
      </ScrollContent>
    </Screen>
  );
}
