import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import { CONTROL_EVENT_NAMES } from '../src/contract/envelopes.js';
import { CONTROL_ENVELOPE_ALLOWANCE } from '../src/features/envelopes/quota.js';
import { RateLimiter } from '../src/shared/utils/RateLimiter.js';
import { CHUNK, createSentAttachment, createUpload } from './support/attachments.js';
import {
  buildEnvelope,
  buildTypingUpdate,
  createPairedRoom,
  DAY_MS,
  sendEnvelope,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

/** Of an envelope from `buildEnvelope`. */
const CIPHERTEXT_LENGTH = 64;

const relay = setUpRelay();

afterEach(() => {
  jest.restoreAllMocks();
});

async function createRoomWithEnvelope() {
  const room = await createPairedRoom(relay);
  return { room, envelope: await sendEnvelope(room) };
}

describe.each([{ maxPendingEnvelopes: 1 }, { maxPendingBytes: CIPHERTEXT_LENGTH }])(
  'a recipient at the quota %j',
  (quota) => {
    // The byte allowance of control envelopes is a multiple of maxCiphertextLength.
    beforeAll(() =>
      relay.restart({ limits: { ...quota, maxCiphertextLength: CIPHERTEXT_LENGTH } }),
    );

    it('refuses another envelope with quota_exceeded', async () => {
      const { room } = await createRoomWithEnvelope();

      const result = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

      expect(result).toEqual({ ok: false, error: 'quota_exceeded' });
    });

    it('accepts a resend of the pending envelope', async () => {
      const { room, envelope } = await createRoomWithEnvelope();

      const result = await room.initiator.emitWithAck('envelope:send', envelope);

      expect(result).toEqual({ ok: true });
    });

    it('accepts control envelopes', async () => {
      const { room } = await createRoomWithEnvelope();

      const results = await Promise.all(
        CONTROL_EVENT_NAMES.map((name) => room.initiator.emitWithAck(name, buildEnvelope(room))),
      );

      expect(results).toEqual(CONTROL_EVENT_NAMES.map(() => ({ ok: true })));
    });

    it('refuses only the control envelopes above the allowance', async () => {
      const { room } = await createRoomWithEnvelope();

      const results = await Promise.all(
        Array.from({ length: CONTROL_ENVELOPE_ALLOWANCE + 1 }, () =>
          room.initiator.emitWithAck('unpair:request', buildEnvelope(room)),
        ),
      );

      expect(results.filter(({ ok }) => !ok)).toEqual([{ ok: false, error: 'quota_exceeded' }]);
    });

    it('accepts another envelope after an acknowledgement', async () => {
      const { room, envelope } = await createRoomWithEnvelope();
      await room.joiner.emitWithAck('envelope:ack', { id: envelope.id });

      const result = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

      expect(result).toEqual({ ok: true });
    });
  },
);

describe('the byte quota', () => {
  const limits = { maxPendingBytes: CHUNK.length + CIPHERTEXT_LENGTH - 1 };

  it('counts chunks against an envelope', async () => {
    await relay.restart({ limits });
    const { room } = await createUpload(relay);

    const result = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

    expect(result).toEqual({ ok: false, error: 'quota_exceeded' });
  });

  it('counts envelopes against a chunk', async () => {
    await relay.restart({ limits: { maxPendingBytes: limits.maxPendingBytes + CHUNK.length } });
    const { senderApi } = await createSentAttachment(relay);

    const response = await senderApi.putChunk(randomUUID(), 0);

    expect(response.body).toMatchObject({ error: 'quota_exceeded' });
  });

  it('counts nothing after an envelope with an attachment expires', async () => {
    await relay.restart();
    await createSentAttachment(relay);

    await relay.advanceTime(30 * DAY_MS);

    const query = 'select from devices where pending_bytes <> 0 or pending_envelope_count <> 0';
    expect(await relay.database.queryRows(query)).toEqual([]);
  });
});

describe('the ciphertext limit', () => {
  beforeAll(() => relay.restart({ limits: { maxCiphertextLength: CIPHERTEXT_LENGTH } }));

  it('refuses a longer ciphertext with invalid_payload', async () => {
    const { room } = await createRoomWithEnvelope();
    const envelope = { ...buildEnvelope(room), ciphertext: 'A'.repeat(CIPHERTEXT_LENGTH + 4) };

    const result = await room.initiator.emitWithAck('envelope:send', envelope);

    expect(result).toEqual({ ok: false, error: 'invalid_payload' });
  });
});

describe('a device at the envelope rate limit', () => {
  beforeAll(() => relay.restart({ limits: { envelopesPerMinute: 1 } }));

  async function createRoomInNextWindow() {
    const { room } = await createRoomWithEnvelope();
    const refusedEnvelope = buildEnvelope(room);
    await room.initiator.emitWithAck('envelope:send', refusedEnvelope);
    jest.spyOn(RateLimiter.prototype, 'consumePoint').mockResolvedValue({ isAllowed: true });
    return { room, refusedEnvelope };
  }

  it.each(['envelope:send', 'burn:notice'] as const)('gets rate_limited for %s', async (name) => {
    const { room } = await createRoomWithEnvelope();

    const result = await room.initiator.emitWithAck(name, buildEnvelope(room));

    expect(result).toEqual({ ok: false, error: 'rate_limited' });
  });

  it('does not limit another device', async () => {
    await createRoomWithEnvelope();
    const room = await createPairedRoom(relay);

    const result = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

    expect(result).toEqual({ ok: true });
  });

  it('can resend the refused envelope in the next window', async () => {
    const { room, refusedEnvelope } = await createRoomInNextWindow();

    const result = await room.initiator.emitWithAck('envelope:send', refusedEnvelope);

    expect(result).toEqual({ ok: true });
  });

  it('cannot overtake the refused envelope in the next window', async () => {
    const { room } = await createRoomInNextWindow();

    const result = await room.initiator.emitWithAck('envelope:send', buildEnvelope(room));

    expect(result).toEqual({ ok: false, error: 'rate_limited' });
  });

  it('has a separate counter for typing:update', async () => {
    const { room } = await createRoomWithEnvelope();
    const sendUpdate = () => room.initiator.emitWithAck('typing:update', buildTypingUpdate(room));

    const results = [await sendUpdate(), await sendUpdate()];

    expect(results).toEqual([{ ok: true }, { ok: false, error: 'rate_limited' }]);
  });
});
