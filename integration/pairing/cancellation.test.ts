import {
  createClient,
  createCode,
  createIdleClients,
  createJoinedClients,
  setUpSharedRelay,
  SHARED_SECRET,
  submitSecrets,
  waitForPairingStatus,
} from '../support';
import {
  createHalfCommittedClients,
  EMPTY_STORAGE,
  matchRoomState,
  readPairingStorage,
  waitForOutcome,
  waitForPacket,
} from './helpers';

const relay = setUpSharedRelay();

it.each([
  ['initiator', 'joiner'],
  ['joiner', 'initiator'],
] as const)('returns the cancelling %s to idle and tells the %s', async (role, peerRole) => {
  const clients = await createJoinedClients(relay);
  clients[peerRole].pairing.submitSecret(SHARED_SECRET);

  clients[role].pairing.cancel();

  expect(await waitForOutcome(clients[peerRole])).toBe('cancelled');
  expect(clients[role].pairing.state.get()).toEqual({ status: 'idle' });
});

it('tells the peer of an offline cancellation once the network returns', async () => {
  const { initiator, joiner } = await createJoinedClients(relay);
  await initiator.goOffline();
  initiator.pairing.cancel();

  await initiator.goOnline();

  expect(await waitForOutcome(joiner)).toBe('cancelled');
});

it('leaves a room whose room:create was in flight', async () => {
  const client = await createClient(relay);
  const heldRequest = client.proxy.holdNext({ event: 'room:create' });
  client.pairing.createCode();
  const { release } = await heldRequest;

  client.pairing.cancel();
  release();

  expect(await waitForPacket(client, matchRoomState('failed'))).toMatchObject({
    reason: 'cancelled',
  });
  expect(client.pairing.state.get()).toEqual({ status: 'idle' });
});

it('leaves a room whose room:join was in flight', async () => {
  const { initiator, joiner } = await createIdleClients(relay);
  const join = joiner.pairing.joinWithCode(await createCode(initiator));

  joiner.pairing.cancel();
  await join;

  expect(await waitForOutcome(initiator)).toBe('cancelled');
  expect(joiner.pairing.state.get()).toEqual({ status: 'idle' });
});

it('deletes both provisional pairings when one side cancels after its commit', async () => {
  const { initiator, joiner } = await createHalfCommittedClients(relay);

  initiator.pairing.cancel();

  expect(await waitForOutcome(joiner)).toBe('cancelled');
  await waitForPairingStatus(initiator, 'idle');
  expect(await readPairingStorage(initiator)).toEqual(EMPTY_STORAGE);
  expect(await readPairingStorage(joiner)).toEqual(EMPTY_STORAGE);
});

it('deletes the device, which tells a peer that has already sealed', async () => {
  const clients = await createJoinedClients(relay);
  clients.initiator.proxy.dropAll(matchRoomState('paired'));
  submitSecrets(clients);
  const { pairing } = await waitForPairingStatus(clients.joiner, 'succeeded');

  clients.initiator.pairing.cancel();

  const roomState = await waitForPacket(clients.joiner, matchRoomState('peerDeleted'));
  expect(roomState.roomId).toBe(pairing.roomId);
});
