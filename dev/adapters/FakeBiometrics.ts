import { atom } from 'nanostores';

import type { BiometricKeyResult, Biometrics, BiometricType } from '@/platform';

import type { KeyValueStore } from './keyValueStore';

const STORAGE_KEY = 'biometric-key';

export class FakeBiometrics implements Biometrics {
  /** Change it with `changeEnrolment`. */
  readonly enrolledType = atom<BiometricType | null>('faceId');
  /** The result of each prompt from now on. */
  readonly promptResult = atom<'accepted' | 'cancelled'>('accepted');
  promptCount = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly showPrompt: () => Promise<void>,
    private readonly onDurableWrite: () => void,
  ) {}

  /** Discards the key, also when `type` is unchanged, as adding a face or a finger does. */
  async changeEnrolment(type: BiometricType | null): Promise<void> {
    this.enrolledType.set(type);
    await this.store.delete(STORAGE_KEY);
  }

  async getEnrolledType(): Promise<BiometricType | null> {
    return this.enrolledType.get();
  }

  async writeKey(key: Uint8Array): Promise<boolean> {
    if (!this.enrolledType.get()) throw new Error('cannot write the key: enrolledType is null');
    if (!(await this.authenticateUser())) return false;
    // Copied, because the caller may zero its key.
    await this.store.set(STORAGE_KEY, Uint8Array.from(key));
    this.onDurableWrite();
    return true;
  }

  async readKey(): Promise<BiometricKeyResult> {
    const key = await this.store.get(STORAGE_KEY);
    if (!key) return { status: 'invalidated' };
    if (!(await this.authenticateUser())) return { status: 'cancelled' };
    return { status: 'accepted', key: Uint8Array.from(key) };
  }

  async deleteKey(): Promise<void> {
    if (!(await this.store.get(STORAGE_KEY))) return;
    await this.store.delete(STORAGE_KEY);
    this.onDurableWrite();
  }

  private async authenticateUser(): Promise<boolean> {
    this.promptCount += 1;
    await this.showPrompt();
    return this.promptResult.get() === 'accepted';
  }
}
