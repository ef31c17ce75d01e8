import { ApiError, getStudyDayDate } from '@rootling/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export interface Formatters {
  formatNumber: (value: number) => string;
  /** With its sign: "+16". */
  formatChange: (value: number) => string;
  formatPercent: (share: number) => string;
  /** In the device's time zone. */
  formatTime: (at: number, options?: Intl.DateTimeFormatOptions) => string;
  formatStudyDay: (studyDay: number, options: Intl.DateTimeFormatOptions) => string;
  /** "Due today", "Tomorrow" or "In 3 days". */
  formatDueIn: (dayCount: number) => string;
  /** A sentence on when the next card falls due. `nextDueDay` is undefined when there is no card. */
  formatNextReview: (nextDueDay: number | undefined, today: number) => string;
  formatError: (error: unknown) => string;
}

// Creating an Intl formatter is slow, above all on Android.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(language: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = language + JSON.stringify(options);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  dateFormats.set(key, format);
  return format;
}

export function useFormat(): Formatters {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
      formatNumber: (value) => value.toLocaleString(language),
      formatChange: (value) => (value > 0 ? '+' : '') + value.toLocaleString(language),
      formatTime: (at, options) =>
        new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit', ...options }).format(at),
      formatPercent: (share) => share.toLocaleString(language, { style: 'percent' }),
      formatStudyDay: (studyDay, options) => getDateFormat(language, options).format(getStudyDayDate(studyDay)),
      formatDueIn(dayCount) {
        if (dayCount <= 0) return t('due.today');
        return dayCount === 1 ? t('due.tomorrow') : t('due.inDays', { count: dayCount });
      },
      formatNextReview(nextDueDay, today) {
        if (nextDueDay === undefined) return t('review.noCards');
        return nextDueDay - today <= 1
          ? t('review.nextTomorrow')
          : t('review.nextInDays', { count: nextDueDay - today });
      },
      formatError: (error) => t(`errors.${error instanceof ApiError ? error.code : 'internal'}`),
    }),
    [t, language],
  );
}
