import { STATUS_CODES } from 'node:http';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../db/errors.js';
import { Problem, type ProblemCode, STATUS_BY_PROBLEM_CODE } from './index.js';

export const problemDetailsSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_PROBLEM_CODE) as ProblemCode[]).meta({ id: 'ProblemCode' }),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'ProblemDetails', description: 'RFC 9457 problem details.' });

/** Express and its body parser mark malformed requests with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), type: z.string().optional() });

function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (isForeignKeyViolation(error)) return new Problem('not_found', 'a referenced resource does not exist');
  if (isDatabaseUnavailable(error)) return new Problem('service_unavailable', 'the database is unavailable');
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413)
    return new Problem('request_too_large', 'the request body exceeds the size limit');
  if (clientError)
    return new Problem(
      'invalid_request',
      `the request is malformed: ${clientError.type ?? clientError.status}`,
    );
  return new Problem('internal_error', 'unexpected error; see the server log');
}

/** Converts any thrown value into a client-safe problem, and logs it if it is a server error. */
export function reportProblem(error: unknown, logger: Logger): z.infer<typeof problemDetailsSchema> {
  const { code, message, fieldErrors } = toProblem(error);
  const status = STATUS_BY_PROBLEM_CODE[code];
  if (status >= 500) logger.error({ err: error }, 'operation failed');
  return { title: STATUS_CODES[status] ?? code, status, code, detail: message, errors: fieldErrors };
}
