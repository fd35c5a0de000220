import { registerRootComponent } from 'expo';

import { App } from './App';
import { runBackgroundSync } from './backgroundSync';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  services.backgroundTask.define(() => runBackgroundSync(services));
  registerRootComponent(function Root() {
    return <App services={services} />;
  });
}
