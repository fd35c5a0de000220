import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { GroupSessionDetail } from '../../api/generated';
import { useClockValue } from '../../hooks/useLocalToday';

const COUNTDOWN_MINUTES = 60;

type GroupSessionTiming = Pick<GroupSessionDetail, 'startsAt' | 'durationMin' | 'isCancelled'>;

export function useGroupSessionPhase({ startsAt, durationMin, isCancelled }: GroupSessionTiming) {
  return useClockValue((now) => {
    if (isCancelled) return 'cancelled';
    if (now < new Date(startsAt)) return 'upcoming';
    return now < addMinutes(startsAt, durationMin) ? 'live' : 'ended';
  });
}

/** `Live now`, or `Starts in 25 min` within the last hour; otherwise null. */
export function useGroupSessionCountdown(session: GroupSessionTiming): string | null {
  const phase = useGroupSessionPhase(session);
  const minutesAhead = useClockValue((now) =>
    Math.min(COUNTDOWN_MINUTES + 1, differenceInMinutes(session.startsAt, now, { roundingMethod: 'ceil' })),
  );
  if (phase === 'live') return 'Live now';
  return phase === 'upcoming' && minutesAhead <= COUNTDOWN_MINUTES ? `Starts in ${minutesAhead} min` : null;
}
