import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDevServices } from './devServices';
import { DevMenu } from './menu/DevMenu';
import { preparePreview } from './preview/preparePreview';

if (Platform.OS === 'web') preparePreview();
const services = createDevServices();

export function DevRoot() {
  return (
    <DevMenu>
      <App services={services} />
    </DevMenu>
  );
}
