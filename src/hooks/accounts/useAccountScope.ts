import { useEffect, useState } from 'react';

import { openAccountScope } from '../../offline/accountScope';
import { removePersistedQueries, type AccountScope } from '../../offline/queryPersistence';
import { useAuthSessionStore } from '../../stores/authSession';
import { discardUnsentData } from './useAuthSession';

let current: (ReturnType<typeof openAccountScope> & { accountId: string; holders: Set<symbol> }) | undefined;

/**
 * Opens the cache and queues of `accountId`, or shares them if the app or the background task has them open.
 * The last `release` closes them, and so does the first one after the auth session has ended.
 */
export function holdAccountScope(accountId: string) {
  if (current?.accountId !== accountId) {
    current?.close();
    current = { ...openAccountScope(accountId), accountId, holders: new Set() };
  }
  const shared = current;
  const holder = Symbol();
  shared.holders.add(holder);

  function release(): void {
    const authSession = useAuthSessionStore.getState();
    const hasEnded = authSession.accountId !== accountId;
    shared.holders.delete(holder);
    if (shared !== current || (shared.holders.size > 0 && !hasEnded)) return;
    // Covers a deletion on another device, and one whose response was lost.
    if (authSession.endReason === 'account_deleted') void discardUnsentData(accountId);
    shared.close();
    current = undefined;
    if (hasEnded) void removePersistedQueries(accountId);
  }
  return { ready: shared.ready, release };
}

/** Opens the cache and queues of `accountId`. Returns null until they are restored. */
export function useAccountScope(accountId: string): AccountScope | null {
  const [scope, setScope] = useState<AccountScope | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const { ready, release } = holdAccountScope(accountId);
    ready.then(setScope, setError);
    return release;
  }, [accountId]);

  if (error) throw error;
  return scope;
}
