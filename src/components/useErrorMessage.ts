import { createContext, use } from 'react';

import { useDesignSystem } from './DesignSystemContext';

/** True within a screen whose header reports the offline state. A sheet renders outside its screen. */
export const HasOfflineBannerContext = createContext(false);

/** The text for a request that failed offline. It does not repeat the header's banner. */
export function useOfflineMessage(): string {
  return use(HasOfflineBannerContext) ? 'This needs a connection.' : "You're offline.";
}

/** The text for a failed request, or undefined without an `error`. */
export function useErrorMessage(error: unknown): string | undefined {
  const { getErrorMessage, isOfflineError } = useDesignSystem();
  const offlineMessage = useOfflineMessage();
  if (!error) return undefined;
  return isOfflineError(error) ? offlineMessage : getErrorMessage(error);
}
