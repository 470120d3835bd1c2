import { createHash } from 'node:crypto';

/** A deterministic generator: SHAKE256 of the seed and a counter. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: number) {}

  generateBytes(length: number): Buffer {
    const hash = createHash('shake256', { outputLength: length });
    return hash.update(`${this.seed}:${this.counter++}`).digest();
  }

  /** From 0 to `limit`, exclusive. */
  generateInteger(limit: number): number {
    return this.generateBytes(4).readUInt32BE() % limit;
  }

  generateBoolean(probability: number): boolean {
    return this.generateInteger(1_000) < probability * 1_000;
  }
}
