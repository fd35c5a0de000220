import { add } from 'date-fns/add';
import type { Duration } from 'date-fns';

/** Every test starts at noon UTC on Monday, 11 January 2027. */
export const START_TIME = new Date('2027-01-11T12:00:00Z');
export const TODAY = '2027-01-11';

export function createFakeClock() {
  let currentTime = START_TIME;
  return {
    now: () => currentTime,
    setTime(time: Date | string) {
      currentTime = new Date(time);
    },
    advance(duration: Duration) {
      currentTime = add(currentTime, duration);
    },
  };
}
