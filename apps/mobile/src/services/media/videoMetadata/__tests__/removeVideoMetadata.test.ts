import { chunk, sumBy } from 'es-toolkit';

import { removeVideoMetadata } from '..';
import {
  appendToBox,
  createBox,
  createReader,
  CREATION_TIME,
  DEVICE_MODEL,
  encodeUint32,
  findBox,
  FIXTURE_NAMES,
  LOCATION,
  readFixture,
  readSamples,
  replaceBox,
  sanitizeFile,
} from './helpers';

const SAMPLE_TABLE_PATH = 'moov/trak/mdia/minf/stbl';

function readPayload(file: Buffer, type: string): Buffer {
  const { start, end } = findBox(file, type);
  return file.subarray(start + 8, end);
}

describe.each(FIXTURE_NAMES)('the geotagged file %s', (name) => {
  it.each([
    ['location', '48.8584'],
    ['device model', DEVICE_MODEL],
    ['creation time', CREATION_TIME],
  ])('loses its %s', async (_, value) => {
    const input = readFixture(name);

    const output = await sanitizeFile(input);

    expect(input.includes(value)).toBe(true);
    expect(output.includes(value)).toBe(false);
  });

  it('keeps every video and audio sample at its offset', async () => {
    const input = readFixture(name);

    const output = await sanitizeFile(input);

    expect(readSamples(output, name)).toHaveLength(14);
    expect(readSamples(output, name)).toEqual(readSamples(input, name));
  });

  it.each(['avcC', 'esds', 'elst', 'stts', 'stco'])('keeps its %s box', async (type) => {
    const input = readFixture(name);

    const output = await sanitizeFile(input);

    expect(readPayload(output, type)).toEqual(readPayload(input, type));
  });

  it('keeps its rotation matrix and dimensions', async () => {
    const input = readFixture(name);
    const readGeometry = (file: Buffer) => readPayload(file, 'tkhd').subarray(-44);

    const output = await sanitizeFile(input);

    expect(readGeometry(output)).toEqual(readGeometry(input));
  });
});

describe('boxes that playback does not need', () => {
  it.each([
    ['uuid', 'moov'],
    ['udta', 'moov/trak'],
    ['meta', 'moov/trak'],
    ['XMP_', 'moov/trak/mdia'],
    ['gps ', SAMPLE_TABLE_PATH],
    ['uuid', `${SAMPLE_TABLE_PATH}/stsd/avc1`],
  ])('blanks a "%s" box in %s', async (type, parentPath) => {
    const output = await sanitizeFile(appendToBox(parentPath, createBox(type, LOCATION)));

    expect(output.includes(LOCATION)).toBe(false);
  });

  it.each(['free', 'skip', 'meta', 'sefd', 'moov', 'ftyp'])(
    'turns an extra top-level %s box into an empty free box',
    async (type) => {
      const file = readFixture('android.mp4');

      const output = await sanitizeFile(Buffer.concat([file, createBox(type, LOCATION)]));

      expect(output.subarray(file.length)).toEqual(
        createBox('free', Buffer.alloc(LOCATION.length)),
      );
    },
  );

  it('turns a trailer that is not a box into an empty free box', async () => {
    const file = readFixture('android.mp4');

    const output = await sanitizeFile(Buffer.concat([file, Buffer.from(LOCATION)]));

    expect(output.subarray(file.length)).toEqual(
      createBox('free', Buffer.alloc(LOCATION.length - 8)),
    );
  });

  it('blanks a trailer that is shorter than a box header', async () => {
    const file = readFixture('android.mp4');

    const output = await sanitizeFile(Buffer.concat([file, Buffer.from('48.8584')]));

    expect(output.subarray(file.length)).toEqual(Buffer.alloc(7));
  });

  it('blanks media data that no track refers to', async () => {
    const input = Buffer.concat([readFixture('android.mp4'), createBox('mdat', LOCATION)]);

    const output = await sanitizeFile(input);

    expect(output.includes(LOCATION)).toBe(false);
  });

  it.each([
    ['mebx', 'meta'],
    ['gpmd', 'meta'],
    ['camm', 'camm'],
  ])('removes a timed %s track and its samples', async (format, handlerType) => {
    const input = readFixture('subtitles.mp4');
    input.write(format, input.indexOf('tx3g'));
    input.write(handlerType, input.indexOf('sbtl'));

    const output = await sanitizeFile(input);

    expect(output.includes(format)).toBe(false);
    expect(output.includes(LOCATION)).toBe(false);
  });
});

describe('size encodings', () => {
  it('keeps the samples of an mdat box with a 64-bit size', async () => {
    // ffmpeg reserves 8 bytes before mdat for this header.
    const input = readFixture('subtitles.mp4');
    const { start, end } = findBox(input, 'mdat');
    input.set(Buffer.concat([encodeUint32(1), Buffer.from('mdat')]), start - 8);
    input.writeBigUInt64BE(BigInt(end - start + 8), start);

    const output = await sanitizeFile(input);

    expect(readSamples(output, 'subtitles.mp4')).toEqual(readSamples(input, 'subtitles.mp4'));
  });

  it('keeps the samples of an mdat box that extends to the end of the file', async () => {
    const input = readFixture('android.mp4');
    input.writeUInt32BE(0, findBox(input, 'mdat').start);

    const output = await sanitizeFile(input);

    expect(readSamples(output, 'android.mp4')).toEqual(readSamples(input, 'android.mp4'));
  });

  it('keeps the samples of a track with 64-bit chunk offsets', async () => {
    const input = replaceBox(`${SAMPLE_TABLE_PATH}/stco`, (payload) => {
      const offsets = chunk([...payload.subarray(8)], 4).flatMap((bytes) => [0, 0, 0, 0, ...bytes]);
      return createBox('co64', Buffer.from([...payload.subarray(0, 8), ...offsets]));
    });

    const output = await sanitizeFile(input);

    expect(readSamples(output, 'subtitles.mp4')).toEqual(readSamples(input, 'subtitles.mp4'));
  });
});

describe('the returned reader', () => {
  it.each([1, 7, 1000])('gives the same output in reads of %i bytes', async (readLength) => {
    const input = readFixture('subtitles.mp4');

    const output = await sanitizeFile(input, readLength);

    expect(output).toEqual(await sanitizeFile(input));
  });

  it('leaves the source unchanged', async () => {
    const input = readFixture('xmp.mp4');

    await sanitizeFile(input);

    expect(input).toEqual(readFixture('xmp.mp4'));
  });

  it('is created without reading the media data', async () => {
    const file = readFixture('android.mp4');
    const source = createReader(Buffer.concat([file, createBox('mdat', Buffer.alloc(1_000_000))]));
    const readBytes = jest.spyOn(source, 'readBytes');

    await removeVideoMetadata(source);

    expect(sumBy(readBytes.mock.calls, ([, length]) => length)).toBeLessThan(file.length);
  });
});
