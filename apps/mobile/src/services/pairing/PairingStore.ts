import { Mutex } from 'async-mutex';

import type { RatchetState } from '@/crypto';
import type { KeyStore, LocalDatabase } from '@/storage';

import type { ProvisionalPairing, SealedPairing } from './types';

export interface NewPairing extends ProvisionalPairing {
  peerPublicKey: Uint8Array;
  ratchetState: RatchetState;
}

/**
 * Keeps the pairing row and the session key consistent, although no transaction spans the database
 * and secure storage. The key is written first and deleted last, so a row always has its key.
 */
export class PairingStore {
  /** Makes the deletion after a cancelled attempt wait for that attempt's writes. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly database: LocalDatabase,
    private readonly keyStore: KeyStore,
  ) {}

  async loadPairing(): Promise<ProvisionalPairing | SealedPairing | null> {
    const row = await this.database.runTransaction(({ pairing }) => pairing.find());
    if (!row) {
      // A kill between the two writes leaves a key without a row.
      await this.deletePairing();
      return null;
    }
    const { roomId, peerDeviceId, role, fingerprint, sealedAt } = row;
    const sessionKey = await this.keyStore.readSessionKey();
    const pairing = { roomId, peerDeviceId, role, fingerprint, sessionKey };
    return sealedAt === null ? pairing : { ...pairing, sealedAt };
  }

  saveProvisionalPairing(newPairing: NewPairing): Promise<ProvisionalPairing> {
    const { sessionKey, peerPublicKey, ratchetState, ...fields } = newPairing;
    return this.mutex.runExclusive(async () => {
      await this.keyStore.writeSessionKey(sessionKey);
      await this.database.runTransaction(async ({ pairing }) => {
        await pairing.delete();
        await pairing.insertProvisional({ ...fields, peerPublicKey, ratchetState });
      });
      return { ...fields, sessionKey };
    });
  }

  markSealed(sealedAt: number): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.database.runTransaction(({ pairing }) => pairing.markSealed(sealedAt)),
    );
  }

  async deletePairing(): Promise<void> {
    try {
      await this.mutex.runExclusive(async () => {
        await this.database.runTransaction(({ pairing }) => pairing.delete());
        await this.keyStore.deleteSessionKey();
      });
    } catch {
      // What remains belongs to a failed room. The next launch deletes it, or a save replaces it.
    }
  }
}
