import {
  createPairedClients,
  readMessageColumn,
  setUpSharedRelay,
  type TestClient,
} from '../support';
import {
  createClientsWithRequest,
  deliverText,
  getUnpairStatus,
  HISTORY_TEXT,
  waitForUnpairStatus,
} from './helpers';

const relay = setUpSharedRelay();

function readBodies(client: TestClient): string[] {
  return readMessageColumn(client, 'body');
}

it('keeps a request pending and incoming across a relaunch', async () => {
  const { initiator, joiner } = await createClientsWithRequest(relay);

  await Promise.all([initiator.relaunch(), joiner.relaunch()]);

  expect([initiator, joiner].map(getUnpairStatus)).toEqual(['pending', 'incoming']);
});

it('lets the requester send text while the request is pending', async () => {
  const { initiator, joiner } = await createClientsWithRequest(relay);

  await deliverText(initiator, 'one more thing');

  expect(readBodies(joiner)).toEqual([HISTORY_TEXT, 'one more thing']);
});

it('returns both phones to sealed, with a notice, on a decline', async () => {
  const { initiator, joiner } = await createClientsWithRequest(relay);

  await joiner.conversation.unpair.declineRequest();
  await waitForUnpairStatus(initiator, 'sealed');

  expect(getUnpairStatus(joiner)).toBe('sealed');
  expect(readBodies(initiator)).toEqual([HISTORY_TEXT, 'unpairDeclined']);
  expect(readBodies(joiner)).toEqual([HISTORY_TEXT, 'unpairDeclined']);
});

it('returns both phones to sealed, with a notice, on a withdrawal', async () => {
  const { initiator, joiner } = await createClientsWithRequest(relay);

  await initiator.conversation.unpair.withdrawRequest();
  await waitForUnpairStatus(joiner, 'sealed');

  expect(getUnpairStatus(initiator)).toBe('sealed');
  expect(readBodies(initiator)).toEqual([HISTORY_TEXT, 'unpairWithdrawn']);
  expect(readBodies(joiner)).toEqual([HISTORY_TEXT, 'unpairWithdrawn']);
});

it('ignores the decline of an earlier request', async () => {
  const { initiator, joiner } = await createClientsWithRequest(relay);
  await joiner.goOffline();
  await joiner.conversation.unpair.declineRequest();
  await initiator.conversation.unpair.withdrawRequest();
  await initiator.conversation.unpair.requestUnpair();

  await joiner.goOnline();
  await deliverText(joiner);

  expect(getUnpairStatus(initiator)).toBe('pending');
});

describe('simultaneous requests', () => {
  async function createClientsWithTwoRequests() {
    const { initiator, joiner } = await createPairedClients(relay);
    await joiner.goOffline();
    await joiner.conversation.unpair.requestUnpair();
    await initiator.conversation.unpair.requestUnpair();
    await joiner.goOnline();
    await Promise.all([deliverText(initiator), deliverText(joiner)]);
    return { initiator, joiner };
  }

  it('are incoming on both phones', async () => {
    const { initiator, joiner } = await createClientsWithTwoRequests();

    expect([initiator, joiner].map(getUnpairStatus)).toEqual(['incoming', 'incoming']);
  });

  it('are both cleared by one decline', async () => {
    const { initiator, joiner } = await createClientsWithTwoRequests();

    await joiner.conversation.unpair.declineRequest();
    await deliverText(joiner);

    expect([initiator, joiner].map(getUnpairStatus)).toEqual(['sealed', 'sealed']);
  });
});

it('seals both phones when a withdrawal crosses a decline of simultaneous requests', async () => {
  const { initiator, joiner } = await createClientsWithRequest(relay);
  await initiator.goOffline();
  await initiator.conversation.unpair.withdrawRequest();
  await joiner.conversation.unpair.requestUnpair();
  await joiner.conversation.unpair.declineRequest();

  await initiator.goOnline();
  await Promise.all([deliverText(initiator), deliverText(joiner)]);

  expect([initiator, joiner].map(getUnpairStatus)).toEqual(['sealed', 'sealed']);
});
