import type { FetchQueryOptions, QueryClient, QueryKey } from '@tanstack/react-query';

import { getCredentials } from './api/authSession';
import { updateCurrentUser } from './api/generated';
import { getCurrentUserOptions, getHabitSettingsOptions } from './api/generated/@tanstack/react-query.gen';
import { runWithSocket } from './api/socket';
import { holdAccountScope } from './hooks/accounts/useAccountScope';
import { getHabitHistoryOptions } from './hooks/habits/useHabits';
import { sendHealthReadings } from './hooks/habits/useHealthSync';
import { reconcileReminders } from './hooks/habits/useReminders';
import { raiseUnreadNotifications, stopPhoneNotifications } from './hooks/notifications/phoneNotifications';
import { findNewTimezone, isEnrolledMember } from './hooks/useAccount';
import { applyPendingLogs, logOutbox } from './offline/logOutbox';
import { messageQueue } from './offline/messageQueue';
import { savePersistedQueries, type AccountScope } from './offline/queryPersistence';
import { uploadQueue } from './offline/uploadQueue';
import { reportError } from './services/errorReporting';
import type { HealthSource } from './services/health/healthSource';
import type { Services } from './services/services';
import { startServices } from './startServices';
import { useAuthSessionStore } from './stores/authSession';
import { deleteDownloads } from './stores/downloads';
import { toLocalDate } from './utils/dates';
import { planReminders } from './utils/reminders';

const isSignedIn = (accountId: string) => getCredentials()?.accountId === accountId;

/** The current response, or the cached one if the request fails. */
async function fetchOrReadCache<Response, QueryError, Key extends QueryKey>(
  queryClient: QueryClient,
  options: FetchQueryOptions<Response, QueryError, Response, Key>,
): Promise<Response | undefined> {
  await queryClient.prefetchQuery({ ...options, staleTime: 0 });
  return queryClient.getQueryData<Response>(options.queryKey);
}

async function canReadInBackground({ getAccess, backgroundAccess }: HealthSource): Promise<boolean> {
  return (await getAccess()) === 'granted' && (!backgroundAccess || (await backgroundAccess.isGranted()));
}

async function syncHabits({ healthSource, notifier }: Services, { accountId, queryClient }: AccountScope) {
  const settings = await fetchOrReadCache(
    queryClient,
    getHabitSettingsOptions({ path: { memberId: accountId } }),
  );
  if (!settings) return;

  // iOS refuses reads while the phone is locked.
  try {
    if (settings.healthSync.isEnabled && (await canReadInBackground(healthSource))) {
      await sendHealthReadings(healthSource, accountId, settings.healthSync.lastSyncedAt);
    }
  } catch (error) {
    reportError('backgroundHealthSync', error);
  }

  const historyOptions = getHabitHistoryOptions(accountId, toLocalDate());
  const history = await fetchOrReadCache(queryClient, historyOptions);
  const entries = applyPendingLogs(historyOptions.queryKey, history ?? [], logOutbox.store.getState());
  if ((await notifier.getPermission()) !== 'granted' || !isSignedIn(accountId)) return;
  await reconcileReminders(notifier, planReminders(settings, entries, new Date()));
}

async function syncAccount(services: Services, scope: AccountScope): Promise<void> {
  const account = await fetchOrReadCache(scope.queryClient, getCurrentUserOptions());
  if (!account) return;
  // The server derives the night, in which it sends no email, from this time zone.
  const timezone = findNewTimezone(account);
  if (timezone)
    await updateCurrentUser({ body: { timezone } }).catch((error) => reportError('saveTimezone', error));
  await (isEnrolledMember(account) ? syncHabits(services, scope) : reconcileReminders(services.notifier, []));
}

async function sendWaitingMessages({ apiUrl }: Services): Promise<void> {
  const hasPendingMessage = messageQueue.store.getState().some(({ problem }) => problem === null);
  if (hasPendingMessage) await runWithSocket(apiUrl, messageQueue.drain);
}

/**
 * Logs go first, so that a reminder is not renewed for a goal that a waiting log meets. Uploads are awaited
 * last, because the system can end the run during one.
 */
async function syncInAccountScope(services: Services, accountId: string): Promise<void> {
  const { ready, release } = holdAccountScope(accountId);
  // Releasing at once keeps the cache from being written again after a sign-out has deleted it.
  const unsubscribe = useAuthSessionStore.subscribe(() => {
    if (!isSignedIn(accountId)) release();
  });
  try {
    const scope = await ready;
    await logOutbox.drain();
    if (isSignedIn(accountId)) await syncAccount(services, scope);
    if (isSignedIn(accountId)) await savePersistedQueries(scope);
    await Promise.all([sendWaitingMessages(services), uploadQueue.drain()]);
  } finally {
    unsubscribe();
    release();
  }
}

/**
 * One run of the background task. It needs no React tree. When the app is running too, both share one
 * JavaScript runtime, and with it the credentials, the token refresh, the cache and the queues.
 */
export async function runBackgroundSync(services: Services): Promise<void> {
  await startServices(services);
  const accountId = getCredentials()?.accountId;
  if (!accountId) return;

  await Promise.all([
    raiseUnreadNotifications(services.notifier).catch((error) => reportError('raiseNotifications', error)),
    syncInAccountScope(services, accountId),
  ]);

  // The server refused the refresh token during this run.
  if (!getCredentials()) {
    await Promise.all([
      stopPhoneNotifications(services),
      reconcileReminders(services.notifier, []),
      services.deleteCachedFiles(),
      deleteDownloads(services.videoStorage),
    ]);
  }
}
