import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { DEV_API_URL } from './controlApi';
import { PreviewDateTimePicker } from './preview/PreviewDateTimePicker';
import { createPreviewTokenStorage } from './preview/previewTokenStorage';

/** Stand-ins for native parts that a browser lacks. */
function createPreviewServices(): Partial<Services> {
  return {
    DateTimePicker: PreviewDateTimePicker,
    tokenStorage: createPreviewTokenStorage(),
  };
}

export function createDevServices(): Services {
  return {
    ...createDeviceServices(DEV_API_URL),
    ...(Platform.OS === 'web' && createPreviewServices()),
  };
}
