import { randomInt, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { and, asc, eq, gt, lt } from 'drizzle-orm';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import { type Context, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { staffInvitations } from '../../db/schema/admin.js';
import { memberProfiles } from '../../db/schema/members.js';
import type { StaffRole } from '../../domain/enums.js';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  formatInvitationCode,
  normalizeInvitationCode,
} from '../../domain/invitationCode.js';
import { hasAccess } from '../../domain/subscription.js';
import { Problem } from '../../problems/index.js';
import { createUser, findCredentials, type NewUser } from '../account/users.js';
import { startSession } from '../auth/credentials.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { findAccount, type User } from '../members.js';
import { notifyUsers } from '../notifications.js';
import { recordAuditEvents } from './auditLog.js';

const INVITATION_LIFETIME_DAYS = 7;
const CODE_ATTEMPT_LIMIT: RateLimit = { name: 'invitationCodeAttempt', maxAttempts: 10, windowSeconds: 900 };
const ROLE_NAMES: Record<StaffRole, string> = { coach: 'a coach', lead: 'a program lead', admin: 'an admin' };

const createCodeProblem = () =>
  new Problem('invalid_invitation_code', 'code is incorrect, expired or already used');

/** Returns the id of the unsubscribed member account that the address has, if any. */
async function findConvertibleUserId(context: Context, email: string): Promise<string | undefined> {
  const credentials = await findCredentials(context, email);
  const account = credentials && (await findAccount(context, credentials.userId));
  if (!account) return undefined;
  if (!account.member) throw new Problem('already_staff', `user ${account.id} has the role ${account.role}`);
  if (hasAccess(account.member.entitlement)) {
    throw new Problem('invitee_is_subscribed', `user ${account.id} has a running subscription`);
  }
  return account.id;
}

/** The code is generated here so that it is never stored in a job's payload. */
export const sendInvitationJob = defineJob({
  name: 'sendInvitation',
  maxAttempts: 10,
  async run({ db, mailer }, { invitationId, inviterName }: { invitationId: string; inviterName: string }) {
    const code = Array.from(
      { length: CODE_LENGTH },
      () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join('');
    const [invitation] = await db
      .update(staffInvitations)
      .set({ codeHash: await hashPassword(code) })
      .where(eq(staffInvitations.id, invitationId))
      .returning();
    if (!invitation) return;
    const email = {
      to: invitation.email,
      subject: "You're invited to the Sorrel team",
      text: [
        `${inviterName} has invited you to join Sorrel as ${ROLE_NAMES[invitation.role]}.`,
        `Open the app, choose "Join the team" and enter this email address with the code ${formatInvitationCode(code)}.`,
        `The code works once, for ${INVITATION_LIFETIME_DAYS} days.`,
      ].join('\n\n'),
    };
    let isUndelivered = true;
    try {
      await mailer.send(email);
      isUndelivered = false;
    } finally {
      await db.update(staffInvitations).set({ isUndelivered }).where(eq(staffInvitations.id, invitationId));
    }
  },
});

export const deleteExpiredInvitationsJob = defineJob({
  name: 'deleteExpiredInvitations',
  schedule: '47 3 * * *',
  async run({ db, clock }) {
    await db.delete(staffInvitations).where(lt(staffInvitations.expiresAt, clock.now()));
  },
});

/** Inviting an address again replaces its invitation, which voids the earlier code. */
export async function inviteStaff(
  context: Context,
  admin: User,
  email: string,
  role: StaffRole,
): Promise<void> {
  await findConvertibleUserId(context, email);
  const expiresAt = addDays(context.clock.now(), INVITATION_LIFETIME_DAYS);
  const invitation = {
    id: randomUUID(),
    role,
    codeHash: null,
    isUndelivered: false,
    invitedBy: admin.id,
    expiresAt,
  };
  await runInTransaction(context, async (transaction) => {
    await transaction.db
      .insert(staffInvitations)
      .values({ email, ...invitation })
      .onConflictDoUpdate({ target: staffInvitations.email, set: invitation });
    await enqueueJob(transaction, sendInvitationJob, {
      invitationId: invitation.id,
      inviterName: admin.displayName,
    });
  });
}

export function listInvitations({ db, clock }: Context) {
  return db
    .select()
    .from(staffInvitations)
    .where(gt(staffInvitations.expiresAt, clock.now()))
    .orderBy(asc(staffInvitations.email));
}

export async function revokeInvitation({ db }: Context, invitationId: string): Promise<void> {
  await db.delete(staffInvitations).where(eq(staffInvitations.id, invitationId));
}

/** Whoever registered the address before loses it: the password is replaced and every session revoked. */
async function saveStaffUser(transaction: Context, staff: NewUser): Promise<string> {
  const userId = await findConvertibleUserId(transaction, staff.email);
  if (!userId) return createUser(transaction, staff);
  await transaction.db.update(users).set(staff).where(eq(users.id, userId));
  await transaction.db.delete(memberProfiles).where(eq(memberProfiles.userId, userId));
  await revokeUserSessions(transaction, userId);
  return userId;
}

export async function redeemInvitation(
  context: Context,
  { code, password, ...profile }: Omit<NewUser, 'role' | 'passwordHash'> & { code: string; password: string },
) {
  await context.rateLimiter.consume(CODE_ATTEMPT_LIMIT, profile.email);
  const [invitation] = await context.db
    .select()
    .from(staffInvitations)
    .where(
      and(eq(staffInvitations.email, profile.email), gt(staffInvitations.expiresAt, context.clock.now())),
    );
  const isCodeCorrect = await verifyPassword(
    invitation?.codeHash ?? undefined,
    normalizeInvitationCode(code),
  );
  if (!invitation || !isCodeCorrect) throw createCodeProblem();

  const { id, role, invitedBy } = invitation;
  const passwordHash = await hashPassword(password);
  const userId = await runInTransaction(context, async (transaction) => {
    const deletedRows = await transaction.db
      .delete(staffInvitations)
      .where(eq(staffInvitations.id, id))
      .returning();
    if (deletedRows.length === 0) throw createCodeProblem();
    const subjectId = await saveStaffUser(transaction, { ...profile, role, passwordHash });
    await recordAuditEvents(transaction, [{ type: 'staff_joined', subjectId, actorId: invitedBy, role }]);
    await notifyUsers(transaction, [invitedBy], {
      category: 'member',
      title: `${profile.displayName} joined the team`,
      namedUserId: subjectId,
      body: `She accepted your invitation as ${ROLE_NAMES[role]}.`,
      path: `/team/${subjectId}`,
    });
    return subjectId;
  });
  return startSession(context, userId);
}
