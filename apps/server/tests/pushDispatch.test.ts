import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { jest } from '@jest/globals';

import { CONTROL_EVENT_NAMES } from '../src/contract/envelopes.js';
import type { PushGateway } from '../src/features/push/PushGateway.js';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../src/shared/config/timeouts.js';
import {
  buildEnvelope,
  buildTypingUpdate,
  createPairedRoom,
  createRoomWithDisconnectedJoiner,
  sendEnvelope,
  sendEnvelopes,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const notify = jest.fn<PushGateway['notify']>();
const createPushGateway = () => ({ register: () => Promise.resolve(), notify });
const relay = setUpRelay({ createPushGateway });

beforeEach(async () => {
  // Moves the time of the last acknowledgement check back with the clock.
  await relay.advanceTime(0);
  notify.mockReset().mockResolvedValue();
});

describe('a disconnected recipient', () => {
  it.each(['envelope:send', ...CONTROL_EVENT_NAMES] as const)(
    'is notified immediately after %s',
    async (eventName) => {
      const room = await createRoomWithDisconnectedJoiner(relay);

      await room.initiator.emitWithAck(eventName, buildEnvelope(room));

      expect(notify.mock.calls).toEqual([[room.joiner.deviceId]]);
    },
  );

  it('is not notified of typing:update', async () => {
    const room = await createRoomWithDisconnectedJoiner(relay);

    await room.initiator.emitWithAck('typing:update', buildTypingUpdate(room));
    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(notify).not.toHaveBeenCalled();
  });
});

describe('a connected recipient', () => {
  it('is not notified before the acknowledgement timeout', async () => {
    await sendEnvelope(await createPairedRoom(relay));

    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS - 1);

    expect(notify).not.toHaveBeenCalled();
  });

  it('is notified once for all envelopes that time out together', async () => {
    const room = await createPairedRoom(relay);
    await sendEnvelopes(room, 3);

    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(notify.mock.calls).toEqual([[room.joiner.deviceId]]);
  });

  it('is not notified of an envelope that it acknowledged', async () => {
    const room = await createPairedRoom(relay);
    const { id } = await sendEnvelope(room);
    await room.joiner.emitWithAck('envelope:ack', { id });

    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(notify).not.toHaveBeenCalled();
  });

  it('is notified by the next check after a database error', async () => {
    await sendEnvelope(await createPairedRoom(relay));
    await relay.database.runWithMissingTable('envelopes', () =>
      relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS),
    );

    await relay.advanceTime(0);

    expect(notify).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['connected', createPairedRoom],
  ['disconnected', createRoomWithDisconnectedJoiner],
])('an envelope for a %s recipient', (_description, createRoom) => {
  it('causes no notification if isSilent is set', async () => {
    const room = await createRoom(relay);

    await room.initiator.emitWithAck('envelope:send', { ...buildEnvelope(room), isSilent: true });
    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(await relay.database.countRows('envelopes')).toBe(1);
    expect(notify).not.toHaveBeenCalled();
  });

  it('causes no second notification when it is resent', async () => {
    const room = await createRoom(relay);
    const envelope = await sendEnvelope(room);
    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    await room.initiator.emitWithAck('envelope:send', envelope);
    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(notify).toHaveBeenCalledTimes(1);
  });
});

describe('a pending notify call', () => {
  const gatewayEvents = new EventEmitter();

  beforeEach(() => {
    notify.mockImplementationOnce(async () => {
      await once(gatewayEvents, 'response');
    });
  });
  afterEach(() => {
    gatewayEvents.removeAllListeners();
  });

  it('does not delay envelopes', async () => {
    const room = await createRoomWithDisconnectedJoiner(relay);

    const envelopes = await sendEnvelopes(room, 2);

    const joiner = await relay.connectDevice(room.joiner);
    expect(await joiner.waitForPayloads('envelope:new', 2)).toMatchObject(envelopes);
  });

  it('does not delay the notification of another device', async () => {
    await sendEnvelope(await createPairedRoom(relay));
    await sendEnvelope(await createPairedRoom(relay));

    await relay.advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(notify).toHaveBeenCalledTimes(2);
  });

  it('does not delay shutdown', async () => {
    await sendEnvelope(await createRoomWithDisconnectedJoiner(relay));

    await relay.restart();

    expect(relay.logLines.join('')).toContain('"msg":"closed"');
  });

  it('is followed by one call for all envelopes that arrived in the meantime', async () => {
    await sendEnvelopes(await createRoomWithDisconnectedJoiner(relay), 5);

    gatewayEvents.emit('response');
    await setImmediate();

    expect(notify).toHaveBeenCalledTimes(2);
  });
});

describe('a failed notify call', () => {
  beforeEach(() => {
    notify.mockRejectedValueOnce(new Error('request for device-token failed'));
  });

  it('does not prevent the next notification', async () => {
    const room = await createRoomWithDisconnectedJoiner(relay);
    await sendEnvelope(room);

    await sendEnvelope(room);

    expect(notify).toHaveBeenCalledTimes(2);
  });

  it('is logged without its error message', async () => {
    await sendEnvelope(await createRoomWithDisconnectedJoiner(relay));

    expect(relay.logLines.join('')).toContain('push notification failed');
    expect(relay.logLines.join('')).not.toContain('device-token');
  });
});
