import { ApiError, ERROR_STATUSES, type ErrorCode } from '@rootling/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { RateLimitError } from '../models/rateLimits';

/** Socket errors, and PostgreSQL's classes for a lost connection (08), too few resources (53) and a shutdown (57P). */
const UNAVAILABLE_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_|EHOST|ENET|08|53|57P)/;
/** pg's own connection errors have no code. */
const UNAVAILABLE_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)/;

function describeError(error: unknown): { code: ErrorCode; message: string } {
  if (error instanceof ApiError && error.code !== 'offline') return { code: error.code, message: error.message };
  if (error instanceof Error) {
    // Express sets `status` on errors in the request itself, such as a malformed percent-encoding.
    if ('status' in error && Number(error.status) < 500) return { code: 'invalid_input', message: error.message };
    if (
      UNAVAILABLE_ERROR_MESSAGE.test(error.message) ||
      ('code' in error && UNAVAILABLE_ERROR_CODE.test(String(error.code)))
    )
      return { code: 'unavailable', message: 'The database is unreachable' };
  }
  return { code: 'internal', message: 'Internal server error' };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const body = describeError(error);
    const status = ERROR_STATUSES[body.code];
    if (status >= 500)
      logger.error({ err: error instanceof ApiError ? (error.cause ?? error.message) : error }, 'request failed');
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(status).json(body);
  };
}
