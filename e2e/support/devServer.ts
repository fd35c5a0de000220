import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './environment';

export const SERVER_DIRECTORY = `${ROOT_DIRECTORY}/server`;
export const SERVER_START_TIMEOUT_MS = 300_000;

/** Runs a dev server on `port` until the promise that `runTests` returns has settled. */
export async function runWithDevServer(
  port: string,
  serverArguments: string[],
  runTests: () => Promise<void>,
): Promise<void> {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', ...serverArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(server, 'exit');
  try {
    await expect(() => fetch(`http://localhost:${port}/health`)).toPass({
      timeout: SERVER_START_TIMEOUT_MS,
      intervals: [250],
    });
    await runTests();
  } finally {
    server.kill();
    await exit;
  }
}
