import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question with two answers, open for as long as it is rendered. */
export function Dialog({ title, message, confirmButton, cancelLabel, onCancel, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onCancel} style={{ paddingTop: insets.top }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <Card kind="study" style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="neutral">{message}</Text>
          {children}
          <Button {...confirmButton} />
          <Button kind="text" label={cancelLabel} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 400 },
});
