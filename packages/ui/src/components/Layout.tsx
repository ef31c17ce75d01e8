import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { createStylesByKey } from '../ThemeContext';
import { spacing, type Spacing } from '../tokens';

export interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the free space along the parent's main axis. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

function renderLayout(
  baseStyle: ViewStyle,
  { gap, align, justify, isFlexible, isWrapping, style, ...props }: LayoutProps,
): ReactElement {
  return (
    <View
      style={[
        baseStyle,
        gap && gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

export function Column(props: LayoutProps): ReactElement {
  return renderLayout(styles.column, props);
}

export function Row(props: LayoutProps): ReactElement {
  return renderLayout(styles.row, props);
}

const gapStyles = createStylesByKey(spacing, (gap) => ({ gap }));
const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});
const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
