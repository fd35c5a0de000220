import { create } from 'zustand';

export type AuthSessionEndReason = 'password_changed' | 'account_deleted' | 'expired';

interface AuthSessionState {
  isRestored: boolean;
  /** The signed-in user's id, or null when signed out. */
  accountId: string | null;
  /** Why the last auth session ended. Null while signed in, and after a sign-out. */
  endReason: AuthSessionEndReason | null;
}

export const useAuthSessionStore = create<AuthSessionState>(() => ({
  isRestored: false,
  accountId: null,
  endReason: null,
}));
