import { createDeviceFileSharer } from './fileSharer';
import type { Services } from './services';
import { createSecureTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string, links: Services['links']): Services {
  return {
    apiUrl,
    fileSharer: createDeviceFileSharer(),
    links,
    tokenStorage: createSecureTokenStorage(),
  };
}
