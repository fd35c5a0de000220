import type { Locator, Page } from '@playwright/test';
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

/** Bounds the wait for a stable frame, which a spinner or a playing video never reaches. */
const MAX_FRAME_COUNT = 12;

type Phone = (typeof PHONES)[number];
type OpenArguments = Parameters<OpenApp>;

interface CaptureOptions {
  /** Captures a skeleton. Otherwise the capture waits until none shows. */
  isLoading?: boolean;
  /** Scrolled to the center on each phone. */
  subject?: Locator;
}

interface ScreenshotFixtures {
  /** Like `openApp`. A string is the first name of a demo account, such as `maya`. */
  openDemo: (account: string | Account | null, path?: string, options?: OpenArguments[2]) => Promise<Page>;
  /** Writes `screenshots/<area>/<name>-<width>.png` for each phone. */
  capture: (page: Page, name: string, options?: CaptureOptions) => Promise<void>;
}

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Resolves when the page's CSS transitions have ended and the renders that they caused have run. */
function waitForIdlePage(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const transitions = document.getAnimations().filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
    await new Promise(requestAnimationFrame);
    // Runs after the pending tasks, such as React's. `requestIdleCallback` can stall on a page without new frames.
    await scheduler.postTask(() => {}, { priority: 'background' });
  });
}

/** Lazy images outside the viewport never load, so this covers only those inside it. */
async function waitForVisibleImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || top >= innerHeight || right <= 0 || left >= innerWidth;
    }),
  );
}

async function emulatePhone(page: Page, { width, height, insets }: Phone): Promise<void> {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // react-native-safe-area-context reports insets at the end of a CSS transition.
  await waitForIdlePage(page);
}

/** Resolves when two consecutive screenshots are equal, or after `MAX_FRAME_COUNT` screenshots. */
async function waitForStableFrame(page: Page): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    await waitForVisibleImages(page);
    await waitForIdlePage(page);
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
    use(async (page, name, { isLoading = false, subject } = {}) => {
      const area = path.basename(testInfo.file, '.screens.ts');
      await expect(page.locator('#root, [role=main]').first()).toContainText(/\S/);
      if (!isLoading) await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
      for (const phone of PHONES) {
        await emulatePhone(page, phone);
        await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await waitForStableFrame(page);
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, 'screenshots', area, `${name}-${phone.width}.png`),
        });
      }
      await emulatePhone(page, PHONES[0]);
    }),
});
