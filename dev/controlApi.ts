import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { PREVIEW_STORAGE_KEYS } from './preview/storageKeys';

/** The dev server runs on the host that serves the bundle. Flow tests store their own server's address. */
function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  if (Platform.OS === 'web') {
    return localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ?? `http://${location.hostname}:${port}`;
  }
  return `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:${port}`;
}

export const DEV_API_URL = getDevApiUrl();

/** The client of the dev server's control routes. */
export const controlApi = axios.create({ baseURL: `${DEV_API_URL}/dev`, timeout: 10_000 });
