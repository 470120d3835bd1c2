import { MalformedDataError } from '@/crypto';

import { parsePayload } from '../payload';
import { MAX_TEXT_LENGTH } from '../text';

const TEXT_PAYLOAD = {
  version: 1,
  type: 'text',
  id: '3f0c8a52-6d0e-4c55-9a53-0b6d1c1f7a10',
  sentAt: 1_800_000_000_000,
  text: 'hi',
};

it('parses a text payload', () => {
  expect(parsePayload(JSON.stringify(TEXT_PAYLOAD))).toMatchObject(TEXT_PAYLOAD);
});

it.each([
  ['type', { type: 'poll', options: ['yes', 'no'] }],
  ['version', { version: 2 }],
])('keeps a payload of an unknown %s verbatim', (_field, overrides) => {
  const json = JSON.stringify({ ...TEXT_PAYLOAD, ...overrides });

  expect(parsePayload(json)).toMatchObject({ type: 'unsupported', id: TEXT_PAYLOAD.id, json });
});

it.each([
  ['an id that is not a UUID', { id: '1' }],
  ['a time that Date cannot represent', { sentAt: 9e15 }],
  ['empty text', { text: '' }],
  ['text over the limit', { text: 'a'.repeat(MAX_TEXT_LENGTH + 1) }],
])('rejects %s', (_description, overrides) => {
  const json = JSON.stringify({ ...TEXT_PAYLOAD, ...overrides });

  expect(() => parsePayload(json)).toThrow(MalformedDataError);
});

it('rejects text that is not JSON', () => {
  expect(() => parsePayload('{')).toThrow(MalformedDataError);
});
