import { configureApiClient } from './api/apiClient';
import { restoreAuthSessionOnce } from './api/authSession';
import { configureUploads } from './api/uploads';
import { configureErrorReporting } from './services/errorReporting';
import type { Services } from './services/services';

/** Prepares the modules that work outside React. `App` and the background task both call it, in any order. */
export function startServices(services: Services): Promise<void> {
  configureApiClient(services.apiUrl);
  configureErrorReporting(services.reportError);
  configureUploads(services.fileUploader);
  return restoreAuthSessionOnce(services.tokenStorage);
}
