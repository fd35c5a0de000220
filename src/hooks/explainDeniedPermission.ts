import { openSettings } from 'expo-linking';

import { requestConfirmation } from '../components';

/** Explains why the app needs a permission that was denied, and offers to open the phone's settings. */
export async function explainDeniedPermission(text: { title: string; message: string }): Promise<void> {
  if (await requestConfirmation({ ...text, confirmLabel: 'Open settings', cancelLabel: 'Not now' }))
    await openSettings();
}
