/**
 * The key schedule of the Double Ratchet (Perrin and Marlinspike), as functions from state to state.
 *
 * DHRatchet is split in two: `startReceivingChain` runs when a new ratchet key arrives, and
 * `startSendingChain` is deferred to the next sent message. The messages are the same, the new
 * private key exists for less time, and no call costs more than two scalar multiplications.
 */
import { equalBytes } from '@noble/curves/utils.js';

import { AuthenticationError } from '../errors';
import { computeHkdf, computeHmac, HASH_LENGTH } from '../primitives/kdf';
import { computeDiffieHellman, generateKeyPair, type KeyPair } from '../primitives/x25519';
import { encodeSkippedKey, MAX_SKIPPED_KEYS, takeSkippedKey } from './skippedKeys';
import type { RatchetHeader, RatchetState, ReceivingChain, SendingChain } from './types';

type SendingState = RatchetState & { sendingChain: SendingChain };
type ReceivingState = RatchetState & { receivingChain: ReceivingChain };

/** RatchetInitAlice, plus a receiving chain on which the joiner can send first. */
export function createInitiatorRatchet(
  initialRootKey: Uint8Array,
  peerPublicKey: Uint8Array,
): RatchetState {
  const { rootKey, chainKey } = splitInitialRootKey(initialRootKey);
  return startSendingChain({
    rootKey,
    sendingChain: null,
    receivingChain: { publicKey: peerPublicKey, chainKey, nextIndex: 0 },
    previousChainLength: 0,
    skippedKeys: [],
  });
}

/** RatchetInitBob, plus the sending chain that matches the initiator's first receiving chain. */
export function createJoinerRatchet(initialRootKey: Uint8Array, keyPair: KeyPair): RatchetState {
  const { rootKey, chainKey } = splitInitialRootKey(initialRootKey);
  return {
    rootKey,
    sendingChain: { keyPair, chainKey, nextIndex: 0 },
    receivingChain: null,
    previousChainLength: 0,
    skippedKeys: [],
  };
}

/** RatchetEncrypt, up to the encryption. */
export function deriveSendingKey(previousState: RatchetState): {
  state: RatchetState;
  header: RatchetHeader;
  messageKey: Uint8Array;
} {
  const state =
    previousState.sendingChain === null ? startSendingChain(previousState) : previousState;
  const { keyPair, chainKey, nextIndex } = state.sendingChain;
  const sendingChain = {
    keyPair,
    chainKey: deriveNextChainKey(chainKey),
    nextIndex: nextIndex + 1,
  };
  return {
    state: { ...state, sendingChain },
    header: {
      publicKey: keyPair.publicKey,
      previousChainLength: state.previousChainLength,
      messageIndex: nextIndex,
    },
    messageKey: deriveMessageKey(chainKey),
  };
}

/**
 * RatchetDecrypt, up to the decryption. `header` must already be authenticated, because it
 * determines how many keys are derived. Keep the returned state only if the message decrypts.
 */
export function deriveReceivingKey(
  previousState: RatchetState,
  header: RatchetHeader,
): { state: RatchetState; messageKey: Uint8Array } {
  const skipped = takeSkippedKey(previousState.skippedKeys, header);
  if (skipped !== null) {
    const { messageKey, remainingKeys } = skipped;
    return { state: { ...previousState, skippedKeys: remainingKeys }, messageKey };
  }

  const state = skipMessageKeys(selectReceivingChain(previousState, header), header.messageIndex);
  const { publicKey, chainKey, nextIndex } = state.receivingChain;
  return {
    state: {
      ...state,
      receivingChain: {
        publicKey,
        chainKey: deriveNextChainKey(chainKey),
        nextIndex: nextIndex + 1,
      },
    },
    messageKey: deriveMessageKey(chainKey),
  };
}

function selectReceivingChain(state: RatchetState, header: RatchetHeader): ReceivingState {
  if (!hasReceivingChain(state)) {
    return startReceivingChain(state, header.publicKey);
  }
  if (equalBytes(header.publicKey, state.receivingChain.publicKey)) {
    return state;
  }
  return startReceivingChain(skipMessageKeys(state, header.previousChainLength), header.publicKey);
}

function hasReceivingChain(state: RatchetState): state is ReceivingState {
  return state.receivingChain !== null;
}

/**
 * SkipMessageKeys, without MAX_SKIP: a limit would break this direction permanently once more
 * envelopes than the limit had expired. Only the newest MAX_SKIPPED_KEYS keys are stored.
 */
function skipMessageKeys(state: ReceivingState, targetIndex: number): ReceivingState {
  const { publicKey, nextIndex } = state.receivingChain;
  if (targetIndex < nextIndex) {
    throw new AuthenticationError(`message key ${targetIndex} was already used or evicted`);
  }
  if (targetIndex === nextIndex) {
    return state;
  }

  let { chainKey } = state.receivingChain;
  const skippedKeys = [...state.skippedKeys];
  for (let index = nextIndex; index < targetIndex; index += 1) {
    if (targetIndex - index <= MAX_SKIPPED_KEYS) {
      skippedKeys.push(encodeSkippedKey(publicKey, index, deriveMessageKey(chainKey)));
    }
    chainKey = deriveNextChainKey(chainKey);
  }
  return {
    ...state,
    receivingChain: { publicKey, chainKey, nextIndex: targetIndex },
    skippedKeys: skippedKeys.slice(-MAX_SKIPPED_KEYS),
  };
}

/** The first half of DHRatchet. It discards the sending chain and its private key. */
function startReceivingChain(state: RatchetState, publicKey: Uint8Array): ReceivingState {
  if (state.sendingChain === null) {
    // The peer changes its key only in reply to a new one from this side, so this is an old chain.
    throw new AuthenticationError('header publicKey belongs to no current receiving chain');
  }
  const { keyPair, nextIndex: previousChainLength } = state.sendingChain;
  const { rootKey, chainKey } = advanceRootKey(state.rootKey, keyPair, publicKey);
  const receivingChain = { publicKey, chainKey, nextIndex: 0 };
  return { ...state, rootKey, previousChainLength, sendingChain: null, receivingChain };
}

/** The second half of DHRatchet. */
function startSendingChain(state: ReceivingState): SendingState {
  const keyPair = generateKeyPair();
  const peerPublicKey = state.receivingChain.publicKey;
  const { rootKey, chainKey } = advanceRootKey(state.rootKey, keyPair, peerPublicKey);
  return { ...state, rootKey, sendingChain: { keyPair, chainKey, nextIndex: 0 } };
}

/** KDF_RK(rootKey, DH(keyPair, peerPublicKey)). */
function advanceRootKey(rootKey: Uint8Array, keyPair: KeyPair, peerPublicKey: Uint8Array) {
  const dhOutput = computeDiffieHellman(keyPair.privateKey, peerPublicKey);
  const output = computeHkdf('ratchet', [dhOutput], { salt: rootKey, length: 2 * HASH_LENGTH });
  return { rootKey: output.slice(0, HASH_LENGTH), chainKey: output.slice(HASH_LENGTH) };
}

/** The message key output of KDF_CK. */
function deriveMessageKey(chainKey: Uint8Array): Uint8Array {
  return computeHmac(chainKey, Uint8Array.of(1));
}

/** The chain key output of KDF_CK. */
function deriveNextChainKey(chainKey: Uint8Array): Uint8Array {
  return computeHmac(chainKey, Uint8Array.of(2));
}

/**
 * Derives the joiner's first chain key and the first stored root key. Storing `initialRootKey`
 * itself would let a stolen state recompute every key already used on that chain.
 */
function splitInitialRootKey(initialRootKey: Uint8Array) {
  return {
    rootKey: computeHkdf('ratchet-root', [initialRootKey]),
    chainKey: computeHkdf('joiner-chain', [initialRootKey]),
  };
}
