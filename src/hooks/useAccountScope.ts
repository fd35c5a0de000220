import { useEffect, useState } from 'react';

import { openAccountScope } from '../offline/accountScope';
import { removePersistedQueries, type AccountScope } from '../offline/queryPersistence';
import { useSessionStore } from '../stores/session';

/** Opens the cache and queues of `accountId`. Returns null until they are restored. */
export function useAccountScope(accountId: string): AccountScope | null {
  const [scope, setScope] = useState<AccountScope | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const { ready, close } = openAccountScope(accountId);
    ready.then(setScope, setError);
    return () => {
      close();
      const hasSessionEnded = useSessionStore.getState().accountId !== accountId;
      if (hasSessionEnded) void removePersistedQueries(accountId);
    };
  }, [accountId]);

  if (error) throw error;
  return scope;
}
