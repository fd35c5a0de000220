import { createFakeBackgroundTask } from '../dev/fakeBackgroundTask';
import { createFakeBarcodeScanner } from '../dev/fakeBarcodeScanner';
import { createFakeHealthSource } from '../dev/fakeHealthSource';
import { fakeMediaShrinker } from '../dev/fakeMediaShrinker';
import { createFakeNotifier } from '../dev/fakeNotifier';
import { unavailableBilling } from '../src/services/billing';
import type { Services } from '../src/services/services';
import type { Credentials, TokenStorage } from '../src/services/tokenStorage';
import { createFakeFileUploader, createFakeMediaPicker } from './fakeMedia';
import { createFakeVideoStorage } from './fakeVideoStorage';
import { API_URL } from './mockApi';

export function createMemoryTokenStorage(initialCredentials: Credentials | null = null): TokenStorage {
  let credentials = initialCredentials;
  let deviceKey: string | null = null;
  return {
    load: async () => credentials,
    save: async (nextCredentials) => void (credentials = nextCredentials),
    clear: async () => void (credentials = null),
    loadDeviceKey: async () => deviceKey,
    saveDeviceKey: async (nextDeviceKey) => void (deviceKey = nextDeviceKey),
  };
}

export function createCredentials(accountId: string): Credentials {
  return { accountId, accessToken: 'access-1', refreshToken: 'refresh-1' };
}

export function createTestServices(accountId: string | undefined): Services {
  return {
    apiUrl: API_URL,
    backgroundTask: createFakeBackgroundTask(),
    barcodeScanner: createFakeBarcodeScanner(),
    billing: unavailableBilling,
    calendar: { openEventEditor: jest.fn().mockResolvedValue('opened') },
    deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
    fileSharer: { shareDownload: jest.fn() },
    links: {
      termsUrl: 'https://sorrel.test/terms',
      privacyUrl: 'https://sorrel.test/privacy',
      supportEmail: 'support@sorrel.test',
    },
    fileUploader: createFakeFileUploader(),
    healthSource: createFakeHealthSource(),
    mediaPicker: createFakeMediaPicker(),
    mediaShrinker: fakeMediaShrinker,
    notifier: createFakeNotifier(),
    reportError: jest.fn(),
    timerSounds: { playSound: jest.fn() },
    tokenStorage: createMemoryTokenStorage(accountId ? createCredentials(accountId) : null),
    videoStorage: createFakeVideoStorage(),
  };
}
