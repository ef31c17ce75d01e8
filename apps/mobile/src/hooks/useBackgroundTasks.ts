import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { loadLocale } from '../locales';
import { runAfterPaint } from './runAfterPaint';
import { useForegroundEffect } from './useForegroundEffect';
import { useObservable } from './useObservable';
import { useStudySettings, useStudyStore } from './useStudy';

const DAY_CHECK_INTERVAL_MS = 10_000;

function useDisplayLanguage(): void {
  const { i18n } = useTranslation();
  const { library, isOnline } = useServices();
  const { displayLang } = useStudySettings();
  const hasConnection = useObservable(isOnline);

  useEffect(() => runAfterPaint(() => void library.loadContent(displayLang)), [library, displayLang]);

  // A browser cannot fetch a locale while offline, so this runs again when the connection returns.
  useEffect(() => {
    let isCurrent = true;
    loadLocale(i18n, displayLang).then(
      () => isCurrent && void i18n.changeLanguage(displayLang),
      () => undefined,
    );
    return () => void (isCurrent = false);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `i18n` is a new wrapper after each language change.
  }, [displayLang, hasConnection]);

  // Screen readers and the choice between Chinese and Japanese glyphs depend on the page's language.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
  }, [i18n.language]);
}

function useDayChange(): void {
  const store = useStudyStore();
  useForegroundEffect(() => store.refreshTime());
  useEffect(() => {
    const timer = setInterval(() => store.refreshTime(), DAY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store]);
}

function useServerRefresh(): void {
  const { account, library, isOnline, subscribeToConnection } = useServices();
  const hasConnection = useObservable(isOnline);
  const hasContent = useObservable(library.content) !== undefined;

  useEffect(() => subscribeToConnection((value) => isOnline.set(value)), [subscribeToConnection, isOnline]);
  useForegroundEffect(() => void Promise.all([account.refreshAccount(), library.refreshContent()]));
  // Waiting for the content keeps the network code from delaying Learn at launch.
  useEffect(() => {
    if (hasConnection && hasContent) void Promise.all([account.refreshAccount(), library.refreshContent()]);
  }, [account, library, hasConnection, hasContent]);
}

function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { reminders, preferences } = useServices();
  const { reminderHour } = useObservable(preferences);
  useEffect(() => {
    const reminder =
      reminderHour === null ? undefined : { hour: reminderHour, title: t('reminder.title'), body: t('reminder.body') };
    // Scheduling fails when permission has been withdrawn, which Settings shows.
    reminders?.setReminder(reminder).catch(() => undefined);
  }, [reminders, reminderHour, t]);
}

/** Keeps the language, the study day, sync and the reminder up to date, whichever screen is showing. */
export function useBackgroundTasks(): void {
  useDisplayLanguage();
  useDayChange();
  useServerRefresh();
  useReminderSchedule();
}
