import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Problem, RateLimitProblem } from '../problems/index.js';
import { reportProblem } from '../problems/problemDetails.js';

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new Problem('not_found', `no operation matches ${request.method} ${request.path}`);
};

export function createProblemHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express recognizes error handlers by their four parameters.
  return (error, _request, response, _next) => {
    const problem = reportProblem(error, logger);
    if (response.headersSent) return response.destroy();
    if (error instanceof RateLimitProblem) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(problem.status).type('application/problem+json').json(problem);
  };
}
