import { readBlob } from './blobs';
import type { MediaFile } from './mediaBackend';

export async function chooseBrowserFiles(): Promise<MediaFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,video/mp4,video/quicktime';
  input.multiple = true;
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      bytes: await readBlob(file),
      mediaType: file.type,
    })),
  );
}
