import { calculateBackoffMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 0, 1000],
  [2, 0, 4000],
  [2, 0.5, 3000],
  [20, 0, 30_000],
])('retryCount %i with the random value %d waits %i ms', (retryCount, randomValue, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect(calculateBackoffMs(retryCount)).toBe(expectedMs);
});
