import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of the workout timers on this phone. */
export const useTimerSettingsStore = create(
  persist(() => ({ isMuted: false }), {
    name: 'timerSettings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
