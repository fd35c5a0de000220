import { asc, inArray } from 'drizzle-orm';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../db/queries.js';
import { users } from '../db/schema/accounts.js';
import { ACCESS } from './access.js';
import { listOnDutyCoachIds } from './coverage.js';
import { type Member, personColumns } from './members.js';

const leadsQuery = definePreparedQuery('leadsAndAdmins', (db) =>
  db
    .select(personColumns)
    .from(users)
    .where(inArray(users.role, ACCESS.lead.staffRoles))
    // The role enum sorts leads before admins.
    .orderBy(asc(users.role), asc(users.createdAt)),
);

/** Leads, then admins, each oldest account first. */
export function listLeadsAndAdmins({ db }: Context) {
  return leadsQuery(db).execute();
}

export async function listLeadAndAdminIds(context: Context): Promise<string[]> {
  return (await listLeadsAndAdmins(context)).map(({ id }) => id);
}

/** The ids of the member's responders: the coach on duty, or every lead and admin while `coachId` is null. */
export async function listResponderIds(context: Context, member: Member): Promise<string[]> {
  return member.coachId ? listOnDutyCoachIds(member) : listLeadAndAdminIds(context);
}
