import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';

import type { ApnsCredentials, FcmCredentials } from '../../src/features/push/credentials.js';

function exportPrivateKey({ privateKey }: KeyPairKeyObjectResult): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export const APNS_CREDENTIALS: ApnsCredentials = {
  key: exportPrivateKey(generateKeyPairSync('ec', { namedCurve: 'P-256' })),
  keyId: 'KEY1234567',
  teamId: 'TEAM123456',
  bundleId: 'com.example.sotto',
  environment: 'production',
};

export const FCM_CREDENTIALS: FcmCredentials = {
  projectId: 'sotto-test',
  clientEmail: 'relay@example.com',
  privateKey: exportPrivateKey(generateKeyPairSync('rsa', { modulusLength: 2048 })),
};

/** Does not verify the signature. */
export function decodeJwt(jwt: string): { header: unknown; claims: unknown } {
  const [header, claims] = jwt
    .split('.', 2)
    .map((segment): unknown => JSON.parse(Buffer.from(segment, 'base64url').toString()));
  return { header, claims };
}
