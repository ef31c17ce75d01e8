import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../ThemeContext';
import { sizes, spacing } from '../tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { SectionLabel, Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  icon?: IconName;
  detail?: string;
  /** A control or tag at the end of the row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({ label, icon, detail, trailing, isDestructive, onPress }: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'action'} />}
      <Column gap="none" isFlexible>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {detail ? (
          <Text variant="small" color="neutral">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {!isDestructive && <Icon name="chevron-forward" size={18} color="neutral" />}
    </Touchable>
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? <SectionLabel role="heading">{title}</SectionLabel> : null}
      <Card gap="none" style={styles.group}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.divided}>{child}</View>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  group: { paddingVertical: spacing.none },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
