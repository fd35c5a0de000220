import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { PREVIEW_STORAGE_KEYS } from './preview/storageKeys';

const isPreview = Platform.OS === 'web';

/** Null in a development build, which runs the real adapter. Expo Go cannot run background tasks. */
export const fakeBackgroundTask =
  isPreview || isRunningInExpoGo() ? createFakeBackgroundTask(isPreview ? localStorage : undefined) : null;

/** While true, the preview does not render `App`. A reload then equals a background launch. */
export const useIsAppClosed = create(
  () => isPreview && localStorage.getItem(PREVIEW_STORAGE_KEYS.isAppClosed) === 'true',
);

export function setAppClosed(isClosed: boolean): void {
  localStorage.setItem(PREVIEW_STORAGE_KEYS.isAppClosed, String(isClosed));
  useIsAppClosed.setState(isClosed, true);
}
