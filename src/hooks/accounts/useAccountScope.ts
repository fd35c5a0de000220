import { useEffect, useState } from 'react';

import { openAccountScope } from '../../offline/accountScope';
import { removePersistedQueries, type AccountScope } from '../../offline/queryPersistence';
import { useAuthSessionStore } from '../../stores/authSession';
import { discardUnsentData } from './useAuthSession';

/** Opens the cache and queues of `accountId`. Returns null until they are restored. */
export function useAccountScope(accountId: string): AccountScope | null {
  const [scope, setScope] = useState<AccountScope | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const { ready, close } = openAccountScope(accountId);
    ready.then(setScope, setError);
    return () => {
      const session = useAuthSessionStore.getState();
      // Covers a deletion on another device, and one whose response was lost.
      if (session.endReason === 'account_deleted') void discardUnsentData(accountId);
      close();
      if (session.accountId !== accountId) void removePersistedQueries(accountId);
    };
  }, [accountId]);

  if (error) throw error;
  return scope;
}
