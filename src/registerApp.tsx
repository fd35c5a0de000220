import { registerRootComponent } from 'expo';

import { App } from './App';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  registerRootComponent(function Root() {
    return <App services={services} />;
  });
}
