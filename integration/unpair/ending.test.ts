import { PASSCODE } from '../lock/helpers';
import {
  createPairedClients,
  finishErase,
  readDeviceId,
  readMessageColumn,
  readStorageKeys,
  setUpDedicatedRelay,
  waitForRelayCleanup,
  waitUntil,
  type TestClient,
} from '../support';
import {
  ANSWER_TIMEOUT_MS,
  createClientsWithRequest,
  getUnpairStatus,
  HISTORY_TEXT,
  waitForUnpairStatus,
} from './helpers';

const relay = setUpDedicatedRelay();

async function completeErase(client: TestClient): Promise<void> {
  await finishErase(client);
  await waitForRelayCleanup(client);
}

/** Names the relay's tables in which any row holds one of `ids`. */
async function findTablesWithIds(ids: string[]): Promise<string[]> {
  const tables = await relay.queryDatabase<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames: string[] = [];
  for (const { tablename } of tables) {
    const sql = `SELECT 1 FROM "${tablename}" AS t WHERE t::text ~ $1`;
    const rows = await relay.queryDatabase(sql, [ids.join('|')]);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('a confirmed request', () => {
  it('leaves nothing on either phone', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);

    await joiner.conversation.unpair.confirmRequest();
    await Promise.all([initiator, joiner].map(completeErase));

    expect([initiator.status, joiner.status]).toEqual(['noIdentity', 'noIdentity']);
    expect(await readStorageKeys(initiator)).toEqual([]);
    expect(await readStorageKeys(joiner)).toEqual([]);
  });

  it('leaves nothing of the pair on the relay', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    const deviceIds = await Promise.all([initiator, joiner].map(readDeviceId));
    const ids = [...deviceIds, initiator.conversation.pairing.roomId];
    expect(await findTablesWithIds(ids)).toContain('rooms');

    await joiner.conversation.unpair.confirmRequest();
    await Promise.all([initiator, joiner].map(completeErase));

    expect(await findTablesWithIds(ids)).toEqual([]);
  });

  it('erases an offline phone at once, except for its erase record', async () => {
    const { joiner } = await createClientsWithRequest(relay);
    await joiner.goOffline();

    await joiner.conversation.unpair.confirmRequest();
    await finishErase(joiner);

    expect(await readStorageKeys(joiner)).toEqual(['secure-storage/erasedDevices']);
  });

  it('reaches the requester after the offline phone relaunches and reconnects', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    await joiner.goOffline();
    await joiner.conversation.unpair.confirmRequest();
    await finishErase(joiner);

    await joiner.relaunch();
    joiner.device.isConnected.set(true);
    await completeErase(initiator);

    expect(await readStorageKeys(initiator)).toEqual([]);
  });

  it('erases a requester that launches after the peer device is deleted', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    initiator.kill();
    await joiner.conversation.unpair.confirmRequest();
    await completeErase(joiner);

    await initiator.launch();
    await completeErase(initiator);

    expect(await readStorageKeys(initiator)).toEqual([]);
  });

  it('erases a requester that is killed after it stores the confirmation', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    const heldConfirmation = initiator.proxy.holdNext({ event: 'unpair:confirm' });
    await joiner.conversation.unpair.confirmRequest();
    await completeErase(joiner);
    initiator.device.killAfterWrites(1);
    (await heldConfirmation).release();
    await waitUntil(() => !initiator.device.isRunning.get());

    await initiator.launch();
    await completeErase(initiator);

    expect(await readStorageKeys(initiator)).toEqual([]);
  });

  it.each([
    { writeCount: 2, step: 'writing its erase record' },
    { writeCount: 8, step: 'deleting its credentials' },
  ])(
    'erases both phones when the confirming phone is killed after $step',
    async ({ writeCount }) => {
      const { initiator, joiner } = await createClientsWithRequest(relay);
      joiner.device.killAfterWrites(writeCount);
      void joiner.conversation.unpair.confirmRequest();
      await waitUntil(() => !joiner.device.isRunning.get());

      await joiner.launch();
      await Promise.all([completeErase(initiator), waitForRelayCleanup(joiner)]);

      expect(await readStorageKeys(initiator)).toEqual([]);
      expect(await readStorageKeys(joiner)).toEqual([]);
    },
  );

  it('keeps the history of a requester that withdrew first', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    await initiator.goOffline();
    await initiator.conversation.unpair.withdrawRequest();
    await joiner.conversation.unpair.confirmRequest();

    await initiator.goOnline();
    await waitForUnpairStatus(initiator, 'endedByPeer');

    expect(readMessageColumn(initiator, 'body')).toContain(HISTORY_TEXT);
  });
});

describe('an unanswered request', () => {
  async function eraseAfterTimeout(requester: TestClient): Promise<void> {
    requester.device.clock.advance(ANSWER_TIMEOUT_MS);
    await requester.conversation.unpair.eraseAlone();
    await completeErase(requester);
  }

  it('does not let the requester erase alone before seven days', async () => {
    const { initiator } = await createClientsWithRequest(relay);
    initiator.device.clock.advance(ANSWER_TIMEOUT_MS - 60_000);

    await expect(initiator.conversation.unpair.eraseAlone()).rejects.toThrow();

    expect(getUnpairStatus(initiator)).toBe('pending');
  });

  it("ends the pairing at the peer's next launch and keeps its history", async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    joiner.kill();
    await eraseAfterTimeout(initiator);

    await joiner.launch();
    await waitForUnpairStatus(joiner, 'endedByPeer');

    expect(readMessageColumn(joiner, 'body')).toEqual([HISTORY_TEXT]);
  });

  it('lets the notified peer erase without waiting', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    await eraseAfterTimeout(initiator);
    await waitForUnpairStatus(joiner, 'endedByPeer');

    await joiner.conversation.unpair.eraseAlone();
    await completeErase(joiner);

    expect(await readStorageKeys(joiner)).toEqual([]);
  });
});

it('lets a phone erase without waiting after its peer erased itself', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  await joiner.app.lock.setPasscode(PASSCODE);
  await joiner.relaunch();
  await joiner.app.eraseAndStartOver();
  await waitForUnpairStatus(initiator, 'peerDeleted');

  await initiator.conversation.unpair.eraseAlone();
  await completeErase(initiator);

  expect(await readStorageKeys(initiator)).toEqual([]);
});
