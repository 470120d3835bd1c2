import {
  connectClient,
  createCodeHash,
  createWaitingRoom,
  fetchRoomState,
} from './support/fixtures.js';
import type { TestClient } from './support/TestClient.js';
import { setUpRelay } from './support/TestRelay.js';

const RATE_LIMITED = { ok: false, error: 'rate_limited' };
const CODE_UNKNOWN = { ok: false, error: 'code_unknown' };

const limits = { joinsPerMinute: 2 };

const relay = setUpRelay({ limits });

function joinUnknownRoom(client: TestClient) {
  return client.emitWithAck('room:join', { codeHash: createCodeHash() });
}

async function connectClientAtLimit(): Promise<TestClient> {
  const client = await connectClient(relay);
  await joinUnknownRoom(client);
  await joinUnknownRoom(client);
  return client;
}

describe('a limit of 2 joins per minute', () => {
  it('refuses the third attempt', async () => {
    const client = await connectClient(relay);

    const results = await Promise.all(Array.from({ length: 3 }, () => joinUnknownRoom(client)));

    expect(results).toEqual([CODE_UNKNOWN, CODE_UNKNOWN, RATE_LIMITED]);
  });

  it('refuses a valid code without consuming it', async () => {
    const { initiator, codeHash } = await createWaitingRoom(relay);
    const client = await connectClientAtLimit();

    const result = await client.emitWithAck('room:join', { codeHash });

    expect(result).toEqual(RATE_LIMITED);
    expect(await fetchRoomState(relay, initiator)).toMatchObject({ state: 'waiting' });
  });

  it('stops room:create from revealing that a code is in use', async () => {
    const { codeHash } = await createWaitingRoom(relay);
    const client = await connectClientAtLimit();

    const result = await client.emitWithAck('room:create', { codeHash });

    expect(result).toEqual(RATE_LIMITED);
  });

  it('is not reset by a reconnect', async () => {
    const client = await relay.connectDevice(await connectClientAtLimit());

    expect(await joinUnknownRoom(client)).toEqual(RATE_LIMITED);
  });

  it('is not reset by a change of relay process', async () => {
    const credentials = await connectClientAtLimit();
    await relay.restart({ limits });

    const client = await relay.connectDevice(credentials);

    expect(await joinUnknownRoom(client)).toEqual(RATE_LIMITED);
  });

  it('applies to each device separately', async () => {
    await connectClientAtLimit();

    expect(await joinUnknownRoom(await connectClient(relay))).toEqual(CODE_UNKNOWN);
  });
});
