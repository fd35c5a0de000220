import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useServices } from '../../../services/services';
import type { TimerSound } from '../../../services/timerSounds';
import { useTimerSettingsStore } from '../../../stores/timerSettings';
import type { Countdown } from '../../../stores/workoutDrafts';
import { findActivePhase, type ActivePhase } from './countdowns';
import { useElapsedSeconds } from './useElapsedSeconds';

const TICKING_SECONDS = 3;
/** An end that is noticed later than this passed while the app was suspended. */
const MAX_END_DELAY_SECONDS = 2;

/**
 * The active phase of `countdown`. Signals its last seconds and each change of phase with a sound and a haptic.
 * `onEnd` receives `isOnTime` false for a countdown that ended in the background, which is not signalled.
 */
export function useCountdown(
  countdown: Countdown,
  onEnd: (isOnTime: boolean) => void,
): ActivePhase | undefined {
  const { timerSounds } = useServices();
  const { startedAtMs, priorSeconds = 0, isPaused, durationSeconds, label } = countdown;
  const elapsedSeconds = priorSeconds + Math.max(0, useElapsedSeconds(isPaused ? null : startedAtMs));
  const phase = findActivePhase(countdown, elapsedSeconds);

  function emitSignal(sound: TimerSound, announcement?: string) {
    if (!useTimerSettingsStore.getState().isMuted) void timerSounds.playSound(sound);
    void (sound === 'tick'
      ? impactAsync(ImpactFeedbackStyle.Light)
      : notificationAsync(NotificationFeedbackType.Success));
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }

  const handleSecond = useEffectEvent(() => {
    if (!phase) {
      const isOnTime =
        elapsedSeconds - durationSeconds <= MAX_END_DELAY_SECONDS && AppState.currentState !== 'background';
      if (isOnTime) emitSignal('finish', `${label} finished`);
      return onEnd(isOnTime);
    }
    if (isPaused) return;
    if (phase.index > 0 && phase.remainingSeconds === phase.durationSeconds)
      emitSignal(phase.kind === 'hold' ? 'start' : 'finish', phase.label);
    else if (phase.remainingSeconds <= TICKING_SECONDS) emitSignal('tick');
  });
  useEffect(() => handleSecond(), [elapsedSeconds]);

  return phase;
}
