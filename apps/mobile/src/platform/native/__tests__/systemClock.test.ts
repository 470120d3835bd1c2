import { AppState } from 'react-native';

import { systemClock } from '../systemClock';

const mockWaitForDelay = jest.fn(() => Promise.resolve());

jest.mock('react-native', () => ({ Platform: { OS: 'android' }, AppState: {} }));
jest.mock('expo', () => ({ requireNativeModule: () => ({ waitForDelay: mockWaitForDelay }) }));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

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

describe('in the background on Android, where JavaScript timers are suspended', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
  });

  it('runs a timer when the native delay has elapsed', async () => {
    const callback = jest.fn();
    systemClock.startTimer(callback, 3000);

    await jest.advanceTimersByTimeAsync(0);

    expect(mockWaitForDelay).toHaveBeenCalledWith(3000);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('does not run a cancelled timer', async () => {
    const callback = jest.fn();
    const cancelTimer = systemClock.startTimer(callback, 3000);

    cancelTimer();
    await jest.runAllTimersAsync();

    expect(callback).not.toHaveBeenCalled();
  });
});
