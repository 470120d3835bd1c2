import {
  createJoinedClients,
  joinClients,
  pairClientsByHandshake,
  setUpSharedRelay,
  SHARED_SECRET,
  submitSecrets,
  waitForPairingStatus,
} from '../support';
import {
  createHalfCommittedClients,
  EMPTY_STORAGE,
  INCOMING_STEP,
  matchOutgoingStep,
  matchRoomState,
  MINUTE_MS,
  readPairingStorage,
  ROLES,
  waitForOutcome,
  waitForOutcomes,
  waitForPacket,
} from './helpers';

const relay = setUpSharedRelay();

async function createMismatchedClients() {
  const clients = await createJoinedClients(relay);
  submitSecrets(clients, 'river stone 43');
  return { ...clients, outcomes: await waitForOutcomes(clients) };
}

describe('matching secrets', () => {
  it('gives both sides the same fingerprint and session key', async () => {
    const { initiator, joiner } = await pairClientsByHandshake(relay);

    const { fingerprint, sessionKey } = initiator.conversation.pairing;
    expect(fingerprint).toMatch(/^[0-9A-Z]{8}$/);
    expect(joiner.conversation.pairing).toMatchObject({ fingerprint, sessionKey });
  });

  it('ignores capitals and a trailing space', async () => {
    const clients = await createJoinedClients(relay);

    submitSecrets(clients, 'River stone 42 ');

    expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
  });

  it.each([
    ['initiator', 'joiner'],
    ['joiner', 'initiator'],
  ] as const)(
    'succeeds when the %s submits a minute before the %s',
    async (firstRole, secondRole) => {
      const clients = await createJoinedClients(relay);
      clients[firstRole].pairing.submitSecret(SHARED_SECRET);
      await waitForPacket(clients[secondRole], INCOMING_STEP);
      await relay.advanceClock(MINUTE_MS);
      for (const role of ROLES) clients[role].device.clock.advance(MINUTE_MS);

      clients[secondRole].pairing.submitSecret(SHARED_SECRET);

      expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
    },
  );

  it('takes the first submitter through waitingForPeerSecret and comparing', async () => {
    const clients = await createJoinedClients(relay);
    const statuses: string[] = [];
    clients.initiator.pairing.state.listen(({ status }) => statuses.push(status));

    submitSecrets(clients);
    await waitForOutcomes(clients);

    expect(statuses).toEqual(['waitingForPeerSecret', 'comparing', 'succeeded']);
  });

  it('ignores a second submission', async () => {
    const clients = await createJoinedClients(relay);
    submitSecrets(clients);

    submitSecrets(clients, 'river stone 43');

    expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
  });

  it('starts no other attempt while sealed', async () => {
    const { initiator, words } = await pairClientsByHandshake(relay);

    initiator.pairing.cancel();
    initiator.pairing.createCode();
    await initiator.pairing.joinWithCode(words);

    expect(initiator.pairing.state.get().status).toBe('sealed');
  });
});

describe('different secrets', () => {
  it('fails on both sides and stores no pairing row or session key', async () => {
    const { initiator, joiner, outcomes } = await createMismatchedClients();

    expect(outcomes).toEqual(['mismatch', 'mismatch']);
    expect(await readPairingStorage(initiator)).toEqual(EMPTY_STORAGE);
    expect(await readPairingStorage(joiner)).toEqual(EMPTY_STORAGE);
  });

  it('delivers the last SMP message before the joiner leaves, even across a reconnection', async () => {
    const clients = await createJoinedClients(relay);
    // Without this event, the initiator can learn the result only from that message.
    clients.initiator.proxy.dropAll(matchRoomState('failed'));
    const disconnection = clients.joiner.proxy.disconnectAtNext(matchOutgoingStep(3));

    submitSecrets(clients, 'river stone 43');
    await disconnection;

    expect(await waitForOutcome(clients.initiator)).toBe('mismatch');
  });

  it('consumes the code', async () => {
    const { joiner, words } = await createMismatchedClients();
    joiner.pairing.dismissResult();

    expect(await joiner.pairing.joinWithCode(words)).toBe('codeExpired');
  });

  it('lets the same phones pair with a new code', async () => {
    const clients = await createMismatchedClients();
    for (const role of ROLES) clients[role].pairing.dismissResult();

    await joinClients(clients);
    submitSecrets(clients);

    expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
  });
});

describe('a full disk', () => {
  it('fails both sides when one cannot store its provisional pairing', async () => {
    const clients = await createJoinedClients(relay);
    clients.initiator.device.faults.isDiskFull.set(true);

    submitSecrets(clients);

    expect(await waitForOutcomes(clients)).toEqual(['interrupted', 'interrupted']);
    expect(await readPairingStorage(clients.joiner)).toEqual(EMPTY_STORAGE);
  });

  it('delays success until the pairing can be stored as sealed', async () => {
    const { initiator, joiner, joinerCommit } = await createHalfCommittedClients(relay);
    initiator.device.faults.isDiskFull.set(true);
    joinerCommit.release();
    await waitForPairingStatus(initiator, 'waitingForStorage');

    initiator.device.faults.isDiskFull.set(false);
    initiator.device.clock.advance(MINUTE_MS);

    expect(await waitForOutcomes({ initiator, joiner })).toEqual(['succeeded', 'succeeded']);
  });
});
