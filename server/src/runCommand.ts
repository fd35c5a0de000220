import { config as loadEnvironmentFile } from 'dotenv';
import { StartupError } from './config.js';
import { isDatabaseUnavailable } from './db/errors.js';
import { Problem } from './problems/index.js';

/** SQLSTATE class 28 (authorization), 3D000 (unknown database), and an unknown host. */
const REJECTED_CONNECTION_PATTERN = /^(28...|3D000|ENOTFOUND|EAI_AGAIN)$/;

function describeExpectedFailure(error: NodeJS.ErrnoException): string | undefined {
  if (error instanceof StartupError || error instanceof Problem) return error.message;
  if (error.syscall === 'listen') return `Cannot listen on HOST and PORT: ${error.message}`;
  if (isDatabaseUnavailable(error) || REJECTED_CONNECTION_PATTERN.test(error.code ?? '')) {
    return `Cannot connect to PostgreSQL (${error.message || error.code}). Check that it is running and that DATABASE_URL is correct.`;
  }
  return undefined;
}

/** Runs an entry point with `.env` loaded. A failure that the operator can fix prints as one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  loadEnvironmentFile({ path: new URL('../.env', import.meta.url), quiet: true });
  try {
    await command();
  } catch (error) {
    console.error((error instanceof Error && describeExpectedFailure(error)) || error);
    process.exit(1);
  }
}
