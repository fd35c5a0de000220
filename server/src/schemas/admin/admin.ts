import { z } from 'zod';
import { auditEventTypeEnum } from '../../db/schema/admin.js';
import { STAFF_ROLES } from '../../domain/enums.js';
import {
  emailStatusSchema,
  entitlementSchema,
  memberStatusSchema,
  roleSchema,
  suspensionSchema,
} from '../accounts/accounts.js';
import { idSchema, personSchema, timestampSchema, versionSchema } from '../common.js';
import { cohortSchema, isCoachChosenSchema } from '../onboarding/onboarding.js';

export const staffRoleSchema = z.enum(STAFF_ROLES).meta({ id: 'StaffRole' });

const teamMemberSchema = z
  .object({
    ...personSchema.shape,
    email: z.string(),
    role: roleSchema,
    activeCount: z.int(),
    onboardingCount: z.int(),
    suspendedCount: z.int().meta({ description: 'Members without access whose plan is paused or on hold.' }),
    lapsedCount: z.int().meta({ description: 'The other members whose access has ended.' }),
    upcomingCohortCount: z.int(),
    weeklySessionCount: z.int().meta({ description: 'A series counts once.' }),
    version: versionSchema,
  })
  .meta({ id: 'TeamMember', description: 'A staff user, with counts of what a hand-over would move.' });

export const teamMemberDetailSchema = z
  .object({ ...teamMemberSchema.shape, isLastAdmin: z.boolean() })
  .meta({ id: 'TeamMemberDetail' });

export const handoverSchema = z
  .object({
    coachId: idSchema
      .optional()
      .meta({ description: 'The new coach of the members and the upcoming cohorts.' }),
    hostId: idSchema
      .optional()
      .meta({ description: 'The new host of the weekly series and upcoming weekly group sessions.' }),
  })
  .meta({ id: 'Handover' });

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
  .object({
    staff: z.array(teamMemberSchema),
    nextCursor: z.string().nullable(),
    invitations: z.array(invitationSchema),
  })
  .meta({ id: 'Team' });

export const membershipSchema = z
  .object({
    ...personSchema.shape,
    email: z.string(),
    emailStatus: emailStatusSchema,
    status: memberStatusSchema,
    entitlement: entitlementSchema.nullable(),
    suspension: suspensionSchema.nullable(),
    coach: personSchema.nullable(),
    isCoachChosen: isCoachChosenSchema,
    version: versionSchema,
    cohortId: z.uuid().nullable(),
    seatVersion: versionSchema,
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
        hasForumTopic: z.boolean(),
      })
      .meta({ id: 'SetupChecklist' }),
    upcomingCohorts: z.array(
      z
        .object({ ...cohortSchema.shape, seatedMembers: z.array(personSchema) })
        .meta({ id: 'UpcomingCohort' }),
    ),
    hostlessSessions: z
      .array(
        z
          .object({ id: z.uuid(), title: z.string(), startsAt: timestampSchema, isRepeating: z.boolean() })
          .meta({ id: 'HostlessSession' }),
      )
      .meta({ description: 'Upcoming weekly sessions without a host on the team; of a series, the first.' }),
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
