import { z } from 'zod';

import type { GroupSessionDetail } from '../../api/generated';
import { zNewCohort } from '../../api/generated/zod.gen';
import { addDaysToDate, toLocalDate, toTimeOfDay } from '../../utils/dates';
import { createIntegerSchema } from '../../utils/numbers';
import { toInstant } from '../../utils/timeZone';

/**
 * Takes the first `https` link out of a pasted invitation, and prepends `https://` to a link without a scheme,
 * such as `meet.example.com/abc`.
 */
function extractJoinUrl(text: string): string {
  const embeddedUrl = /\s/.test(text) && /https:\/\/[^\s<>]*[^\s<>.,)]/i.exec(text)?.[0];
  if (embeddedUrl) return embeddedUrl;
  return /^[a-z][\w+.-]*:(?!\d)/i.test(text) ? text : `https://${text}`;
}

const joinUrlSchema = z
  .string()
  .trim()
  .min(1, 'Paste the meeting link.')
  .transform(extractJoinUrl)
  .pipe(
    z
      .string()
      .max(zNewCohort.shape.joinUrl.maxLength ?? Infinity, 'That link is too long.')
      .regex(/^https:\/\/[^\s/]+\.[^\s/]+\S*$/i, 'Use a secure link that starts with https://'),
  );

/** The fields that the group session and cohort editors share. */
export const meetingFields = {
  date: z.string(),
  time: z.string(),
  durationMin: createIntegerSchema(zNewCohort.shape.durationMin),
  joinUrl: joinUrlSchema,
};

export type MeetingValues = z.input<z.ZodObject<typeof meetingFields>>;

/** `date` and `time` are in the phone's time zone. */
export function toStartsAt({ date, time }: Pick<MeetingValues, 'date' | 'time'>): string {
  return toInstant(date, time).toISOString();
}

/** A `superRefine` check: a new or moved group session must start in the future. */
export function createStartCheck(session: GroupSessionDetail | undefined) {
  return (values: Pick<MeetingValues, 'date' | 'time'>, context: z.RefinementCtx) => {
    const startsAt = toStartsAt(values);
    if (startsAt === session?.startsAt || new Date(startsAt) > new Date()) return;
    context.addIssue({ code: 'custom', path: ['time'], message: 'That time has passed.' });
  };
}

export function getMeetingDefaults(
  session: GroupSessionDetail | undefined,
  defaultDurationMin: number,
): MeetingValues {
  return {
    date: session ? toLocalDate(session.startsAt) : addDaysToDate(toLocalDate(), 1),
    time: session ? toTimeOfDay(session.startsAt) : '18:00',
    durationMin: String(session?.durationMin ?? defaultDurationMin),
    joinUrl: session?.joinUrl ?? '',
  };
}
