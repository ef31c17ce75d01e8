import { getWordStatus, isDue, type Grade, type WordStatus } from '@rootling/domain';
import { Tag, type Tone } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useStudy } from '../../hooks/useStudy';

export const STATUS_TONES: Record<WordStatus, Tone | undefined> = {
  unmet: undefined,
  learning: 'action',
  mastered: 'success',
  known: 'success',
};
export const GRADE_TONES: Record<Grade, Tone> = { again: 'danger', hard: 'warning', good: 'action', easy: 'success' };

export function StatusTag({ status }: { status: WordStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status] ?? 'neutral'} />;
}

/** When a word is next due, or its status where that says more. */
export function DueTag({ wordId }: { wordId: string }): ReactElement {
  const { formatDueIn } = useFormat();
  const { data, now } = useStudy();
  const status = getWordStatus(data, wordId);
  const card = data.cards.get(wordId);
  if (!card || status === 'known') return <StatusTag status={status} />;
  if (isDue(card, now.studyDay)) return <Tag label={formatDueIn(0)} tone="warning" />;
  return status === 'mastered' ? (
    <StatusTag status={status} />
  ) : (
    <Tag label={formatDueIn(card.dueDay - now.studyDay)} />
  );
}
