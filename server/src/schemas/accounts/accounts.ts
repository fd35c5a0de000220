import { z } from 'zod';
import { isReservedName, isVisibleName, normalizeDisplayName } from '../../domain/accounts/displayNames.js';
import { normalizeCode } from '../../domain/accounts/longCodes.js';
import { SUSPENSIONS } from '../../domain/billing/subscription.js';
import {
  EMAIL_STATUSES,
  MEMBER_STATUSES,
  ROLES,
  SUBSCRIPTION_STATES,
  UNIT_SYSTEMS,
} from '../../domain/enums.js';
import { createTextSchema, personSchema, storableStringSchema, timestampSchema } from '../common.js';

export const SHORT_CODE_LENGTH = 6;
export const MAX_TYPED_CODE_LENGTH = 40;
export const RESET_CODE_LIFETIME_MINUTES = 15;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const newPasswordSchema = storableStringSchema.min(10).max(200);
export const currentPasswordSchema = storableStringSchema.min(1).max(200);
export const displayNameSchema = storableStringSchema
  .overwrite(normalizeDisplayName)
  .min(1, { abort: true })
  .max(60)
  .refine(isVisibleName, 'must contain a visible letter, digit or symbol')
  .refine((name) => !isReservedName(name), 'must not resemble "Deleted member"');
export const codeSchema = createTextSchema(1, MAX_TYPED_CODE_LENGTH)
  .overwrite(normalizeCode)
  .meta({ description: 'An emailed code. Case, spaces and hyphens are ignored.' });
export const deviceKeySchema = createTextSchema(32, 200).optional().meta({
  description: 'A random secret of the app installation. Wrong guesses by other clients cannot lock it out.',
});
export const emailStatusSchema = z.enum(EMAIL_STATUSES).meta({ id: 'EmailStatus' });
export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });
export const memberStatusSchema = z.enum(MEMBER_STATUSES).meta({ id: 'MemberStatus' });
export const unitSystemSchema = z.enum(UNIT_SYSTEMS).meta({ id: 'UnitSystem' });

function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = createTextSchema(1, 64).refine(isTimezone, 'must be an IANA time zone');

export const suspensionSchema = z.enum(SUSPENSIONS).meta({ id: 'Suspension' });

export const entitlementSchema = z
  .object({ state: z.enum(SUBSCRIPTION_STATES), accessEndsAt: timestampSchema })
  .meta({ id: 'Entitlement' });

export const currentUserSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    emailStatus: emailStatusSchema,
    isEmailPromptDue: z.boolean(),
    displayName: z.string(),
    role: roleSchema,
    timezone: z.string(),
    units: unitSystemSchema,
    member: z
      .object({
        status: memberStatusSchema,
        entitlement: entitlementSchema.nullable(),
        hasIntake: z.boolean(),
        isWeightHidden: z.boolean(),
        coach: personSchema.nullable(),
        cover: z
          .object({ coach: personSchema, lastDate: z.iso.date() })
          .nullable()
          .meta({ description: 'Set while `coach` is away.' }),
      })
      .nullable(),
  })
  .meta({ id: 'CurrentUser' });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export const authenticationSchema = z
  .object({ tokens: tokenPairSchema, user: currentUserSchema })
  .meta({ id: 'Authentication' });

/** Signals a change of the user's role, status, coach or cohort, so that the app refetches the account. */
export const accountChangedEvent = {
  name: 'account:changed',
  payload: z.object({ userId: z.uuid() }).meta({ id: 'AccountChangedEvent' }),
};
