import { base64 } from '@scure/base';

import type { EncodedImage } from '@/platform';
import type { StoredFile } from '@/storage';

import { MEDIA_LIMITS } from '../payloads/mediaLimits';
import type { ConversationContext } from '../shared/conversationContext';
import type { SelectedItem } from './MediaSelection';
import { storeFile } from './storeFile';
import { deleteTemporaryFiles, readTemporaryFile } from './temporaryFiles';
import { removeVideoMetadata } from './videoMetadata';

const PHOTO_ENCODING = { maxDimension: 4096, quality: 0.85 };
/** A thumbnail has to fit one chunk. */
const THUMBNAIL_ENCODING = { maxDimension: 640, quality: 0.6 };
const PLACEHOLDER_ENCODING = { maxDimension: 24, quality: 0.5 };

interface MediaImportOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
  saveReference: (file: StoredFile) => Promise<void>;
}

/** Converts one picked item to an encrypted file without metadata. */
export class MediaImport {
  private readonly intermediateUris: string[] = [];

  constructor(
    private readonly context: ConversationContext,
    private readonly options: MediaImportOptions,
  ) {}

  /** Deletes every intermediate file, and leaves `item`'s own. */
  async importItem(item: SelectedItem): Promise<void> {
    try {
      await (item.kind === 'photo' ? this.importPhoto(item) : this.importVideo(item));
    } finally {
      await deleteTemporaryFiles(this.context.adapters.temporaryFiles, this.intermediateUris);
    }
  }

  private async importPhoto({ uri }: SelectedItem): Promise<void> {
    const photo = await this.encodeJpeg(uri, PHOTO_ENCODING);
    this.options.onProgress(0.5);
    const { thumbnail, preview } = await this.createPreview(photo.uri);
    const description = {
      mediaType: 'image/jpeg',
      preview: { ...preview, width: photo.width, height: photo.height },
    };
    await readTemporaryFile(this.context.adapters.temporaryFiles, photo.uri, (content) =>
      storeFile(this.context, { ...this.options, kind: 'photo', content, thumbnail, description }),
    );
  }

  private async importVideo({ uri, durationMs = 0 }: SelectedItem): Promise<void> {
    const { mediaProcessor, temporaryFiles } = this.context.adapters;
    const { onProgress, signal } = this.options;
    const video = await mediaProcessor.compressVideo(uri, { onProgress, signal });
    this.intermediateUris.push(video.uri);
    const frameUri = await mediaProcessor.extractVideoFrame(video.uri);
    this.intermediateUris.push(frameUri);

    const { thumbnail, preview } = await this.createPreview(frameUri);
    const description = {
      mediaType: video.mediaType,
      durationMs: Math.min(Math.round(durationMs), MEDIA_LIMITS.video.maxDurationMs),
      preview,
    };
    await readTemporaryFile(temporaryFiles, video.uri, async (reader) => {
      const content = await removeVideoMetadata(reader);
      await storeFile(this.context, {
        ...this.options,
        kind: 'video',
        content,
        thumbnail,
        description,
      });
    });
  }

  private async createPreview(imageUri: string) {
    const { uri, width, height } = await this.encodeJpeg(imageUri, THUMBNAIL_ENCODING);
    const placeholderImage = await this.encodeJpeg(uri, PLACEHOLDER_ENCODING);
    const placeholder = base64.encode(await this.readWholeFile(placeholderImage.uri));
    return { thumbnail: await this.readWholeFile(uri), preview: { width, height, placeholder } };
  }

  private async encodeJpeg(uri: string, encoding: typeof PHOTO_ENCODING): Promise<EncodedImage> {
    const image = await this.context.adapters.mediaProcessor.encodeJpeg(uri, encoding);
    this.intermediateUris.push(image.uri);
    return image;
  }

  private readWholeFile(uri: string): Promise<Uint8Array> {
    return readTemporaryFile(this.context.adapters.temporaryFiles, uri, (reader) =>
      reader.readBytes(0, reader.size),
    );
  }
}
