import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../themes';
import { radii, spacing } from '../tokens';
import { useToneStyle } from './OutlinedRow';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'action' }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, useToneStyle(tone)]}>
      <Text variant="caption" face="bold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radii.tag, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, maxWidth: '100%' },
});
