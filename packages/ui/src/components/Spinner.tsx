import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../ThemeContext';
import { getForegroundColor, type ForegroundColor } from '../themes';

interface SpinnerProps {
  label: string;
  color?: ForegroundColor;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'action', size }: SpinnerProps): ReactElement {
  const theme = useTheme();
  return <ActivityIndicator aria-label={label} color={getForegroundColor(theme, color)} size={size} />;
}
