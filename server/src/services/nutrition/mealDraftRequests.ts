import { and, eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { takeInsertedValues } from '../../db/queries.js';
import { mealDraftRequests } from '../../db/schema/nutrition.js';
import { lockMembers } from '../locks.js';
import type { Member } from '../members.js';
import { calculateVersion } from '../versions.js';
import { editDraft, findDraftVersion } from './mealDraftChanges.js';

/** Every field identifies the request, including the operation's other inputs. */
interface DraftRequest {
  action: 'generate' | 'copy' | 'publish';
  staffId: string;
  version?: string | undefined;
}

/**
 * Like `editDraft`, for an operation whose result cannot be compared with its input. While the draft is as
 * `request` left it, a repeat of `request` returns the first result, which must be JSON, without running.
 */
export function editDraftOnce<Result>(
  context: Context,
  member: Member,
  request: DraftRequest,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const calculateHash = (resultingVersion?: string) => calculateVersion({ request, resultingVersion });
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    const currentVersion = await findDraftVersion(transaction, member);
    if (currentVersion !== request.version) {
      const [previous] = await transaction.db
        .select({ result: mealDraftRequests.result })
        .from(mealDraftRequests)
        .where(
          and(
            eq(mealDraftRequests.memberId, member.id),
            eq(mealDraftRequests.hash, calculateHash(currentVersion)),
          ),
        );
      if (previous) return previous.result as Result;
    }

    const result = await editDraft(transaction, member, request.version, operation);
    const hash = calculateHash(await findDraftVersion(transaction, member));
    await transaction.db
      .insert(mealDraftRequests)
      .values({ memberId: member.id, hash, result })
      .onConflictDoUpdate({
        target: mealDraftRequests.memberId,
        set: takeInsertedValues(['hash', 'result']),
      });
    return result;
  });
}
