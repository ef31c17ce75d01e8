import { Icon, Row, Tag } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { CardMove } from '../../services/study/cards';
import { WordRow } from './WordRow';

/** A row of a summary: whether the word was remembered, and when it now returns. */
export function CardMoveRow({ move: { wordId, isPassed, before, after } }: { move: CardMove }): ReactElement {
  const { t } = useTranslation();
  const { formatDueIn } = useFormat();
  const tone = isPassed ? 'success' : 'danger';
  const trailing = (
    <Row>
      {after && after !== before ? (
        <Tag label={formatDueIn(after.intervalDays)} tone={tone} />
      ) : (
        <Tag label={t('due.unchanged')} tone="neutral" />
      )}
      <View accessible role="img" aria-label={t(isPassed ? 'quiz.correct' : 'quiz.incorrect')}>
        <Icon name={isPassed ? 'checkmark-circle' : 'close-circle'} color={tone} />
      </View>
    </Row>
  );
  return <WordRow wordId={wordId} trailing={trailing} />;
}
