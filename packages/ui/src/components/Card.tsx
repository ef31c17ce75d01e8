import type { ReactElement } from 'react';
import { createThemedStyles } from '../ThemeContext';
import type { Tone } from '../themes';
import { radii, shadows, spacing } from '../tokens';
import { Column, type LayoutProps } from './Layout';
import { useToneStyle } from './OutlinedRow';

interface CardProps extends LayoutProps {
  kind?: 'raised' | 'study' | 'inset';
  /** Fills the card with a tone instead of the surface colour. */
  tone?: Tone;
}

export function Card({ kind = 'raised', tone, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <Column style={[styles[kind], useToneStyle(tone), style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  raised: { backgroundColor: colors.card, borderRadius: radii.card, padding: spacing.lg, boxShadow: shadows.card },
  study: {
    backgroundColor: colors.card,
    borderRadius: radii.studyCard,
    padding: spacing.xl,
    boxShadow: shadows.studyCard,
  },
  inset: { backgroundColor: colors.inset, borderRadius: radii.row, padding: spacing.md },
}));
