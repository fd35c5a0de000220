import { Platform } from 'react-native';

import { App } from '../src/App';
import { runBackgroundSync } from '../src/backgroundSync';
import { useIsAppClosed } from './closedApp';
import { createDevServices } from './devServices';
import { EmailBanner } from './EmailBanner';
import { DevMenu } from './menu/DevMenu';
import { LockScreen } from './preview/LockScreen';
import { preparePreview } from './preview/preparePreview';
import { PREVIEW_STORAGE_KEYS } from './preview/storageKeys';

if (Platform.OS === 'web') preparePreview();
const services = createDevServices();
services.backgroundTask.define(() => runBackgroundSync(services));
const isEmailBannerHidden =
  Platform.OS === 'web' && localStorage.getItem(PREVIEW_STORAGE_KEYS.isEmailBannerHidden) === 'true';

export function DevRoot() {
  const isAppClosed = useIsAppClosed();
  return (
    <DevMenu>
      {!isEmailBannerHidden && <EmailBanner />}
      {isAppClosed ? <LockScreen /> : <App services={services} />}
    </DevMenu>
  );
}
