import type { Mutex } from 'async-mutex';
import { invariant } from 'es-toolkit';
import { atom, computed, type ReadableAtom } from 'nanostores';

import type { BiometricKeyResult, Biometrics, BiometricType } from '@/platform';

import { getLockSettings, type LockSettings } from './lockSettings';
import type { StoreKeyProtector } from './StoreKeyProtector';

/** `empty` uses no attempt. `erased` follows the last wrong one. */
export type PasscodeResult = 'accepted' | 'wrong' | 'empty' | 'erased';

interface LockServiceOptions {
  protector: StoreKeyProtector;
  biometrics: Biometrics;
  /** The app's transition mutex. It is held while the three callbacks run. */
  mutex: Mutex;
  getStoreKey: () => Uint8Array;
  openSession: (storeKey: Uint8Array) => Promise<void>;
  eraseDevice: () => Promise<void>;
}

/** Unlocking and the lock settings. Every passcode check shares one attempt counter. */
export class LockService {
  readonly settings: ReadableAtom<LockSettings>;
  /** Null when the phone has no usable biometric enrolment. */
  readonly biometricType = atom<BiometricType | null>(null);

  private pendingCheck: Promise<PasscodeResult> | null = null;
  private pendingPrompt: Promise<BiometricKeyResult['status']> | null = null;

  constructor(private readonly options: LockServiceOptions) {
    this.settings = computed(options.protector.record, getLockSettings);
  }

  async refreshBiometricType(): Promise<void> {
    this.biometricType.set(await this.options.biometrics.getEnrolledType().catch(() => null));
  }

  unlockWithPasscode(passcode: string): Promise<PasscodeResult> {
    return this.runWithPasscode(passcode, this.options.openSession);
  }

  /** A call during another shares its prompt. */
  unlockWithBiometrics(): Promise<BiometricKeyResult['status']> {
    const { mutex, protector, openSession } = this.options;
    this.pendingPrompt ??= mutex
      .runExclusive(async () => {
        const result = await protector.readBiometricCopy();
        if (result.status === 'accepted') await openSession(result.key);
        return result.status;
      })
      .finally(() => (this.pendingPrompt = null));
    return this.pendingPrompt;
  }

  verifyPasscode(passcode: string): Promise<PasscodeResult> {
    return this.runWithPasscode(passcode, () => Promise.resolve());
  }

  setPasscode(passcode: string): Promise<void> {
    const { mutex, protector, getStoreKey } = this.options;
    return mutex.runExclusive(() => {
      invariant(!this.settings.get().hasPasscode, 'a passcode exists: call changePasscode');
      return protector.encryptWithPasscode(getStoreKey(), passcode);
    });
  }

  changePasscode(currentPasscode: string, newPasscode: string): Promise<PasscodeResult> {
    return this.runWithPasscode(currentPasscode, (storeKey) =>
      this.options.protector.encryptWithPasscode(storeKey, newPasscode),
    );
  }

  removePasscode(currentPasscode: string): Promise<PasscodeResult> {
    return this.runWithPasscode(currentPasscode, (storeKey) =>
      this.options.protector.removePasscode(storeKey),
    );
  }

  /** Biometrics stay off when the user does not pass the prompt. */
  setBiometricEnabled(isEnabled: boolean): Promise<void> {
    const { mutex, protector, getStoreKey } = this.options;
    return mutex.runExclusive(() =>
      isEnabled ? protector.createBiometricCopy(getStoreKey()) : protector.deleteBiometricCopy(),
    );
  }

  setLocksOnBackground(isEnabled: boolean): Promise<void> {
    const { mutex, protector } = this.options;
    return mutex.runExclusive(() => protector.setLocksOnBackground(isEnabled));
  }

  /** A call during another check shares that check's result, so a double tap is one attempt. */
  private async runWithPasscode(
    passcode: string,
    onAccepted: (storeKey: Uint8Array) => Promise<void>,
  ): Promise<PasscodeResult> {
    if (passcode === '') return 'empty';
    this.pendingCheck ??= this.options.mutex
      .runExclusive(() => this.checkPasscode(passcode, onAccepted))
      .finally(() => (this.pendingCheck = null));
    return this.pendingCheck;
  }

  private async checkPasscode(
    passcode: string,
    onAccepted: (storeKey: Uint8Array) => Promise<void>,
  ): Promise<PasscodeResult> {
    const storeKey = await this.options.protector.decryptWithPasscode(passcode);
    if (storeKey) {
      await onAccepted(storeKey);
      return 'accepted';
    }
    if (this.settings.get().attemptsLeft > 0) return 'wrong';
    await this.options.eraseDevice();
    return 'erased';
  }
}
