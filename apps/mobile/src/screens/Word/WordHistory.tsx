import { Card, Row, SectionLabel, Tag, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DueTag, GRADE_TONES } from '../../components/words/StatusTags';
import { useFormat } from '../../hooks/useFormat';
import { useStudy } from '../../hooks/useStudy';

export function WordHistory({ wordId }: { wordId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatStudyDay } = useFormat();
  const { data } = useStudy();
  const entries = [...data.log.values()]
    .filter((entry) => entry.wordId === wordId)
    .sort((first, second) => second.at - first.at);
  return (
    <Card>
      <Row justify="space-between">
        <SectionLabel role="heading">{t('word.history')}</SectionLabel>
        <DueTag wordId={wordId} />
      </Row>
      {entries.map(({ action, studyDay, intervalDays }, index) =>
        action === 'practice' ? null : (
          <Row key={index} justify="space-between" isWrapping>
            <Text variant="small">{formatStudyDay(studyDay, { year: 'numeric', month: 'short', day: 'numeric' })}</Text>
            {action === 'learn' ? (
              <Tag label={t('word.firstMet')} tone="neutral" />
            ) : (
              <Tag
                label={`${t(`grades.${action}`)} · ${t('due.days', { count: intervalDays })}`}
                tone={GRADE_TONES[action]}
              />
            )}
          </Row>
        ),
      )}
    </Card>
  );
}
