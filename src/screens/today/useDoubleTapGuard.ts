import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * For a tick that is replaced at once by the next item's, which the second tap of a double tap would
 * hit. The returned function runs `action` unless it ran one within DOUBLE_TAP_MS.
 */
export function useDoubleTapGuard(): (action: () => unknown) => void {
  const lastTapMs = useRef(-Infinity);
  return (action) => {
    if (performance.now() - lastTapMs.current < DOUBLE_TAP_MS) return;
    lastTapMs.current = performance.now();
    action();
  };
}
