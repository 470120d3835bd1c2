import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { MediaPicker, MediaSource } from '../media';
import { deleteIfPresent } from './fileOperations';
import { listCameraFiles } from './plaintextLocations';

// The picker copies every selected file to the cache before it resolves.
const MAX_SELECTION_COUNT = 30;
// At this quality the picker copies a photo. At any other, it encodes it again.
const ORIGINAL_QUALITY = 1;
// A camera stops a few frames after its limit, which would make the recording too long to send.
const CAMERA_STOP_MARGIN_MS = 1000;

async function recordVideo(maxDurationMs: number): Promise<ImagePickerResult> {
  try {
    return await launchCameraAsync({
      mediaTypes: ['videos'],
      videoMaxDuration: Math.floor((maxDurationMs - CAMERA_STOP_MARGIN_MS) / 1000),
    });
  } finally {
    listCameraFiles().forEach(deleteIfPresent);
  }
}

function launchPicker(source: MediaSource, maxDurationMs: number): Promise<ImagePickerResult> {
  switch (source) {
    case 'library':
      return launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: MAX_SELECTION_COUNT,
        quality: ORIGINAL_QUALITY,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
    case 'cameraPhoto':
      return launchCameraAsync({ mediaTypes: ['images'], quality: ORIGINAL_QUALITY });
    case 'cameraVideo':
      return recordVideo(maxDurationMs);
  }
}

export const mediaPicker: MediaPicker = {
  async pickMedia(source, { maxDurationMs }) {
    const result = await launchPicker(source, maxDurationMs);
    if (result.canceled) return [];
    // An asset of unknown type counts as a photo, so it is reported as unreadable, not dropped.
    return result.assets.map(({ type, uri }) => ({
      kind: type === 'video' ? 'video' : 'photo',
      uri,
    }));
  },
};
