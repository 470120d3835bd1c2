import { jest } from '@jest/globals';

import type { PushGateway } from '../src/features/push/PushGateway.js';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../src/shared/config/timeouts.js';
import {
  createPairedRoom,
  createRoomWithDisconnectedJoiner,
  MINUTE_MS,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelayPerTest, TestRelay } from './support/TestRelay.js';

const notify = jest.fn<PushGateway['notify']>();
const createPushGateway = () => ({ register: () => Promise.resolve(), notify });
const relay = setUpRelayPerTest(createPushGateway);

beforeEach(() => {
  notify.mockReset().mockResolvedValue();
});

describe('a restarted relay', () => {
  it('notifies the recipient of an envelope that timed out while it was stopped', async () => {
    const room = await createPairedRoom(relay);
    await sendEnvelope(room);
    await relay.stop();
    relay.clock.advanceBy(10 * MINUTE_MS);

    await relay.start();
    await relay.advanceTime(0);

    expect(notify.mock.calls).toEqual([[room.joiner.deviceId]]);
  });

  it('immediately notifies a recipient that has not reconnected', async () => {
    const room = await createPairedRoom(relay);
    await relay.restart();

    await sendEnvelope({ ...room, initiator: await relay.connectDevice(room.initiator) });

    expect(notify.mock.calls).toEqual([[room.joiner.deviceId]]);
  });

  it.each([
    ['connected', createPairedRoom],
    ['disconnected', createRoomWithDisconnectedJoiner],
  ])('does not repeat the notification of a %s recipient', async (_description, createRoom) => {
    await sendEnvelope(await createRoom(relay));
    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    await relay.restart();
    await relay.advanceTime(0);

    expect(notify).toHaveBeenCalledTimes(1);
  });
});

describe('a second relay', () => {
  const secondRelay = new TestRelay(createPushGateway, relay.database);

  beforeEach(() => secondRelay.start());
  afterEach(() => secondRelay.stop());

  it('notifies the recipient of an envelope that a stopped relay accepted', async () => {
    const room = await createPairedRoom(relay);
    await sendEnvelope(room);
    await relay.stop();

    await secondRelay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(notify.mock.calls).toEqual([[room.joiner.deviceId]]);
  });
});

it('notifies the recipient of an envelope that commits after its timeout has passed', async () => {
  const room = await createPairedRoom(relay);
  const createdAt = relay.clock.now().toISOString();
  await relay.advanceTime(2 * ACKNOWLEDGEMENT_TIMEOUT_MS);
  await sendEnvelope(room);
  await relay.database.queryRows(`update envelopes set created_at = '${createdAt}'`);

  await relay.advanceTime(0);

  expect(notify.mock.calls).toEqual([[room.joiner.deviceId]]);
});
