const GROUP_LENGTH = 4;

/** Splits the 8-character fingerprint in two for reading aloud: "7KQ4M2XD" becomes "7KQ4 M2XD". */
export function formatFingerprint(fingerprint: string): string {
  return `${fingerprint.slice(0, GROUP_LENGTH)} ${fingerprint.slice(GROUP_LENGTH)}`;
}
