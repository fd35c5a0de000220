import type { Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

export const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.png');

export function getSamplePath(fileName: string): string {
  return path.join(ROOT_DIRECTORY, 'server/dev/media', fileName);
}

/** Presses the button that opens the picker, and picks `filePath`. */
export async function pickFile(page: Page, buttonName: string, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(filePath);
}
