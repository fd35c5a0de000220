import { createDeviceTimerSounds, type TimerSounds } from '../../src/services/timerSounds';

/** A browser rejects playback until the user has interacted with the page. */
export function createPreviewTimerSounds(): TimerSounds {
  const deviceSounds = createDeviceTimerSounds();
  return {
    async playSound(sound) {
      if (navigator.userActivation.hasBeenActive) await deviceSounds.playSound(sound);
    },
  };
}
