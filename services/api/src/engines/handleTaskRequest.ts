import { ApiError } from '@rootling/domain';
import type { TaskRequest, TaskResponse } from './enginePool';

interface EngineModule {
  default: (task: unknown) => unknown;
}

/** Runs in a worker thread. The first request loads the engine's module. */
export async function handleTaskRequest({ moduleUrl, task }: TaskRequest<unknown>): Promise<TaskResponse<unknown>> {
  const { default: handleTask } = (await import(moduleUrl)) as EngineModule;
  try {
    return { result: await handleTask(task) };
  } catch (error) {
    if (error instanceof ApiError) return { apiError: { code: error.code, message: error.message } };
    throw error;
  }
}
