import { Column, Icon, OutlinedRow, Text, type Tone } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface AnswerOptionsProps {
  options: readonly string[];
  chosenIndex: number | undefined;
  /** Undefined until the right option is revealed. */
  answerIndex: number | undefined;
  onChoose: (index: number) => void;
}

export function AnswerOptions({ options, chosenIndex, answerIndex, onChoose }: AnswerOptionsProps): ReactElement {
  const { t } = useTranslation();

  function getTone(index: number): Tone | undefined {
    if (index === answerIndex) return 'success';
    if (index !== chosenIndex) return undefined;
    return answerIndex === undefined ? 'action' : 'danger';
  }

  return (
    <Column gap="sm" role="group" aria-label={t('quiz.options')}>
      {options.map((option, index) => {
        const tone = getTone(index);
        return (
          <OutlinedRow
            key={index}
            tone={tone}
            aria-label={tone === 'success' ? `${option}, ${t('quiz.correct')}` : undefined}
            disabled={chosenIndex !== undefined || answerIndex !== undefined}
            onPress={() => onChoose(index)}
          >
            <Column isFlexible>
              <Text>{option}</Text>
            </Column>
            {tone === 'success' && <Icon name="checkmark-circle" color="success" />}
            {tone === 'danger' && <Icon name="close-circle" color="danger" />}
            {tone === 'action' && <Icon name="radio-button-on" />}
          </OutlinedRow>
        );
      })}
    </Column>
  );
}
