import { z } from 'zod';

import type { GroupSessionDetail, SessionUpdateResult } from '../../api/generated';
import { zSessionScope } from '../../api/generated/zod.gen';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { formatDuration } from '../../utils/units';
import { getMeetingDefaults, meetingFields, toStartsAt } from './meetingForm';

const DEFAULT_DURATION_MIN = 60;

export const sessionFormSchema = z.object({
  ...meetingFields,
  title: z.string().trim().min(1, 'Give the session a title.'),
  description: z.string().trim(),
  hostId: z.string().min(1, 'Choose a host.'),
  isRepeating: z.boolean(),
  scope: zSessionScope,
});

export type GroupSessionFormValues = z.input<typeof sessionFormSchema>;

export function getNewGroupSessionValues(hostId: string): GroupSessionFormValues {
  return {
    ...getMeetingDefaults(undefined, DEFAULT_DURATION_MIN),
    title: 'Group coaching',
    description: '',
    hostId,
    isRepeating: true,
    // Applies when a retry after a lost response finds that the series exists.
    scope: 'following',
  };
}

export function toGroupSessionValues(
  session: GroupSessionDetail,
  scope: GroupSessionFormValues['scope'],
): GroupSessionFormValues {
  const { title, description, host, isRepeating } = session;
  return {
    ...getMeetingDefaults(session, DEFAULT_DURATION_MIN),
    title,
    description,
    hostId: host?.id ?? '',
    isRepeating,
    scope,
  };
}

export function isStartChanged(
  session: GroupSessionDetail,
  { date, time }: Pick<GroupSessionFormValues, 'date' | 'time'>,
): boolean {
  const stored = getMeetingDefaults(session, DEFAULT_DURATION_MIN);
  return date !== stored.date || time !== stored.time;
}

/** An unedited start is sent as stored: a wall-clock time is ambiguous in the hour that daylight saving repeats. */
export function toGroupSessionInput(
  { date, time, ...fields }: z.output<typeof sessionFormSchema>,
  base: GroupSessionDetail | undefined,
) {
  const startsAt = base && !isStartChanged(base, { date, time }) ? base.startsAt : toStartsAt({ date, time });
  return { ...fields, startsAt };
}

export type GroupSessionInput = ReturnType<typeof toGroupSessionInput>;

export function isUnchanged(input: GroupSessionInput, base: GroupSessionDetail): boolean {
  const names = ['title', 'description', 'startsAt', 'durationMin', 'joinUrl'] as const;
  return names.every((name) => input[name] === base[name]) && input.hostId === base.host?.id;
}

export function describeGroupSessionFields(session: GroupSessionDetail) {
  return {
    Title: session.title,
    Time: formatDateTime(session.startsAt),
    Repeats: session.isRepeating ? 'Weekly' : 'No',
    Length: formatDuration(session.durationMin),
    'Meeting link': session.joinUrl ?? '',
    Host: session.host?.displayName ?? '',
    About: session.description,
  };
}

export function describeUpdate({ updatedCount, keptCount }: SessionUpdateResult): string {
  if (updatedCount === 0) return 'Already saved';
  const updated = updatedCount === 1 ? 'Session updated' : `${updatedCount} sessions updated`;
  if (keptCount === 0) return updated;
  return `${updated}. ${formatCount(keptCount, 'later one keeps its', 'later ones keep their')} own edits.`;
}
