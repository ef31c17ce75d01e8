import { ApiError } from '@rootling/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createEnginePool, type EnginePool } from '../../src/engines/enginePool';
import type { Command } from './scriptedEngine';

const TIMEOUT_MS = 30_000;

let pool: EnginePool<Command, unknown>;

beforeEach(() => {
  pool = createEnginePool({
    moduleUrl: new URL('./scriptedEngine.ts', import.meta.url),
    timeoutMs: TIMEOUT_MS,
    maxQueueLength: 1,
    workerData: 'settings',
  });
});

afterEach(async () => {
  vi.useRealTimers();
  await pool.close();
});

test('passes workerData to the module', async () => {
  expect(await pool.runTask('getWorkerData')).toBe('settings');
});

test('rethrows an ApiError with its class and code', async () => {
  const task = pool.runTask('throwApiError');

  await expect(task).rejects.toBeInstanceOf(ApiError);
  await expect(task).rejects.toMatchObject({ code: 'invalid_audio', message: 'Scripted refusal.' });
});

test('keeps the worker after a task throws', async () => {
  const threadId = await pool.runTask('getThreadId');

  await expect(pool.runTask('throwError')).rejects.toThrow('Scripted failure.');

  expect(await pool.runTask('getThreadId')).toBe(threadId);
});

test('rejects only the task that exceeds the queue as busy', async () => {
  const outcomes = await Promise.allSettled(Array.from({ length: 3 }, () => pool.runTask('getThreadId')));

  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }, { reason: { code: 'busy' } }]);
});

test('replaces the worker of a task that times out', async () => {
  const threadId = await pool.runTask('getThreadId');
  vi.useFakeTimers();

  const blockedTask = pool.runTask('blockThread');
  vi.advanceTimersByTime(TIMEOUT_MS);

  await expect(blockedTask).rejects.toMatchObject({ code: 'timeout' });
  expect(await pool.runTask('getThreadId')).not.toBe(threadId);
});

test('runs a queued task on a new worker after a crash', async () => {
  const outcomes = await Promise.allSettled([pool.runTask('exitThread'), pool.runTask('getWorkerData')]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'settings' }]);
});

test('refuses tasks after it is closed', async () => {
  await pool.close();

  await expect(pool.runTask('getThreadId')).rejects.toMatchObject({ code: 'unavailable' });
});
