import { base64, utf8 } from '@scure/base';
import { attempt } from 'es-toolkit';

import { decryptEnvelope, encryptEnvelope, type RatchetState } from '@/crypto';
import type { IncomingEnvelope } from '@/relay';
import type { PayloadCiphertext, Repositories } from '@/storage';

import type { SealedPairing } from '../pairing';
import { parsePayload, type ReceivedPayload } from './payload';

class PayloadCipher {
  constructor(
    private readonly pairing: SealedPairing,
    public ratchetState: RatchetState,
  ) {}

  encryptPayload(envelopeId: string, payload: string): PayloadCiphertext {
    const { ratchetState, ciphertext, nonce } = encryptEnvelope({
      ...this.getKeys(),
      envelopeId,
      plaintext: utf8.decode(payload),
    });
    this.ratchetState = ratchetState;
    return { ciphertext: base64.encode(ciphertext), nonce: base64.encode(nonce) };
  }

  /** Returns null, and leaves the ratchet as it was, when the envelope is forged or malformed. */
  decryptPayload(envelope: IncomingEnvelope): ReceivedPayload | null {
    const [, decrypted] = attempt(() => {
      const { ratchetState, plaintext } = decryptEnvelope({
        ...this.getKeys(),
        envelopeId: envelope.id,
        ciphertext: base64.decode(envelope.ciphertext),
        nonce: base64.decode(envelope.nonce),
      });
      return { ratchetState, payload: parsePayload(utf8.encode(plaintext)) };
    });
    if (!decrypted) return null;

    this.ratchetState = decrypted.ratchetState;
    return decrypted.payload;
  }

  private getKeys() {
    const { sessionKey, role } = this.pairing;
    return { sessionKey, role, ratchetState: this.ratchetState };
  }
}

/** Lets `task` advance the ratchet, which is read and written once in the caller's transaction. */
export async function runWithCipher<Result>(
  repositories: Repositories,
  pairing: SealedPairing,
  task: (cipher: PayloadCipher) => Result | Promise<Result>,
): Promise<Result> {
  const storedState = await repositories.pairing.readRatchetState();
  const cipher = new PayloadCipher(pairing, storedState);
  const result = await task(cipher);
  if (cipher.ratchetState !== storedState) {
    await repositories.pairing.writeRatchetState(cipher.ratchetState);
  }
  return result;
}
