import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_PORT = process.env.PORT ?? '4400';
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? String(Number(SERVER_PORT) + 1);
export const API_URL = `http://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The browser, the accounts and the test process share this time zone, so that they agree on today. */
export const TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** In order of preference. The headless shell opens no browser interface, and uses about half the CPU time. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];
const PATH_DIRECTORIES = (process.env.PATH ?? '').split(path.delimiter);

/** `CHROMIUM_PATH`, or Chromium on `PATH`. Undefined selects Playwright's own download. */
export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_NAMES.flatMap((name) => PATH_DIRECTORIES.map((directory) => path.join(directory, name))).find(
    (file) => existsSync(file),
  );
