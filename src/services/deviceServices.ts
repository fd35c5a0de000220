import type { Services } from './services';
import { createSecureTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: createSecureTokenStorage(),
  };
}
