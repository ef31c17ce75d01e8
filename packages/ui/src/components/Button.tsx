import type { ReactElement } from 'react';
import { createThemedStyles } from '../ThemeContext';
import { radii, sizes, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: IconName;
  isCompact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isCompact,
  isFlexible,
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = kind === 'primary' || kind === 'danger' ? 'onAction' : 'action';
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[kind],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <Spinner label={label} color={color} />
      ) : (
        <>
          {icon && <Icon name={icon} size={20} color={color} />}
          <Text variant={isCompact ? 'small' : 'body'} face="bold" color={color} isCentered>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: tones.action.text },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: tones.action.border },
  danger: { backgroundColor: tones.danger.text },
  text: { minHeight: sizes.touchTarget },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  flexible: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
}));
