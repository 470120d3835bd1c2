import {
  createPairedClients,
  setUpSharedRelay,
  waitUntil,
  type ClientPair,
  type TestClient,
} from '../support';
import { deliverText } from './helpers';

const REPEAT_INTERVAL_MS = 3_000;
const DISPLAY_TIMEOUT_MS = 6_000;

const relay = setUpSharedRelay();

function isPeerTyping({ conversation }: TestClient): boolean {
  return conversation.typing.isPeerTyping.get();
}

function listSentUpdates({ proxy }: TestClient) {
  return proxy
    .findPackets({ kind: 'request', event: 'typing:update' })
    .map(({ payload }) => payload);
}

/** A socket is ordered, so after a round trip all earlier packets have been processed. */
async function flushSocket(client: TestClient): Promise<void> {
  await deliverText(client, 'round trip');
}

/** Reports the initiator's composer text, and resolves to the update once the joiner has it. */
async function deliverUpdate({ initiator, joiner }: ClientPair, text: string) {
  const pendingUpdate = joiner.proxy.holdNext({ kind: 'event', event: 'typing:update' });
  initiator.conversation.typing.reportComposerText(text);
  const { payload, release } = await pendingUpdate;
  release();
  await flushSocket(joiner);
  return payload;
}

describe("the peer's indicator", () => {
  it('shows on the first keystroke', async () => {
    const clients = await createPairedClients(relay);

    await deliverUpdate(clients, 'h');

    expect(isPeerTyping(clients.joiner)).toBe(true);
  });

  it.each<[string, (clients: ClientPair) => unknown]>([
    ['the composer is cleared', (clients) => deliverUpdate(clients, '')],
    ['the message arrives', ({ initiator }) => deliverText(initiator, 'hi')],
    ['it times out', ({ joiner }) => joiner.device.clock.advance(DISPLAY_TIMEOUT_MS)],
  ])('hides when %s', async (_description, action) => {
    const clients = await createPairedClients(relay);
    clients.initiator.conversation.typing.reportComposerText('h');
    await waitUntil(() => isPeerTyping(clients.joiner));

    await action(clients);

    expect(isPeerTyping(clients.joiner)).toBe(false);
  });

  it('ignores a replayed update', async () => {
    const clients = await createPairedClients(relay);
    const update = await deliverUpdate(clients, 'h');
    await deliverUpdate(clients, '');

    clients.joiner.proxy.injectEvent('typing:update', update);
    await flushSocket(clients.joiner);

    expect(isPeerTyping(clients.joiner)).toBe(false);
  });

  it('ignores an update that is reflected to its sender', async () => {
    const clients = await createPairedClients(relay);
    const update = await deliverUpdate(clients, 'h');

    clients.initiator.proxy.injectEvent('typing:update', update);
    await flushSocket(clients.initiator);

    expect(isPeerTyping(clients.initiator)).toBe(false);
  });
});

describe('typing updates', () => {
  it('are sent once per repeat interval', async () => {
    const { initiator } = await createPairedClients(relay);
    const { typing } = initiator.conversation;

    for (const text of ['h', 'he']) typing.reportComposerText(text);
    initiator.device.clock.advance(REPEAT_INTERVAL_MS);
    for (const text of ['hel', 'hell']) typing.reportComposerText(text);
    await flushSocket(initiator);

    expect(listSentUpdates(initiator)).toHaveLength(2);
  });

  it('have the same length for a start and a stop', async () => {
    const clients = await createPairedClients(relay);

    const startUpdate = await deliverUpdate(clients, 'h');
    const stopUpdate = await deliverUpdate(clients, '');

    expect(atob(String(stopUpdate.ciphertext))).toHaveLength(
      atob(String(startUpdate.ciphertext)).length,
    );
  });
});

describe('a phone with the indicator turned off', () => {
  it('sends no update', async () => {
    const { initiator } = await createPairedClients(relay);
    await initiator.conversation.settings.setTypingIndicatorEnabled(false);

    initiator.conversation.typing.reportComposerText('h');
    await flushSocket(initiator);

    expect(listSentUpdates(initiator)).toEqual([]);
  });

  it("does not show the peer's", async () => {
    const clients = await createPairedClients(relay);
    await clients.joiner.conversation.settings.setTypingIndicatorEnabled(false);

    await deliverUpdate(clients, 'h');

    expect(isPeerTyping(clients.joiner)).toBe(false);
  });
});
