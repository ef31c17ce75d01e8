import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../ThemeContext';
import { radii, sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, closeLabel, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onClose} style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <View style={styles.sheet}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <IconButton icon="close" kind="plain" label={closeLabel} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingLeft: spacing.xl, padding: spacing.sm },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, gap: spacing.md },
}));
