import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { getHeldSeconds, setCountdownPaused } from './countdowns';
import { createStepCountdown, tickSet, type WorkoutState } from './draftChanges';
import type { UpdateDraft } from './useWorkoutDraft';
import { findCurrentStep, findNextStep, isSameSet, type WorkoutStep } from './workoutSteps';

export const REST_EXTENSION_SECONDS = 15;

export type WorkoutTimer = ReturnType<typeof useWorkoutTimer>;

/**
 * The actions on the draft's countdown. With `chainsHolds`, a timed set other than its exercise's first starts
 * when the previous countdown ends. A hold pauses in the background, so that it is not logged during a call.
 */
export function useWorkoutTimer(state: WorkoutState, updateDraft: UpdateDraft, chainsHolds: boolean) {
  const { draft, exercises } = state;
  const { countdown } = draft;
  const step = findCurrentStep(exercises, draft);

  function setHoldPaused(isPaused: boolean): void {
    if (countdown?.hold) updateDraft({ countdown: setCountdownPaused(countdown, isPaused) });
  }

  /** Ticks the timed set with the seconds held so far. Before the hold has begun, it only cancels. */
  function endCountdown(isOnTime = false): void {
    const chainHold = (nextStep: WorkoutStep | undefined) =>
      chainsHolds && isOnTime && nextStep && nextStep.setIndex > 0 ? createStepCountdown(nextStep) : null;
    if (!countdown?.hold) return void updateDraft({ countdown: chainHold(step) });

    const heldSeconds = getHeldSeconds(countdown, countdown.hold);
    if (heldSeconds === 0 || !step?.row.value || !isSameSet(step, countdown.hold))
      return void updateDraft({ countdown: null });
    const changes = tickSet(state, step, String(heldSeconds));
    updateDraft({ ...changes, countdown: changes.countdown ?? chainHold(findNextStep(exercises, step)) });
  }

  function extendRest(): void {
    if (countdown)
      updateDraft({
        countdown: { ...countdown, durationSeconds: countdown.durationSeconds + REST_EXTENSION_SECONDS },
      });
  }

  const handleAppState = useEffectEvent((status: string) => status === 'background' && setHoldPaused(true));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => handleAppState(status));
    return () => subscription.remove();
  }, []);

  return { setHoldPaused, endCountdown, extendRest };
}
