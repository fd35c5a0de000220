import type { Countdown, Hold } from '../../../stores/workoutDrafts';

/** The time to get into position, before a hold and between its sides. */
const LEAD_IN_SECONDS = 5;

interface Phase {
  kind: 'rest' | 'lead_in' | 'hold';
  label: string;
  durationSeconds: number;
}

export interface ActivePhase extends Phase {
  index: number;
  remainingSeconds: number;
}

function listHoldPhases({ seconds, isPerSide }: Hold): Phase[] {
  const createLeadIn = (label: string): Phase => ({
    kind: 'lead_in',
    label,
    durationSeconds: LEAD_IN_SECONDS,
  });
  const createSide = (label: string): Phase => ({ kind: 'hold', label, durationSeconds: seconds });
  return isPerSide
    ? [
        createLeadIn('Get ready'),
        createSide('First side'),
        createLeadIn('Switch sides'),
        createSide('Second side'),
      ]
    : [createLeadIn('Get ready'), createSide('Go')];
}

export function createRestCountdown(durationSeconds: number): Countdown {
  return { label: 'Rest', durationSeconds, startedAtMs: Date.now() };
}

export function createHoldCountdown(hold: Hold): Countdown {
  const durationSeconds = listHoldPhases(hold).reduce((sum, phase) => sum + phase.durationSeconds, 0);
  return { label: 'Hold', durationSeconds, startedAtMs: Date.now(), hold };
}

export function getElapsedSeconds({ startedAtMs, priorSeconds = 0, isPaused }: Countdown): number {
  return priorSeconds + (isPaused ? 0 : Math.max(0, Math.floor((Date.now() - startedAtMs) / 1000)));
}

export function setCountdownPaused(countdown: Countdown, isPaused: boolean): Countdown {
  return { ...countdown, isPaused, priorSeconds: getElapsedSeconds(countdown), startedAtMs: Date.now() };
}

/** Undefined once `countdown` has ended. */
export function findActivePhase(countdown: Countdown, elapsedSeconds: number): ActivePhase | undefined {
  const { hold, label, durationSeconds } = countdown;
  const phases: Phase[] = hold ? listHoldPhases(hold) : [{ kind: 'rest', label, durationSeconds }];
  let endSeconds = 0;
  for (const [index, phase] of phases.entries()) {
    endSeconds += phase.durationSeconds;
    if (elapsedSeconds < endSeconds)
      return { ...phase, index, remainingSeconds: endSeconds - elapsedSeconds };
  }
  return undefined;
}

/** The seconds to log if the hold ended now: those of the latest side that was begun, or 0 before the first. */
export function getHeldSeconds(countdown: Countdown, hold: Hold): number {
  const phase = findActivePhase(countdown, getElapsedSeconds(countdown));
  if (phase?.index === 0) return 0;
  return phase?.kind === 'hold' ? Math.max(1, phase.durationSeconds - phase.remainingSeconds) : hold.seconds;
}
