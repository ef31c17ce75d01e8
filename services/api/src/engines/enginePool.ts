import { ApiError } from '@rootling/domain';
import { Piscina } from 'piscina';

/** Lets the main thread win a contended core. Only Linux has a priority per thread rather than per process. */
const WORKER_NICE_INCREMENT = process.platform === 'linux' ? 10 : 0;

export interface EnginePoolOptions {
  /** A module whose default export takes a task and returns its result. Both are structured-cloned. */
  moduleUrl: URL;
  /** Counted from `runTask`, so it includes the wait in the queue and the worker's start. */
  timeoutMs: number;
  /** The number of tasks that may wait while every worker is occupied. */
  maxQueueLength: number;
  /** Each worker loads its own copy of the engine. Defaults to 1. */
  workerCount?: number;
  /** The module reads it as `workerData` from 'piscina'. */
  workerData?: unknown;
}

export interface EnginePool<Task, Result> {
  /** Rejects with the `ApiError` codes `busy` and `timeout`, or with the error that the module threw. */
  runTask(task: Task): Promise<Result>;
  /** Terminates the workers and rejects the unfinished tasks. */
  close(): Promise<void>;
}

export interface TaskRequest<Task> {
  moduleUrl: string;
  task: Task;
}

/** Structured cloning drops an error's class and `code`, so an `ApiError` crosses threads as data. */
export type TaskResponse<Result> = { result: Result } | { apiError: Pick<ApiError, 'code' | 'message'> };

export function createEnginePool<Task, Result>(options: EnginePoolOptions): EnginePool<Task, Result> {
  const { moduleUrl, timeoutMs, maxQueueLength, workerCount = 1, workerData } = options;
  let workers: Piscina<TaskRequest<Task>, TaskResponse<Result>> | undefined;
  // Piscina's own `maxQueue` does not count tasks that have an abort signal.
  let unfinishedTaskCount = 0;
  let isClosed = false;

  return {
    async runTask(task) {
      if (isClosed) throw new ApiError('unavailable', 'The engine pool is closed.');
      if (unfinishedTaskCount >= workerCount + maxQueueLength) {
        throw new ApiError('busy', `The engine's queue is full (maxQueueLength ${maxQueueLength}).`);
      }
      workers ??= startWorkers(workerCount, workerData);

      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), timeoutMs);
      unfinishedTaskCount++;
      try {
        const response = await workers.run({ moduleUrl: moduleUrl.href, task }, { signal: deadline.signal });
        if ('apiError' in response) throw new ApiError(response.apiError.code, response.apiError.message);
        return response.result;
      } catch (error) {
        if (deadline.signal.aborted) throw new ApiError('timeout', `The task did not finish within ${timeoutMs} ms.`);
        throw error;
      } finally {
        unfinishedTaskCount--;
        clearTimeout(timer);
      }
    },

    async close() {
      isClosed = true;
      await workers?.destroy();
    },
  };
}

function startWorkers<Request, Response>(workerCount: number, workerData: unknown): Piscina<Request, Response> {
  const workers = new Piscina<Request, Response>({
    filename: new URL('./workerEntry.mjs', import.meta.url).href,
    // Piscina replaces a crashed or aborted worker only up to `minThreads`.
    minThreads: workerCount,
    maxThreads: workerCount,
    stricterFIFO: true,
    niceIncrement: WORKER_NICE_INCREMENT,
    // The default blocks an idle worker's event loop, which would delay its finalizers and its child threads' events.
    atomics: 'disabled',
    // An inherited `--import tsx` would be resolved again, against the current working directory.
    execArgv: [],
    workerData,
  });
  // Emitted when an idle worker crashes. Without a listener, the event would end the process.
  workers.on('error', (error: Error) => process.emitWarning(error));
  return workers;
}
