import { unavailableBilling } from './billing';
import { createDeviceFileSharer } from './fileSharer';
import { createFileUploader } from './fileUploader';
import { createMediaPicker } from './mediaPicker';
import type { Services } from './services';
import { createSecureTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string, links: Services['links']): Services {
  return {
    apiUrl,
    billing: unavailableBilling,
    fileSharer: createDeviceFileSharer(),
    links,
    fileUploader: createFileUploader(),
    mediaPicker: createMediaPicker(),
    tokenStorage: createSecureTokenStorage(),
  };
}
