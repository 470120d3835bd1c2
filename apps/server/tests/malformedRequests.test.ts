import fc from 'fast-check';

import { CHUNK_MEDIA_TYPE, MAX_CHUNK_INDEX, MIN_CHUNK_BYTES } from '../src/contract/attachments.js';
import { CHUNK, createPairWithPendingData } from './support/attachments.js';
import { createCredentials } from './support/fixtures.js';
import {
  buildCorruptedString,
  buildMalformedObject,
  PROPERTY_OPTIONS,
} from './support/malformedInput.js';
import { setUpRelay } from './support/TestRelay.js';

const INVALID_PAYLOAD = { status: 400, body: { error: 'invalid_payload' } };

const relay = setUpRelay();
let pair: Awaited<ReturnType<typeof createPairWithPendingData>>;

beforeEach(async () => {
  pair = await createPairWithPendingData(relay);
});

/** Checks that every input gets `expectedResponse`, and that none changes a table. */
async function expectRejections<Input>(
  inputs: fc.Arbitrary<Input>,
  sendRequest: (input: Input) => PromiseLike<{ status: number; body: unknown }>,
  expectedResponse: object = INVALID_PAYLOAD,
): Promise<void> {
  const expectedTables = await relay.database.dumpTables();
  await fc.assert(
    fc.asyncProperty(inputs, async (input) => {
      const { status, body } = await sendRequest(input);
      expect({ status, body }).toMatchObject(expectedResponse);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 10 },
  );
  expect(await relay.database.dumpTables()).toBe(expectedTables);
}

function buildMalformedSegment(validSegment: string): fc.Arbitrary<string> {
  const invalidEncoding = fc.constantFrom('%', '%E0%A4%A', '%ED%A0%80');
  return fc.oneof(buildCorruptedString(validSegment).map(encodeURIComponent), invalidEncoding);
}

describe.each([
  ['put', '/v1/devices/{id}', { pushToken: null }],
  ['delete', '/v1/devices/{id}', undefined],
  ['put', '/v1/attachments/{id}/chunks/0', CHUNK],
  ['get', '/v1/attachments/{id}/chunks/0', undefined],
  ['get', '/v1/attachments/{id}', undefined],
  ['delete', '/v1/attachments/{id}', undefined],
] as const)('%s %s', (method, path, body) => {
  function getValidId(): string {
    return path.startsWith('/v1/devices') ? pair.room.initiator.deviceId : pair.attachmentId;
  }

  function sendRequest(id: string, token: string) {
    return relay.http[method](path.replace('{id}', id))
      .auth(token, { type: 'bearer' })
      .type(Buffer.isBuffer(body) ? CHUNK_MEDIA_TYPE : 'json')
      .send(body);
  }

  it('rejects a malformed id', async () => {
    const ids = buildMalformedSegment(getValidId());

    await expectRejections(ids, (id) => sendRequest(id, pair.room.initiator.token));
  });

  it('rejects a malformed token', async () => {
    const tokens = fc.oneof(fc.string(), buildMalformedSegment(pair.room.initiator.token));

    await expectRejections(tokens, (token) => sendRequest(getValidId(), token), {
      status: 401,
      body: { error: 'unauthorized' },
    });
  });
});

describe('a registration', () => {
  it('is rejected with a malformed push token', async () => {
    const bodies = buildMalformedObject({ platform: 'ios', value: 'apns-token' })
      .filter((pushToken) => pushToken !== null)
      .map((pushToken) => ({ pushToken }));
    const error: unknown = expect.stringMatching(/^(invalid_payload|payload_too_large)$/);

    await expectRejections(bodies, (body) => relay.putDevice(createCredentials(), body), {
      body: { error },
    });
  });

  it('is rejected with arbitrary text or JSON as its body', async () => {
    const bodies = fc.oneof(fc.string({ unit: 'binary' }), fc.json());

    await expectRejections(bodies, (body) => relay.putDevice(createCredentials(), body));
  });
});

describe('a chunk', () => {
  const malformedIndexes = fc.oneof(
    buildMalformedSegment('0'),
    fc.constantFrom('0.5', '0x0', '0e0', '+0', 'NaN', 'Infinity'),
    fc.integer({ max: -1 }),
    fc.integer({ min: MAX_CHUNK_INDEX + 1 }),
  );

  it('is not stored at a malformed index', async () => {
    await expectRejections(malformedIndexes, (index) =>
      pair.senderApi.putChunk(pair.attachmentId, index),
    );
  });

  it('is not read at a malformed index', async () => {
    await expectRejections(malformedIndexes, (index) =>
      pair.recipientApi.getChunk(pair.attachmentId, index),
    );
  });

  it('is not stored if it is shorter than MIN_CHUNK_BYTES', async () => {
    const bodies = fc.uint8Array({ maxLength: MIN_CHUNK_BYTES - 1 });

    await expectRejections(bodies, (body) =>
      pair.senderApi.putChunk(pair.attachmentId, 0, Buffer.from(body)),
    );
  });
});

it('answers a malformed health path with not_found', async () => {
  await expectRejections(
    buildMalformedSegment('ready'),
    (segment) => relay.http.get(`/health/${segment}`),
    {
      status: 404,
      body: { error: 'not_found' },
    },
  );
});
