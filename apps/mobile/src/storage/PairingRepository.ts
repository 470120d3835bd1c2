import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { RatchetState } from '@/crypto';

import { pairing } from './schema';

export type StoredPairing = typeof pairing.$inferSelect;
type ProvisionalPairing = Omit<StoredPairing, 'id' | 'sealedAt'>;

export class PairingRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  async find(): Promise<StoredPairing | null> {
    const [row] = await this.orm.select().from(pairing);
    return row ?? null;
  }

  /** Rejects when a pairing already exists. */
  async insertProvisional(values: ProvisionalPairing): Promise<void> {
    await this.orm.insert(pairing).values({ ...values, id: 1 });
  }

  async markSealed(sealedAt: number): Promise<void> {
    await this.orm.update(pairing).set({ sealedAt });
  }

  async delete(): Promise<void> {
    await this.orm.delete(pairing);
  }

  async readRatchetState(): Promise<RatchetState> {
    const [row] = await this.orm.select({ ratchetState: pairing.ratchetState }).from(pairing);
    if (!row) throw new Error('ratchet state is missing: the pairing table is empty');
    return row.ratchetState;
  }

  async writeRatchetState(ratchetState: RatchetState): Promise<void> {
    await this.orm.update(pairing).set({ ratchetState });
  }
}
