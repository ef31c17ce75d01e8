import { ApiError } from '@rootling/domain';
import type { Unsubscribe } from '../interfaces';
import { Observable } from '../Observable';
import type { RecordStore } from '../storage/RecordStore';
import { syncRecords, type SendSyncRequest } from './syncRecords';

const CHANGE_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 120_000;

export type SyncStatus =
  { state: 'synced' | 'waiting' | 'syncing' | 'offline' | 'refused' } | { state: 'failed'; error: unknown };

/** Decides when an account syncs: soon after a change, on request, and with a growing delay after a failure. */
export class SyncScheduler {
  readonly status = new Observable<SyncStatus>({ state: 'waiting' });
  private readonly unsubscribe: Unsubscribe;
  private runningSync: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(
    private readonly records: RecordStore,
    private readonly sendRequest: SendSyncRequest,
  ) {
    this.unsubscribe = records.commitCount.subscribe(() => {
      if (this.runningSync || this.timer || records.tables.pendingRecords.size === 0) return;
      this.status.set({ state: 'waiting' });
      this.scheduleSync(CHANGE_DELAY_MS);
    });
  }

  /** Never rejects: the outcome is in `status`. A call during a sync joins that sync. */
  syncNow(sendRequest = this.sendRequest): Promise<void> {
    this.runningSync ??= this.runSync(sendRequest).finally(() => (this.runningSync = undefined));
    return this.runningSync;
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    clearTimeout(this.timer);
  }

  private scheduleSync(delayMs: number): void {
    if (!this.isStopped) this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private async runSync(sendRequest: SendSyncRequest): Promise<void> {
    if (this.isStopped) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.status.set({ state: 'syncing' });
    try {
      const { refusedCount } = await syncRecords(this.records, sendRequest);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      this.status.set({ state: refusedCount > 0 ? 'refused' : 'synced' });
    } catch (error) {
      this.status.set(
        error instanceof ApiError && error.code === 'offline' ? { state: 'offline' } : { state: 'failed', error },
      );
      this.scheduleSync(this.retryDelayMs);
      this.retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, this.retryDelayMs * 2);
    }
  }
}
