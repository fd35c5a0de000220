import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL, which can hold search text or a media signature. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startedAt);
      logger.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}
