import { eq } from 'drizzle-orm';
import type { Context } from '../context.js';
import { intakes } from '../db/schema/members.js';
import { Problem } from '../problems/index.js';

export type Intake = typeof intakes.$inferSelect;

export async function getIntake({ db }: Context, memberId: string): Promise<Intake> {
  const [intake] = await db.select().from(intakes).where(eq(intakes.memberId, memberId));
  if (!intake) throw new Problem('intake_required', `member ${memberId} has no intake`);
  return intake;
}
