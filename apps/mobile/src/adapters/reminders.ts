import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminders } from '../services/interfaces';

const REMINDER_ID = 'daily-reminder';

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: 'Rootling',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const reminders: Reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async setReminder(reminder) {
    if (!reminder) return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title: reminder.title, body: reminder.body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: reminder.hour,
        minute: 0,
        channelId: REMINDER_ID,
      },
    });
  },
};
