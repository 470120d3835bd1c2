/** `faceId` and `touchId` are iOS. `other` is an Android phone with iris or several sensors. */
export type BiometricType = 'faceId' | 'touchId' | 'fingerprint' | 'face' | 'other';

/** `invalidated`: the operating system discarded the key because enrolment changed. */
export type BiometricKeyResult =
  { status: 'accepted'; key: Uint8Array } | { status: 'cancelled' } | { status: 'invalidated' };

/** One key that the operating system releases only after a biometric check. */
export interface Biometrics {
  /** Resolves to null when nothing is enrolled that is strong enough to guard a key. */
  getEnrolledType(): Promise<BiometricType | null>;
  /** Resolves to false, and stores nothing, when the user does not pass the prompt. */
  writeKey(key: Uint8Array): Promise<boolean>;
  readKey(): Promise<BiometricKeyResult>;
  /** Never prompts. Does nothing when the key is absent. */
  deleteKey(): Promise<void>;
}
