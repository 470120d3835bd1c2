import { base64 } from '@scure/base';
import { z } from 'zod';

import type { SecureStorage } from '@/platform';

import { SEND_EVENT_NAMES } from './schema';

const bytesSchema = z.codec(z.base64(), z.custom<Uint8Array>(), {
  decode: (text) => base64.decode(text),
  encode: (bytes) => base64.encode(bytes),
});

const credentialsSchema = z.object({ deviceId: z.uuid(), accessToken: z.hex() });

const passcodeRecordSchema = z.object({
  protection: z.literal('passcode'),
  encryptedStoreKey: bytesSchema,
  derivation: z.object({
    salt: bytesSchema,
    parameters: z.object({ memoryKib: z.int(), iterations: z.int(), parallelism: z.int() }),
  }),
  failedAttempts: z.int(),
  isBiometricEnabled: z.boolean(),
  locksOnBackground: z.boolean(),
});

const storeKeyRecordSchema = z.discriminatedUnion('protection', [
  z.object({ protection: z.literal('none'), storeKey: bytesSchema }),
  passcodeRecordSchema,
]);

const finalEnvelopeSchema = z.object({
  eventName: z.enum(SEND_EVENT_NAMES),
  envelope: z.object({
    id: z.uuid(),
    roomId: z.uuid(),
    recipientDeviceId: z.uuid(),
    ciphertext: z.string(),
    nonce: z.string(),
  }),
});

const erasedDeviceSchema = credentialsSchema.extend({
  finalEnvelope: finalEnvelopeSchema.optional(),
});

const appearanceSchema = z.enum(['system', 'light', 'dark']);

export type AppearanceSetting = z.infer<typeof appearanceSchema>;
export type PasscodeRecord = z.infer<typeof passcodeRecordSchema>;
export type StoreKeyRecord = z.infer<typeof storeKeyRecordSchema>;
/** What an erased device still has to tell its peer, already encrypted. */
export type FinalEnvelope = z.infer<typeof finalEnvelopeSchema>;
export type ErasedDevice = z.infer<typeof erasedDeviceSchema>;

export class SecureStorageUnreadableError extends Error {
  constructor(key: string, cause: unknown) {
    super(`secure storage item ${key} is unreadable`, { cause });
  }
}

/** One typed value in secure storage, stored as JSON and replaced in a single write. */
export class SecureItem<Value> {
  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  async read(): Promise<Value | null> {
    const json = await this.secureStorage.getItem(this.key).catch((error: unknown) => {
      throw new SecureStorageUnreadableError(this.key, error);
    });
    return json === null ? null : this.schema.parse(JSON.parse(json));
  }

  write(value: Value): Promise<void> {
    return this.secureStorage.setItem(this.key, JSON.stringify(this.schema.encode(value)));
  }

  delete(): Promise<void> {
    return this.secureStorage.deleteItem(this.key);
  }
}

/** Every item that the app keeps in secure storage. */
export function createSecureItems(storage: SecureStorage) {
  return {
    credentials: new SecureItem(storage, 'credentials', credentialsSchema),
    storeKeyRecord: new SecureItem(storage, 'storeKeyRecord', storeKeyRecordSchema),
    encryptedDeviceKeyPair: new SecureItem(storage, 'deviceKeyPair', bytesSchema),
    encryptedSessionKey: new SecureItem(storage, 'sessionKey', bytesSchema),
    appearance: new SecureItem(storage, 'appearance', appearanceSchema),
    /** Devices that were erased locally and that the relay has yet to delete. */
    erasedDevices: new SecureItem(storage, 'erasedDevices', z.array(erasedDeviceSchema)),
  };
}

export type SecureItems = ReturnType<typeof createSecureItems>;
