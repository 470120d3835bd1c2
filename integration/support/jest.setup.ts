import { STORE_UNMOUNT_DELAY } from 'nanostores';

import { runCleanups } from './cleanup';

const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

/** Reading a computed store starts a timer that outlasts the 500 ms in which a worker must exit. */
function clearStoreUnmountTimers(): void {
  const { calls, results } = setTimeoutSpy.mock;
  results.forEach((result, index) => {
    const delayMs = calls[index]?.[1];
    if (delayMs === STORE_UNMOUNT_DELAY && result.type === 'return') clearTimeout(result.value);
  });
}

afterEach(runCleanups);
afterAll(clearStoreUnmountTimers);
