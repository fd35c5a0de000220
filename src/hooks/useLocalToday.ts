import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '../utils/dates';

/** Ticks on each minute boundary, which covers midnight and a change of time zone or clock. */
function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
  }
  scheduleTick();
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', onTick);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns `select(now)`, and re-renders when that primitive value changes. */
export function useClockValue<Value extends string | number | boolean>(select: (now: Date) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

/** The phone's current date as `YYYY-MM-DD`. Rolls over at midnight. */
export function useLocalToday(): string {
  return useClockValue(toLocalDate);
}
