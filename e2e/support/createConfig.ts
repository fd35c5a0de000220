import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { SERVER_DIRECTORY, SERVER_START_TIMEOUT_MS } from './devServer';
import {
  CHROMIUM_PATH,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_PORT,
  TIMEZONE,
} from './environment';

// Playwright sets FORCE_COLOR in its child processes, and Node warns when NO_COLOR is also set.
delete process.env.NO_COLOR;

function createServerConfig(serverArguments: string) {
  return {
    command: `node --import tsx dev/main.ts ${serverArguments}`,
    cwd: SERVER_DIRECTORY,
    env: { PORT: SERVER_PORT },
    port: Number(SERVER_PORT),
    timeout: SERVER_START_TIMEOUT_MS,
  };
}

/** Serves a static export of the preview, and runs the dev server unless `serverArguments` is null. */
export function createConfig(serverArguments: string | null, overrides: PlaywrightTestConfig) {
  return defineConfig(
    {
      // Tests share one database, including the cohorts' capacity.
      workers: 1,
      forbidOnly: Boolean(process.env.CI),
      timeout: 90_000,
      expect: { timeout: 15_000 },
      reporter: 'list',
      outputDir: `${ROOT_DIRECTORY}/test-results`,
      use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: TIMEZONE,
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: { executablePath: CHROMIUM_PATH },
      },
      webServer: [
        {
          command: 'node e2e/support/servePreview.js',
          cwd: ROOT_DIRECTORY,
          env: { PREVIEW_PORT },
          port: Number(PREVIEW_PORT),
          timeout: 600_000,
        },
        ...(serverArguments === null ? [] : [createServerConfig(serverArguments)]),
      ],
    },
    overrides,
  );
}
