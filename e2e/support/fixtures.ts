import { test as baseTest, expect } from '@playwright/test';

import type { PairingRole } from '@/crypto';

import { GRANTED_PERMISSIONS, type StorageEntry } from '../../dev/adapters';
import { startRelayProcess, type RelayProcess } from '../../integration/support/relayProcess';
import { createPageCodec } from './createPageCodec';
import {
  createPairedStorage,
  type HistoryMessage,
  type StorageOptions,
} from './createPairedStorage';
import { DevicePagePool, type PhoneOptions } from './DevicePagePool';
import { PASSCODE } from './lockSteps';
import { joinPhones } from './pairingSteps';
import { Phone } from './Phone';

export { expect };

export interface PairedPhones {
  initiator: Phone;
  joiner: Phone;
}

interface PairedPhoneOptions extends PhoneOptions, Pick<StorageOptions, 'arrange'> {
  history?: HistoryMessage[];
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
  createPairedPhones: (options?: PairedPhoneOptions) => Promise<PairedPhones>;
  /** Like `createPairedPhones`, but launches only the phone of `role`. */
  createPairedPhone: (role: PairingRole, options?: PairedPhoneOptions) => Promise<Phone>;
  pairedPhones: PairedPhones;
  /** A phone in Chat, whose peer's app is not running. */
  pairedPhone: Phone;
  /** A paired phone at Unlock, whose passcode is `PASSCODE`. */
  lockedPhone: Phone;
  /** Two phones at Shared Secret, and the code that joined them. */
  joinedPhones: PairedPhones & { words: string[] };
}

interface WorkerFixtures {
  /** Shared by the worker's tests, so its tables also hold the rows of earlier tests. */
  relay: RelayProcess;
  pagePool: DevicePagePool;
}

/** Locates by label, because an open sheet hides Chat from locators by role. */
async function waitForChat(phone: Phone): Promise<void> {
  await expect(phone.page.getByLabel('Settings', { exact: true })).toBeVisible();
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

  pageErrors: async ({}, provide) => {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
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
    await provide(async ({ history = [], arrange, ...options } = {}) => {
      const codec = createPageCodec(await pagePool.getIdlePage(options));
      const storage = await createPairedStorage(relay, history, { codec, arrange });
      const [initiator, joiner] = await Promise.all([
        createPhone('initiator', { ...options, storage: storage.initiator }),
        createPhone('joiner', { ...options, storage: storage.joiner }),
      ]);
      await waitForChat(initiator);
      await waitForChat(joiner);
      await waitForRoomConnections(relay, initiator);
      return { initiator, joiner };
    });
  },

  createPairedPhone: async ({ relay, pagePool, createPhone }, provide) => {
    await provide(async (role, { history = [], arrange, ...options } = {}) => {
      const codec = createPageCodec(await pagePool.getIdlePage(options));
      const storage = await createPairedStorage(relay, history, { codec, arrange });
      const phone = await createPhone(role, { ...options, storage: storage[role] });
      await waitForChat(phone);
      return phone;
    });
  },

  lockedPhone: async ({ relay, createPhone }, provide) => {
    const storage = await createPairedStorage(relay, [], {
      arrange: ({ initiator }) => initiator.app.lock.setPasscode(PASSCODE),
    });
    await provide(await createPhone('initiator', { storage: storage.initiator }));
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
