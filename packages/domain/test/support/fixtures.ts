import { loadCatalogue } from '@rootling/content';
import { attachSynonyms, Catalogue, resolveStudyMoment, type Card, type LogEntry, type StudyData } from '../../src';

export const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 200 };

export function createMoment(isoTime: string, utcOffsetMinutes = 0) {
  return resolveStudyMoment({ at: Date.parse(isoTime), utcOffsetMinutes }, () => false);
}

export const NOW = createMoment('2027-03-01T12:00:00Z');

export function createDueCard(wordId: string, fields: Partial<Card> = {}): Card {
  return {
    wordId,
    state: 'review',
    ease: 2.5,
    intervalDays: 4,
    due: NOW.at,
    dueDay: NOW.studyDay,
    reps: 1,
    lapses: 0,
    ...fields,
  };
}

export function createLogEntry(fields: Partial<LogEntry> = {}): LogEntry {
  return { wordId: 'inspect', action: 'good', intervalDays: 3, ...NOW, ...fields };
}

export function createStudyData({
  cards = [],
  known = [],
  saved = [],
}: { cards?: Card[]; known?: string[]; saved?: string[] } = {}): StudyData {
  return {
    cards: new Map(cards.map((card) => [card.wordId, card])),
    knownWords: new Map(known.map((wordId) => [wordId, { markedAt: NOW.at }])),
    savedWords: new Map(
      saved.map((wordId, index) => [wordId, { wordId, custom: wordId.includes(':'), note: '', addedAt: index }]),
    ),
    log: new Map(),
    archivedTotals: new Map(),
    attempts: new Map(),
  };
}

export function loadFullCatalogue() {
  const entries = attachSynonyms(loadCatalogue());
  return { entries, catalogue: new Catalogue(entries.words, entries.morphemes) };
}
