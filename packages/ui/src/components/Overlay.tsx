import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../ThemeContext';

interface OverlayProps {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed, keyboard-avoiding layer behind a sheet or a dialog. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[{ flex: 1, backgroundColor: colors.backdrop }, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
