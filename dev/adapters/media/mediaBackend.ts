import type { MediaSource } from '@/platform';

export interface MediaFile {
  bytes: Uint8Array;
  mediaType: string;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface UriRegistry {
  createUri(file: MediaFile): string;
  revokeUri(uri: string): void;
}

/** Each function rejects when it cannot decode `bytes`. */
export interface MediaCodec {
  encodeJpeg(
    bytes: Uint8Array,
    options: { maxDimension: number; quality: number },
  ): Promise<ImageSize & { bytes: Uint8Array }>;
  readVideoDurationMs(bytes: Uint8Array): Promise<number>;
  /** Resolves to a JPEG. */
  extractVideoFrame(bytes: Uint8Array): Promise<Uint8Array>;
}

export interface MicrophoneCapture {
  getDurationMs(): number;
  close(): Promise<MediaFile>;
}

export interface Microphone {
  startCapture(onLevel: (level: number) => void): Promise<MicrophoneCapture>;
}

export type LibrarySource = 'fileChooser' | 'samples';

/** The parts of the media fakes that differ between Node and the browser. */
export interface MediaBackend {
  uriRegistry: UriRegistry;
  codec: MediaCodec;
  microphone: Microphone;
  /** Supplies the picker's result when a test has not set one. */
  chooseFiles: (source: MediaSource, librarySource: LibrarySource) => Promise<MediaFile[]>;
}

export const METERING_INTERVAL_MS = 100;

export function scaleToFit({ width, height }: ImageSize, maxDimension: number): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
