import fc from 'fast-check';

import { MalformedDataError } from '@/crypto';
import { seed } from '@/crypto/__tests__/support/seed';

import {
  appendToBox,
  createBox,
  findBox,
  FIXTURE_NAMES,
  readFixture,
  sanitizeFile,
} from './helpers';

/** Returns android.mp4 with one 32-bit field of the first box of `type` overwritten. */
function overwriteField(type: string, offsetInBox: number, value: number): Buffer {
  const file = readFixture('android.mp4');
  file.writeUInt32BE(value, findBox(file, type).start + offsetInBox);
  return file;
}

it.each([
  ['an empty file', Buffer.alloc(0), 'no complete ftyp'],
  ['a file in another format', Buffer.from('RIFF....AVI LIST'), 'no complete ftyp'],
  ['a file truncated in moov', readFixture('subtitles.mp4').subarray(0, -1), 'no complete moov'],
  ['a file truncated in mdat', readFixture('android.mp4').subarray(0, -1), 'outside every mdat'],
  ['a fragmented file', appendToBox('moov', createBox('mvex', '')), 'fragmented'],
  ['a file without a video track', overwriteField('hdlr', 16, 0), 'no video track'],
  ['a box larger than its parent', overwriteField('tkhd', 0, 100_000), 'does not fit'],
  ['a box smaller than its header', overwriteField('tkhd', 0, 7), 'does not fit'],
  ['a chunk offset outside mdat', overwriteField('stco', 16, 0), 'outside every mdat'],
  ['an entry count beyond its table', overwriteField('stco', 12, 0xffffffff), 'entryCount'],
  ['a sample count beyond its table', overwriteField('stsc', 20, 0xffffffff), 'exceeds box length'],
  ['a reference to another file', overwriteField('url ', 8, 0), 'another file'],
  ['very many boxes', Buffer.alloc(80_000, createBox('free', '')), 'MAX_SIBLING_COUNT'],
  ['an oversized moov box', appendToBox('moov', Buffer.alloc(8 * 1024 * 1024)), 'exceeds maxSize'],
])('rejects %s', async (_, input, expectedMessage) => {
  const result = sanitizeFile(input);

  await expect(result).rejects.toThrow(MalformedDataError);
  await expect(result).rejects.toThrow(expectedMessage);
});

it('gives a same-length file or MalformedDataError for any corruption of moov', async () => {
  const mutation = fc.record({ index: fc.nat(), value: fc.nat(255) });
  const property = fc.asyncProperty(
    fc.constantFrom(...FIXTURE_NAMES),
    fc.array(mutation, { minLength: 1, maxLength: 8 }),
    async (name, mutations) => {
      const input = readFixture(name);
      const { start, end } = findBox(input, 'moov');
      mutations.forEach(({ index, value }) =>
        input.writeUInt8(value, start + (index % (end - start))),
      );

      return sanitizeFile(input).then(
        (output) => output.length === input.length,
        (error) => error instanceof MalformedDataError,
      );
    },
  );

  await fc.assert(property, { seed, numRuns: 500 });
});
