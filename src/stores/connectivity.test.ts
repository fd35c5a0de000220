import { reportRequestResult, useConnectivityStore } from './connectivity';

function reportResults(...results: boolean[]) {
  results.forEach(reportRequestResult);
  return useConnectivityStore.getState().isServerReachable;
}

beforeEach(() => jest.useFakeTimers());

test('recovers with the first response after a failure', () => {
  expect(reportResults(false, true)).toBe(true);
});

test('stays offline when a failure follows a recovery at once', () => {
  expect(reportResults(false, true, false, true)).toBe(false);
});

test('recovers from repeated failures after five seconds', () => {
  reportResults(false, true, false);

  jest.advanceTimersByTime(5000);

  expect(reportResults(true)).toBe(true);
});
