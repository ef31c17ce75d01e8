import { sumDayTotals, type DayTotals } from '@rootling/domain';
import type { LocalRecord } from './format';
import type { RecordStore } from './RecordStore';

const MAX_LOG_ENTRIES = 20_000;

/** Totals of trimmed entries stay on this device: another device derives its own from the server's full log. */
const LOCAL_TOTALS_PREFIX = 'local:';

export function isLocalTotals({ kind, key }: LocalRecord): boolean {
  return kind === 'dayTotals' && key.startsWith(LOCAL_TOTALS_PREFIX);
}

function createLocalTotalsRecord(value: DayTotals): LocalRecord {
  return {
    kind: 'dayTotals',
    key: LOCAL_TOTALS_PREFIX + value.studyDay,
    value,
    updatedAt: 0,
    changeId: '',
    provisional: false,
    isPending: false,
  };
}

/** Folds the entries beyond the latest `MAX_LOG_ENTRIES` into daily totals. An account's leave only once synced. */
export function trimLog(records: RecordStore, owner: 'guest' | 'account'): void {
  if (records.tables.getValues('logEntry').size <= MAX_LOG_ENTRIES) return;
  const removals = records.tables
    .listRecords('logEntry')
    .sort((first, second) => (second.value?.at ?? 0) - (first.value?.at ?? 0))
    .slice(MAX_LOG_ENTRIES)
    .filter((record) => owner === 'guest' || !record.isPending);
  if (removals.length === 0) return;

  const entries = removals.flatMap((record) => record.value ?? []);
  const studyDays = [...new Set(entries.map((entry) => entry.studyDay))];
  const earlierTotals = studyDays.flatMap(
    (studyDay) => records.tables.getValues('dayTotals').get(LOCAL_TOTALS_PREFIX + studyDay) ?? [],
  );
  records.commit({
    removals,
    records: [...sumDayTotals(entries, earlierTotals).values()].map(createLocalTotalsRecord),
  });
}
