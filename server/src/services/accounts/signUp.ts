import { type Context, runInTransaction } from '../../context.js';
import { Problem } from '../../problems/index.js';
import { lockMembers } from '../locks.js';
import { releaseAddress } from './addressOwnership.js';
import { signInAfterRefusal, startAuthSession } from './credentials.js';
import { markCodeUsed } from './emailCodes.js';
import { queueConfirmationCode } from './emailConfirmation.js';
import type { Client } from './knownDevices.js';
import { verifyResetCode } from './passwordReset.js';
import { hashPassword } from './passwords.js';
import { createUser, type UserProfile } from './users.js';

interface SignUpRequest extends UserProfile {
  password: string;
  /** Proves ownership of an address that an unconfirmed account holds. */
  resetCode?: string;
}

async function createMemberAccount(
  context: Context,
  { password, resetCode, ...profile }: SignUpRequest,
  client: Client,
) {
  const proof = resetCode ? await verifyResetCode(context, profile.email, resetCode, client) : undefined;
  const passwordHash = await hashPassword(password);
  return runInTransaction(context, async (transaction) => {
    if (proof) {
      await lockMembers(transaction, [proof.emailCode.userId]);
      await markCodeUsed(transaction, proof.emailCode);
      await releaseAddress(transaction, proof.emailCode.userId, profile.email);
    }
    const emailStatus = proof ? 'confirmed' : 'unconfirmed';
    const userId = await createUser(transaction, { ...profile, role: 'member', passwordHash, emailStatus });
    if (!proof) await queueConfirmationCode(transaction, userId, profile.email);
    return startAuthSession(transaction, userId, client.deviceKey);
  });
}

/** A refused sign-up whose credentials match an account signs in, so that a retry after a lost response succeeds. */
export async function signUp(context: Context, request: SignUpRequest, client: Client) {
  try {
    return await createMemberAccount(context, request, client);
  } catch (signUpError) {
    if (!(signUpError instanceof Problem)) throw signUpError;
    return signInAfterRefusal(context, signUpError, request, client);
  }
}
