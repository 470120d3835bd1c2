import { compressVideo, extractVideoFrame, readVideoDurationMs } from '../videoProcessing';
import { addFile, CACHE_URI, IOS_TMP_URI, listFileUris, resetDisk } from './fakeFileSystem';

interface NativeCompression {
  options: { getCancellationId(id: string): void };
  reportProgress(fraction: number): void;
  resolve(outputUri: string): void;
  reject(error: Error): void;
}

const mockCreateThumbnail = jest.fn<Promise<{ path: string }>, []>();
const mockCancelCompression = jest.fn<void, [string]>();
let mockCompression: NativeCompression | undefined;

jest.mock('expo-file-system', () => jest.requireActual<object>('./fakeFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: () => mockCreateThumbnail(),
  getVideoMetaData: async () => ({ duration: 12.3456 }),
  Video: {
    cancelCompression: (id: string) => mockCancelCompression(id),
    compress: (
      _uri: string,
      options: NativeCompression['options'],
      reportProgress: NativeCompression['reportProgress'],
    ) =>
      new Promise((resolve, reject) => {
        options.getCancellationId('compression-1');
        mockCompression = { options, reportProgress, resolve, reject };
      }),
  },
}));

const INPUT_URI = `${CACHE_URI}/ImagePicker/video.MOV`;
const OUTPUT_URI = `${IOS_TMP_URI}/compressed.mp4`;
const FRAME_URI = `${CACHE_URI}/thumbnails/frame.jpeg`;

function startCompression(controller = new AbortController()) {
  const onProgress = jest.fn();
  const result = compressVideo(INPUT_URI, { onProgress, signal: controller.signal });
  return { controller, onProgress, result };
}

beforeEach(() => {
  jest.resetAllMocks();
  resetDisk();
  addFile(INPUT_URI);
  mockCompression = undefined;
  mockCreateThumbnail.mockImplementation(async () => ({ path: addFile(FRAME_URI) }));
});

it.each([FRAME_URI, FRAME_URI.replace('file://', '')])(
  'returns the frame at %s as a URI',
  async (path) => {
    mockCreateThumbnail.mockResolvedValue({ path });

    await expect(extractVideoFrame(INPUT_URI)).resolves.toBe(FRAME_URI);
  },
);

describe('readVideoDurationMs', () => {
  it('converts seconds to whole milliseconds', async () => {
    await expect(readVideoDurationMs(INPUT_URI)).resolves.toBe(12_346);
  });

  it('leaves no frame on disk', async () => {
    await readVideoDurationMs(INPUT_URI);

    expect(listFileUris()).toEqual([INPUT_URI]);
  });

  it('rejects a file without a decodable frame', async () => {
    mockCreateThumbnail.mockRejectedValue(new Error('Cannot Open'));

    await expect(readVideoDurationMs(INPUT_URI)).rejects.toThrow('Cannot Open');
  });
});

describe('compressVideo', () => {
  it('requests an adaptive bitrate at 1280 pixels', () => {
    startCompression();

    expect(mockCompression?.options).toMatchObject({ compressionMethod: 'auto', maxSize: 1280 });
  });

  it('reports progress', () => {
    const { onProgress } = startCompression();

    mockCompression?.reportProgress(0.5);

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  it('moves the output into the cache', async () => {
    const { result } = startCompression();

    mockCompression?.resolve(addFile(OUTPUT_URI));
    const { uri } = await result;

    expect(uri).toContain(CACHE_URI);
    expect(listFileUris()).toEqual([INPUT_URI, uri]);
  });

  it('returns a copy when the library returns its input', async () => {
    const { result } = startCompression();

    mockCompression?.resolve(INPUT_URI);
    const { uri, mediaType } = await result;

    expect(listFileUris()).toEqual([INPUT_URI, uri]);
    expect(mediaType).toBe('video/quicktime');
  });

  it('deletes the partial output of a failed compression', async () => {
    const { result } = startCompression();
    addFile(OUTPUT_URI);

    mockCompression?.reject(new Error('Compression Failed'));

    await expect(result).rejects.toThrow('Compression Failed');
    expect(listFileUris()).toEqual([INPUT_URI]);
  });

  it('cancels without waiting for the library to settle', async () => {
    const { controller, result } = startCompression();

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(mockCancelCompression).toHaveBeenCalledWith('compression-1');
  });

  it('deletes an output that arrives after the cancellation', async () => {
    const { controller, result } = startCompression();
    controller.abort();
    await Promise.allSettled([result]);

    mockCompression?.resolve(addFile(OUTPUT_URI));
    await new Promise(setImmediate);

    expect(listFileUris()).toEqual([INPUT_URI]);
  });

  it('does not start when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(startCompression(controller).result).rejects.toThrow('aborted');

    expect(mockCompression).toBeUndefined();
  });
});
