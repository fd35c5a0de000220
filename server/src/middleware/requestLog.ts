import type { RequestHandler, Response } from 'express';
import type { Logger } from 'pino';

export function excludeFromRequestLog(response: Response): void {
  response.locals.isUnlogged = true;
}

/** Logs the route's pattern, never the URL, which can hold search text or a media signature. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      if (response.locals.isUnlogged) return;
      const durationMs = Math.round(performance.now() - startedAt);
      logger.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}
