import { randomUUID } from 'node:crypto';

export function createCardChange(wordId: string, { intervalDays = 4, ...version } = {}) {
  const value = {
    wordId,
    state: 'review',
    ease: 2.5,
    intervalDays,
    due: 1_800_000_000_000,
    dueDay: 20_833,
    reps: 1,
    lapses: 0,
  };
  return { kind: 'card', key: wordId, value, updatedAt: 1000, changeId: randomUUID(), provisional: false, ...version };
}
