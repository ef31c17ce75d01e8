// Records are stored as arrays of cells, a third of the size of objects. This is what fits 20,000 cards and
// 20,000 log entries into a browser's 5 MB and Android's 6 MB. Cell order and enum indexes are part of the format.
import {
  ATTEMPT_KINDS,
  CARD_STATES,
  GOALS,
  LANGUAGES,
  LOG_ACTIONS,
  type RecordKind,
  type RecordValues,
} from '@rootling/domain';
import type { LocalRecord } from './format';

export type RecordRow = (string | number)[];

const PENDING_FLAG = 1;
const PROVISIONAL_FLAG = 2;

/** Reads a row's cells in order, and throws on a cell of the wrong type. */
class RowReader {
  private index = 0;

  constructor(private readonly cells: readonly unknown[]) {}

  get hasMoreCells(): boolean {
    return this.index < this.cells.length;
  }

  readString(): string {
    const cell = this.cells[this.index++];
    if (typeof cell !== 'string') throw new TypeError(`Cell ${this.index - 1} is not a string`);
    return cell;
  }

  readNumber(): number {
    const cell = this.cells[this.index++];
    if (typeof cell !== 'number') throw new TypeError(`Cell ${this.index - 1} is not a number`);
    return cell;
  }

  readEnum<Value>(values: readonly Value[]): Value {
    const value = values[this.readNumber()];
    if (value === undefined) throw new RangeError(`Cell ${this.index - 1} is not an index below ${values.length}`);
    return value;
  }
}

interface ValueCodec<Value> {
  encode: (value: Value) => RecordRow;
  decode: (row: RowReader, key: string) => Value;
}

const VALUE_CODECS: { [Kind in RecordKind]: ValueCodec<RecordValues[Kind]> } = {
  settings: {
    encode: (value) => [LANGUAGES.indexOf(value.displayLang), GOALS.indexOf(value.goal), value.level, value.dailyNew],
    decode: (row) => ({
      displayLang: row.readEnum(LANGUAGES),
      goal: row.readEnum(GOALS),
      level: row.readNumber(),
      dailyNew: row.readNumber(),
    }),
  },
  card: {
    encode: (card) => [
      CARD_STATES.indexOf(card.state),
      card.ease,
      card.intervalDays,
      card.due,
      card.dueDay,
      card.reps,
      card.lapses,
    ],
    decode: (row, wordId) => ({
      wordId,
      state: row.readEnum(CARD_STATES),
      ease: row.readNumber(),
      intervalDays: row.readNumber(),
      due: row.readNumber(),
      dueDay: row.readNumber(),
      reps: row.readNumber(),
      lapses: row.readNumber(),
    }),
  },
  knownWord: {
    encode: (word) => [word.markedAt],
    decode: (row) => ({ markedAt: row.readNumber() }),
  },
  savedWord: {
    encode: (word) => [Number(word.custom), word.note, word.addedAt],
    decode: (row, wordId) => ({
      wordId,
      custom: row.readNumber() === 1,
      note: row.readString(),
      addedAt: row.readNumber(),
    }),
  },
  logEntry: {
    encode: (entry) => [
      entry.wordId,
      LOG_ACTIONS.indexOf(entry.action),
      entry.intervalDays,
      entry.at,
      entry.studyDay,
      entry.utcOffsetMinutes,
    ],
    decode: (row) => ({
      wordId: row.readString(),
      action: row.readEnum(LOG_ACTIONS),
      intervalDays: row.readNumber(),
      at: row.readNumber(),
      studyDay: row.readNumber(),
      utcOffsetMinutes: row.readNumber(),
    }),
  },
  attempt: {
    encode: (value) => [ATTEMPT_KINDS.indexOf(value.kind), value.topic, value.items, value.correct, value.at],
    decode: (row) => ({
      kind: row.readEnum(ATTEMPT_KINDS),
      topic: row.readString(),
      items: row.readNumber(),
      correct: row.readNumber(),
      at: row.readNumber(),
    }),
  },
  dayTotals: {
    encode: (day) => [
      day.studyDay,
      day.utcOffsetMinutes,
      day.learnedCount,
      day.reviewCount,
      day.passCount,
      day.practiceCount,
    ],
    decode: (row) => ({
      studyDay: row.readNumber(),
      utcOffsetMinutes: row.readNumber(),
      learnedCount: row.readNumber(),
      reviewCount: row.readNumber(),
      passCount: row.readNumber(),
      practiceCount: row.readNumber(),
    }),
  },
};

function encodeValue<Kind extends RecordKind>(kind: Kind, value: RecordValues[Kind] | null): RecordRow {
  return value === null ? [] : VALUE_CODECS[kind].encode(value);
}

export function encodeRecord(record: LocalRecord): RecordRow {
  const flags = (record.isPending ? PENDING_FLAG : 0) | (record.provisional ? PROVISIONAL_FLAG : 0);
  // Only a pending change needs its id.
  return [
    record.key,
    flags,
    record.updatedAt,
    record.isPending ? record.changeId : '',
    ...encodeValue(record.kind, record.value),
  ];
}

export function decodeRecord(kind: RecordKind, cells: RecordRow): LocalRecord {
  const row = new RowReader(cells);
  const key = row.readString();
  const flags = row.readNumber();
  return {
    kind,
    key,
    isPending: (flags & PENDING_FLAG) !== 0,
    provisional: (flags & PROVISIONAL_FLAG) !== 0,
    updatedAt: row.readNumber(),
    changeId: row.readString(),
    value: row.hasMoreCells ? VALUE_CODECS[kind].decode(row, key) : null,
  } as LocalRecord;
}
