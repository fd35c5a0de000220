import type { Page } from '@playwright/test';

import { createMemberWithTarget, expect, test, type OpenApp } from './support/fixtures';

/** Lower than the sheet's content, like half of a split screen. */
const SPLIT_WINDOW = { width: 390, height: 320 };

async function openSheet(openApp: OpenApp): Promise<Page> {
  const { member } = await createMemberWithTarget();
  const page = await openApp(member);
  await page.getByRole('button', { name: 'Log food' }).click();
  await page.getByRole('button', { name: 'Enter macros' }).click();
  await expect.poll(() => measureSheet(page)).toMatchObject({ bottom: page.viewportSize()?.height });
  return page;
}

function measureSheet(page: Page) {
  return page.getByRole('dialog').evaluate((element) => {
    const { top, bottom } = element.getBoundingClientRect();
    return { top: Math.round(top), bottom: Math.round(bottom) };
  });
}

test('an open sheet stays on the bottom edge of a window that shrinks', async ({ openApp }) => {
  const page = await openSheet(openApp);

  await page.setViewportSize(SPLIT_WINDOW);

  await expect.poll(() => measureSheet(page)).toEqual({ top: 44, bottom: SPLIT_WINDOW.height });
});

test('an open sheet stays on the bottom edge when the top inset grows', async ({ openApp }) => {
  const page = await openSheet(openApp);
  await page.setViewportSize(SPLIT_WINDOW);
  await expect.poll(() => measureSheet(page)).toMatchObject({ bottom: SPLIT_WINDOW.height });
  const cdpSession = await page.context().newCDPSession(page);

  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 50 } });

  await expect.poll(() => measureSheet(page)).toEqual({ top: 94, bottom: SPLIT_WINDOW.height });
});
