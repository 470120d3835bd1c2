import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { MediaProcessor } from '../media';
import { getAndroidMediaModule } from './androidMediaModule';

function fitDimensions({ width, height }: ImageRef, maxDimension: number) {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The decoders apply the EXIF orientation, and the encoders receive only pixels, no metadata. */
export const encodeJpeg: MediaProcessor['encodeJpeg'] = async (uri, { maxDimension, quality }) => {
  const context = ImageManipulator.manipulate(uri);
  let originalImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    originalImage = await context.renderAsync();
    // Also at the same size: iOS then draws a new bitmap that has no link to the source file.
    resizedImage = await context.resize(fitDimensions(originalImage, maxDimension)).renderAsync();
    // Transparent pixels encode as white on iOS. Android's black would hide dark text or lines.
    if (Platform.OS === 'android') await getAndroidMediaModule().flattenTransparency(resizedImage);
    const result = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: result.uri, width: result.width, height: result.height };
  } finally {
    // A 12-megapixel bitmap takes 48 MB, too much to leave to the garbage collector.
    resizedImage?.release();
    originalImage?.release();
    context.release();
  }
};
