import { z } from 'zod';
import { CONTENT_TYPES } from '../../domain/enums.js';
import { FUNNEL_STEPS, INSIGHT_REPORTS, MEMBER_GROUPS } from '../../domain/insights/insights.js';
import { idSchema, personSchema, timestampSchema } from '../common.js';

const monthSchema = z.string().regex(/^\d{4}-\d{2}$/);
const funnelStepSchema = z.enum(FUNNEL_STEPS).meta({ id: 'FunnelStep' });

export const insightReportSchema = z.enum(INSIGHT_REPORTS).meta({ id: 'InsightReport' });

const calculatedAtSchema = timestampSchema.meta({
  description:
    'A request for figures older than a minute queues a refresh, which emits the topic `insights`.',
});

const revenueFields = { memberCount: z.int(), monthlyMicros: z.int() };

const retentionPointSchema = z
  .object({ retainedCount: z.int(), memberCount: z.int(), percent: z.int() })
  .meta({ id: 'RetentionPoint' });

const coachRepliesSchema = z
  .object({
    coach: personSchema.nullable(),
    questionCount: z.int(),
    onTimeCount: z.int(),
    onTimePercent: z.int(),
    overdueCount: z.int().meta({ description: 'Unanswered for more than a day.' }),
    medianMinutes: z.int().nullable(),
  })
  .meta({ id: 'CoachReplies' });

const contentCompletionSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    type: z.enum(CONTENT_TYPES),
    plannedCount: z.int(),
    finishedCount: z.int(),
    finishedPercent: z.int(),
    logCount: z.int(),
  })
  .meta({ id: 'ContentCompletion' });

export const insightsSchema = z
  .object({
    calculatedAt: calculatedAtSchema,
    timezone: z.string().meta({
      description:
        "The time zone of the months. It is another than the caller's until the refresh that this request queued has stored the caller's.",
    }),
    month: monthSchema.meta({ description: 'The month of `calculatedAt` in `timezone`.' }),
    members: z.object({
      payingCount: z.int(),
      newCount: z.int(),
      trialCount: z.int(),
      notRenewingCount: z.int(),
      paymentDueCount: z.int(),
    }),
    revenue: z.object({
      currencies: z.array(
        z.object({
          currencyCode: z.string(),
          ...revenueFields,
          history: z.array(z.object({ month: monthSchema, ...revenueFields })),
        }),
      ),
      unpricedMonths: z.array(z.object({ month: monthSchema, memberCount: z.int() })),
    }),
    retention: z.object({
      curve: z.array(retentionPointSchema),
      groups: z.array(
        z.object({
          month: monthSchema,
          memberCount: z.int(),
          currentCount: z.int(),
          points: z.array(retentionPointSchema),
        }),
      ),
    }),
    funnel: z.array(
      z.object({ step: funnelStepSchema, reachedCount: z.int(), percent: z.int(), stoppedCount: z.int() }),
    ),
    replies: z.array(coachRepliesSchema),
  })
  .meta({ id: 'Insights' });

export const contentRankingSchema = z
  .object({
    calculatedAt: calculatedAtSchema,
    mostFinished: z.array(contentCompletionSchema),
    leastFinished: z.array(contentCompletionSchema),
    mostLogged: z.array(contentCompletionSchema),
  })
  .meta({ id: 'ContentRanking' });

export const memberGroupQuerySchema = z.object({
  group: z.enum(MEMBER_GROUPS),
  month: monthSchema.optional().meta({ description: 'For `joined`. Default: the current month.' }),
  currencyCode: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional()
    .meta({ description: 'For `revenue`. Omit it for the members without a stored price.' }),
  step: funnelStepSchema
    .default('signed_up')
    .meta({ description: "For `funnel`: the member's last completed step." }),
  coachId: idSchema
    .optional()
    .meta({ description: 'For `late_reply`. Omit it for questions without a coach.' }),
});

export type MemberGroupQuery = z.output<typeof memberGroupQuerySchema>;

export const insightMemberSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    coachName: z.string().nullable(),
    date: timestampSchema.meta({
      description:
        'The sign-up for `funnel`, the latest late question for `late_reply`, the end of grace for `payment_due`, and otherwise the end of the period.',
    }),
  })
  .meta({ id: 'InsightMember' });
