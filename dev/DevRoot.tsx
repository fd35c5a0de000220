import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDevServices } from './devServices';
import { EmailBanner } from './EmailBanner';
import { DevMenu } from './menu/DevMenu';
import { preparePreview } from './preview/preparePreview';
import { PREVIEW_STORAGE_KEYS } from './preview/storageKeys';

if (Platform.OS === 'web') preparePreview();
const services = createDevServices();
const isEmailBannerHidden =
  Platform.OS === 'web' && localStorage.getItem(PREVIEW_STORAGE_KEYS.isEmailBannerHidden) === 'true';

export function DevRoot() {
  return (
    <DevMenu>
      {!isEmailBannerHidden && <EmailBanner />}
      <App services={services} />
    </DevMenu>
  );
}
