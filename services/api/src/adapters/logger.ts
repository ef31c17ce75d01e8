import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from '../config/settings';

/** Keeps only the stack, with email addresses masked: pg and nodemailer attach row values and recipients to errors. */
function serializeError(error: unknown): string {
  const description = error instanceof Error ? (error.stack ?? error.message) : String(error);
  return description.replace(/[^\s<>/]+@[^\s<>/]+/g, '[address]');
}

export function createLogger(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
