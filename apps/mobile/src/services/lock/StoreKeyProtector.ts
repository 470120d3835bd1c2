import { invariant } from 'es-toolkit';
import { atom } from 'nanostores';

import {
  AuthenticationError,
  decryptWithKey,
  derivePasscodeKey,
  encryptWithKey,
  generatePasscodeDerivation,
} from '@/crypto';
import type { BiometricKeyResult, PlatformAdapters } from '@/platform';
import type { PasscodeRecord, SecureItems, StoreKeyRecord } from '@/storage';

/**
 * Owns the secure-storage record that holds the store key, in the clear or under a passcode.
 * Each change is one write, so a kill leaves either the old record or the new one.
 */
export class StoreKeyProtector {
  /** Mirrors secure storage from `loadRecord` on. */
  readonly record = atom<StoreKeyRecord | null>(null);

  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'nativeCrypto' | 'biometrics'>,
    private readonly secureItems: SecureItems,
  ) {}

  async loadRecord(): Promise<StoreKeyRecord | null> {
    this.record.set(await this.secureItems.storeKeyRecord.read());
    return this.record.get();
  }

  /** Resolves to null for a wrong passcode. */
  async decryptWithPasscode(passcode: string): Promise<Uint8Array | null> {
    const { derivation, encryptedStoreKey, failedAttempts } = this.getPasscodeRecord();
    const { deriveArgon2id } = this.adapters.nativeCrypto;
    const passcodeKey = await derivePasscodeKey(deriveArgon2id, passcode, derivation);

    // Counted before the result is known, so that killing the app cannot undo an attempt.
    await this.updatePasscodeRecord({ failedAttempts: failedAttempts + 1 });
    try {
      const storeKey = decryptWithKey(passcodeKey, encryptedStoreKey);
      await this.updatePasscodeRecord({ failedAttempts: 0 });
      return storeKey;
    } catch (error) {
      if (error instanceof AuthenticationError) return null;
      throw error;
    }
  }

  async readBiometricCopy(): Promise<BiometricKeyResult> {
    const { isBiometricEnabled, failedAttempts } = this.getPasscodeRecord();
    if (!isBiometricEnabled) return { status: 'invalidated' };
    const result = await this.adapters.biometrics.readKey();
    // An unconditional write would fail the unlock on a full disk.
    if (result.status === 'accepted' && failedAttempts > 0) {
      await this.updatePasscodeRecord({ failedAttempts: 0 });
    }
    if (result.status === 'invalidated') await this.deleteBiometricCopy();
    return result;
  }

  /** Sets or replaces the passcode. A replacement keeps the other lock settings. */
  async encryptWithPasscode(storeKey: Uint8Array, passcode: string): Promise<void> {
    const derivation = generatePasscodeDerivation();
    const { deriveArgon2id } = this.adapters.nativeCrypto;
    const passcodeKey = await derivePasscodeKey(deriveArgon2id, passcode, derivation);
    const previous = this.record.get();
    const hadPasscode = previous?.protection === 'passcode';
    await this.writeRecord({
      protection: 'passcode',
      encryptedStoreKey: encryptWithKey(passcodeKey, storeKey),
      derivation,
      failedAttempts: 0,
      isBiometricEnabled: hadPasscode && previous.isBiometricEnabled,
      locksOnBackground: hadPasscode && previous.locksOnBackground,
    });
  }

  async removePasscode(storeKey: Uint8Array): Promise<void> {
    await this.deleteBiometricCopy();
    await this.writeRecord({ protection: 'none', storeKey });
  }

  async createBiometricCopy(storeKey: Uint8Array): Promise<void> {
    const record = this.getPasscodeRecord();
    const isBiometricEnabled = await this.adapters.biometrics.writeKey(storeKey);
    await this.writeRecord({ ...record, isBiometricEnabled });
  }

  async deleteBiometricCopy(): Promise<void> {
    await this.adapters.biometrics.deleteKey();
    await this.updatePasscodeRecord({ isBiometricEnabled: false });
  }

  setLocksOnBackground(locksOnBackground: boolean): Promise<void> {
    return this.updatePasscodeRecord({ locksOnBackground });
  }

  private getPasscodeRecord(): PasscodeRecord {
    const record = this.record.get();
    invariant(record?.protection === 'passcode', 'storeKeyRecord has no passcode');
    return record;
  }

  private async updatePasscodeRecord(values: Partial<PasscodeRecord>): Promise<void> {
    await this.writeRecord({ ...this.getPasscodeRecord(), ...values });
  }

  private async writeRecord(record: StoreKeyRecord): Promise<void> {
    await this.secureItems.storeKeyRecord.write(record);
    this.record.set(record);
  }
}
