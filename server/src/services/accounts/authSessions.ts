import { hash, randomBytes, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, ne, or, type SQL, sql } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { revokedTokens, sessions, sessionTokens, users } from '../../db/schema/accounts.js';
import { Problem } from '../../problems/index.js';
import { type Account, selectAccountRows, toAccount } from '../members.js';
import { saveKnownDevice } from './knownDevices.js';

const ACCESS_TOKEN_MINUTES = 15;
export const SESSION_IDLE_DAYS = 90;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

/** The authenticated account of a request or socket event. */
export interface Actor extends Account {
  accessToken: string;
}

const generateToken = () => randomBytes(32).toString('base64url');
const hashToken = (token: string) => hash('sha256', token, 'base64url');

async function issueTokenPair(
  { db, clock }: Context,
  sessionId: string,
  parentTokenId: string | null,
): Promise<TokenPair> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await db.insert(sessionTokens).values({
    sessionId,
    parentTokenId,
    accessTokenHash: hashToken(tokens.accessToken),
    refreshTokenHash: hashToken(tokens.refreshToken),
    accessExpiresAt: addMinutes(clock.now(), ACCESS_TOKEN_MINUTES),
  });
  return tokens;
}

export async function createAuthSession(context: Context, userId: string): Promise<TokenPair> {
  const id = randomUUID();
  await context.db
    .insert(sessions)
    .values({ id, userId, expiresAt: addDays(context.clock.now(), SESSION_IDLE_DAYS) });
  return issueTokenPair(context, id, null);
}

const accountByAccessTokenQuery = definePreparedQuery('accountByAccessToken', (db) =>
  selectAccountRows(db, sql.placeholder('now'))
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .innerJoin(sessionTokens, eq(sessionTokens.sessionId, sessions.id))
    .where(
      and(
        eq(sessionTokens.accessTokenHash, sql.placeholder('tokenHash')),
        gt(sessionTokens.accessExpiresAt, sql.placeholder('now')),
      ),
    ),
);

const createTokenProblem = () =>
  new Problem('unauthenticated', 'the access token is missing, expired or revoked');

export async function authenticateToken({ db, clock }: Context, accessToken: string): Promise<Actor> {
  const now = clock.now();
  const [row] = await accountByAccessTokenQuery(db).execute({
    tokenHash: hashToken(accessToken),
    now: now.toISOString(),
  });
  if (!row) throw createTokenProblem();
  return Object.assign(toAccount(row, now), { accessToken });
}

export async function getActorAuthSession(
  { db }: Context,
  actor: Actor,
): Promise<{ sessionId: string; accessExpiresAt: Date }> {
  const [session] = await db
    .select({ sessionId: sessionTokens.sessionId, accessExpiresAt: sessionTokens.accessExpiresAt })
    .from(sessionTokens)
    .where(eq(sessionTokens.accessTokenHash, hashToken(actor.accessToken)));
  if (!session) throw createTokenProblem();
  return session;
}

async function revokeAuthSessions({ db, socketHub }: Context, condition: SQL | undefined): Promise<void> {
  const revoked = await db.delete(sessions).where(condition).returning({ id: sessions.id });
  socketHub.disconnectAuthSessions(revoked.map(({ id }) => id));
}

/** Records `reason` for each refresh token that a device may hold; `refreshAuthSession` reports it. */
export async function revokeUserAuthSessions(
  context: Context,
  userId: string,
  reason: (typeof revokedTokens.$inferSelect)['reason'],
  keptSessionId?: string,
): Promise<void> {
  const isRevoked = and(
    eq(sessions.userId, userId),
    keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
  );
  const isCurrentToken = or(
    eq(sessionTokens.id, sessions.lastUsedTokenId),
    sql`${sessionTokens.parentTokenId} is not distinct from ${sessions.lastUsedTokenId}`,
  );
  await context.db
    .insert(revokedTokens)
    .select(
      context.db
        .select({
          refreshTokenHash: sessionTokens.refreshTokenHash,
          reason: sql`${reason}`.as('reason'),
          expiresAt: sessions.expiresAt,
        })
        .from(sessionTokens)
        .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
        .where(and(isRevoked, isCurrentToken)),
    )
    .onConflictDoNothing();
  await revokeAuthSessions(context, isRevoked);
}

async function lockAuthSessionByRefreshToken({ db }: TransactionContext, refreshToken: string) {
  const [row] = await db
    .select({ session: sessions, token: sessionTokens })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .where(eq(sessionTokens.refreshTokenHash, hashToken(refreshToken)))
    .for('update', { of: sessions });
  return row;
}

export function signOut(context: Context, refreshToken: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const row = await lockAuthSessionByRefreshToken(transaction, refreshToken);
    if (row) await revokeAuthSessions(transaction, eq(sessions.id, row.session.id));
  });
}

async function createRefreshTokenProblem({ db }: Context, refreshToken: string): Promise<Problem> {
  const [revokedToken] = await db
    .select({ reason: revokedTokens.reason })
    .from(revokedTokens)
    .where(eq(revokedTokens.refreshTokenHash, hashToken(refreshToken)));
  return revokedToken
    ? new Problem(revokedToken.reason, 'refreshToken was revoked')
    : new Problem('invalid_refresh_token', 'refreshToken is unknown, expired or superseded');
}

/**
 * Exchanges a refresh token for a new pair. A token stays valid until its successor is used, so a lost
 * response can be retried. Any older token indicates theft and revokes the auth session.
 */
export async function refreshAuthSession(
  context: Context,
  refreshToken: string,
  deviceKey?: string,
): Promise<TokenPair> {
  const tokens = await runInTransaction(context, async (transaction) => {
    const row = await lockAuthSessionByRefreshToken(transaction, refreshToken);
    if (!row) return null;
    const { session, token } = row;
    const now = context.clock.now();
    const isCurrent = session.lastUsedTokenId === token.id || session.lastUsedTokenId === token.parentTokenId;
    if (!isCurrent || session.expiresAt <= now) {
      await revokeAuthSessions(transaction, eq(sessions.id, session.id));
      return null;
    }
    await transaction.db
      .update(sessions)
      .set({ lastUsedTokenId: token.id, expiresAt: addDays(now, SESSION_IDLE_DAYS) })
      .where(eq(sessions.id, session.id));
    await saveKnownDevice(transaction, session.userId, deviceKey);
    return issueTokenPair(transaction, session.id, token.id);
  });
  // Thrown outside the transaction so that the revocation commits.
  if (!tokens) throw await createRefreshTokenProblem(context, refreshToken);
  return tokens;
}
