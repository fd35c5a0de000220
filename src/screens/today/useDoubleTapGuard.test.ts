import { renderHook } from '@testing-library/react-native';

import { useDoubleTapGuard } from './useDoubleTapGuard';

afterEach(() => jest.restoreAllMocks());

test.each([
  [399, 1],
  [400, 2],
])('two taps %i ms apart run %i actions', (intervalMs, expectedCallCount) => {
  const { current: guardTap } = renderHook(useDoubleTapGuard).result;
  const getTime = jest.spyOn(performance, 'now');
  const action = jest.fn();

  for (const timeMs of [1000, 1000 + intervalMs]) {
    getTime.mockReturnValue(timeMs);
    guardTap(action);
  }

  expect(action).toHaveBeenCalledTimes(expectedCallCount);
});
