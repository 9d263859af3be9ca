import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from '@/app/auth/hooks/useCountdown';

beforeEach(() => void jest.useFakeTimers());

it('counts the time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(30));

  jest.setSystemTime(Date.now() + 60_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSeconds).toBe(0);
});
