import {
  createCode,
  createIdleClients,
  createJoinedClients,
  pairClientsByHandshake,
  setUpSharedRelay,
  submitSecrets,
  waitForPairingStatus,
  waitUntil,
} from '../support';
import {
  createHalfCommittedClients,
  EMPTY_STORAGE,
  matchOutgoingStep,
  matchRoomState,
  MINUTE_MS,
  readPairingStorage,
  ROLE_STEPS,
  ROLES,
  waitForOutcome,
  waitForOutcomes,
  waitForPacket,
} from './helpers';

const relay = setUpSharedRelay();

it('invalidates the code of an initiator that was killed while showing it', async () => {
  const { initiator, joiner } = await createIdleClients(relay);
  const words = await createCode(initiator);

  await initiator.relaunch();
  await waitForPacket(initiator, matchRoomState('failed'));

  expect(await joiner.pairing.joinWithCode(words)).toBe('codeExpired');
});

it.each(ROLE_STEPS)(
  'seals neither side when the $role is killed sending step $stepIndex',
  async ({ role, stepIndex }) => {
    const clients = await createJoinedClients(relay);
    const peer = role === 'initiator' ? clients.joiner : clients.initiator;
    const lostStep = clients[role].proxy.holdNext(matchOutgoingStep(stepIndex));
    submitSecrets(clients);
    await lostStep;

    await clients[role].relaunch();

    expect(await waitForOutcome(peer)).toBe('interrupted');
    expect(clients[role].pairing.state.get()).toEqual({ status: 'idle' });
  },
);

describe.each(ROLES)('the %s is killed after a match', (role) => {
  async function relaunchAfterWrites(writeCount: number) {
    const clients = await createJoinedClients(relay);
    clients[role].device.killAfterWrites(writeCount);
    submitSecrets(clients);
    await waitUntil(() => !clients[role].device.isRunning.get());
    await clients[role].launch();
    return clients;
  }

  it('leaves nothing on either side if only the session key was written', async () => {
    const { initiator, joiner } = await relaunchAfterWrites(1);

    expect(await waitForOutcome(role === 'initiator' ? joiner : initiator)).toBe('interrupted');
    expect(await readPairingStorage(initiator)).toEqual(EMPTY_STORAGE);
    expect(await readPairingStorage(joiner)).toEqual(EMPTY_STORAGE);
  });

  it('seals both sides if the provisional pairing was written', async () => {
    const clients = await relaunchAfterWrites(2);

    expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
  });
});

it('seals a side that was killed after its commit, once its peer has sealed', async () => {
  const { initiator, joiner, joinerCommit } = await createHalfCommittedClients(relay);
  initiator.kill();
  joinerCommit.release();
  await waitForPairingStatus(joiner, 'succeeded');

  await initiator.launch();

  expect(await waitForOutcome(initiator)).toBe('succeeded');
});

it('deletes a provisional pairing whose room no longer exists', async () => {
  const { initiator } = await createHalfCommittedClients(relay);
  initiator.kill();
  await relay.advanceClock(2 * MINUTE_MS);
  await relay.advanceClock(60 * MINUTE_MS);

  await initiator.launch();

  expect(await waitForOutcome(initiator)).toBe('interrupted');
  expect(await readPairingStorage(initiator)).toEqual(EMPTY_STORAGE);
});

it('restores a sealed pairing without a network', async () => {
  const { initiator } = await pairClientsByHandshake(relay);
  const { pairing } = initiator.conversation;
  await initiator.goOffline();

  await initiator.relaunch();

  expect(initiator.pairing.state.get()).toEqual({ status: 'sealed', pairing });
});
