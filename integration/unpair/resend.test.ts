import { QUOTA_RETRY_DELAY_MS } from '@/services/outbox/DeferredEnvelopes';

import { waitForEmptyQueues } from '../conversation/helpers';
import { PASSCODE } from '../lock/helpers';
import {
  createPairedClients,
  finishErase,
  isDeviceRegistered,
  readDeviceId,
  setUpSharedRelay,
  waitUntil,
  type TestClient,
} from '../support';
import {
  ANSWER_TIMEOUT_MS,
  createClientsWithRequest,
  getUnpairStatus,
  waitForUnpairStatus,
} from './helpers';

/** Exceeds MAX_PENDING_ENVELOPES and the allowance for unpair envelopes together. */
const EXCESS_ENVELOPE_COUNT = 1_000_000;

const relay = setUpSharedRelay();

/** Runs `action` with the peer's quota exceeded. Resolves to the function that frees the quota. */
async function runUntilRefused(sender: TestClient, action: () => Promise<void>) {
  const { peerDeviceId } = sender.conversation.pairing;
  const addPendingEnvelopes = (count: number) =>
    relay.queryDatabase(
      'UPDATE devices SET pending_envelope_count = pending_envelope_count + $1 WHERE id = $2',
      [count, peerDeviceId],
    );
  await addPendingEnvelopes(EXCESS_ENVELOPE_COUNT);
  await action();
  await waitUntil(() => sender.proxy.findPackets({ payload: { error: 'quota_exceeded' } })[0]);
  return () => addPendingEnvelopes(-EXCESS_ENVELOPE_COUNT);
}

/** Leaves the envelope of `actionName` waiting for its resend, with the quota free again. */
async function deferAction(
  sender: TestClient,
  actionName: 'requestUnpair' | 'withdrawRequest' | 'declineRequest',
): Promise<void> {
  const freeQuota = await runUntilRefused(sender, () => sender.conversation.unpair[actionName]());
  await sender.conversation.waitUntilSent();
  await freeQuota();
}

async function deliverDeferredEnvelopes(sender: TestClient): Promise<void> {
  await sender.conversation.waitUntilSent();
  sender.device.clock.advance(QUOTA_RETRY_DELAY_MS);
  await waitForEmptyQueues(sender);
}

describe('after quota_exceeded', () => {
  it('resends a request', async () => {
    const { initiator, joiner } = await createPairedClients(relay);
    await deferAction(initiator, 'requestUnpair');

    await deliverDeferredEnvelopes(initiator);

    expect(getUnpairStatus(joiner)).toBe('incoming');
  });

  it.each([
    { step: 'decline', role: 'joiner', actionName: 'declineRequest' },
    { step: 'withdrawal', role: 'initiator', actionName: 'withdrawRequest' },
  ] as const)('resends a $step', async ({ role, actionName }) => {
    const clients = await createClientsWithRequest(relay);
    await deferAction(clients[role], actionName);

    await deliverDeferredEnvelopes(clients[role]);

    expect([clients.initiator, clients.joiner].map(getUnpairStatus)).toEqual(['sealed', 'sealed']);
  });

  it('ignores a request that its withdrawal overtook', async () => {
    const { initiator, joiner } = await createPairedClients(relay);
    await deferAction(initiator, 'requestUnpair');
    await initiator.conversation.unpair.withdrawRequest();

    await deliverDeferredEnvelopes(initiator);

    expect(getUnpairStatus(joiner)).toBe('sealed');
  });

  it('keeps a request that overtook a decline', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    await deferAction(joiner, 'declineRequest');
    await joiner.conversation.unpair.requestUnpair();

    await deliverDeferredEnvelopes(joiner);

    expect([initiator, joiner].map(getUnpairStatus)).toEqual(['incoming', 'pending']);
  });

  it('resends a confirmation', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    const freeQuota = await runUntilRefused(joiner, () =>
      joiner.conversation.unpair.confirmRequest(),
    );

    await freeQuota();
    await finishErase(initiator);

    expect(initiator.status).toBe('noIdentity');
  });

  it('deletes a later device while a confirmation waits', async () => {
    const { joiner } = await createClientsWithRequest(relay);
    await runUntilRefused(joiner, () => joiner.conversation.unpair.confirmRequest());
    await finishErase(joiner);
    await joiner.app.createIdentity();
    await joiner.waitForConnection();
    const deviceId = await readDeviceId(joiner);
    await joiner.app.lock.setPasscode(PASSCODE);
    await joiner.relaunch();

    await joiner.app.eraseAndStartOver();
    await waitUntil(async () => (await joiner.secureItems.erasedDevices.read())?.length === 1);

    expect(await isDeviceRegistered(relay, deviceId)).toBe(false);
  });

  it('informs the peer by deleting the device, in place of an erase notice', async () => {
    const { initiator, joiner } = await createClientsWithRequest(relay);
    initiator.device.clock.advance(ANSWER_TIMEOUT_MS);

    await runUntilRefused(initiator, () => initiator.conversation.unpair.eraseAlone());
    await waitForUnpairStatus(joiner, 'peerDeleted');

    expect(getUnpairStatus(joiner)).toBe('peerDeleted');
  });
});

it.each([
  { failure: 'the relay refused', role: 'initiator' },
  { failure: 'the peer rejected', role: 'joiner' },
] as const)('resends a corrupted request that $failure', async ({ role }) => {
  const clients = await createPairedClients(relay);
  clients[role].proxy.alterNext({ event: 'unpair:request' }, (payload) => ({
    ...payload,
    nonce: '',
  }));

  await clients.initiator.conversation.unpair.requestUnpair();
  await waitForEmptyQueues(clients.initiator);

  expect(getUnpairStatus(clients.joiner)).toBe('incoming');
});
