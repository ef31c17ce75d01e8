import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../themes';
import { spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { useToneStyle } from './OutlinedRow';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that lead onward. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'action', children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View style={[styles.disc, useToneStyle(tone)]}>
        <Icon name={icon} size={44} color={tone} />
      </View>
      <Text variant="lead" face="bold" role="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="neutral" isCentered>
          {message}
        </Text>
      ) : null}
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  disc: { width: 96, height: 96, borderRadius: 48, alignItems: 'center', justifyContent: 'center' },
  actions: { marginTop: spacing.sm, minWidth: 220, maxWidth: '100%' },
});
