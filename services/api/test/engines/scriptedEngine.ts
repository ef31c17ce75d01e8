import { threadId } from 'node:worker_threads';
import { ApiError } from '@rootling/domain';
import { workerData } from 'piscina';

const COMMANDS = {
  getThreadId: (): number => threadId,
  getWorkerData: (): unknown => workerData,
  throwApiError(): never {
    throw new ApiError('invalid_audio', 'Scripted refusal.');
  },
  throwError(): never {
    throw new Error('Scripted failure.');
  },
  exitThread: (): never => process.exit(1),
  blockThread: (): string => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
};

export type Command = keyof typeof COMMANDS;

export default function runCommand(command: Command): unknown {
  return COMMANDS[command]();
}
