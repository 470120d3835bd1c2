import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { mediaPicker } from '../mediaPicker';
import { addFile, IOS_TMP_URI, listFileUris, resetDisk } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual<object>('./fakeFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

const OPTIONS = { maxDurationMs: 180_000 };

function createAsset(type: ImagePickerAsset['type'], uri: string): ImagePickerAsset {
  return { type, uri, width: 4, height: 3 };
}

beforeEach(() => {
  resetDisk();
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
});

it('returns every asset in selection order', async () => {
  const assets = [
    createAsset('video', 'file:///b'),
    createAsset('image', 'file:///a'),
    createAsset(null, 'content://c'),
  ];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  await expect(mediaPicker.pickMedia('library', OPTIONS)).resolves.toEqual([
    { kind: 'video', uri: 'file:///b' },
    { kind: 'photo', uri: 'file:///a' },
    { kind: 'photo', uri: 'content://c' },
  ]);
});

it('returns no files when the user cancels', async () => {
  await expect(mediaPicker.pickMedia('library', OPTIONS)).resolves.toEqual([]);
});

it('requests an ordered selection of original files', async () => {
  await mediaPicker.pickMedia('library', OPTIONS);

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    }),
  );
});

it('opens the camera in photo mode', async () => {
  await mediaPicker.pickMedia('cameraPhoto', OPTIONS);

  expect(launchCameraAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'], quality: 1 });
});

it('stops the video camera one second before the limit', async () => {
  await mediaPicker.pickMedia('cameraVideo', OPTIONS);

  expect(launchCameraAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['videos'],
    videoMaxDuration: 179,
  });
});

it("deletes the iOS camera's recording but not the output of a running compression", async () => {
  addFile(`${IOS_TMP_URI}/7261__A1B2.MOV`);
  const compressedUri = addFile(`${IOS_TMP_URI}/compressed.mp4`);

  await mediaPicker.pickMedia('cameraVideo', OPTIONS);

  expect(listFileUris()).toEqual([compressedUri]);
});
