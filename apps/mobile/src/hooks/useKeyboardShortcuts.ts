import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Binds lower-case `KeyboardEvent.key` values while the screen is focused. It does nothing on a phone. */
export function useKeyboardShortcuts(actions: Record<string, (() => void) | undefined>): void {
  const navigation = useNavigation();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key.toLowerCase()];
    const isForOtherControl = event.target instanceof Element && event.target.closest('input, textarea, [role=dialog]');
    if (
      !action ||
      isForOtherControl ||
      event.repeat ||
      event.metaKey ||
      event.ctrlKey ||
      event.altKey ||
      !navigation.isFocused()
    )
      return;
    // Without this, the space bar would also press the focused button.
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener, { capture: true });
    return () => window.removeEventListener('keydown', listener, { capture: true });
  }, []);
}
