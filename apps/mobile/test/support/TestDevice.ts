import { randomBytes } from 'node:crypto';
import { DAY_MS, DEFAULT_SETTINGS, type Card } from '@rootling/domain';
import { RecordStore } from '../../src/services/storage/RecordStore';
import { StudyStore } from '../../src/services/study/StudyStore';
import { MemoryStorage } from './MemoryStorage';

/** A device's storage and a clock that the test sets. */
export class TestDevice {
  storage = new MemoryStorage();
  time = Date.parse('2027-03-01T12:00:00Z');
  utcOffsetMinutes = 0;

  getMoment = () => ({ at: this.time, utcOffsetMinutes: this.utcOffsetMinutes });
  createId = () => randomBytes(8).toString('base64url').slice(0, 10);
  getDeviceLanguageTags = () => ['en-US'];

  advanceDays(dayCount: number) {
    this.time += dayCount * DAY_MS;
  }

  async openStore(ownerId = 'guest') {
    return new StudyStore(await RecordStore.open(this.storage, ownerId), this, DEFAULT_SETTINGS);
  }
}

/** Stores cards that are in review and due today, unless their fields say otherwise. */
export function putCards(store: StudyStore, cards: (Partial<Card> & { wordId: string })[]) {
  const { at, studyDay } = store.getNow();
  const defaults = {
    state: 'review',
    ease: 2.5,
    intervalDays: 4,
    due: at,
    dueDay: studyDay,
    reps: 1,
    lapses: 0,
  } as const;
  store.applyChanges(cards.map((card) => ({ kind: 'card', key: card.wordId, value: { ...defaults, ...card } })));
}
