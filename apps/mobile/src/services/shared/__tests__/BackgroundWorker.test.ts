import type { Clock } from '@/platform';

import { BackgroundWorker } from '../BackgroundWorker';

const LONGEST_RETRY_DELAY_MS = 15_000;

const clock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

jest.useFakeTimers();

function createWorker() {
  const processBatch = jest.fn<Promise<boolean>, []>().mockResolvedValue(false);
  const stopController = new AbortController();
  const worker = new BackgroundWorker({ clock, stopSignal: stopController.signal }, processBatch);
  return { processBatch, stopController, worker };
}

it('processes batches until one finds nothing', async () => {
  const { worker, processBatch } = createWorker();
  processBatch.mockResolvedValueOnce(true).mockResolvedValueOnce(true);

  worker.schedule();
  await worker.waitUntilIdle();

  expect(processBatch).toHaveBeenCalledTimes(3);
});

it('runs again when work is scheduled during a batch', async () => {
  const { worker, processBatch } = createWorker();
  processBatch.mockImplementationOnce(async () => {
    worker.schedule();
    return false;
  });

  worker.schedule();
  await worker.waitUntilIdle();

  expect(processBatch).toHaveBeenCalledTimes(2);
});

it('retries a failed batch after a delay', async () => {
  const { worker, processBatch } = createWorker();
  processBatch.mockRejectedValueOnce(new Error('disk is full'));
  worker.schedule();
  await worker.waitUntilIdle();

  jest.advanceTimersByTime(LONGEST_RETRY_DELAY_MS);
  await worker.waitUntilIdle();

  expect(processBatch).toHaveBeenCalledTimes(2);
});

it('does not retry after it is stopped', async () => {
  const { worker, processBatch, stopController } = createWorker();
  processBatch.mockRejectedValueOnce(new Error('disk is full'));
  worker.schedule();
  await worker.waitUntilIdle();

  stopController.abort();
  jest.advanceTimersByTime(LONGEST_RETRY_DELAY_MS);
  await worker.waitUntilIdle();

  expect(processBatch).toHaveBeenCalledTimes(1);
});
