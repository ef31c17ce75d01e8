import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '../tokens';

export interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space along the parent's main axis. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
