import { createCard, gradeCard, GRADES, type Grade } from '@rootling/domain';
import { Row, Text, Tile, useIsNarrow } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GRADE_TONES } from '../../components/words/StatusTags';
import { useStudy } from '../../hooks/useStudy';

/** Each button shows the interval that the scheduler will store for its grade. */
export function GradeButtons({ wordId, onGrade }: { wordId: string; onGrade: (grade: Grade) => void }): ReactElement {
  const { t } = useTranslation();
  const { data, now } = useStudy();
  const labelVariant = useIsNarrow() ? 'caption' : 'body';
  const card = data.cards.get(wordId) ?? createCard(wordId, now);
  return (
    <Row gap="xs" align="stretch" isWrapping>
      {GRADES.map((grade) => (
        <Tile key={grade} tone={GRADE_TONES[grade]} onPress={() => onGrade(grade)} style={styles.button}>
          <Text variant={labelVariant} face="bold" color={GRADE_TONES[grade]} isCentered>
            {t(`grades.${grade}`)}
          </Text>
          <Text variant="caption" color={GRADE_TONES[grade]} isCentered>
            {t('due.days', { count: gradeCard(card, grade, now).intervalDays })}
          </Text>
        </Tile>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '21%' },
});
