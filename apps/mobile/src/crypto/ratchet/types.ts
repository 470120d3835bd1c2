/** Comments give each field's name in the Double Ratchet specification. */
import type { KeyPair } from '../primitives/x25519';

export interface SendingChain {
  /** DHs */
  readonly keyPair: KeyPair;
  /** CKs */
  readonly chainKey: Uint8Array;
  /** Ns */
  readonly nextIndex: number;
}

export interface ReceivingChain {
  /** DHr */
  readonly publicKey: Uint8Array;
  /** CKr */
  readonly chainKey: Uint8Array;
  /** Nr */
  readonly nextIndex: number;
}

/**
 * At least one chain exists. The joiner has no receiving chain before its first received message,
 * and there is no sending chain between a new ratchet key from the peer and the next sent message.
 */
type Chains =
  | { readonly sendingChain: SendingChain; readonly receivingChain: ReceivingChain | null }
  | { readonly sendingChain: null; readonly receivingChain: ReceivingChain };

export type RatchetState = Chains & {
  /** RK */
  readonly rootKey: Uint8Array;
  /** PN */
  readonly previousChainLength: number;
  /** MKSKIPPED, oldest first, in the format of skippedKeys.ts. */
  readonly skippedKeys: readonly string[];
};

export interface RatchetHeader {
  /** dh */
  readonly publicKey: Uint8Array;
  /** pn */
  readonly previousChainLength: number;
  /** n */
  readonly messageIndex: number;
}
