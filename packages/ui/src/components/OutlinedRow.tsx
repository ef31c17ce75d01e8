import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { createStylesByKey, createThemedStyles } from '../ThemeContext';
import type { Tone } from '../themes';
import { radii, sizes, spacing } from '../tokens';
import { Touchable, type TouchableProps } from './Touchable';

/** The fill and border of `tone`; undefined without one. */
export function useToneStyle(tone: Tone | undefined): ViewStyle | undefined {
  const toneStyles = useToneStyles();
  return tone && toneStyles[tone];
}

/** A free-standing row: a word in a list, an answer, a choice. */
export function OutlinedRow({ tone, style, ...props }: TouchableProps & { tone?: Tone }): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.outlined, styles.row, useToneStyle(tone), style]} {...props} />;
}

/** A free-standing block with centred lines: a word part, a grade, a cell of a grid. */
export function Tile({ tone, style, ...props }: TouchableProps & { tone?: Tone }): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.outlined, styles.tile, useToneStyle(tone), style]} {...props} />;
}

const useToneStyles = createThemedStyles(({ tones }) =>
  createStylesByKey(tones, ({ fill, border }) => ({ backgroundColor: fill, borderColor: border })),
);
const useStyles = createThemedStyles(({ colors }) => ({
  outlined: { borderWidth: 1, borderRadius: radii.row, borderColor: colors.hairline, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: { alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
}));
