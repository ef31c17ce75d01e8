import {
  getNextTimestamp,
  resolveStudyMoment,
  SETTINGS_KEY,
  type Language,
  type LogAction,
  type LogEntry,
  type RecordKind,
  type RecordValues,
  type StudyData,
  type StudyMoment,
  type StudySettings,
} from '@rootling/domain';
import type { Adapters } from '../interfaces';
import { Observable } from '../Observable';
import type { LocalState } from '../storage/format';
import type { RecordStore } from '../storage/RecordStore';

/** A new value for one record. A null `value` deletes it. `at` is when the learner acted, if that was earlier. */
export type Change = {
  [Kind in RecordKind]: {
    kind: Kind;
    key: string;
    value: RecordValues[Kind] | null;
    provisional?: boolean;
    at?: number;
  };
}[RecordKind];

export type Undo = () => void;

/** A new object after every change and every turn of the day. The maps in `data` are live, not copies. */
export interface StudySnapshot {
  data: StudyData;
  settings: StudySettings;
  isOnboarded: boolean;
  now: StudyMoment;
  todayLog: LogEntry[];
}

/** A learner's study data as the screens read it, and the one place where local changes are stamped. */
export class StudyStore {
  readonly snapshot: Observable<StudySnapshot>;

  constructor(
    readonly records: RecordStore,
    readonly device: Pick<Adapters, 'getMoment' | 'createId'>,
    private defaultSettings: StudySettings,
  ) {
    this.snapshot = new Observable(this.createSnapshot());
    records.commitCount.subscribe(() => this.snapshot.set(this.createSnapshot()));
  }

  get data(): StudyData {
    return this.snapshot.get().data;
  }

  getNow(): StudyMoment {
    return resolveStudyMoment(
      this.device.getMoment(),
      (studyDay) => this.records.tables.listDayLog(studyDay).length > 0,
    );
  }

  /** Publishes a new snapshot if the study day or the time zone has changed. */
  refreshTime(): void {
    const { studyDay, utcOffsetMinutes } = this.snapshot.get().now;
    const now = this.getNow();
    if (now.studyDay !== studyDay || now.utcOffsetMinutes !== utcOffsetMinutes)
      this.snapshot.set(this.createSnapshot());
  }

  createLogChange(wordId: string, action: LogAction, intervalDays: number, moment: StudyMoment): Change {
    return { kind: 'logEntry', key: this.device.createId(), value: { wordId, action, intervalDays, ...moment } };
  }

  /** Commits `changes` atomically. Undoing them is a later change of its own, so it also holds after a sync. */
  applyChanges(changes: readonly Change[], state?: Partial<LocalState>): Undo {
    const { tables } = this.records;
    const now = this.device.getMoment().at;
    const inverseChanges = changes.map(
      ({ kind, key }) => ({ kind, key, value: tables.getRecord({ kind, key })?.value ?? null }) as Change,
    );
    const records = changes.map(({ at = now, provisional = false, ...change }) => {
      const current = tables.getRecord(change);
      // Replacing an unsent deletion, the change must also replace what that deletion was meant to remove.
      const isReplacingDeletion = current?.isPending && current.value === null;
      return {
        ...change,
        provisional: provisional && !isReplacingDeletion,
        updatedAt: getNextTimestamp(current, at),
        changeId: this.device.createId(),
        isPending: true,
      };
    });
    this.records.commit({ records, state });
    return () => void this.applyChanges(inverseChanges);
  }

  /** Switches the language during onboarding, without saving settings yet. */
  previewLanguage(displayLang: Language): void {
    this.defaultSettings = { ...this.defaultSettings, displayLang };
    this.snapshot.set(this.createSnapshot());
  }

  updateSettings(changes: Partial<StudySettings>): void {
    const { settings, isOnboarded } = this.snapshot.get();
    // First choices must not replace settings that an account already has on the server.
    this.applyChanges([
      { kind: 'settings', key: SETTINGS_KEY, value: { ...settings, ...changes }, provisional: !isOnboarded },
    ]);
  }

  private createSnapshot(): StudySnapshot {
    const { tables } = this.records;
    const settings = tables.getValues('settings').get(SETTINGS_KEY);
    const now = this.getNow();
    return {
      data: {
        cards: tables.getValues('card'),
        knownWords: tables.getValues('knownWord'),
        savedWords: tables.getValues('savedWord'),
        log: tables.getValues('logEntry'),
        archivedTotals: tables.getValues('dayTotals'),
        attempts: tables.getValues('attempt'),
      },
      settings: settings ?? this.defaultSettings,
      isOnboarded: settings !== undefined,
      now,
      todayLog: tables.listDayLog(now.studyDay),
    };
  }
}
