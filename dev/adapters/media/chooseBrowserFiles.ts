import type { MediaSource } from '@/platform';

import { fetchSample } from '../../samples/fetchSample';
import type { SampleName } from '../../samples/sampleFiles';
import { readBlob } from './blobs';
import type { LibrarySource, MediaFile } from './mediaBackend';

const PHOTO_NAMES: SampleName[] = ['sunset', 'lighthouse', 'panorama', 'balloons', 'aurora'];

let cameraPhotoCount = 0;

export async function chooseBrowserFiles(
  source: MediaSource,
  librarySource: LibrarySource,
): Promise<MediaFile[]> {
  if (source !== 'library' || librarySource === 'samples') {
    return Promise.all(selectSamples(source).map(fetchSample));
  }
  const blobs = await showFileChooser();
  return Promise.all(
    blobs.map(async (blob) => ({ bytes: await readBlob(blob), mediaType: blob.type })),
  );
}

/** The camera returns each sample photo in turn. */
function selectSamples(source: MediaSource): SampleName[] {
  if (source === 'library') return [...PHOTO_NAMES, 'video'];
  if (source === 'cameraVideo') return ['video'];
  const photoIndex = cameraPhotoCount % PHOTO_NAMES.length;
  cameraPhotoCount += 1;
  return PHOTO_NAMES.slice(photoIndex, photoIndex + 1);
}

async function showFileChooser(): Promise<Blob[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,video/mp4,video/quicktime';
  input.multiple = true;
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}
