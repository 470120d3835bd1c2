import { pairAcrossRelays, waitForListeners } from './support/cluster.js';
import { buildEnvelope, sendEnvelopes } from './support/fixtures.js';
import { setUpServerBundle } from './support/serverBundle.js';
import { spawnServer, type ServerProcess } from './support/serverProcess.js';
import type { TestClient } from './support/TestClient.js';
import { TestDatabase } from './support/TestDatabase.js';
import { createFakePushGateway, TestRelay } from './support/TestRelay.js';

const ENVELOPE_COUNT = 100;
const COUNT_BEFORE_KILL = 10;

const bundlePath = setUpServerBundle();
const database = new TestDatabase();
const processes: ServerProcess[] = [];

beforeAll(() => database.create());
afterEach(() => Promise.all(processes.splice(0).map(killProcess)));
afterAll(() => database.drop());

async function killProcess(serverProcess: ServerProcess): Promise<void> {
  serverProcess.sendSignal('SIGKILL');
  await serverProcess.exitCode;
}

async function spawnRelay() {
  const serverProcess = spawnServer(bundlePath, { DATABASE_URL: database.url });
  processes.push(serverProcess);
  // Never started: it only connects clients to the child process.
  const relay = new TestRelay(createFakePushGateway, database);
  relay.url = await serverProcess.waitForUrl();
  return { relay, serverProcess };
}

async function pairAcrossProcesses() {
  const [senderSide, recipientSide] = await Promise.all([spawnRelay(), spawnRelay()]);
  await waitForListeners(database, 2);
  const room = await pairAcrossRelays(senderSide.relay, recipientSide.relay);
  return { room, senderSide, recipientSide };
}

function acknowledgeEnvelopes(recipient: TestClient, envelopes: { id: string }[]) {
  return Promise.allSettled(
    envelopes.map(({ id }) => recipient.emitWithAck('envelope:ack', { id })),
  );
}

describe('a pair on two server processes', () => {
  it("receives every envelope once and in order if the sender's process is killed", async () => {
    const { room, senderSide, recipientSide } = await pairAcrossProcesses();
    const envelopes = Array.from({ length: ENVELOPE_COUNT }, () => buildEnvelope(room));
    const attempts = Promise.allSettled(
      envelopes.map((envelope) => room.initiator.emitWithAck('envelope:send', envelope)),
    );
    await room.initiator.waitForPayloads('envelope:accepted', COUNT_BEFORE_KILL);

    await killProcess(senderSide.serverProcess);
    const acceptedCount = (await attempts).filter(({ status }) => status === 'fulfilled').length;
    const initiator = await recipientSide.relay.connectDevice(room.initiator);
    for (const envelope of envelopes.slice(acceptedCount)) {
      await initiator.emitWithAck('envelope:send', envelope);
    }

    const received = await room.joiner.waitForPayloads('envelope:new', ENVELOPE_COUNT);
    expect(received).toMatchObject(envelopes);
  });

  it("receives every receipt once if the recipient's process is killed", async () => {
    const { room, senderSide, recipientSide } = await pairAcrossProcesses();
    const envelopes = await sendEnvelopes(room, ENVELOPE_COUNT);
    void acknowledgeEnvelopes(room.joiner, envelopes);
    await room.initiator.waitForPayloads('envelope:delivered', COUNT_BEFORE_KILL);

    await killProcess(recipientSide.serverProcess);
    await acknowledgeEnvelopes(await senderSide.relay.connectDevice(room.joiner), envelopes);

    const receipts = await room.initiator.waitForPayloads('envelope:delivered', ENVELOPE_COUNT);
    const expectedIds = envelopes.map(({ id }) => id).sort();
    expect(receipts.map(({ envelopeId }) => envelopeId).sort()).toEqual(expectedIds);
  });
});
