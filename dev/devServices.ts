import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { CameraPermission } from '../src/services/barcodeScanner';
import { createDeviceServices } from '../src/services/deviceServices';
import { createMediaShrinker } from '../src/services/mediaShrinker';
import type { Services } from '../src/services/services';
import { fakeBackgroundTask } from './closedApp';
import { DEV_API_URL } from './controlApi';
import { createFakeBarcodeScanner } from './fakeBarcodeScanner';
import { createFakeBilling } from './fakeBilling';
import { fakeMediaShrinker } from './fakeMediaShrinker';
import { fakeHealthSource, fakeNotifier } from './habitFakes';
import { createPreviewCalendar } from './preview/previewCalendar';
import { PreviewDateTimePicker } from './preview/PreviewDateTimePicker';
import { createPreviewFileSharer } from './preview/previewFileSharer';
import {
  createPreviewFileUploader,
  createPreviewMediaPicker,
  createPreviewMediaShrinker,
} from './preview/previewMedia';
import { createPreviewTimerSounds } from './preview/previewTimerSounds';
import { createPreviewTokenStorage } from './preview/previewTokenStorage';
import { PREVIEW_STORAGE_KEYS } from './preview/storageKeys';
import { createPreviewVideoStorage } from './preview/previewVideoStorage';

const DEV_LINKS = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  supportEmail: 'support@example.com',
};

/** Stand-ins for native parts that a browser lacks. */
function createPreviewServices(): Partial<Services> {
  const cameraPermission = localStorage.getItem(
    PREVIEW_STORAGE_KEYS.cameraPermission,
  ) as CameraPermission | null;
  return {
    barcodeScanner: createFakeBarcodeScanner(cameraPermission ?? 'granted'),
    calendar: createPreviewCalendar(),
    DateTimePicker: PreviewDateTimePicker,
    deleteCachedFiles: async () => undefined,
    fileSharer: createPreviewFileSharer(),
    fileUploader: createPreviewFileUploader(),
    mediaPicker: createPreviewMediaPicker(),
    mediaShrinker: createPreviewMediaShrinker(),
    timerSounds: createPreviewTimerSounds(),
    tokenStorage: createPreviewTokenStorage(),
    videoStorage: createPreviewVideoStorage(),
  };
}

export function createDevServices(): Services {
  return {
    ...createDeviceServices(DEV_API_URL, DEV_LINKS),
    billing: createFakeBilling(),
    ...(fakeBackgroundTask && { backgroundTask: fakeBackgroundTask }),
    ...(fakeHealthSource && { healthSource: fakeHealthSource }),
    ...(fakeNotifier && { notifier: fakeNotifier }),
    // Expo Go lacks the native video compressor.
    ...(isRunningInExpoGo() && {
      mediaShrinker: { ...createMediaShrinker(), shrinkVideo: fakeMediaShrinker.shrinkVideo },
    }),
    ...(Platform.OS === 'web' && createPreviewServices()),
  };
}
