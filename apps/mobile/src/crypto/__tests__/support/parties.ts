import { randomUUID } from 'node:crypto';

import { utf8ToBytes } from '@noble/hashes/utils.js';

import { decryptEnvelope, encryptEnvelope } from '../../envelope/envelope';
import { generateSymmetricKey } from '../../primitives/secretbox';
import { generateKeyPair } from '../../primitives/x25519';
import {
  createInitiatorRatchet,
  createJoinerRatchet,
  deriveSendingKey,
} from '../../ratchet/doubleRatchet';
import type { RatchetState } from '../../ratchet/types';
import type { PairingRole } from '../../role';

export interface TestEnvelope {
  envelopeId: string;
  ciphertext: Uint8Array;
  nonce: Uint8Array;
}

/** One side of a pairing. Like the app, it keeps a new ratchet state only after a successful call. */
export class Party {
  constructor(
    readonly role: PairingRole,
    readonly sessionKey: Uint8Array,
    public ratchetState: RatchetState,
  ) {}

  encryptText(text: string): TestEnvelope {
    const envelopeId = randomUUID();
    const plaintext = utf8ToBytes(text);
    const { ratchetState, ciphertext, nonce } = encryptEnvelope({ ...this, envelopeId, plaintext });
    this.ratchetState = ratchetState;
    return { envelopeId, ciphertext, nonce };
  }

  decryptText(envelope: TestEnvelope): string {
    const { ratchetState, plaintext } = decryptEnvelope({ ...this, ...envelope });
    this.ratchetState = ratchetState;
    return new TextDecoder().decode(plaintext);
  }

  /** Advances the sending chain as envelopes that are never delivered would. */
  discardEnvelopes(envelopeCount: number): void {
    for (let index = 0; index < envelopeCount; index += 1) {
      this.ratchetState = deriveSendingKey(this.ratchetState).state;
    }
  }

  /** Returns what an attacker who reads this device's storage has at this moment. */
  copyKeys(): Party {
    return new Party(this.role, this.sessionKey, this.ratchetState);
  }
}

export function createParties(): Record<PairingRole, Party> {
  const sessionKey = generateSymmetricKey();
  const rootKey = generateSymmetricKey();
  const keyPair = generateKeyPair();
  return {
    initiator: new Party(
      'initiator',
      sessionKey,
      createInitiatorRatchet(rootKey, keyPair.publicKey),
    ),
    joiner: new Party('joiner', sessionKey, createJoinerRatchet(rootKey, keyPair)),
  };
}

export function completeRoundTrip(sender: Party, receiver: Party): void {
  receiver.decryptText(sender.encryptText('request'));
  sender.decryptText(receiver.encryptText('reply'));
}
