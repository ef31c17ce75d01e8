import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../ThemeContext';
import type { Tone } from '../themes';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, max, tone }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const percentage = max > 0 ? Math.round(100 * Math.min(1, value / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }, tone && { backgroundColor: tones[tone].border }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: 3, backgroundColor: colors.accent },
}));
