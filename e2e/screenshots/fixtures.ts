import type { Page } from '@playwright/test';
import path from 'node:path';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { runWithDevServer, SERVER_START_TIMEOUT_MS } from '../support/devServer';
import { ROOT_DIRECTORY, SERVER_PORT } from '../support/environment';
import { test as base, expect, signInAccount, type Account, type OpenApp } from '../support/fixtures';

export * from '../support/api';
export { expect, restartApp, setOffline } from '../support/fixtures';

/** A small Android phone and a large iPhone. */
const PHONES = [
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
] as const;

/** In a browser, react-native-safe-area-context reports new insets after a CSS transition of 50 ms. */
const INSET_DELAY_MS = 200;

type Phone = (typeof PHONES)[number];
type OpenArguments = Parameters<OpenApp>;

interface ScreenshotFixtures {
  /** Like `openApp`. A string is the first name of a demo account, such as `maya`. */
  openDemo: (account: string | Account | null, path?: string, options?: OpenArguments[2]) => Promise<Page>;
  /** Writes `screenshots/<area>/<name>-<width>.png` for each phone. Wait for the content first. */
  capture: (page: Page, name: string) => Promise<void>;
}

async function emulatePhone(page: Page, { width, height, insets }: Phone): Promise<void> {
  await page.setViewportSize({ width, height: height + 1 });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // An open sheet reads the insets only when it is resized, so the last pixel of the resize follows them.
  await page.waitForTimeout(INSET_DELAY_MS);
  await page.setViewportSize({ width, height });
}

/** Resolves when two consecutive screenshots are equal, or after `maxAttemptCount` for an endless animation. */
async function waitForStableFrame(page: Page, maxAttemptCount = 8): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let attempt = 0; attempt < maxAttemptCount; attempt++) {
    await page.waitForTimeout(150);
    const frame = await page.screenshot({ type: 'jpeg', quality: 40 });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

export const test = base.extend<ScreenshotFixtures, { demoServer: void }>({
  demoServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    ({}, use) => runWithDevServer(SERVER_PORT, ['--scratch', 'screenshots', '--await-pictures'], use),
    { scope: 'worker', auto: true, timeout: SERVER_START_TIMEOUT_MS },
  ],
  openDemo: ({ openApp }, use) =>
    use(async (account, deepLink, options) =>
      openApp(
        typeof account === 'string' ? await signInAccount(`${account}@example.com`) : account,
        deepLink,
        {
          storage: { [PREVIEW_STORAGE_KEYS.isDevMenuHidden]: 'true', ...options?.storage },
          preparePage: async (page) => {
            await emulatePhone(page, PHONES[0]);
            await options?.preparePage?.(page);
          },
        },
      ),
    ),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  capture: ({}, use, testInfo) =>
    use(async (page, name) => {
      const area = path.basename(testInfo.file, '.screens.ts');
      await expect(page.locator('#root, [role=main]').first()).toContainText(/\S/);
      for (const phone of PHONES) {
        await emulatePhone(page, phone);
        await waitForStableFrame(page);
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, 'screenshots', area, `${name}-${phone.width}.png`),
        });
      }
      await emulatePhone(page, PHONES[0]);
    }),
});
