import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme } from '../ThemeContext';
import { getForegroundColor, type ForegroundColor } from '../themes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'action' }: IconProps): ReactElement {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={getForegroundColor(theme, color)} aria-hidden />;
}
