import { Card, Column, Row, spacing, Text, useIsNarrow, type Tone } from '@rootling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from './Avatar';

interface UserRowProps {
  handle: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  trailing: ReactNode;
}

export function UserRow({ handle, detail, tone, leading, trailing }: UserRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card tone={tone} role="group" aria-label={handle} style={styles.card}>
      <Row>
        {leading}
        {!isNarrow && <Avatar handle={handle} />}
        <Column gap="none" isFlexible>
          <Text face="bold" numberOfLines={1}>
            {handle}
          </Text>
          {detail ? (
            <Text variant="caption" color="neutral">
              {detail}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
