import type { BreathPattern } from '../../../api/generated';

export function listBreathPhases(pattern: BreathPattern) {
  return [
    { label: 'Breathe in', shortLabel: 'In', seconds: pattern.inhaleSeconds, isExpanded: true },
    { label: 'Hold', shortLabel: 'Hold', seconds: pattern.holdInSeconds, isExpanded: true },
    { label: 'Breathe out', shortLabel: 'Out', seconds: pattern.exhaleSeconds, isExpanded: false },
    { label: 'Hold', shortLabel: 'Hold', seconds: pattern.holdOutSeconds, isExpanded: false },
  ].filter(({ seconds }) => seconds > 0);
}

function getBreathSeconds(pattern: BreathPattern): number {
  return listBreathPhases(pattern).reduce((sum, { seconds }) => sum + seconds, 0);
}

/** `durationMin` rounded up to whole breaths, so that the exercise never ends on an inhale. */
export function getBreathworkSeconds(pattern: BreathPattern, durationMin: number): number {
  const breathSeconds = getBreathSeconds(pattern);
  return Math.ceil((durationMin * 60) / breathSeconds) * breathSeconds;
}

/** The phase at `elapsedSeconds`. `startSeconds` identifies it within the exercise. */
export function getBreathPhase(pattern: BreathPattern, elapsedSeconds: number) {
  let startSeconds = elapsedSeconds - (elapsedSeconds % getBreathSeconds(pattern));
  for (const phase of listBreathPhases(pattern)) {
    const remainingSeconds = startSeconds + phase.seconds - elapsedSeconds;
    if (remainingSeconds > 0) return { ...phase, startSeconds, remainingSeconds };
    startSeconds += phase.seconds;
  }
  throw new Error(`the pattern has no phase at elapsedSeconds ${elapsedSeconds}`);
}
