import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import { findAccount, type User } from '../members.js';

export interface NewUser extends Omit<User, 'id'> {
  passwordHash: string;
}

/** Returns the new user's id. */
export function createUser({ db, clock }: Pick<Context, 'db' | 'clock'>, newUser: NewUser): Promise<string> {
  return db.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ ...newUser, createdAt: clock.now() })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (!user) throw new Problem('email_taken', 'an account with this email already exists');
    if (newUser.role === 'member') await transaction.insert(memberProfiles).values({ userId: user.id });
    return user.id;
  });
}

export async function findCredentials({ db }: Context, email: string) {
  const [credentials] = await db
    .select({ userId: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  return credentials;
}

export async function getCurrentUser(context: Context, userId: string) {
  const account = await findAccount(context, userId);
  if (!account) throw new Problem('not_found', `user ${userId} does not exist`);
  const { member } = account;
  const coach = member?.coachId ? await findAccount(context, member.coachId) : undefined;
  return {
    ...account,
    member: member && { ...member, hasIntake: member.intakeSubmittedAt !== null, coach: coach ?? null },
  };
}

export async function updateCurrentUser(
  context: Context,
  user: User,
  changes: Partial<Pick<User, 'displayName' | 'timezone' | 'units'>>,
) {
  if (Object.keys(changes).length > 0)
    await context.db.update(users).set(changes).where(eq(users.id, user.id));
  return getCurrentUser(context, user.id);
}
