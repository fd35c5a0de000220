import { eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import type { EmailStatus } from '../../domain/enums.js';
import { Problem } from '../../problems/index.js';
import { findCover } from '../coverage.js';
import { type Account, findAccount, type Member, type User } from '../members.js';
import { announceAccountChange } from '../notifications/notifications.js';

export type UserProfile = Omit<User, 'id' | 'role'>;

export interface NewUser extends Omit<User, 'id'> {
  passwordHash: string;
  emailStatus: EmailStatus;
}

export const createEmailTakenProblem = () =>
  new Problem('email_taken', 'an account with this email already exists');

/** Matches the one account that receives mail at `email`. */
export function isAddressHolder(email: string): SQL {
  return sql`(${eq(users.email, email)} and ${ne(users.emailStatus, 'released')})`;
}

/** Returns the new user's id. */
export function createUser({ db, clock }: Pick<Context, 'db' | 'clock'>, newUser: NewUser): Promise<string> {
  return db.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ ...newUser, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) throw createEmailTakenProblem();
    if (newUser.role === 'member') await transaction.insert(memberProfiles).values({ userId: user.id });
    return user.id;
  });
}

export async function findAddressHolder({ db }: Context, email: string) {
  const [holder] = await db
    .select({ id: users.id, emailStatus: users.emailStatus })
    .from(users)
    .where(isAddressHolder(email));
  return holder;
}

export async function getCurrentUser(context: Context, userId: string) {
  const account = await findAccount(context, userId);
  if (!account) throw new Problem('not_found', `user ${userId} does not exist`);
  const { member } = account;
  const coach = member?.coachId ? await findAccount(context, member.coachId) : undefined;
  return {
    ...account,
    member: member && {
      ...member,
      hasIntake: member.intakeSubmittedAt !== null,
      coach: coach ?? null,
      cover: await findCover(context, member),
    },
  };
}

type AccountChanges = Partial<
  Pick<Account, 'displayName' | 'timezone' | 'units' | 'isEmailPromptDue'> & Pick<Member, 'isWeightHidden'>
>;

export async function updateCurrentUser(
  context: Context,
  user: User,
  { isWeightHidden, ...changes }: AccountChanges,
) {
  if (isWeightHidden !== undefined) {
    await context.db.update(memberProfiles).set({ isWeightHidden }).where(eq(memberProfiles.userId, user.id));
    await announceAccountChange(context, user.id);
  }
  if (Object.keys(changes).length > 0)
    await context.db.update(users).set(changes).where(eq(users.id, user.id));
  return getCurrentUser(context, user.id);
}
