import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, which can hold a sign-in token or a learner's text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const route = request.route as { path: string } | undefined;
      const durationMs = Math.round(performance.now() - startedAt);
      logger.info({ method: request.method, route: route?.path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
