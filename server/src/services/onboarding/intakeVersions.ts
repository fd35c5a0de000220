import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { intakes } from '../../db/schema/members.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';

type Intake = typeof intakes.$inferSelect;

export function presentIntake(intake: Intake) {
  return { ...intake, version: calculateVersion(intake) };
}

/** Refuses `answers` that were edited from an older `version`. Call it under the member lock. */
export async function assertCurrentIntakeVersion(
  { db }: Context,
  memberId: string,
  { version, answers }: { version: string | undefined; answers: Partial<Intake> },
): Promise<void> {
  const [stored] = await db.select().from(intakes).where(eq(intakes.memberId, memberId));
  assertNoEditConflict({ version, stored, submitted: { ...stored, ...answers } });
}
