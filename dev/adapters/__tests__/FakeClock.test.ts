import { FakeClock } from '../FakeClock';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createClockWithTimer(delayMs: number) {
  const clock = new FakeClock();
  const callback = jest.fn();
  clock.startTimer(callback, delayMs);
  return { clock, callback };
}

it('fires a timer once when advanced past it', () => {
  const { clock, callback } = createClockWithTimer(1000);

  clock.advance(1000);

  expect(callback).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

it('runs the remainder of a timer in real time', () => {
  const { clock, callback } = createClockWithTimer(1000);

  clock.advance(600);
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
  expect(Date.now()).toBe(400);
});

it('applies a skew to the time but not to timers', () => {
  const { clock, callback } = createClockWithTimer(1000);

  clock.setSkew(5000);
  clock.advance(1);

  expect(clock.now()).toBe(5001);
  expect(callback).not.toHaveBeenCalled();
});
