import { clearAuthSession, getCredentials, saveAuthSession } from '../../api/authSession';
import { signOut, type Authentication } from '../../api/generated';
import { requestConfirmation } from '../../components';
import { removeDrafts } from '../../offline/drafts';
import { countUnsentEntries, QUEUES } from '../../offline/queues';
import { reportError } from '../../services/errorReporting';
import type { AuthSessionEndReason } from '../../stores/authSession';
import { clearWorkoutDrafts } from '../../stores/workoutDrafts';
import { formatCount } from '../../utils/numbers';

/** Signs the app in with the response of `signIn`, `signUp` or `resetPassword`. */
export function startAuthSession({ user, tokens }: Authentication): Promise<void> {
  return saveAuthSession({ accountId: user.id, ...tokens });
}

/** Deletes the unsent entries and drafts of `accountId`, whose queues must be open. */
export async function discardUnsentData(accountId: string): Promise<void> {
  await Promise.all(QUEUES.map((queue) => queue.discardAll()));
  await removeDrafts(accountId);
  clearWorkoutDrafts();
}

/** Deletes the account's tokens, cache and unsent entries from the phone. Succeeds offline too. */
export async function endAuthSession(reason?: AuthSessionEndReason): Promise<void> {
  const credentials = getCredentials();
  if (!credentials) return;
  await discardUnsentData(credentials.accountId);
  await clearAuthSession(reason);
  // If this request fails, the auth session expires on the server; no copy of its tokens remains.
  signOut({ body: { refreshToken: credentials.refreshToken } }).catch((error) =>
    reportError('signOut', error),
  );
}

/** A dead-lettered entry is sent again only on Retry. */
function describeUnsentEntries(pendingCount: number, deadLetteredCount: number): string {
  if (deadLetteredCount === 0) return "Stay signed in and it will sync once you're online.";
  const retryText = `${formatCount(deadLetteredCount, 'entry', 'entries')} didn't save and won't sync until you retry.`;
  return pendingCount === 0 ? retryText : `${retryText} The rest will sync once you're online.`;
}

/** Signs out, after a warning if anything is still unsent. */
export async function requestSignOut(): Promise<void> {
  const { pendingCount, deadLetteredCount } = countUnsentEntries();
  const unsentCount = pendingCount + deadLetteredCount;
  const isConfirmed =
    unsentCount === 0 ||
    (await requestConfirmation({
      title: `${formatCount(unsentCount, "entry hasn't", "entries haven't")} synced yet`,
      message: `If you sign out now, what hasn't synced will be lost. ${describeUnsentEntries(pendingCount, deadLetteredCount)}`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    }));
  if (isConfirmed) await endAuthSession();
}
