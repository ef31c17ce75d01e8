import type { ReactElement } from 'react';
import { createThemedStyles } from '../ThemeContext';
import { spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Figure {
  value: string;
  label: string;
  icon?: IconName;
}

/** Big numbers side by side, split by hairlines. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none" align="stretch">
      {figures.map(({ value, label, icon }, index) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          gap="none"
          align="center"
          isFlexible
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Row gap="xs">
            {icon && <Icon name={icon} color="warning" />}
            <Text variant={value.length > 5 ? 'lead' : 'title'} face="bold" style={styles.value}>
              {value}
            </Text>
          </Row>
          <Text variant="caption" color="neutral" isCentered>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figure: { paddingHorizontal: spacing.xxs },
  value: { lineHeight: 34 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));
