import { test as baseTest, expect } from '@playwright/test';

import { GRANTED_PERMISSIONS, type StorageEntry } from '../../dev/adapters';
import { startRelayProcess, type RelayProcess } from '../../integration/support/relayProcess';
import { createPageCodec } from './createPageCodec';
import { createPairedStorage, type HistoryMessage } from './createPairedStorage';
import { DevicePagePool, type PhoneOptions } from './DevicePagePool';
import { Phone } from './Phone';

export { expect };

export interface PairedPhones {
  initiator: Phone;
  joiner: Phone;
}

interface TestFixtures {
  /** Uncaught errors from the test's pages. Any entry fails the test. */
  pageErrors: string[];
  /** Launches the app on a new device: at Welcome, or with `storage` and permissions granted. */
  createPhone: (
    name: string,
    options?: PhoneOptions & { storage?: StorageEntry[] },
  ) => Promise<Phone>;
  /** Returns two phones in Chat, on which `history` is delivered and read. */
  createPairedPhones: (
    options?: PhoneOptions & { history?: HistoryMessage[] },
  ) => Promise<PairedPhones>;
  pairedPhones: PairedPhones;
}

interface WorkerFixtures {
  /** Shared by the worker's tests, so its tables also hold the rows of earlier tests. */
  relay: RelayProcess;
  pagePool: DevicePagePool;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  relay: [
    async ({}, provide) => {
      const relay = await startRelayProcess();
      await provide(relay);
      await relay.stop();
    },
    { scope: 'worker' },
  ],

  pagePool: [
    ({ browser, relay }, provide) => provide(new DevicePagePool(browser, relay.url)),
    { scope: 'worker' },
  ],

  pageErrors: async ({}, provide) => {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  page: async ({ page, pageErrors }, provide) => {
    page.on('pageerror', (error) => pageErrors.push(`page: ${error.stack}`));
    await provide(page);
  },

  createPhone: async ({ pagePool, pageErrors }, provide) => {
    await provide(async (name, { storage, ...options } = {}) => {
      const phone = new Phone(await pagePool.acquirePage(options));
      phone.page.on('pageerror', (error) => pageErrors.push(`${name}: ${error.stack}`));
      await phone.replaceDevice(storage ?? [], storage && GRANTED_PERMISSIONS);
      return phone;
    });
    await pagePool.releasePages();
  },

  createPairedPhones: async ({ relay, pagePool, createPhone }, provide) => {
    await provide(async ({ history = [], ...options } = {}) => {
      const codec = createPageCodec(await pagePool.getIdlePage(options));
      const storage = await createPairedStorage(relay, history, { codec });
      const [initiator, joiner] = await Promise.all([
        createPhone('initiator', { ...options, storage: storage.initiator }),
        createPhone('joiner', { ...options, storage: storage.joiner }),
      ]);
      await expect(initiator.getField('Message')).toBeVisible();
      await expect(joiner.getField('Message')).toBeVisible();
      return { initiator, joiner };
    });
  },

  pairedPhones: async ({ createPairedPhones }, provide) => provide(await createPairedPhones()),
});
