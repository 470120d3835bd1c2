import { FakeClock } from '../../../../../../dev/adapters/FakeClock';
import { BackgroundWorker } from '../BackgroundWorker';

const LONGEST_RETRY_DELAY_MS = 15_000;

function createWorker() {
  const clock = new FakeClock();
  const processBatch = jest.fn<Promise<boolean>, []>().mockResolvedValue(false);
  const stopController = new AbortController();
  const worker = new BackgroundWorker({ clock, stopSignal: stopController.signal }, processBatch);
  return { clock, processBatch, stopController, worker };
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
  const { worker, processBatch, clock } = createWorker();
  processBatch.mockRejectedValueOnce(new Error('disk is full'));
  worker.schedule();
  await worker.waitUntilIdle();

  clock.advance(LONGEST_RETRY_DELAY_MS);
  await worker.waitUntilIdle();

  expect(processBatch).toHaveBeenCalledTimes(2);
});

it('does not retry after it is stopped', async () => {
  const { worker, processBatch, clock, stopController } = createWorker();
  processBatch.mockRejectedValueOnce(new Error('disk is full'));
  worker.schedule();
  await worker.waitUntilIdle();

  stopController.abort();
  clock.advance(LONGEST_RETRY_DELAY_MS);
  await worker.waitUntilIdle();

  expect(processBatch).toHaveBeenCalledTimes(1);
});
