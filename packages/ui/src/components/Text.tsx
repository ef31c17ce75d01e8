import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontFaces } from '../fonts';
import { createStylesByKey, createThemedStyles } from '../ThemeContext';
import type { ForegroundColor } from '../themes';
import { typeScale, type TextVariant } from '../tokens';

export interface SpanProps extends NativeTextProps {
  color?: ForegroundColor;
  face?: keyof typeof fontFaces;
}

export interface TextProps extends SpanProps {
  variant?: TextVariant;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', face, isCentered, style, ...props }: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      style={[
        styles.text,
        variantStyles[variant],
        face && faceStyles[face],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}

/** A run inside a `Text`, which inherits whatever it does not set. */
export function Span({ color, face, style, ...props }: SpanProps): ReactElement {
  const colorStyles = useColorStyles();
  return <NativeText style={[face && faceStyles[face], color && colorStyles[color], style]} {...props} />;
}

export function SectionLabel({ color = 'neutral', ...props }: TextProps): ReactElement {
  return <Text variant="caption" face="bold" color={color} style={styles.sectionLabel} {...props} />;
}

const useColorStyles = createThemedStyles(({ colors, tones }) => ({
  ...createStylesByKey(tones, ({ text }) => ({ color: text })),
  text: { color: colors.text },
  onAction: { color: colors.onAction },
}));
const faceStyles = StyleSheet.create(fontFaces);
const variantStyles = createStylesByKey(typeScale, ({ isBold, ...metrics }) => ({
  ...metrics,
  ...(isBold ? fontFaces.bold : fontFaces.regular),
}));
const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  sectionLabel: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
