// Every returned URI is a new temporary file, which the caller deletes.

export type MediaSource = 'library' | 'cameraPhoto' | 'cameraVideo';

export interface PickedFile {
  kind: 'photo' | 'video';
  uri: string;
}

export interface MediaPicker {
  /** Resolves to an empty list when the user cancels. `maxDurationMs` limits the camera only. */
  pickMedia(source: MediaSource, options: { maxDurationMs: number }): Promise<PickedFile[]>;
}

export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface EncodedFile {
  uri: string;
  mediaType: string;
}

/** Each method rejects when it cannot decode its input. */
export interface MediaProcessor {
  /** An upright JPEG without metadata, never enlarged. `quality` is from 0 to 1. */
  encodeJpeg(
    uri: string,
    options: { maxDimension: number; quality: number },
  ): Promise<EncodedImage>;
  readVideoDurationMs(uri: string): Promise<number>;
  /** The URI of an upright image from the start of the video. */
  extractVideoFrame(uri: string): Promise<string>;
  /** An MP4 or QuickTime file, which can still hold the original's metadata. */
  compressVideo(
    uri: string,
    options: { onProgress: (fraction: number) => void; signal: AbortSignal },
  ): Promise<EncodedFile>;
}

export interface RecordingListener {
  /** Called about ten times a second. `level` is the loudness, from 0 to 1. */
  onLevel: (level: number, durationMs: number) => void;
  /** A call or another app took the microphone. The recording still has to be stopped. */
  onInterrupted: () => void;
}

export interface ActiveRecording {
  /** Releases the microphone, even when it rejects. */
  stop(): Promise<EncodedFile & { durationMs: number }>;
}

export interface AudioRecorder {
  startRecording(listener: RecordingListener): Promise<ActiveRecording>;
}
