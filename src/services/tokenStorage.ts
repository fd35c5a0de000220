import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface Credentials {
  accountId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
  /** The device key outlives `clear`. */
  loadDeviceKey(): Promise<string | null>;
  saveDeviceKey(deviceKey: string): Promise<void>;
}

const CREDENTIALS_KEY = 'credentials';
const DEVICE_KEY = 'deviceKey';
const INSTALLATION_KEY = 'installation';
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureTokenStorage(): TokenStorage {
  return {
    async load() {
      // The iOS keychain survives a reinstall and AsyncStorage does not: without INSTALLATION_KEY,
      // the stored credentials belong to a previous installation.
      if ((await AsyncStorage.getItem(INSTALLATION_KEY)) === null) return null;
      return JSON.parse((await SecureStore.getItemAsync(CREDENTIALS_KEY)) ?? 'null');
    },
    async save(credentials) {
      await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), STORE_OPTIONS);
      await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
    },
    clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
    loadDeviceKey: () => SecureStore.getItemAsync(DEVICE_KEY),
    saveDeviceKey: (deviceKey) => SecureStore.setItemAsync(DEVICE_KEY, deviceKey, STORE_OPTIONS),
  };
}
