import {
  createMediaClients,
  expectPolledValue,
  listPrivateFiles,
  loadTimelineMessages,
  waitForMessageStatus,
} from '../media/helpers';
import {
  createPairedClients,
  readMessageColumn,
  setUpSharedRelay,
  waitForOutgoingStatus,
  waitUntil,
  type TestClient,
} from '../support';
import {
  DAY_MS,
  deliverPhoto,
  deliverText,
  findMessage,
  HOUR_MS,
  listTablesContaining,
  PRIVATE_TEXT,
  queuePhoto,
  queueText,
  waitForEmptyQueues,
} from './helpers';

const MINUTE_MS = 60_000;

const relay = setUpSharedRelay();

async function createClientsWithHourTimer() {
  const clients = await createMediaClients(relay);
  await clients.recipient.conversation.disappearing.changeSetting('hour');
  await waitForEmptyQueues(clients.recipient);
  return clients;
}

async function displayMessages(client: TestClient): Promise<void> {
  await client.conversation.disappearing.markDisplayed(await loadTimelineMessages(client));
}

function getSetting({ conversation }: TestClient) {
  return conversation.disappearing.setting.get();
}

describe('a timer change', () => {
  it('adds a notice on both phones', async () => {
    const { sender, recipient } = await createClientsWithHourTimer();

    expect(readMessageColumn(sender, 'body')).toEqual(['disappearingHour']);
    expect(readMessageColumn(recipient, 'body')).toEqual(['disappearingHour']);
  });

  it('applies only to later messages', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    await deliverText(sender, 'before any change');

    for (const setting of ['hour', 'day', 'week', 'off'] as const) {
      await sender.conversation.disappearing.changeSetting(setting);
      await deliverText(sender, setting);
    }

    const texts = (await loadTimelineMessages(recipient)).filter(({ kind }) => kind === 'text');
    const lifetimes = texts.map(({ lifetimeMs }) => lifetimeMs);
    expect(lifetimes).toEqual([null, HOUR_MS, DAY_MS, 7 * DAY_MS, null]);
  });
});

describe('simultaneous timer changes', () => {
  it.each([
    ["the initiator's on a tie", ['week'], 'hour'],
    ['the highest revision', ['week', 'day'], 'day'],
  ] as const)('converge on %s', async (_description, joinerSettings, expected) => {
    const { initiator, joiner } = await createPairedClients(relay);
    await joiner.goOffline();
    await initiator.conversation.disappearing.changeSetting('hour');
    for (const setting of joinerSettings) {
      await joiner.conversation.disappearing.changeSetting(setting);
    }

    await joiner.goOnline();
    await waitForEmptyQueues(initiator, joiner);

    expect([initiator, joiner].map(getSetting)).toEqual([expected, expected]);
  });
});

describe("the sender's copy", () => {
  it('stays while it is undelivered', async () => {
    const { sender, recipient } = await createClientsWithHourTimer();
    await recipient.goOffline();
    const messageId = await queueText(sender, PRIVATE_TEXT);
    await waitForOutgoingStatus(sender, 'sent');

    sender.device.clock.advance(DAY_MS);

    expect(await findMessage(sender, messageId)).toMatchObject({ expiresAt: null });
  });

  it('is deleted one lifetime after delivery', async () => {
    const { sender } = await createClientsWithHourTimer();
    await deliverText(sender, PRIVATE_TEXT);

    sender.device.clock.advance(HOUR_MS);

    await expectPolledValue(async () => listTablesContaining(sender, PRIVATE_TEXT), []);
  });

  it('is deleted together with an edit that awaits its receipt', async () => {
    const { sender, recipient } = await createClientsWithHourTimer();
    const messageId = await deliverText(sender, 'original');
    await recipient.goOffline();
    await sender.conversation.actions.editText(messageId, PRIVATE_TEXT);

    sender.device.clock.advance(HOUR_MS);
    await waitUntil(() => !readMessageColumn(sender, 'id').includes(messageId));

    expect(listTablesContaining(sender, PRIVATE_TEXT)).toEqual([]);
  });
});

describe("the recipient's copy", () => {
  async function createDisplayedPhoto() {
    const { sender, recipient } = await createClientsWithHourTimer();
    const messageId = await deliverPhoto(sender, PRIVATE_TEXT);
    await displayMessages(recipient);
    return { recipient, messageId };
  }

  it('stays until it is displayed', async () => {
    const { sender, recipient } = await createClientsWithHourTimer();
    const messageId = await deliverText(sender, PRIVATE_TEXT);

    recipient.device.clock.advance(DAY_MS);

    expect(await findMessage(recipient, messageId)).toMatchObject({ expiresAt: null });
  });

  it('starts no timer while its file is downloading', async () => {
    const { sender, recipient } = await createClientsWithHourTimer();
    recipient.proxy.chunks.stallFrom(0);
    const messageId = await queuePhoto(sender);
    await waitUntil(() => findMessage(recipient, messageId));

    await displayMessages(recipient);

    expect(await findMessage(recipient, messageId)).toMatchObject({ expiresAt: null });
  });

  it('starts its timer when it is displayed after a failed download', async () => {
    const { sender, recipient } = await createClientsWithHourTimer();
    // An empty response body fails authentication.
    recipient.proxy.chunks.respondWithStatus(200);
    const messageId = await queuePhoto(sender, PRIVATE_TEXT);
    await waitForMessageStatus(recipient, 'failed');

    await displayMessages(recipient);

    expect((await findMessage(recipient, messageId))?.expiresAt).toEqual(expect.any(Number));
  });

  it('stays for its whole lifetime', async () => {
    const { recipient, messageId } = await createDisplayedPhoto();

    recipient.device.clock.advance(HOUR_MS - MINUTE_MS);
    await recipient.relaunch();

    expect(await findMessage(recipient, messageId)).toMatchObject({ body: PRIVATE_TEXT });
  });

  it('is deleted with its file one lifetime after the first display', async () => {
    const { recipient } = await createDisplayedPhoto();
    recipient.device.clock.advance(HOUR_MS - MINUTE_MS);
    await displayMessages(recipient);

    recipient.device.clock.advance(MINUTE_MS);

    await expectPolledValue(() => listPrivateFiles(recipient), []);
    expect(listTablesContaining(recipient, PRIVATE_TEXT)).toEqual([]);
  });

  it('keeps its timer across a relaunch', async () => {
    const { recipient, messageId } = await createDisplayedPhoto();
    await recipient.relaunch();
    await loadTimelineMessages(recipient);

    recipient.device.clock.advance(HOUR_MS);

    await expectPolledValue(() => findMessage(recipient, messageId), undefined);
  });

  it('is absent from the first load when it expired while the app was closed', async () => {
    const { recipient, messageId } = await createDisplayedPhoto();
    recipient.kill();
    recipient.device.clock.advance(HOUR_MS);

    await recipient.launch();

    expect(await findMessage(recipient, messageId)).toBeUndefined();
  });
});
