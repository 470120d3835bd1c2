import { base64 } from '@scure/base';

import {
  createJoinedClients,
  joinClients,
  pairClientsByHandshake,
  setUpSharedRelay,
  SHARED_SECRET,
  submitSecrets,
  waitForPairingStatus,
  type Payload,
} from '../support';
import {
  createHalfCommittedClients,
  EMPTY_STORAGE,
  INCOMING_STEP,
  JOIN_RESPONSE,
  matchIncomingStep,
  MINUTE_MS,
  readJoinResult,
  readPairingStorage,
  ROLE_STEPS,
  ROLES,
  waitForOutcome,
  waitForOutcomes,
  waitForPacket,
} from './helpers';
import { createManInTheMiddle, interceptHandshake } from './manInTheMiddle';

const relay = setUpSharedRelay();

function flipLastBit(step: Payload): Payload {
  const bytes = base64.decode(String(step.payload));
  const alteredBytes = bytes.map((byte, index) => (index === bytes.length - 1 ? byte ^ 1 : byte));
  return { ...step, payload: base64.encode(alteredBytes) };
}

it('seals neither side when the relay exchanges keys with each and forwards SMP', async () => {
  const clients = await createJoinedClients(relay);
  const manInTheMiddle = await createManInTheMiddle(clients);

  submitSecrets(clients);
  await manInTheMiddle.forwardSmp();

  expect(await waitForOutcomes(clients)).toEqual(['mismatch', 'mismatch']);
});

it.each(ROLE_STEPS)(
  'seals neither side when step $stepIndex to the $role is altered',
  async ({ role, stepIndex }) => {
    const clients = await createJoinedClients(relay);
    clients[role].proxy.alterNext(matchIncomingStep(stepIndex), flipLastBit);

    submitSecrets(clients);

    expect(await waitForOutcomes(clients)).toEqual(['mismatch', 'mismatch']);
  },
);

it('seals neither side when a step is not base64', async () => {
  const clients = await createJoinedClients(relay);
  clients.joiner.proxy.alterNext(INCOMING_STEP, (step) => ({ ...step, payload: '%' }));

  submitSecrets(clients);

  expect(await waitForOutcomes(clients)).toEqual(['interrupted', 'interrupted']);
});

it.each(ROLES)('fails the %s when the relay reflects its own hello', async (role) => {
  const clients = await createJoinedClients(relay);
  const { roomId } = await readJoinResult(clients);
  const channel = interceptHandshake(clients[role], roomId);
  clients[role].pairing.submitSecret(SHARED_SECRET);

  channel.send(await channel.receive());

  expect(await waitForOutcome(clients[role])).toBe('mismatch');
});

it('fails the joiner when the relay replays the steps of an earlier attempt', async () => {
  const clients = await createHalfCommittedClients(relay);
  const recordedSteps = clients.joiner.proxy.findPackets(INCOMING_STEP);
  await relay.advanceClock(2 * MINUTE_MS);
  await waitForOutcomes(clients);
  for (const role of ROLES) clients[role].pairing.dismissResult();
  await joinClients(clients);
  const roomId = clients.joiner.proxy.findPackets(JOIN_RESPONSE).at(-1)?.payload.roomId;

  for (const { payload } of recordedSteps) {
    clients.joiner.proxy.injectEvent('pair:msg', { ...payload, roomId });
  }
  clients.joiner.pairing.submitSecret(SHARED_SECRET);

  expect(await waitForOutcome(clients.joiner)).toBe('mismatch');
});

it('deletes the device when the relay reports paired before a local match', async () => {
  const clients = await createJoinedClients(relay);
  const { roomId, initiatorDeviceId } = await readJoinResult(clients);
  clients.initiator.pairing.submitSecret(SHARED_SECRET);

  clients.initiator.proxy.injectEvent('room:state', { state: 'paired', roomId });
  await waitForOutcome(clients.joiner);
  await waitForPairingStatus(clients.initiator, 'idle');

  const devices = await relay.queryDatabase('SELECT id FROM devices WHERE id = $1', [
    initiatorDeviceId,
  ]);
  expect(devices).toEqual([]);
  expect(await readPairingStorage(clients.initiator)).toEqual(EMPTY_STORAGE);
});

it('keeps a sealed pairing whatever room state the relay reports', async () => {
  const { initiator } = await pairClientsByHandshake(relay);
  const { roomId } = initiator.conversation.pairing;

  for (const state of ['failed', 'none', 'peerDeleted', 'comparing', 'paired']) {
    initiator.proxy.injectEvent('room:state', { state, roomId });
  }
  // Events are handled in order, so this acknowledgement follows those above.
  initiator.proxy.injectEvent('envelope:delivered', { envelopeId: roomId });
  await waitForPacket(initiator, { event: 'receipt:ack' });

  expect(initiator.pairing.state.get().status).toBe('sealed');
  expect(await readPairingStorage(initiator)).toEqual({ rowCount: 1, hasSessionKey: true });
});
