import { createStore, useStore } from 'zustand';

import { toApiProblem, type ApiProblem } from '../api/apiProblem';
import { reportError } from '../services/errorReporting';
import { calculateBackoffMs } from '../utils/backoff';
import type { AccountScope } from './queryPersistence';
import { createQueueStorage, type QueueEntry } from './queueStorage';

export type { QueueEntry };

const DEFAULT_MAX_FAILURE_COUNT = 5;

export interface QueueContext extends AccountScope {
  /** Aborts when the queue closes. */
  signal: AbortSignal;
}

interface QueueOptions<Payload> {
  /** Part of the storage key. */
  name: string;
  maxFailureCount?: number;
  /** Sends `payload` and caches the result. Must be idempotent: an entry is delivered at least once. */
  deliver(payload: Payload, context: QueueContext): Promise<void>;
  /** Runs after an entry is discarded, for example to delete its local file. */
  onDiscard?(payload: Payload): void | Promise<void>;
  /** Runs when the queue stops sending, because it is empty or waits for a retry. */
  onIdle?(context: QueueContext): void;
}

/** The state of a queue between `open` and `close`. */
interface Connection<Payload> {
  context: QueueContext;
  abortController: AbortController;
  storage: ReturnType<typeof createQueueStorage<Payload>>;
  unsavedIds: Set<number>;
  lastId: number;
  isSending: boolean;
  idleListeners: (() => void)[];
  retryCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/**
 * A per-account FIFO queue that survives restarts. Network errors, 401 and 429 retry indefinitely with
 * backoff. A refusal, or `maxFailureCount` other failures, dead-letters the entry and the queue continues.
 */
export function createDurableQueue<Payload>({
  name,
  maxFailureCount = DEFAULT_MAX_FAILURE_COUNT,
  deliver,
  onDiscard,
  onIdle,
}: QueueOptions<Payload>) {
  type Entry = QueueEntry<Payload>;
  const store = createStore<Entry[]>(() => []);
  let current: Connection<Payload> | null = null;

  function getConnection(): Connection<Payload> {
    if (!current) throw new Error(`queue "${name}" is not open`);
    return current;
  }

  function updateEntries(connection: Connection<Payload>, update: (entries: Entry[]) => Entry[]): void {
    if (connection === current) store.setState(update, true);
  }

  async function replaceEntry(connection: Connection<Payload>, entry: Entry): Promise<void> {
    if (connection !== current || !store.getState().some(({ id }) => id === entry.id)) return;
    updateEntries(connection, (entries) => entries.map((other) => (other.id === entry.id ? entry : other)));
    await connection.storage.saveEntry(entry);
  }

  async function removeEntry(connection: Connection<Payload>, entryId: number): Promise<void> {
    await connection.storage.removeEntry(entryId);
    updateEntries(connection, (entries) => entries.filter(({ id }) => id !== entryId));
  }

  /** Returns false if `entry` is still pending, so that the queue must back off. */
  async function attemptDelivery(connection: Connection<Payload>, entry: Entry): Promise<boolean> {
    try {
      await deliver(entry.payload, connection.context);
      if (connection === current) await removeEntry(connection, entry.id);
      return true;
    } catch (error) {
      reportError('deliverQueueEntry', error);
      const problem = toApiProblem(error);
      if (isTransient(problem)) return false;
      const failureCount = entry.failureCount + 1;
      const isDeadLettered = problem.kind === 'refused' || failureCount >= maxFailureCount;
      // If this write fails, the stored entry keeps its previous count and is retried after a restart.
      await replaceEntry(connection, {
        ...entry,
        failureCount,
        problem: isDeadLettered ? problem : null,
      }).catch((storageError) => reportError('storeQueueEntry', storageError));
      return isDeadLettered;
    }
  }

  /** Sends the pending entries now, without waiting for a scheduled retry. */
  async function flush(): Promise<void> {
    const connection = current;
    if (!connection || connection.isSending) return;
    clearTimeout(connection.retryTimer);
    connection.isSending = true;

    while (connection === current) {
      const entry = store.getState().find(({ problem }) => problem === null);
      if (!entry || connection.unsavedIds.has(entry.id)) break;
      if (await attemptDelivery(connection, entry)) {
        connection.retryCount = 0;
        continue;
      }
      const delayMs = calculateBackoffMs(connection.retryCount++);
      if (connection === current) connection.retryTimer = setTimeout(flush, delayMs);
      break;
    }

    connection.isSending = false;
    for (const listener of connection.idleListeners.splice(0)) listener();
    if (connection === current) onIdle?.(connection.context);
  }

  /** Like `flush`, but also waits for sending that is already under way. Does not wait for a retry. */
  function drain(): Promise<void> {
    const connection = current;
    return connection?.isSending ? new Promise((resolve) => connection.idleListeners.push(resolve)) : flush();
  }

  function close(): void {
    clearTimeout(current?.retryTimer);
    current?.abortController.abort();
    current = null;
    store.setState([], true);
  }

  /** Loads the stored entries of `scope.accountId` and starts sending them. */
  async function open(scope: AccountScope): Promise<void> {
    close();
    const abortController = new AbortController();
    const connection: Connection<Payload> = {
      context: { ...scope, signal: abortController.signal },
      abortController,
      storage: createQueueStorage<Payload>(name, scope.accountId),
      unsavedIds: new Set(),
      lastId: 0,
      isSending: false,
      idleListeners: [],
      retryCount: 0,
    };
    current = connection;
    const entries = await connection.storage.loadEntries();
    connection.lastId = entries.at(-1)?.id ?? 0;
    updateEntries(connection, () => entries);
    void flush();
  }

  /** Shows `payload` at once and resolves when it is on disk. Rejects, and withdraws it, if the write fails. */
  async function enqueue(payload: Payload): Promise<void> {
    const connection = getConnection();
    const id = ++connection.lastId;
    const entry = { id, payload, createdAt: new Date().toISOString(), failureCount: 0, problem: null };
    connection.unsavedIds.add(id);
    updateEntries(connection, (entries) => [...entries, entry]);
    try {
      await connection.storage.saveEntry(entry);
    } catch (error) {
      updateEntries(connection, (entries) => entries.filter((other) => other.id !== id));
      throw error;
    } finally {
      connection.unsavedIds.delete(id);
      void flush();
    }
  }

  /** Returns a dead-lettered entry to the queue, at its original index. */
  async function retry(entry: Entry): Promise<void> {
    await replaceEntry(getConnection(), { ...entry, failureCount: 0, problem: null });
    void flush();
  }

  async function discard(entry: Entry): Promise<void> {
    await removeEntry(getConnection(), entry.id);
    await onDiscard?.(entry.payload);
  }

  async function discardAll(): Promise<void> {
    await Promise.all(store.getState().map(discard));
  }

  return { store, open, close, flush, drain, enqueue, retry, discard, discardAll };
}

export type DurableQueue<Payload> = ReturnType<typeof createDurableQueue<Payload>>;

/** The pending and dead-lettered entries of `queue`, oldest first. */
export function useQueueEntries<Payload>(queue: DurableQueue<Payload>): QueueEntry<Payload>[] {
  return useStore(queue.store);
}

function isTransient({ kind }: ApiProblem): boolean {
  return kind === 'offline' || kind === 'unauthenticated' || kind === 'rateLimited';
}
