import { Platform } from 'react-native';

import { createDeviceBackgroundTask } from './backgroundTask';
import { createCameraBarcodeScanner } from './barcodeScanner';
import { unavailableBilling } from './billing';
import { deleteCachedFiles } from './cachedFiles';
import { createDeviceCalendar } from './calendar';
import { createDeviceFileSharer } from './fileSharer';
import { createFileUploader } from './fileUploader';
import { createAppleHealthSource } from './health/appleHealthSource';
import { createHealthConnectSource } from './health/healthConnectSource';
import { createMediaPicker } from './mediaPicker';
import { createMediaShrinker } from './mediaShrinker';
import { createDeviceNotifier } from './notifier';
import { createServerErrorReporter } from './serverErrorReporter';
import type { Services } from './services';
import { createDeviceTimerSounds } from './timerSounds';
import { createSecureTokenStorage } from './tokenStorage';
import { createDeviceVideoStorage } from './videoStorage';

export function createDeviceServices(apiUrl: string, links: Services['links']): Services {
  return {
    apiUrl,
    backgroundTask: createDeviceBackgroundTask(),
    barcodeScanner: createCameraBarcodeScanner(),
    billing: unavailableBilling,
    calendar: createDeviceCalendar(),
    deleteCachedFiles,
    fileSharer: createDeviceFileSharer(),
    links,
    fileUploader: createFileUploader(),
    healthSource: Platform.OS === 'ios' ? createAppleHealthSource() : createHealthConnectSource(),
    mediaPicker: createMediaPicker(),
    mediaShrinker: createMediaShrinker(),
    notifier: createDeviceNotifier(),
    reportError: createServerErrorReporter(apiUrl),
    timerSounds: createDeviceTimerSounds(),
    tokenStorage: createSecureTokenStorage(),
    videoStorage: createDeviceVideoStorage(),
  };
}
