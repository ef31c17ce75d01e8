import type { ReactElement } from 'react';
import { createThemedStyles } from '../ThemeContext';
import { shadows, sizes } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { raised: 'text', tinted: 'action', filled: 'onAction', plain: 'neutral' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  kind?: keyof typeof ICON_COLORS;
  isLarge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'raised',
  isLarge,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[kind], isLarge && styles.large, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={ICON_COLORS[kind]} size={isLarge ? 34 : 22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: sizes.disc / 2, alignItems: 'center' },
  large: { width: sizes.disc, height: sizes.disc },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
  tinted: { backgroundColor: tones.action.fill },
  filled: { backgroundColor: tones.action.text },
  plain: {},
  disabled: { opacity: 0.4 },
}));
