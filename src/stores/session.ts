import { create } from 'zustand';

interface SessionState {
  isRestored: boolean;
  /** The signed-in user's id, or null when signed out. */
  accountId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, accountId: null }));
