import { z } from 'zod';

export const notificationTargetSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('notifications') }),
    z.object({ kind: z.literal('settings') }),
    z.object({ kind: z.literal('subscription') }),
    z.object({ kind: z.literal('today') }),
    z.object({ kind: z.literal('habit'), habitKey: z.string() }),
    z.object({ kind: z.literal('training_week') }),
    z.object({ kind: z.literal('meals'), date: z.iso.date().optional() }),
    z.object({ kind: z.literal('macro_targets') }),
    z.object({ kind: z.literal('check_in_form') }),
    z.object({ kind: z.literal('check_in'), checkInId: z.uuid() }),
    z.object({ kind: z.literal('form_checks') }),
    z.object({ kind: z.literal('submission'), submissionId: z.uuid() }),
    z.object({ kind: z.literal('reviews') }),
    z.object({ kind: z.literal('messages') }),
    z.object({ kind: z.literal('group_sessions') }),
    z.object({ kind: z.literal('group_session'), sessionId: z.uuid() }),
    z.object({ kind: z.literal('community') }),
    z.object({ kind: z.literal('community_guidelines') }),
    z.object({ kind: z.literal('post'), postId: z.uuid() }),
    z.object({ kind: z.literal('moderation') }),
    z.object({ kind: z.literal('roster') }),
    z.object({ kind: z.literal('weekly_plans') }),
    z.object({ kind: z.literal('member'), memberId: z.uuid() }),
    z.object({ kind: z.literal('member_plan'), memberId: z.uuid() }),
    z.object({ kind: z.literal('member_program'), memberId: z.uuid() }),
    z.object({ kind: z.literal('member_exercises'), memberId: z.uuid() }),
    z.object({ kind: z.literal('member_thread'), memberId: z.uuid() }),
    z.object({ kind: z.literal('member_check_in'), memberId: z.uuid(), checkInId: z.uuid() }),
    z.object({ kind: z.literal('absences') }),
    z.object({ kind: z.literal('team') }),
    z.object({ kind: z.literal('team_member'), staffId: z.uuid() }),
  ])
  .meta({ id: 'NotificationTarget', description: 'The subject of a notification, which a tap opens.' });

/** Stored in `notifications.target`: renaming or removing a kind or a field requires a migration. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
