import { listRelatives } from '@rootling/domain';
import { Chip, Column } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../hooks/useContent';

const SUGGESTED_TOPICS = ['origin', 'relatives', 'parts', 'example', 'sound'] as const;
const STARTER_WORD_ID = 'benevolent';
const MAX_SUGGESTIONS = 2;

interface SuggestedQuestionsProps {
  wordId: string | undefined;
  askedQuestions: string[];
  onAsk: (question: string) => void;
}

export function SuggestedQuestions({
  wordId = STARTER_WORD_ID,
  askedQuestions,
  onAsk,
}: SuggestedQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { catalogue } = useContent();
  const word = catalogue.getWord(wordId);
  const [relative] = word ? listRelatives(catalogue, word, 1) : [];
  const questions: string[] = SUGGESTED_TOPICS.map((topic) => t(`tutor.suggestions.${topic}`, { word: wordId }));
  if (relative) questions.splice(1, 0, t('tutor.suggestions.compare', { word: wordId, other: relative.lemma }));
  return (
    <Column gap="sm" align="flex-end">
      {questions
        .filter((question) => !askedQuestions.includes(question))
        .slice(0, MAX_SUGGESTIONS)
        .map((question) => (
          <Chip key={question} onPress={() => onAsk(question)}>
            {question}
          </Chip>
        ))}
    </Column>
  );
}
