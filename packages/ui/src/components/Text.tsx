import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { fontFaces } from '../fonts';
import { useTheme } from '../ThemeContext';
import { getForegroundColor, type ForegroundColor } from '../themes';
import { typeScale, type TextVariant } from '../tokens';

type FontFace = keyof typeof fontFaces;

export interface SpanProps extends NativeTextProps {
  color?: ForegroundColor;
  face?: FontFace;
}

export interface TextProps extends SpanProps {
  variant?: TextVariant;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', face, isCentered, style, ...props }: TextProps): ReactElement {
  const defaultFace = typeScale[variant].isBold ? 'bold' : 'regular';
  return (
    <Span
      color={color}
      face={face ?? defaultFace}
      style={[styles.text, variantStyles[variant], isCentered && styles.centered, style]}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}

/** A run inside a `Text`, which inherits whatever it does not set. */
export function Span({ color, face, style, ...props }: SpanProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      style={[face && faceStyles[face], color && { color: getForegroundColor(theme, color) }, style]}
      {...props}
    />
  );
}

export function SectionLabel({ color = 'neutral', ...props }: TextProps): ReactElement {
  return <Text variant="caption" face="bold" color={color} style={styles.sectionLabel} {...props} />;
}

const faceStyles = StyleSheet.create(fontFaces);
const variantStyles = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(
    Object.entries(typeScale).map(([variant, { fontSize, lineHeight }]) => [variant, { fontSize, lineHeight }]),
  ),
);
const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  sectionLabel: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
