import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

import { MalformedDataError } from '@/crypto';

import { parsePayload, type Payload } from '../payload';

const seed = 20_270_109;

const ID = '3f0c8a52-6d0e-4c55-9a53-0b6d1c1f7a10';
const PREVIEW = { width: 4, height: 3, placeholder: 'AAAA' };

function buildMediaFields(attachmentFields: object) {
  const attachment = { fileSecret: `${'A'.repeat(43)}=`, sizeBytes: 100, ...attachmentFields };
  return { caption: null, attachmentId: ID, attachment };
}

const FIELDS_BY_TYPE: Record<Payload['type'], object> = {
  text: {
    text: 'hi',
    revision: 0,
    replyToId: ID,
    lifetimeMs: 1000,
    reaction: { emoji: '👍', revision: 1 },
  },
  photo: buildMediaFields({ mediaType: 'image/jpeg', preview: PREVIEW }),
  video: buildMediaFields({ mediaType: 'video/mp4', preview: PREVIEW, durationMs: 1000 }),
  voice: buildMediaFields({ mediaType: 'audio/mp4', waveform: [0, 100], durationMs: 1000 }),
  edit: { targetId: ID, text: 'hi', revision: 1 },
  reaction: { targetId: ID, emoji: '👍', revision: 1 },
  deletion: { targetId: ID },
  disappearing: { setting: 'day', revision: 1 },
  unpairRequest: { revision: 1 },
  unpairDecline: { requestId: ID, revision: 1 },
  unpairConfirm: { requestId: ID },
  eraseNotice: {},
};

/** Values that no field of any payload accepts. */
const invalidValue = fc.oneof(
  fc.boolean(),
  fc.integer({ max: -1 }),
  fc.constantFrom(0.5, 1e300, {}),
  fc.array(fc.string(), { minLength: 1 }),
);

/** Replaces `value`, or one field at any depth inside it, with an invalid value. */
function buildCorruptedValue(value: unknown): fc.Arbitrary<unknown> {
  if (!isPlainObject(value)) return invalidValue;

  const withInvalidField = Object.keys(value).map((name) =>
    buildCorruptedValue(value[name]).map((field) => ({ ...value, [name]: field })),
  );
  return fc.oneof(invalidValue, ...withInvalidField);
}

function expectMalformed(json: string): void {
  expect(() => parsePayload(json)).toThrow(MalformedDataError);
}

describe.each(Object.entries(FIELDS_BY_TYPE))('a payload of type %s', (type, fields) => {
  const payload = { version: 1, type, id: ID, sentAt: 1_800_000_000_000, ...fields };
  const json = JSON.stringify(payload);

  it('is accepted unaltered', () => {
    expect(parsePayload(json)).toMatchObject(payload);
  });

  it('is rejected with an invalid field', () => {
    const corruptedJson = buildCorruptedValue(payload).map((value) => JSON.stringify(value));

    fc.assert(fc.property(corruptedJson, expectMalformed), { seed, numRuns: 50 });
  });

  it('is rejected if truncated', () => {
    const truncatedJson = fc.nat(json.length - 1).map((length) => json.slice(0, length));

    fc.assert(fc.property(truncatedJson, expectMalformed), { seed, numRuns: 10 });
  });
});

it('rejects arbitrary text and JSON', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.json());

  fc.assert(fc.property(text, expectMalformed), { seed });
});
