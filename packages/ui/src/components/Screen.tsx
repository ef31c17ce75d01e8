import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../ThemeContext';
import { sizes, spacing } from '../tokens';

/** The height at the foot of the screen that content must stay clear of. Defaults to the safe area's inset. */
export const BottomInsetContext = createContext<number | undefined>(undefined);

function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomInsetContext) ?? insets.bottom;
}

function useContentStyle(): StyleProp<ViewStyle> {
  return [styles.column, styles.content, { paddingBottom: useBottomInset() + spacing.xl }];
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  hasGradient?: boolean;
  /** A `ScrollContent` or a `ListContent`. */
  children: ReactNode;
}

export function Screen({ header, footer, hasGradient, children }: ScreenProps): ReactElement {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.page, paddingTop: insets.top }]}
    >
      {hasGradient && <LinearGradient colors={[tones.action.fill, colors.page]} style={StyleSheet.absoluteFill} />}
      {header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
      <BottomInsetContext value={footer ? 0 : bottomInset}>{children}</BottomInsetContext>
      {footer ? (
        <View style={[styles.column, styles.footer, { paddingBottom: bottomInset + spacing.lg }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
  onContentSizeChange?: () => void;
}

export function ScrollContent(props: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}

/** A virtualised list that renders about one screen of rows at first. */
export function ListContent<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={3}
      style={styles.screen}
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center', paddingHorizontal: spacing.xl },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm, gap: spacing.md },
  content: { flexGrow: 1, paddingTop: spacing.xs, gap: spacing.md },
  footer: { paddingTop: spacing.sm, gap: spacing.sm },
});
