import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it('counts down by the second', () => {
  const { result } = renderHook(() => useCountdown(30));

  act(() => jest.advanceTimersByTime(29_000));

  expect(result.current.remainingSec).toBe(1);
});

it('includes the time in which the app was suspended', () => {
  const { result } = renderHook(() => useCountdown(30));
  jest.setSystemTime(Date.now() + 60_000);

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSec).toBe(0);
});
