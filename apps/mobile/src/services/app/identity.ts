import { hex } from '@scure/base';
import { v4 as generateUuid } from 'uuid';

import { generateKeyPair, generateSymmetricKey } from '@/crypto';
import type { DeviceCredentials } from '@/relay';
import { KeyStore, type SecureItems } from '@/storage';

export interface Identity {
  credentials: DeviceCredentials;
  storeKey: Uint8Array;
}

/**
 * Generates and stores the keys of a new device. The database is created only afterwards, so a
 * database never exists without its keys, and keys without a database are stale.
 */
export async function generateIdentity(secureItems: SecureItems): Promise<Identity> {
  const storeKey = generateSymmetricKey();
  const credentials = { deviceId: generateUuid(), accessToken: hex.encode(generateSymmetricKey()) };

  await secureItems.storeKeyRecord.write({ protection: 'none', storeKey });
  await new KeyStore(secureItems, storeKey).writeDeviceKeyPair(generateKeyPair());
  await secureItems.credentials.write(credentials);
  return { credentials, storeKey };
}
