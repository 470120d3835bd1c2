import type { MediaSource } from '@/platform';

import aurora from '../../samples/aurora.jpg';
import balloons from '../../samples/balloons.jpg';
import lighthouse from '../../samples/lighthouse.jpg';
import panorama from '../../samples/panorama.jpg';
import sunset from '../../samples/sunset.jpg';
import videoUrl from '../../samples/video.mp4';
import { readBlob } from './blobs';
import type { LibrarySource, MediaFile } from './mediaBackend';

const PHOTO_URLS = [sunset, lighthouse, panorama, balloons, aurora].map(({ uri }) => uri);

let cameraPhotoCount = 0;

export async function chooseBrowserFiles(
  source: MediaSource,
  librarySource: LibrarySource,
): Promise<MediaFile[]> {
  const blobs =
    source === 'library' && librarySource === 'fileChooser'
      ? await showFileChooser()
      : await Promise.all(selectSampleUrls(source).map(fetchBlob));
  return Promise.all(
    blobs.map(async (blob) => ({ bytes: await readBlob(blob), mediaType: blob.type })),
  );
}

/** The camera returns each sample photo in turn. */
function selectSampleUrls(source: MediaSource): string[] {
  if (source === 'library') return [...PHOTO_URLS, videoUrl];
  if (source === 'cameraVideo') return [videoUrl];
  const photoIndex = cameraPhotoCount % PHOTO_URLS.length;
  cameraPhotoCount += 1;
  return PHOTO_URLS.slice(photoIndex, photoIndex + 1);
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
  return response.blob();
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
