import { concatBytes } from '@noble/hashes/utils.js';

import { decryptWithKey, encryptWithKey, type KeyPair } from '@/crypto';

import type { SecureItem, SecureItems } from './secureItems';

const PUBLIC_KEY_LENGTH = 32;

export class KeyMissingError extends Error {
  constructor(keyName: string) {
    super(`${keyName} is absent from secure storage`);
  }
}

/** Long-term keys in secure storage, encrypted with the store key so that a passcode covers them. */
export class KeyStore {
  constructor(
    private readonly items: SecureItems,
    private readonly storeKey: Uint8Array,
  ) {}

  async readDeviceKeyPair(): Promise<KeyPair> {
    const bytes = await this.readKey(this.items.encryptedDeviceKeyPair, 'deviceKeyPair');
    return {
      publicKey: bytes.slice(0, PUBLIC_KEY_LENGTH),
      privateKey: bytes.slice(PUBLIC_KEY_LENGTH),
    };
  }

  writeDeviceKeyPair({ publicKey, privateKey }: KeyPair): Promise<void> {
    const bytes = concatBytes(publicKey, privateKey);
    return this.items.encryptedDeviceKeyPair.write(encryptWithKey(this.storeKey, bytes));
  }

  readSessionKey(): Promise<Uint8Array> {
    return this.readKey(this.items.encryptedSessionKey, 'sessionKey');
  }

  writeSessionKey(sessionKey: Uint8Array): Promise<void> {
    return this.items.encryptedSessionKey.write(encryptWithKey(this.storeKey, sessionKey));
  }

  deleteSessionKey(): Promise<void> {
    return this.items.encryptedSessionKey.delete();
  }

  private async readKey(item: SecureItem<Uint8Array>, keyName: string): Promise<Uint8Array> {
    const encryptedKey = await item.read();
    if (!encryptedKey) throw new KeyMissingError(keyName);
    return decryptWithKey(this.storeKey, encryptedKey);
  }
}
