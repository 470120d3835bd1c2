import { Platform } from 'react-native';

import { encodeJpeg } from '../imageEncoding';

const mockFlattenTransparency = jest.fn();
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ flattenTransparency: mockFlattenTransparency }),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_IMAGE = { uri: 'file:///encoded.jpg', width: 1000, height: 750 };
const originalImage = { width: 4000, height: 3000, release: jest.fn() };
const resizedImage = { saveAsync: jest.fn(), release: jest.fn() };

const encodePhoto = () => encodeJpeg('file:///photo.heic', { maxDimension: 1000, quality: 0.8 });

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  mockContext.renderAsync.mockResolvedValue(originalImage);
  mockContext.resize.mockReturnValue({ renderAsync: async () => resizedImage });
  resizedImage.saveAsync.mockResolvedValue({ ...SAVED_IMAGE, base64: null });
});

it('saves a JPEG at the requested quality', async () => {
  await expect(encodePhoto()).resolves.toEqual(SAVED_IMAGE);

  expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it.each([
  [4000, 3000, 1000, 750],
  [3000, 4000, 750, 1000],
  [300, 200, 300, 200],
  [9000, 2, 1000, 1],
])('draws %i by %i pixels at %i by %i', async (width, height, expectedWidth, expectedHeight) => {
  mockContext.renderAsync.mockResolvedValue({ ...originalImage, width, height });

  await encodePhoto();

  expect(mockContext.resize).toHaveBeenCalledWith({ width: expectedWidth, height: expectedHeight });
});

it('flattens transparency on Android', async () => {
  Platform.OS = 'android';

  await encodePhoto();

  expect(mockFlattenTransparency).toHaveBeenCalledWith(resizedImage);
});

it('does not call the Android module on iOS', async () => {
  await encodePhoto();

  expect(mockFlattenTransparency).not.toHaveBeenCalled();
});

it('releases both bitmaps when saving fails', async () => {
  resizedImage.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(encodePhoto()).rejects.toThrow('No space');

  expect(originalImage.release).toHaveBeenCalled();
  expect(resizedImage.release).toHaveBeenCalled();
});

it('releases the context when decoding fails', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(encodePhoto()).rejects.toThrow('Loading bitmap failed');

  expect(mockContext.release).toHaveBeenCalled();
});
