import { atom } from 'nanostores';

export function createFaults() {
  return {
    /** Writes to the database, secure storage and files reject. Reads still work. */
    isDiskFull: atom(false),
    /** `SecureStorage.getItem` rejects, as the Keychain does before the first unlock. */
    isSecureStorageUnreadable: atom(false),
    /** `NativeCrypto.deriveArgon2id` stays pending until this is false. */
    isKeyDerivationStalled: atom(false),
    /** Every SQL statement stays pending until this is false. */
    isDatabaseStalled: atom(false),
  };
}

export type Faults = ReturnType<typeof createFaults>;
