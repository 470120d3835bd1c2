import { Platform } from 'react-native';

import { temporaryFiles } from '../temporaryFiles';
import {
  addFile,
  CACHE_URI,
  Directory,
  disk,
  DOCUMENT_URI,
  IOS_TMP_URI,
  listFileUris,
  resetDisk,
} from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual<object>('./fakeFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const PICKED_URI = `${CACHE_URI}/ImagePicker/photo.heic`;

async function* generateParts(finalError?: Error) {
  yield Uint8Array.of(1, 2);
  yield Uint8Array.of(3, 4);
  if (finalError) throw finalError;
}

beforeEach(() => {
  resetDisk();
  Platform.OS = 'ios';
});

describe('createFile', () => {
  it('writes the parts in order', async () => {
    const uri = await temporaryFiles.createFile('video/mp4', generateParts());

    expect(disk.files.get(uri)).toEqual(Uint8Array.of(1, 2, 3, 4));
  });

  it.each([
    ['image/jpeg', /\.jpg$/],
    ['video/mp4', /\.mp4$/],
    ['video/quicktime', /\.mov$/],
    ['audio/mp4', /\.m4a$/],
    ['video/../../other', /\/media\/[\da-f-]+$/],
  ])('names a file of type %s to match %s', async (mediaType, expectedPattern) => {
    const uri = await temporaryFiles.createFile(mediaType, generateParts());

    expect(uri).toMatch(expectedPattern);
  });

  it('leaves no file and no handle when a part fails', async () => {
    const error = new Error('chunk 2 failed authentication');

    await expect(temporaryFiles.createFile('video/mp4', generateParts(error))).rejects.toBe(error);

    expect(listFileUris()).toEqual([]);
    expect(disk.openHandleCount).toBe(0);
  });
});

describe('openFile', () => {
  const openPickedFile = () =>
    temporaryFiles.openFile(addFile(PICKED_URI, Uint8Array.of(1, 2, 3, 4)));

  it('reports the size', async () => {
    await expect(openPickedFile()).resolves.toMatchObject({ size: 4 });
  });

  it('reads a range', async () => {
    const reader = await openPickedFile();

    await expect(reader.readBytes(1, 2)).resolves.toEqual(Uint8Array.of(2, 3));
  });

  it('rejects a read after close', async () => {
    const reader = await openPickedFile();

    reader.close();

    await expect(reader.readBytes(0, 1)).rejects.toThrow('after close');
  });
});

describe('deleteFile', () => {
  it('deletes a file in the cache', async () => {
    await temporaryFiles.deleteFile(addFile(PICKED_URI));

    expect(listFileUris()).toEqual([]);
  });

  it('ignores an absent file', async () => {
    await expect(temporaryFiles.deleteFile(PICKED_URI)).resolves.toBeUndefined();
  });

  it.each([`${DOCUMENT_URI}/sotto.db`, `${CACHE_URI}/../../Documents/sotto.db`])(
    'keeps %s, which is outside the cache',
    async (uri) => {
      const databaseUri = addFile(`${DOCUMENT_URI}/sotto.db`);

      await temporaryFiles.deleteFile(uri);

      expect(listFileUris()).toEqual([databaseUri]);
    },
  );
});

describe('deleteAllFiles', () => {
  it.each([
    ['ios', `${CACHE_URI}/media/decrypted.mp4`],
    ['ios', PICKED_URI],
    ['ios', `${CACHE_URI}/ImageManipulator/photo.jpg`],
    ['ios', `${CACHE_URI}/thumbnails/frame.jpeg`],
    ['ios', `${CACHE_URI}/ExpoAudio/recording.m4a`],
    ['ios', `${IOS_TMP_URI}/compressed.mp4`],
    ['ios', `${IOS_TMP_URI}/.com.apple.Foundation.NSItemProvider.a/photo.heic`],
    ['android', `${CACHE_URI}/Audio/recording.m4a`],
    ['android', `${CACHE_URI}/compressed.mp4`],
  ] as const)('on %s deletes %s', async (platform, uri) => {
    Platform.OS = platform;
    addFile(uri);

    await temporaryFiles.deleteAllFiles();

    expect(listFileUris()).toEqual([]);
  });

  it.each(['ios', 'android'] as const)('on %s keeps cached fonts', async (platform) => {
    Platform.OS = platform;
    const fontUri = addFile(`${CACHE_URI}/ExponentAsset-0a1b.ttf`);

    await temporaryFiles.deleteAllFiles();

    expect(listFileUris()).toEqual([fontUri]);
  });

  it('deletes the other entries before it reports a failure', async () => {
    addFile(PICKED_URI);
    addFile(`${IOS_TMP_URI}/compressed.mp4`);
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Operation not permitted');
    });

    await expect(temporaryFiles.deleteAllFiles()).rejects.toThrow('not permitted');

    expect(listFileUris()).toEqual([PICKED_URI]);
  });
});
