import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../ThemeContext';
import { radii, shadows, sizes, spacing } from '../tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  tone?: 'action' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.anchor, { top: insets.top + 64 }]}>
          <Row
            role="alert"
            justify="space-between"
            style={[
              styles.toast,
              !toast.action && styles.passive,
              { backgroundColor: tones[toast.tone ?? 'action'].text },
            ]}
          >
            <Text variant="small" face="bold" color="onAction">
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={runAction}>
                <Text variant="small" face="bold" color="onAction" style={styles.action}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.contentWidth - 2 * spacing.xl,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  action: { textDecorationLine: 'underline', textAlign: 'right' },
});
