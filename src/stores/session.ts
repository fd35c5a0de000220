import { create } from 'zustand';

export type SessionEndReason = 'password_changed' | 'account_deleted' | 'expired';

interface SessionState {
  isRestored: boolean;
  /** The signed-in user's id, or null when signed out. */
  accountId: string | null;
  /** Why the last auth session ended. Null while signed in, and after a sign-out. */
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  accountId: null,
  endReason: null,
}));
