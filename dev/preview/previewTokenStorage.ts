import type { TokenStorage } from '../../src/services/tokenStorage';
import { PREVIEW_STORAGE_KEYS } from './storageKeys';

export function createPreviewTokenStorage(): TokenStorage {
  const key = PREVIEW_STORAGE_KEYS.credentials;
  return {
    load: async () => JSON.parse(localStorage.getItem(key) ?? 'null'),
    save: async (credentials) => localStorage.setItem(key, JSON.stringify(credentials)),
    clear: async () => localStorage.removeItem(key),
    loadDeviceKey: async () => localStorage.getItem(PREVIEW_STORAGE_KEYS.deviceKey),
    saveDeviceKey: async (deviceKey) => localStorage.setItem(PREVIEW_STORAGE_KEYS.deviceKey, deviceKey),
  };
}
