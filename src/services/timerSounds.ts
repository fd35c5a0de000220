import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { reportError } from './errorReporting';

const SOURCES = {
  tick: require('../../assets/sounds/tick.wav'),
  start: require('../../assets/sounds/start.wav'),
  finish: require('../../assets/sounds/finish.wav'),
};

export type TimerSound = keyof typeof SOURCES;

export interface TimerSounds {
  /** Mixes `sound` with other apps' audio. Never rejects: iOS refuses the audio session during a call. */
  playSound(sound: TimerSound): Promise<void>;
}

export function createDeviceTimerSounds(): TimerSounds {
  const players: Partial<Record<TimerSound, AudioPlayer>> = {};
  return {
    async playSound(sound) {
      try {
        // On iOS, expo-video removes `mixWithOthers` from the shared audio session for an exclusive video.
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
        // Without `keepAudioSessionActive`, the end of a sound deactivates the session under a playing video.
        const player = (players[sound] ??= createAudioPlayer(SOURCES[sound], {
          keepAudioSessionActive: true,
        }));
        if (player.currentTime > 0) await player.seekTo(0);
        player.play();
      } catch (error) {
        reportError('playTimerSound', error);
      }
    },
  };
}
