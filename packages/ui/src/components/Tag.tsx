import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../ThemeContext';
import type { Tone } from '../themes';
import { radii, spacing } from '../tokens';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'action' }: TagProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      <Text variant="caption" face="bold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radii.tag, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, maxWidth: '100%' },
});
