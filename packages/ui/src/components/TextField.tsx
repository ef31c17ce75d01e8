import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fontFaces } from '../fonts';
import { createThemedStyles, useTheme } from '../ThemeContext';
import { radii, sizes, spacing, typeScale } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** With an icon, the label is shown as the placeholder instead of above the field. */
  icon?: IconName;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
}

/** For text that the keyboard must not change: spellings, handles, addresses. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

export function TextField({ label, icon, error, hint, trailing, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!icon && (
        <Text variant="small" face="bold" color="neutral">
          {label}
        </Text>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="neutral" />}
        <TextInput
          aria-label={label}
          placeholder={icon ? label : undefined}
          placeholderTextColor={theme.colors.outline}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </Row>
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="neutral" aria-live="polite">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: tones.action.border, boxShadow: `0 0 0 1px ${tones.action.border}` },
  invalid: { borderColor: tones.danger.border },
  // The frame shows the focus, so the browser's own ring is turned off.
  input: {
    ...fontFaces.regular,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 120, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
