import { randomUUID } from 'expo-crypto';

import { reportError } from '../services/errorReporting';
import type { Credentials, TokenStorage } from '../services/tokenStorage';
import { useAuthSessionStore, type AuthSessionEndReason } from '../stores/authSession';
import { getProblemCode, toApiProblem } from './apiProblem';
import { refreshSession } from './generated';

let tokenStorage: TokenStorage;
let credentials: Credentials | null = null;
let deviceKey: string | undefined;
let restoration: Promise<void> | null = null;
let pendingRefresh: Promise<void> | null = null;

function setCredentials(
  nextCredentials: Credentials | null,
  endReason: AuthSessionEndReason | null = null,
): void {
  credentials = nextCredentials;
  useAuthSessionStore.setState({ isRestored: true, accountId: credentials?.accountId ?? null, endReason });
}

export function getCredentials(): Credentials | null {
  return credentials;
}

/** A random secret of this installation. Undefined if the storage is unreadable. */
export function getDeviceKey(): string | undefined {
  return deviceKey;
}

async function loadOrCreateDeviceKey(storage: TokenStorage): Promise<string> {
  const storedKey = await storage.loadDeviceKey();
  if (storedKey) return storedKey;
  const newKey = randomUUID();
  await storage.saveDeviceKey(newKey);
  return newKey;
}

/**
 * Loads the auth session from `storage`, which also receives every later change. Unreadable storage means
 * signed out.
 */
export async function restoreAuthSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  deviceKey = await loadOrCreateDeviceKey(storage).catch((error) => void reportError('loadDeviceKey', error));
  const storedCredentials = await storage.load().catch((error) => {
    reportError('loadCredentials', error);
    // The keychain is unreadable until the first unlock after a reboot, so the next caller loads again.
    restoration = null;
  });
  setCredentials(storedCredentials ?? null);
}

/** Shares one `restoreAuthSession`: a second load could replace tokens that a refresh has rotated since. */
export function restoreAuthSessionOnce(storage: TokenStorage): Promise<void> {
  if (!restoration || storage !== tokenStorage) restoration = restoreAuthSession(storage);
  return restoration;
}

export async function saveAuthSession(nextCredentials: Credentials): Promise<void> {
  await tokenStorage.save(nextCredentials);
  setCredentials(nextCredentials);
}

export async function clearAuthSession(endReason?: AuthSessionEndReason): Promise<void> {
  setCredentials(null, endReason);
  await tokenStorage.clear();
}

/**
 * Replaces `rejectedAccessToken`, unless it has been replaced already. Concurrent callers share one
 * request. A refusal clears the auth session; any other failure keeps it and rejects.
 */
export async function refreshAccessToken(rejectedAccessToken: string): Promise<void> {
  if (credentials?.accessToken !== rejectedAccessToken) return;
  pendingRefresh ??= rotateTokens(credentials).finally(() => {
    pendingRefresh = null;
  });
  await pendingRefresh;
}

function toEndReason(refreshError: unknown): AuthSessionEndReason {
  const code = getProblemCode(refreshError);
  return code === 'password_changed' || code === 'account_deleted' ? code : 'expired';
}

async function rotateTokens(previous: Credentials): Promise<void> {
  try {
    const { data } = await refreshSession({ body: { refreshToken: previous.refreshToken, deviceKey } });
    if (credentials !== previous) return;
    const nextCredentials = { ...previous, ...data };
    // Saved before use: the server revokes the previous refresh token once its successor is used.
    await tokenStorage.save(nextCredentials);
    // A sign-out can clear the credentials during the save.
    if (credentials === previous) setCredentials(nextCredentials);
  } catch (error) {
    if (toApiProblem(error).kind !== 'unauthenticated') throw error;
    if (credentials === previous) await clearAuthSession(toEndReason(error));
  }
}
