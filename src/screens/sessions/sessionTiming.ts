import { addMinutes, differenceInMinutes } from 'date-fns';

import type { GroupSessionDetail } from '../../api/generated';
import { useClockValue } from '../../hooks/useLocalToday';
import { formatRelativeDay, formatTime } from '../../utils/dates';

type SessionTiming = Pick<GroupSessionDetail, 'startsAt' | 'durationMin' | 'isCancelled'>;

export function useSessionPhase({ startsAt, durationMin, isCancelled }: SessionTiming) {
  return useClockValue((now) => {
    if (isCancelled) return 'cancelled';
    if (now < new Date(startsAt)) return 'upcoming';
    return now < addMinutes(startsAt, durationMin) ? 'live' : 'ended';
  });
}

/** `Live now`, `Starts in 25 min` within the last hour, or `Tomorrow · 6:00 PM`. */
export function useSessionHeadline(session: SessionTiming): string {
  const phase = useSessionPhase(session);
  return useClockValue((now) => {
    if (phase === 'live') return 'Live now';
    const minutesAhead = differenceInMinutes(session.startsAt, now, { roundingMethod: 'ceil' });
    if (phase === 'upcoming' && minutesAhead <= 60) return `Starts in ${minutesAhead} min`;
    return `${formatRelativeDay(session.startsAt, now)} · ${formatTime(session.startsAt)}`;
  });
}
