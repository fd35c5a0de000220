import { DrizzleQueryError } from 'drizzle-orm';

const FOREIGN_KEY_VIOLATION = '23503';
const SERIALIZATION_FAILURE = '40001';
const UNIQUE_VIOLATION = '23505';

/** Socket errors, SQLSTATE classes 08 (connection) and 57P (shutdown, start-up), too many connections, and a lock timeout. */
const UNAVAILABLE_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|57P0.|53300|55P03)$/;
/** pg reports these conditions without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

function getDriverError(error: unknown): { code?: string; message?: string } {
  return (error instanceof DrizzleQueryError ? error.cause : error) ?? {};
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getDriverError(error).code === FOREIGN_KEY_VIOLATION;
}

export function isUniqueViolation(error: unknown): boolean {
  return getDriverError(error).code === UNIQUE_VIOLATION;
}

export function isSerializationFailure(error: unknown): boolean {
  return getDriverError(error).code === SERIALIZATION_FAILURE;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', message = '' } = getDriverError(error);
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message);
}
