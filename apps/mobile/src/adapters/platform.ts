import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { PlatformAdapters } from '../services/interfaces';
import { appleSignIn } from './appleSignIn';
import { reminders } from './reminders';

const HAPTIC_PLAYERS = {
  tap: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when building for iOS or Android');
  return apiUrl;
}

export const platformAdapters: PlatformAdapters = {
  reminders,
  appleSignIn: Platform.OS === 'ios' ? appleSignIn : undefined,
  openSystemSettings: () => void Linking.openSettings(),
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),

  async exportCsvFile(name, content) {
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  documentCache: {
    async readDocument(name) {
      const file = new File(Paths.document, name);
      return file.exists ? await file.text() : undefined;
    },
    writeDocument: (name, content) => Promise.resolve(new File(Paths.document, name).write(content)),
  },
};
