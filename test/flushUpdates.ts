import { act } from '@testing-library/react-native';

/**
 * Runs `callback` from a timer or frame, and renders its updates before the test continues.
 *
 * Testing Library turns the act environment off while it waits, so `callback` then needs a scope of its own.
 * Otherwise an asynchronous act() is open and renders them. A second scope would close that one early, and
 * React would warn about the next update.
 */
export function flushUpdates(callback: () => unknown): void {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) callback();
  else act(() => void callback());
}
