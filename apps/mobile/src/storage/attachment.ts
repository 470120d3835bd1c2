/** Describes the file of a media message. It travels in the payload and is stored as JSON. */
export interface Attachment {
  /** Base64. With the session key, it derives the file's key. */
  fileSecret: string;
  mediaType: string;
  sizeBytes: number;
  durationMs?: number;
  /** Loudness over time, from 0 to 100. */
  waveform?: number[];
  /** Present for a photo or video. `placeholder` is a tiny JPEG in base64. */
  preview?: { width: number; height: number; placeholder: string };
}

/** An encrypted file on this phone. `id` is the id of its message. */
export interface StoredFile {
  id: string;
  attachment: Attachment;
}
