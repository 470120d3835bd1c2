import { systemClock } from '../systemClock';

jest.useFakeTimers();

it('reads the system time in epoch milliseconds', () => {
  jest.setSystemTime(1_800_000_000_000);

  expect(systemClock.now()).toBe(1_800_000_000_000);
});

it.each([
  { elapsedMs: 999, callCount: 0 },
  { elapsedMs: 1000, callCount: 1 },
  { elapsedMs: 5000, callCount: 1 },
])('has run a 1000 ms timer $callCount times after $elapsedMs ms', ({ elapsedMs, callCount }) => {
  const callback = jest.fn();
  systemClock.startTimer(callback, 1000);

  jest.advanceTimersByTime(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(callCount);
});

it('does not run a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.startTimer(callback, 1000);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
