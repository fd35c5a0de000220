import { z } from 'zod';
import { auditEventTypeEnum } from '../db/schema/admin.js';
import { STAFF_ROLES } from '../domain/enums.js';
import { entitlementSchema, memberStatusSchema, roleSchema } from './accounts.js';
import { personSchema, timestampSchema } from './common.js';
import { cohortSchema } from './onboarding.js';

export const staffRoleSchema = z.enum(STAFF_ROLES).meta({ id: 'StaffRole' });

const teamMemberSchema = z
  .object({
    ...personSchema.shape,
    email: z.string(),
    role: roleSchema,
    activeCount: z.int(),
    onboardingCount: z.int(),
    lapsedCount: z.int(),
  })
  .meta({ id: 'TeamMember', description: 'A staff user, with the members whom she coaches.' });

const invitationSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    role: staffRoleSchema,
    expiresAt: timestampSchema,
    isUndelivered: z.boolean().meta({ description: 'The latest attempt to email the code failed.' }),
  })
  .meta({ id: 'StaffInvitation' });

export const teamSchema = z
  .object({ staff: z.array(teamMemberSchema), invitations: z.array(invitationSchema) })
  .meta({ id: 'Team' });

export const membershipSchema = z
  .object({
    ...personSchema.shape,
    email: z.string(),
    status: memberStatusSchema,
    entitlement: entitlementSchema.nullable(),
    coach: personSchema.nullable(),
    cohortId: z.uuid().nullable(),
    welcomeSessionAt: timestampSchema.nullable(),
    intakeSubmittedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Membership' });

export const programOverviewSchema = z
  .object({
    checklist: z
      .object({
        hasCoach: z.boolean(),
        hasRecipes: z.boolean(),
        hasContent: z.boolean(),
        hasCohort: z.boolean(),
        hasWeeklySession: z.boolean(),
      })
      .meta({ id: 'SetupChecklist' }),
    upcomingCohorts: z.array(
      z
        .object({ ...cohortSchema.shape, seatedMembers: z.array(personSchema) })
        .meta({ id: 'UpcomingCohort' }),
    ),
    waitlist: z.array(membershipSchema),
  })
  .meta({ id: 'ProgramOverview' });

export const auditEventSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(auditEventTypeEnum.enumValues),
    subject: personSchema,
    actor: personSchema.nullable(),
    previousRole: roleSchema.nullable(),
    role: roleSchema.nullable(),
    previousCoach: personSchema.nullable(),
    coach: personSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEvent' });
