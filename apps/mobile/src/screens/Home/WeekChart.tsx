import { Card, Column, createThemedStyles, radii, Row, SectionLabel, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';

const MAX_BAR_HEIGHT = 44;

export function WeekChart({ firstDay, dueCounts }: { firstDay: number; dueCounts: number[] }): ReactElement {
  const { t } = useTranslation();
  const { formatStudyDay } = useFormat();
  const styles = useStyles();
  const maxCount = Math.max(1, ...dueCounts);
  return (
    <Card>
      <SectionLabel role="heading">{t('home.dueThisWeek')}</SectionLabel>
      <Row gap="xs" align="flex-end">
        {dueCounts.map((count, index) => (
          <Column key={index} accessible gap="xxs" align="center" isFlexible>
            <Text variant="caption" face="bold">
              {count}
            </Text>
            <View
              style={[styles.bar, count === 0 && styles.emptyBar, { height: (MAX_BAR_HEIGHT * count) / maxCount }]}
            />
            <Text variant="caption" color="neutral" numberOfLines={1}>
              {formatStudyDay(firstDay + index, { weekday: 'short' })}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { width: '85%', minHeight: 3, borderRadius: radii.tag, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.track },
}));
