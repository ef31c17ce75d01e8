import { DAY_MS } from '@rootling/domain';
import { trimLog } from '../../src/services/storage/trimLog';
import type { StudyStore } from '../../src/services/study/StudyStore';
import { putCards } from './TestDevice';

/** Gives each word a card, a tenth of them due, and logs `reviewsPerDay` reviews and a quiz on each of `dayCount` past days. */
export function createLongHistory(store: StudyStore, wordIds: string[], dayCount: number, reviewsPerDay: number) {
  const now = store.getNow();
  putCards(
    store,
    wordIds.map((wordId, index) => ({
      wordId,
      ease: 2.35,
      intervalDays: 120,
      reps: 12,
      dueDay: now.studyDay + (index % 10) * 3,
    })),
  );
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    const moment = {
      at: now.at - daysAgo * DAY_MS,
      studyDay: now.studyDay - daysAgo,
      utcOffsetMinutes: now.utcOffsetMinutes,
    };
    const reviews = Array.from({ length: reviewsPerDay }, (_value, index) =>
      store.createLogChange(
        wordIds[(daysAgo * reviewsPerDay + index) % wordIds.length] ?? '',
        index % 8 === 0 ? 'again' : 'good',
        120,
        moment,
      ),
    );
    store.applyChanges([
      ...reviews,
      {
        kind: 'attempt',
        key: store.device.createId(),
        value: { kind: 'vocab', topic: '', items: 10, correct: 8, at: moment.at },
      },
    ]);
    if (daysAgo % 100 === 1) trimLog(store.records, 'guest');
  }
}
