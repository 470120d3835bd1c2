import { test as baseTest, expect } from '@playwright/test';

import type { PairingRole } from '@/crypto';

import { GRANTED_PERMISSIONS, type StorageEntry } from '../../dev/adapters';
import { startRelayProcess, type RelayProcess } from '../../integration/support/relayProcess';
import { createDemoSnapshot, type DemoSnapshot } from './createDemoSnapshot';
import { createPageCodec } from './createPageCodec';
import { createPairedStorage, type HistoryMessage } from './createPairedStorage';
import { DevicePagePool, type PhoneOptions } from './DevicePagePool';
import { joinPhones } from './pairingSteps';
import { Phone } from './Phone';

export { expect };

export interface PairedPhones {
  initiator: Phone;
  joiner: Phone;
}

type PairedPhoneOptions = PhoneOptions & { history?: HistoryMessage[] };

interface TestFixtures {
  /** Uncaught errors from the test's pages. Any entry fails the test. */
  pageErrors: string[];
  /** Launches the app on a new device: at Welcome, or with `storage` and permissions granted. */
  createPhone: (
    name: string,
    options?: PhoneOptions & { storage?: StorageEntry[] },
  ) => Promise<Phone>;
  /** Returns two phones in Chat, on which `history` is delivered and read. */
  createPairedPhones: (options?: PairedPhoneOptions) => Promise<PairedPhones>;
  /** Like `createPairedPhones`, but launches only the phone of `role`. */
  createPairedPhone: (role: PairingRole, options?: PairedPhoneOptions) => Promise<Phone>;
  pairedPhones: PairedPhones;
  /** A phone in Chat, whose peer's app is not running. */
  pairedPhone: Phone;
  /** Two phones at Shared Secret, and the code that joined them. */
  joinedPhones: PairedPhones & { words: string[] };
  /** Returns two phones in Chat with the demo conversation. It resets the relay, so call it first. */
  createDemoPhones: (options?: PhoneOptions) => Promise<{ theo: Phone; mira: Phone }>;
}

interface WorkerFixtures {
  /** Shared by the worker's tests, so its tables also hold the rows of earlier tests. */
  relay: RelayProcess;
  pagePool: DevicePagePool;
  demoSnapshot: DemoSnapshot;
}

/** Chat opens before the socket does, and the relay does not queue typing updates. */
async function waitForRoomConnections(relay: RelayProcess, phone: Phone): Promise<void> {
  const [roomId] = (await phone.queryDatabase('SELECT room_id FROM pairing')).flat();
  const sql = `SELECT id FROM devices JOIN room_members ON device_id = id
               WHERE room_id = $1 AND connection_id IS NOT NULL`;
  await expect.poll(() => relay.queryDatabase(sql, [roomId])).toHaveLength(2);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  relay: [
    async ({}, provide) => {
      const relay = await startRelayProcess();
      await relay.disableSynchronousCommit();
      await provide(relay);
      await relay.stop();
    },
    { scope: 'worker' },
  ],

  pagePool: [
    ({ browser, relay }, provide, { project }) =>
      provide(new DevicePagePool(browser, relay.url, project.use)),
    { scope: 'worker' },
  ],

  demoSnapshot: [
    async ({ relay, pagePool }, provide) => {
      const codec = createPageCodec(await pagePool.getIdlePage({}));
      await provide(await createDemoSnapshot(relay, codec));
    },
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
      await waitForRoomConnections(relay, initiator);
      return { initiator, joiner };
    });
  },

  createPairedPhone: async ({ relay, pagePool, createPhone }, provide) => {
    await provide(async (role, { history = [], ...options } = {}) => {
      const codec = createPageCodec(await pagePool.getIdlePage(options));
      const storage = await createPairedStorage(relay, history, { codec });
      const phone = await createPhone(role, { ...options, storage: storage[role] });
      await expect(phone.getField('Message')).toBeVisible();
      return phone;
    });
  },

  createDemoPhones: async ({ demoSnapshot, createPhone }, provide) => {
    async function createDemoPhone(name: 'theo' | 'mira', options?: PhoneOptions) {
      const phone = await createPhone(name, { ...options, storage: demoSnapshot.storage[name] });
      await phone.setClockSkew(demoSnapshot.now - Date.now());
      await expect(phone.getField('Message')).toBeVisible();
      return phone;
    }

    await provide(async (options) => {
      await demoSnapshot.restoreRelay();
      const [theo, mira] = await Promise.all([
        createDemoPhone('theo', options),
        createDemoPhone('mira', options),
      ]);
      return { theo, mira };
    });
  },

  joinedPhones: async ({ createPhone }, provide) => {
    const initiator = await createPhone('initiator');
    const joiner = await createPhone('joiner');
    await provide({ initiator, joiner, words: await joinPhones(initiator, joiner) });
  },

  pairedPhones: async ({ createPairedPhones }, provide) => provide(await createPairedPhones()),

  pairedPhone: async ({ createPairedPhone }, provide) =>
    provide(await createPairedPhone('initiator')),
});
