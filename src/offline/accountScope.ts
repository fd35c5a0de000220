import { createQueryClient } from './queryClient';
import { restorePersistedQueries, subscribeToPersistedQueries, type AccountScope } from './queryPersistence';
import { QUEUES } from './queues';

/** Restores the query cache and the durable queues of `accountId`. Both stay on disk after `close`. */
export function openAccountScope(accountId: string) {
  const scope: AccountScope = { accountId, queryClient: createQueryClient() };
  let unsubscribe: (() => void) | undefined;
  let isClosed = false;

  async function restore(): Promise<AccountScope> {
    await restorePersistedQueries(scope);
    if (isClosed) return scope;
    unsubscribe = subscribeToPersistedQueries(scope);
    await Promise.all(QUEUES.map((queue) => queue.open(scope)));
    return scope;
  }

  function close(): void {
    isClosed = true;
    unsubscribe?.();
    for (const queue of QUEUES) queue.close();
    scope.queryClient.clear();
  }

  return { ready: restore(), close };
}
