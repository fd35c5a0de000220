import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, asc, eq, gt, lt, ne } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { staffInvitations } from '../../db/schema/admin.js';
import { memberProfiles } from '../../db/schema/members.js';
import { encodeLongCode, formatLongCode, LONG_CODE_LENGTH } from '../../domain/accounts/longCodes.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import type { StaffRole } from '../../domain/enums.js';
import { Problem } from '../../problems/index.js';
import { hasMemberHistory, releaseAddress } from '../accounts/addressOwnership.js';
import { recordAuditEvents } from '../accounts/auditLog.js';
import { replacePassword, signInAfterRefusal, startAuthSession } from '../accounts/credentials.js';
import type { Client } from '../accounts/knownDevices.js';
import { hashPassword, verifyPassword } from '../accounts/passwords.js';
import { createUser, findAddressHolder, type NewUser, type UserProfile } from '../accounts/users.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { lockAssignments, lockMembers } from '../locks.js';
import { findAccount, type Member, type User } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';

const INVITATION_LIFETIME_DAYS = 7;
const ROLE_NAMES: Record<StaffRole, string> = { coach: 'a coach', lead: 'a program lead', admin: 'an admin' };

const createCodeProblem = () =>
  new Problem('invalid_invitation_code', 'code is incorrect, expired or already used');

/** Returns the unsubscribed member who holds `email`, if any. */
async function findConvertibleMember(context: Context, email: string): Promise<Member | undefined> {
  const holder = await findAddressHolder(context, email);
  const account = holder && (await findAccount(context, holder.id));
  if (!account) return undefined;
  if (!account.member) throw new Problem('already_staff', `user ${account.id} has the role ${account.role}`);
  if (hasAccess(account.member.entitlement)) {
    throw new Problem('invitee_is_subscribed', `user ${account.id} has a running subscription`);
  }
  return account.member;
}

/** The code is generated here so that it is never stored in a job's payload. */
export const sendInvitationJob = defineJob({
  name: 'sendInvitation',
  maxAttempts: 10,
  async run({ db, mailer }, { invitationId, inviterName }: { invitationId: string; inviterName: string }) {
    const code = encodeLongCode(randomBytes(LONG_CODE_LENGTH));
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
        `Open the app, choose "Join the team" and enter this email address with the code ${formatLongCode(code)}.`,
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

/**
 * A new `id` replaces the invitation of `email`, which voids the earlier code. A repeat of `id` changes
 * nothing, unless it corrects `email` or `role`.
 */
export async function inviteStaff(
  context: Context,
  admin: User,
  { id, email, role }: { id: string; email: string; role: StaffRole },
): Promise<void> {
  await findConvertibleMember(context, email);
  const expiresAt = addDays(context.clock.now(), INVITATION_LIFETIME_DAYS);
  const invitation = {
    id,
    role,
    codeHash: null,
    isUndelivered: false,
    invitedBy: admin.id,
    expiresAt,
  };
  await runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    const [stored] = await transaction.db.select().from(staffInvitations).where(eq(staffInvitations.id, id));
    if (stored?.email === email && stored.role === role) return;
    if (stored) await revokeInvitation(transaction, id);
    await transaction.db
      .insert(staffInvitations)
      .values({ email, ...invitation })
      .onConflictDoUpdate({ target: staffInvitations.email, set: invitation });
    const payload = { invitationId: id, inviterName: admin.displayName };
    await enqueueJob(transaction, sendInvitationJob, payload, { jobKey: `sendInvitation:${id}` });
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

/**
 * Converts the member account that holds the address, replacing its password and revoking its auth sessions.
 * An unconfirmed account with history may belong to a third party, so only its address is released.
 */
async function saveStaffUser(
  transaction: TransactionContext,
  staff: NewUser,
  canHideHistory: boolean,
): Promise<string> {
  const member = await findConvertibleMember(transaction, staff.email);
  if (!member) return createUser(transaction, staff);
  if (await hasMemberHistory(transaction, member.id)) {
    if (!canHideHistory) {
      throw new Problem('invitee_has_history', `member ${member.id} has history and canHideHistory is false`);
    }
    if (member.emailStatus !== 'confirmed') {
      await releaseAddress(transaction, member.id, staff.email);
      return createUser(transaction, staff);
    }
  }
  const { passwordHash, ...profile } = staff;
  await transaction.db
    .update(users)
    .set({ ...profile, isEmailPromptDue: false })
    .where(eq(users.id, member.id));
  await transaction.db.delete(memberProfiles).where(eq(memberProfiles.userId, member.id));
  await replacePassword(transaction, { userId: member.id, passwordHash });
  return member.id;
}

interface Redemption extends UserProfile {
  code: string;
  password: string;
  canHideHistory: boolean;
}

async function isStaffAddress(context: Context, email: string): Promise<boolean> {
  return (await context.db.$count(users, and(eq(users.email, email), ne(users.role, 'member')))) > 0;
}

/** A repeat after a lost response signs in to the staff account that the first attempt created. */
export async function redeemInvitation(
  context: Context,
  { code, password, canHideHistory, ...profile }: Redemption,
  client: Client,
) {
  const [invitation] = await context.db
    .select()
    .from(staffInvitations)
    .where(
      and(eq(staffInvitations.email, profile.email), gt(staffInvitations.expiresAt, context.clock.now())),
    );
  const isCodeCorrect = await verifyPassword(invitation?.codeHash ?? undefined, code);
  if (!invitation && (await isStaffAddress(context, profile.email))) {
    return signInAfterRefusal(context, createCodeProblem(), { email: profile.email, password }, client);
  }
  if (!invitation || !isCodeCorrect) throw createCodeProblem();

  const { id, role, invitedBy } = invitation;
  const passwordHash = await hashPassword(password);
  const userId = await runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    const holder = await findAddressHolder(transaction, profile.email);
    if (holder) await lockMembers(transaction, [holder.id]);
    const deletedRows = await transaction.db
      .delete(staffInvitations)
      .where(eq(staffInvitations.id, id))
      .returning();
    if (deletedRows.length === 0) throw createCodeProblem();
    const staff: NewUser = { ...profile, role, passwordHash, emailStatus: 'confirmed' };
    const subjectId = await saveStaffUser(transaction, staff, canHideHistory);
    await recordAuditEvents(transaction, [{ type: 'staff_joined', subjectId, actorId: invitedBy, role }]);
    await notifyUsers(transaction, [invitedBy], {
      category: 'member',
      title: `${profile.displayName} joined the team`,
      namedUserId: subjectId,
      body: `She accepted your invitation as ${ROLE_NAMES[role]}.`,
      target: { kind: 'team_member', staffId: subjectId },
    });
    return subjectId;
  });
  return startAuthSession(context, userId, client.deviceKey);
}
