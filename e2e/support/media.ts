import type { Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

export const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.png');

/** The picker accepts it as an image, and the server cannot decode it. */
export const UNSUPPORTED_IMAGE = {
  name: 'side.heic',
  mimeType: 'image/heic',
  buffer: Buffer.from('not an image'),
};

export function getSamplePath(fileName: string): string {
  return path.join(ROOT_DIRECTORY, 'server/dev/media', fileName);
}

/** Presses the button that opens the picker, and picks `file`: a path, or a file in memory. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: string | typeof UNSUPPORTED_IMAGE,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}
