import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import type { Account } from './api';
import { API_URL, PREVIEW_URL } from './environment';

export * from './api';
export { expect };

/** Chromium itself logs each 4xx response and each request made offline; neither is the app's output. */
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

/** Warnings that libraries print in any browser, about native features that it lacks. */
const PREVIEW_WARNINGS = [
  /`useNativeDriver` is not supported/,
  /^could not find scrollable ref/,
  /\[Reanimated\] Reduced motion setting is enabled/,
  /\[expo-notifications\] Listening to push token changes/,
];

interface OpenOptions {
  /** Extra localStorage values, such as the state of a fake. */
  storage?: Record<string, string>;
  /** Runs before the app loads, for example to install a route or a clock. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/**
 * Opens the app in a new browser context, signed in as `account` (null for signed out), at the deep link
 * `path`.
 */
export type OpenApp = (account: Account | null, path?: string, options?: OpenOptions) => Promise<Page>;

function createStorageState(account: Account | null, storage: Record<string, string> = {}) {
  const values = {
    [PREVIEW_STORAGE_KEYS.apiUrl]: API_URL,
    // Tests share a server, so the banner would show the emails of other tests.
    [PREVIEW_STORAGE_KEYS.isEmailBannerHidden]: 'true',
    [PREVIEW_STORAGE_KEYS.credentials]: JSON.stringify(
      account && { accountId: account.id, ...account.tokens },
    ),
    ...storage,
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await use(async (account, path = '/', { storage, preparePage } = {}) => {
      const context = await browser.newContext({ storageState: createStorageState(account, storage) });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        const isExpected = [BROWSER_NETWORK_MESSAGE, ...PREVIEW_WARNINGS].some((pattern) =>
          pattern.test(message.text()),
        );
        if (isProblem && !isExpected) consoleProblems.push(message.text());
      });
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});

/** Switches airplane mode. */
export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}

/** Restarts the app, in airplane mode too: a phone loads its bundle without a network. */
export async function restartApp(page: Page): Promise<void> {
  // Chromium treats a fulfilled document as remote, so it needs this permission to reach the test server.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${PREVIEW_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.reload();
}
